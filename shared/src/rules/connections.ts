import type { CloseReason, ServerMessage } from '../protocol';
import { seatOfKey, type Connection, type LiveMeeting, type Meeting, type Seat } from './meeting';
import type { Outcome } from './outcomes';
import { startTerm } from './presenting';
import { accept, refuse, type Verdict } from './verdict';

/** A frame that a device sends proves only that it has what was sent well before. */
const ROUND_TRIP_MS = 1_000;

export interface Arrival {
  deviceId: string;
  connection: Connection;
  downloading: boolean;
}

/** The time before which the device has certainly been told of everything. */
export function toldUpTo(seat: Seat): number {
  const answered = seat.connection !== null && seat.lastSeen > (seat.connectedAt ?? Infinity);
  return answered ? seat.lastSeen - ROUND_TRIP_MS : seat.toldUpTo;
}

export function changeConnection(seat: Seat, change: Partial<Seat>): Outcome {
  return {
    type: 'seatChanged',
    deviceId: seat.deviceId,
    change: { ...change, toldUpTo: toldUpTo(seat) },
  };
}

export function connect(meeting: LiveMeeting, arrival: Arrival, seat: Seat, now: number): Verdict {
  const { deviceId, connection, downloading } = arrival;
  if (seat.deviceId !== deviceId) return refuse('noSeat');
  if (meeting.state !== 'open') return refuse('notOpen');
  const connected = changeConnection(seat, {
    connection,
    downloading,
    connectedAt: now,
    lastSeen: now,
  });
  return deviceId === meeting.presenterDeviceId
    ? accept(connected, startTerm(meeting))
    : accept(connected);
}

export function disconnect(connectionId: string, seat: Seat, now: number): Verdict {
  if (seat.connection?.id !== connectionId) return accept();
  return accept(changeConnection(seat, { connection: null, lastSeen: now }));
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
