// A meeting that cannot be read. Its head alone is enough to end it, and so to erase it.
import { refusal, TIMINGS, type EndCause } from '@paperless/shared';
import { SERVER_ACTOR, type EndedMeeting } from '@paperless/shared/rules';
import { Refused } from '../errors';
import type { Waiting } from './batch';
import { commitOf } from './commit';
import { UNSAVED } from './journal';
import type { Head, Lock, NodeContext } from './ports';

function isHostsLeave({ actor, command }: Waiting, head: Head): boolean {
  return actor === head.hostKeyHash && 'type' in command && command.type === 'leave';
}

function whyItEnds(head: Head, waiting: Waiting[], now: number): EndCause | null {
  if (['ended', 'erasing'].includes(head.state) || waiting.some((one) => isHostsLeave(one, head)))
    return 'hostLeft';
  const isDue = head.state === 'setAside' && (head.dueAt ?? 0) <= now;
  return isDue && waiting.some(({ actor }) => actor === SERVER_ACTOR) ? 'hostAbsent' : null;
}

/** Says whether it has ended, which it does when its host leaves or has been kept away too long. */
export async function setAside(
  lock: Lock,
  head: Head,
  waiting: Waiting[],
  { log, now, nodeId }: NodeContext,
): Promise<boolean> {
  const { id, version, hostKeyHash } = head;
  const cause = whyItEnds(head, waiting, now());
  if (cause) {
    const to: EndedMeeting = {
      id,
      state: 'ended',
      endedAt: now(),
      cause,
      deletedAt: null,
      hostKeyHash,
      stubs: [],
      missed: null,
    };
    await lock.save(commitOf({ to, position: { ...UNSAVED, version }, nodeId }).commit);
    // It has done its work, and the rules would now refuse it.
    for (const one of waiting) if (isHostsLeave(one, head)) one.command = { type: 'tick' };
    log.info({ meetingId: id, cause }, 'meeting ended');
    return true;
  }
  if (head.state === 'setAside') return false;
  const dueAt = now() + TIMINGS.hostAbsence;
  await lock.save({ head: { ...head, state: 'setAside', dueAt }, listing: null });
  log.error({ meetingId: id }, 'a damaged meeting is set aside, and will be erased in 10 minutes');
  return false;
}

export function damagedRefusal(): Refused {
  const message = "The server's copy of this meeting is damaged. The organiser can still end it.";
  return new Refused(refusal('serverFault', { message }));
}
