import { isTied, type Vote } from '@paperless/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectPresents } from '../../store/selectors';
import { Ballot } from './Ballot';
import type { SheetProps } from './sheets';
import { TallyBars } from './TallyBars';
import { useCancellable } from './useCommand';

interface Props extends SheetProps {
  unbidden: boolean;
}

function OpenVote({ vote, onClose, unbidden }: Props & { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  const { send, busy, takeBack } = useCancellable();
  const presents = useAppSelector(selectPresents);
  const [asking, setAsking] = useState<'voteClose' | 'voteWithdraw'>();
  const missing = vote.tally?.notVoted ?? 0;
  const finish = (type: 'voteClose' | 'voteWithdraw'): void => void send({ type, voteId: vote.id });
  if (asking && presents) {
    const closes = asking === 'voteClose';
    return (
      <Dialog
        title={t(closes ? 'tools.vote.closeTitle' : 'tools.vote.withdrawTitle')}
        message={
          closes
            ? t('tools.vote.closeMessage', { count: missing })
            : t('tools.vote.withdrawMessage')
        }
        cancelLabel={t('tools.vote.keepOpen')}
        onCancel={() => {
          takeBack();
          setAsking(undefined);
        }}
        confirm={{
          label: t(closes ? 'tools.vote.close' : 'tools.vote.withdraw'),
          look: closes ? 'primary' : 'danger',
          busy,
          onPress: () => finish(asking),
        }}
      />
    );
  }
  return (
    <Sheet
      title={t('tools.vote.title')}
      unbidden={unbidden}
      onClose={onClose}
      footer={
        presents && (
          <>
            <Button label={t('tools.vote.withdraw')} onPress={() => setAsking('voteWithdraw')} />
            <Button
              look="primary"
              label={t('tools.vote.close')}
              busy={busy}
              onPress={() => (missing > 0 ? setAsking('voteClose') : finish('voteClose'))}
            />
          </>
        )
      }
    >
      <Text weight="medium">{vote.subject}</Text>
      <Ballot vote={vote} />
      {vote.tally && (
        <Card>
          <TallyBars tally={vote.tally} />
        </Card>
      )}
    </Sheet>
  );
}

export function VoteResult({ subject, tally }: Vote): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text weight="medium">{subject}</Text>
      {tally && isTied(tally) && <Text weight="semibold">{t('tools.vote.tied')}</Text>}
      {tally && <TallyBars tally={tally} />}
    </Card>
  );
}

/** The latest vote: its ballot while it is open, then its result. */
export function VoteSheet(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const vote = useAppSelector(({ room }) => room.votes.at(-1));
  if (!vote) return null;
  if (vote.state === 'open') return <OpenVote key={vote.id} vote={vote} {...props} />;
  return (
    <Sheet title={t('tools.vote.result')} {...props}>
      <VoteResult {...vote} />
    </Sheet>
  );
}
