import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import { useServerChoice } from './useServerChoice';

export function ServerDialog({
  onChosen,
  onCancel,
}: Record<'onChosen' | 'onCancel', () => void>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(useAppSelector(({ device }) => device.serverUrl ?? ''));
  const { choose, busy, problem } = useServerChoice(onChosen);
  return (
    <Dialog
      title={t('home.server.title')}
      confirm={{ label: t('home.server.connect'), busy, onPress: () => choose(typed) }}
      onCancel={onCancel}
    >
      <TextField
        label={t('home.server.address')}
        hint={t('home.server.hint')}
        error={problem}
        value={typed}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onChangeText={setTyped}
        onSubmitEditing={() => choose(typed)}
      />
    </Dialog>
  );
}
