import type { CloseReason, ServerMessage } from '../protocol';
import { accept, refuse, type Decision } from './decision';
import {
  seatOfKey,
  withSeat,
  type Connection,
  type LiveMeeting,
  type Meeting,
  type Seat,
} from './meeting';
import { startTerm } from './presenting';
import { announceSeat } from './seats';
import { presenceOf } from './visibility';

export interface Arrival {
  deviceId: string;
  connection: Connection;
  downloading: boolean;
}

/** The arriving device is left out of the event: its first frame must be the snapshot. */
export function connect(meeting: LiveMeeting, arrival: Arrival, seat: Seat, now: number): Decision {
  const { deviceId, connection, downloading } = arrival;
  if (seat.deviceId !== deviceId) return refuse(meeting, 'noSeat');
  if (meeting.state !== 'open') return refuse(meeting, 'notOpen');
  const seated = withSeat(meeting, deviceId, { connection, downloading, lastSeen: now });
  const next = deviceId === meeting.presenterDeviceId ? startTerm(seated) : seated;
  return accept(next, { message: presenceOf(next), except: deviceId });
}

export function disconnect(
  meeting: LiveMeeting,
  connectionId: string,
  seat: Seat,
  now: number,
): Decision {
  if (seat.connection?.id !== connectionId) return accept(meeting);
  return announceSeat(meeting, seat, { connection: null, lastSeen: now });
}

export interface Farewell {
  message?: ServerMessage;
  reason: CloseReason;
}

/**
 * How to close a socket that no longer belongs to the meeting, or null while it does. It follows
 * from the meeting alone, so any node can ask after any change, however it learnt of it.
 */
export function farewellFor(
  meeting: Meeting,
  keyHash: string,
  connection: Connection,
  serverId: string,
): Farewell | null {
  const origin = { meetingId: meeting.id, serverId };
  if (meeting.state === 'ended') {
    const { cause, endedAt } = meeting;
    return { reason: 'over', message: { type: 'ended', ...origin, cause, endedAt } };
  }
  const former = meeting.formerSeats.find((seat) => seat.keyHash === keyHash);
  if (former) {
    return { reason: 'over', message: { type: 'unseated', ...origin, cause: former.departure } };
  }
  const seat = seatOfKey(meeting, keyHash);
  if (!seat) return { reason: 'refused' };
  if (seat.connection?.id === connection.id) return null;
  const otherRun = seat.connection !== null && seat.connection.runId !== connection.runId;
  return { reason: otherRun ? 'replaced' : 'dropped' };
}
