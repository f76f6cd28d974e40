import type { RoomCommand } from '../protocol';
import { decideSocketCommand } from './commands';
import { connect, disconnect, type Arrival } from './connections';
import { giveUpWaiting } from './door';
import { join, type JoinAttempt } from './joining';
import { askForKeys } from './keys';
import { openMeeting } from './lifecycle';
import { recordUpload, type Upload } from './materials';
import { seatOfKey, whyNoSeat, type LiveMeeting, type Meeting } from './meeting';
import { fitsPulse } from './outcomes';
import { dropMissedRecord, recordDeletion, recordReceipt } from './remains';
import { replay, type Replayed } from './replay';
import { leave } from './seats';
import { refreshCountdown, resume, tick } from './timers';
import { refuse, type Verdict } from './verdict';

type SeatCommand =
  | RoomCommand
  | ({ type: 'upload' } & Upload)
  | { type: 'open' }
  | { type: 'leave' }
  | ({ type: 'connect' } & Arrival)
  | { type: 'disconnect'; connectionId: string };

export type Command =
  | SeatCommand
  | ({ type: 'join' } & JoinAttempt)
  | { type: 'receipt'; erasedAgoMs: number }
  | { type: 'missedCollected' }
  | { type: 'filesDeleted' }
  | { type: 'resume'; socketsSurvived?: boolean }
  | { type: 'tick' };

/** The actor of `filesDeleted`, `resume` and `tick`. It is the hash of no seat key. */
export const SERVER_ACTOR = 'server';

/** What happened, with the meeting and the events that follow from it. */
export type Decision = Replayed & Omit<Verdict, 'reply'>;

function decideForSeat(
  meeting: LiveMeeting,
  command: SeatCommand,
  actor: string,
  now: number,
): Verdict {
  const seat = seatOfKey(meeting, actor);
  if (!seat) {
    const gaveUp = command.type === 'leave' ? giveUpWaiting(meeting, actor) : null;
    return gaveUp ?? refuse(whyNoSeat(meeting, actor));
  }
  switch (command.type) {
    case 'upload':
      return recordUpload(meeting, command, seat);
    case 'open':
      return seat.deviceId === meeting.hostDeviceId ? openMeeting(meeting) : refuse('hostOnly');
    case 'leave':
      return leave(meeting, seat, now);
    case 'connect':
      return connect(meeting, command, seat, now);
    case 'disconnect':
      return disconnect(command.connectionId, seat, now);
    default:
      return decideSocketCommand(meeting, command, seat, now);
  }
}

function route(meeting: Meeting, command: Command, actor: string, now: number): Verdict {
  if (command.type === 'tick') return tick(meeting, now);
  if (command.type === 'receipt') return recordReceipt(meeting, actor, now - command.erasedAgoMs);
  if (command.type === 'missedCollected') return dropMissedRecord(meeting, actor);
  if (command.type === 'filesDeleted') return recordDeletion(meeting, now);
  if (meeting.state === 'ended') return refuse('meetingEnded');
  switch (command.type) {
    case 'resume':
      return resume(meeting, command.socketsSurvived ?? false, now);
    case 'join':
      return join(meeting, command, actor, now);
    default:
      return decideForSeat(meeting, command, actor, now);
  }
}

/** The one entry to the rules. `actor` is the hash of the sender's seat key. */
export function decide(before: Meeting, command: Command, actor: string, now: number): Decision {
  const { outcomes, refusal, reply } = route(before, command, actor, now);
  const { meeting, events } = replay(before, outcomes, now);
  if (reply) events.push(reply);
  if (refusal || meeting.state !== 'open') return { meeting, outcomes, events, refusal };

  const onlyShows = outcomes.length > 0 && fitsPulse(outcomes);
  const sequels = [
    ...refreshCountdown(meeting, now),
    ...(onlyShows ? [] : askForKeys(meeting, now)),
  ];
  if (sequels.length === 0) return { meeting, outcomes, events };
  const settled = replay(meeting, sequels, now);
  return {
    meeting: settled.meeting,
    outcomes: [...outcomes, ...sequels],
    events: [...events, ...settled.events],
  };
}
