import type { RoomCommand } from '../protocol';
import { connect, disconnect, type Arrival } from './connections';
import { accept, refuse, type Decision } from './decision';
import { join, type JoinAttempt } from './joining';
import { openMeeting, recordUpload, type Upload } from './lifecycle';
import { seatOfKey, whyNoSeat, type LiveMeeting, type Meeting } from './meeting';
import { recordReceipt } from './receipts';
import { decideRoomCommand } from './room';
import { leave } from './seats';
import { refreshCountdown, resume, tick } from './timers';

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
  | { type: 'resume'; socketsSurvived?: boolean }
  | { type: 'tick' };

/** The actor of `resume` and `tick`. It is the hash of no seat key. */
export const SERVER_ACTOR = 'server';

function decideForSeat(
  meeting: LiveMeeting,
  command: SeatCommand,
  actor: string,
  now: number,
): Decision {
  const seat = seatOfKey(meeting, actor);
  if (!seat) return refuse(meeting, whyNoSeat(meeting, actor));
  const hosts = seat.deviceId === meeting.hostDeviceId;
  switch (command.type) {
    case 'upload':
      return hosts ? recordUpload(meeting, command, now) : refuse(meeting, 'hostOnly');
    case 'open':
      return hosts ? openMeeting(meeting, now) : refuse(meeting, 'hostOnly');
    case 'leave':
      return leave(meeting, seat, now);
    case 'connect':
      return connect(meeting, command, seat, now);
    case 'disconnect':
      return disconnect(meeting, command.connectionId, seat, now);
    default:
      return decideRoomCommand(meeting, command, seat, now);
  }
}

function route(meeting: Meeting, command: Command, actor: string, now: number): Decision {
  if (command.type === 'tick') return tick(meeting, now);
  if (command.type === 'receipt') return recordReceipt(meeting, actor, now - command.erasedAgoMs);
  if (meeting.state === 'ended') return refuse(meeting, 'meetingEnded');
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
export function decide(meeting: Meeting, command: Command, actor: string, now: number): Decision {
  const decision = route(meeting, command, actor, now);
  if (decision.refusal || decision.meeting.state !== 'open') return decision;
  const counted = refreshCountdown(decision.meeting, now);
  if (counted.events.length === 0) return decision;
  return accept(counted.meeting, ...decision.events, ...counted.events);
}
