import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { Notice } from '../../components/Notice';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppSelector } from '../../hooks/useStore';
import { formatDuration } from '../../i18n/format';
import { shortened } from '../../i18n/shortened';
import { announce } from '../../platform/access/announce';
import { selectOnline, selectOpenVote, selectPresents } from '../../store/selectors';
import { BreakStrip } from './Break';
import { DoorStrip } from './Door';
import { PresenterAwayStrip } from './PresenterAwayStrip';
import { selectNameOf } from './roomSelectors';
import type { OpensSheets } from './sheets';
import { useSend } from './useCommand';
import { LookAheadStrip, PointingStrip } from './ViewStrips';

function EndingStrip(): ReactElement | null {
  const { t } = useTranslation();
  const send = useSend();
  // Offline there is no knowing whether someone has kept the meeting open.
  const countdown = useAppSelector((state) => (selectOnline(state) ? state.room.countdown : null));
  const time = formatDuration(useCountdown(countdown?.until));
  const text = countdown ? t(`room.ending.${countdown.cause}`, { time }) : '';
  // Once, and not at every tick.
  const warn = useEffectEvent(() => announce(text));
  useEffect(() => void (countdown?.cause && warn()), [countdown?.cause]);
  if (!countdown) return null;
  return (
    <Notice strip icon={Timer} text={text}>
      {countdown.cause === 'presenterIdle' && (
        <Button label={t('room.ending.keepOpen')} onPress={() => void send({ type: 'keepOpen' })} />
      )}
    </Notice>
  );
}

export function RoomStrips({ onOpen }: OpensSheets): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const subject = useAppSelector((state) => selectOpenVote(state)?.subject);
  const unsaved = useAppSelector(({ notes }) => notes.unsaved);
  const offeredTo = useAppSelector((state) =>
    selectPresents(state) ? selectNameOf(state, state.room.offer?.toDeviceId) : '',
  );
  return (
    <>
      <ConnectionStrip />
      <EndingStrip />
      <PresenterAwayStrip />
      <DoorStrip onOpen={onOpen} />
      <BreakStrip />
      {unsaved && <Notice strip tone="danger" text={t('room.notesUnsaved')} />}
      {offeredTo !== '' && (
        <Notice strip tone="accent" text={t('tools.handOver.waiting', { name: offeredTo })}>
          <Button
            label={t('tools.handOver.withdraw')}
            onPress={() => void send({ type: 'handOverWithdraw' })}
          />
        </Notice>
      )}
      {subject !== undefined && (
        <Notice strip tone="accent" text={t('tools.vote.isOpen', { subject: shortened(subject) })}>
          <Button label={t('tools.vote.show')} onPress={() => onOpen('vote')} />
        </Notice>
      )}
      <LookAheadStrip />
      <PointingStrip />
    </>
  );
}
