import type { Receipt } from '../http';
import { accept, refuse, type Decision } from './decision';
import { seatOfKey, type Meeting, type SeatStub } from './meeting';

function stubsOf(meeting: Meeting): SeatStub[] {
  if (meeting.state === 'ended') return meeting.stubs;
  return [...meeting.seats.map((seat) => ({ ...seat, erasedAt: null })), ...meeting.formerSeats];
}

export function recordReceipt(meeting: Meeting, keyHash: string, erasedAt: number): Decision {
  if (meeting.state !== 'ended' && seatOfKey(meeting, keyHash))
    return refuse(meeting, 'stillSeated');
  const stub = stubsOf(meeting).find((candidate) => candidate.keyHash === keyHash);
  if (!stub) return refuse(meeting, 'noSeat');
  if (stub.erasedAt !== null) return accept(meeting);
  const stamp = <Stub extends SeatStub>(other: Stub): Stub =>
    other.keyHash === keyHash ? { ...other, erasedAt } : other;
  return accept(
    meeting.state === 'ended'
      ? { ...meeting, stubs: meeting.stubs.map(stamp) }
      : { ...meeting, formerSeats: meeting.formerSeats.map(stamp) },
  );
}

/** One receipt per device. A device that sat twice has erased only once both seats say so. */
export function receiptsOf(meeting: Meeting): Receipt[] {
  const latest = new Map<string, number>();
  for (const { deviceId, erasedAt } of stubsOf(meeting)) {
    latest.set(deviceId, Math.max(latest.get(deviceId) ?? -Infinity, erasedAt ?? Infinity));
  }
  return [...latest].map(([deviceId, at]) => ({ deviceId, erasedAt: at === Infinity ? null : at }));
}
