import { choiceSchema, type Vote } from '@paperless/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Actions } from '../../components/Actions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline, selectPresents } from '../../store/selectors';
import { SPACE, TARGET } from '../../theme';
import type { SheetProps } from './sheets';
import { TallyBars } from './TallyBars';
import { useCommand, useSend } from './useCommand';

/** A choice shows as made only once the server has recorded it. */
function Ballot({ vote: { id, ownChoice } }: { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const online = useAppSelector(selectOnline);
  const sending = useAppSelector(({ room }) => room.outbox.some(({ type }) => type === 'ballot'));
  const settled = ownChoice
    ? t('tools.vote.recorded', { choice: t(`tools.vote.${ownChoice}`) })
    : t('tools.vote.choose');
  useAnnouncement(ownChoice && settled);
  return (
    <>
      <Actions>
        {choiceSchema.options.map((choice) => (
          <Button
            key={choice}
            label={t(`tools.vote.${choice}`)}
            look={choice === ownChoice ? 'primary' : 'secondary'}
            icon={choice === ownChoice ? Check : undefined}
            disabled={!online}
            repeats
            onPress={() => void send({ type: 'ballot', voteId: id, choice })}
            style={styles.choice}
          />
        ))}
      </Actions>
      {online ? (
        <Text size="small" color="muted">
          {sending ? t('tools.vote.sending') : settled}
        </Text>
      ) : (
        <Notice text={t('tools.vote.offline')} />
      )}
    </>
  );
}

/** The latest vote: its ballot while it is open, then its result. */
export function VoteSheet({
  onClose,
  unbidden,
}: SheetProps & { unbidden: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { send, busy } = useCommand();
  const vote = useAppSelector(({ room }) => room.votes.at(-1));
  const presents = useAppSelector(selectPresents);
  if (!vote) return null;
  const isOpen = vote.state === 'open';
  const close = (): void => void send({ type: 'voteClose', voteId: vote.id });
  return (
    <Sheet
      key={vote.id}
      unbidden={unbidden}
      title={t(isOpen ? 'tools.vote.title' : 'tools.vote.result')}
      onClose={onClose}
      footer={
        isOpen &&
        presents && (
          <Button look="primary" label={t('tools.vote.close')} busy={busy} onPress={close} />
        )
      }
    >
      <Text weight="medium">{vote.subject}</Text>
      {isOpen && <Ballot vote={vote} />}
      {vote.tally && (
        <Card>
          <TallyBars tally={vote.tally} />
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minWidth: '30%', minHeight: TARGET + SPACE.md },
});
