import { choiceSchema, type Vote } from '@paperless/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Actions } from '../../components/Actions';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/selectors';
import { SPACE, TARGET } from '../../theme';
import { selectMayVote } from './chairSelectors';
import { useSend } from './useCommand';

/** A choice shows as made only once the server has recorded it. */
export function Ballot({ vote: { id, ownChoice } }: { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const online = useAppSelector(selectOnline);
  const mayVote = useAppSelector(selectMayVote);
  const sending = useAppSelector(({ room }) => room.outbox.some(({ type }) => type === 'ballot'));
  const settled = ownChoice
    ? t('tools.vote.recorded', { choice: t(`tools.vote.${ownChoice}`) })
    : t('tools.vote.choose');
  useAnnouncement(ownChoice && settled);
  if (!mayVote) return <Notice text={t('tools.vote.notVoting')} />;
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
        <Text size="small">{sending ? t('tools.vote.sending') : settled}</Text>
      ) : (
        <Notice text={t('tools.vote.offline')} />
      )}
      <Text size="small" color="muted">
        {t('tools.vote.secrecy')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minWidth: '30%', minHeight: TARGET + SPACE.md },
});
