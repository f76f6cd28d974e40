import { useEffect, useEffectEvent } from 'react';
import { Failure, failureCode } from '../../api/failure';
import { meetingsApi, type MeetingAddress } from '../../api/meetings';
import { notify } from '../../components/notify';
import { usePolling } from '../../hooks/usePolling';
import { describeFailure } from '../../i18n/failures';

const POLL_MS = 1_000;

async function whyOver(meeting: MeetingAddress): Promise<Failure['code'] | null> {
  try {
    return (await meetingsApi.status(meeting)).state === 'ended' ? 'meetingEnded' : null;
  } catch (error) {
    return failureCode(error) === 'unknownMeeting' ? 'unknownMeeting' : null;
  }
}

/**
 * For a question that must not outlive its meeting: says why it is over, and calls `onOver`.
 * Returns whether the question is worth asking, which is not known at first.
 */
export function useWhenOver(meeting: MeetingAddress, onOver: () => void, enabled = true): boolean {
  const { data: over } = usePolling({
    queryKey: ['over', meeting.serverUrl, meeting.meetingId],
    queryFn: () => whyOver(meeting),
    refetchInterval: POLL_MS,
    enabled,
  });
  const close = useEffectEvent(onOver);
  useEffect(() => {
    if (!over) return;
    close();
    notify(describeFailure(new Failure(over)), 'danger');
  }, [over]);
  return !enabled || over === null;
}
