import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeetingAddress } from '../../api/meetings';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { useCountdown } from '../../hooks/useCountdown';
import type { Prompt } from './useJoining';
import { useWhenOver } from './useWhenOver';

interface Props {
  meeting: MeetingAddress;
  title: string;
  prompt: Prompt;
  busy: boolean;
  onSubmit: (password: string) => void;
  onCancel: () => void;
}

export function PasswordDialog(props: Props): ReactElement {
  const { meeting, title, prompt, busy, onSubmit, onCancel } = props;
  useWhenOver(meeting, onCancel);
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [missing, setMissing] = useState(false);
  const seconds = Math.ceil(useCountdown(prompt.lockedUntil) / 1_000);
  const submit = (): void => {
    setMissing(password === '');
    if (password !== '' && seconds === 0) onSubmit(password);
  };
  return (
    <Dialog
      title={title}
      confirm={{ label: t('join.join'), busy, disabled: seconds > 0, onPress: submit }}
      onCancel={onCancel}
    >
      <PasswordField
        testID="join-password"
        label={t('join.password.label')}
        hint={t('join.password.hint')}
        error={missing ? t('join.password.missing') : prompt.error}
        value={password}
        autoFocus
        returnKeyType="join"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {seconds > 0 && <Notice text={t('join.password.locked', { seconds })} />}
    </Dialog>
  );
}
