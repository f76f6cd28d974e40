import { LIMITS } from '@paperless/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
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
import { selectAgenda } from './chairSelectors';
import type { TypingProps, SheetProps } from './sheets';
import { useSubmission } from './useSubmission';

export function StartVoteSheet({ onClose, ...typing }: SheetProps & TypingProps): ReactElement {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const agenda = useAppSelector(selectAgenda);
  const [agendaItem, setAgendaItem] = useState(
    useAppSelector(({ room }) => room.agendaItem ?? undefined),
  );
  // A motion that was typed stays. One that was only picked gives way to the current item.
  const startFromCurrentItem = useEffectEvent(() => {
    const isUntouched = typing.typed === '' || agenda.includes(typing.typed);
    if (isUntouched) typing.onTyped(agenda[agendaItem ?? -1] ?? '');
  });
  useEffect(() => startFromCurrentItem(), []);
  const { submit, busy, error } = useSubmission(
    typing,
    { whenEmpty: t('tools.vote.subjectNeeded'), limit: LIMITS.motionChars },
    (subject) => ({
      type: 'voteOpen',
      voteId: newId(),
      subject,
      agendaItem,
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
        value={typing.typed}
        error={error}
        onChangeText={typing.onTyped}
        multiline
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
          icon={index === agendaItem ? CircleCheck : Circle}
          selected={index === agendaItem}
          onPress={() => {
            setAgendaItem(index);
            if (typing.typed.trim() === '' || agenda.includes(typing.typed)) typing.onTyped(item);
          }}
        />
      ))}
    </Sheet>
  );
}
