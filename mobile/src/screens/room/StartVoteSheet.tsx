import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import { newId } from '../../device/ids';
import { selectOnline } from '../../store/selectors';
import type { DraftProps, SheetProps } from './sheets';
import { useSubmission } from './useSubmission';

export function StartVoteSheet({ onClose, ...typed }: SheetProps & DraftProps): ReactElement {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const agenda = useAppSelector(({ room }) => room.meeting?.agenda) ?? [];
  const { submit, busy, error } = useSubmission(
    typed,
    t('tools.vote.subjectNeeded'),
    (subject) => ({
      type: 'voteOpen',
      voteId: newId(),
      subject,
    }),
  );
  return (
    <Sheet
      title={t('tools.vote.start')}
      onClose={onClose}
      footer={
        <Button
          look="primary"
          label={t('tools.vote.open')}
          disabled={!online}
          busy={busy}
          onPress={submit}
        />
      }
    >
      {!online && <Notice text={t('tools.vote.offline')} />}
      <TextField
        label={t('tools.vote.subject')}
        value={typed.draft}
        error={error}
        onChangeText={typed.onDraftChange}
        onSubmitEditing={submit}
      />
      {agenda.length > 0 && (
        <Text size="small" weight="medium">
          {t('tools.vote.pick')}
        </Text>
      )}
      {agenda.map((item, index) => (
        <Row
          key={index}
          title={item}
          icon={item === typed.draft ? CircleCheck : Circle}
          selected={item === typed.draft}
          onPress={() => typed.onDraftChange(item)}
        />
      ))}
    </Sheet>
  );
}
