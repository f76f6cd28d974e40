// What outlives a seat or a meeting: receipts, and what an absent organiser has yet to collect.
import type { MissedRecord, Receipt } from '../http';
import { TIMINGS } from '../limits';
import { toldUpTo } from './connections';
import {
  hostKeyHashOf,
  seatOfDevice,
  seatOfKey,
  type EndedMeeting,
  type LiveMeeting,
  type Meeting,
  type SeatStub,
} from './meeting';
import { accept, refuse, type Verdict } from './verdict';
import { presenceOf, voteSeenBy } from './visibility';

export function stubsOf(meeting: Meeting): SeatStub[] {
  if (meeting.state === 'ended') return meeting.stubs;
  return [
    ...meeting.seats.map((seat) => ({ ...seat, erasedAt: null })),
    ...meeting.formerSeats,
  ].map(({ deviceId, keyHash, erasedAt }) => ({ deviceId, keyHash, erasedAt }));
}

export function recordReceipt(meeting: Meeting, keyHash: string, erasedAt: number): Verdict {
  if (meeting.state !== 'ended' && seatOfKey(meeting, keyHash)) return refuse('stillSeated');
  const stub = stubsOf(meeting).find((candidate) => candidate.keyHash === keyHash);
  if (!stub) return refuse('noSeat');
  return stub.erasedAt === null
    ? accept({ type: 'erasureConfirmed', keyHash, erasedAt })
    : accept();
}

/** One receipt per device. A device that sat twice has erased only once both seats say so. */
export function receiptsOf(meeting: Meeting): Receipt[] {
  const latest = new Map<string, number>();
  for (const { deviceId, erasedAt } of stubsOf(meeting)) {
    latest.set(deviceId, Math.max(latest.get(deviceId) ?? -Infinity, erasedAt ?? Infinity));
  }
  return [...latest].map(([deviceId, at]) => ({ deviceId, erasedAt: at === Infinity ? null : at }));
}

/** The results and the comings and goings that may be missing from the organiser's summary. */
export function missedByHost(meeting: LiveMeeting): MissedRecord | null {
  const host = seatOfDevice(meeting, meeting.hostDeviceId);
  if (!host || host.connectedAt === null) return null;
  const since = toldUpTo(host);
  const votes = meeting.votes
    .filter(({ result }) => result && result.closedAt >= since)
    .map((vote) => voteSeenBy(meeting, vote, host.deviceId));
  const { attendees, formerAttendees } = presenceOf(
    meeting,
    meeting.seats.filter((seat) => seat !== host && seat.joinedAt >= since),
    meeting.formerSeats.filter(({ leftAt }) => leftAt >= since),
  );
  return votes.length + attendees.length + formerAttendees.length > 0
    ? { votes, attendees, formerAttendees }
    : null;
}

export function dropMissedRecord(meeting: Meeting, keyHash: string): Verdict {
  if (hostKeyHashOf(meeting) !== keyHash) return refuse('hostOnly');
  if (meeting.state !== 'ended') return refuse('stillSeated');
  return meeting.missed ? accept({ type: 'remainsChanged', change: { missed: null } }) : accept();
}

export function recordDeletion(meeting: Meeting, now: number): Verdict {
  const isNews = meeting.state === 'ended' && meeting.deletedAt === null;
  return isNews ? accept({ type: 'remainsChanged', change: { deletedAt: now } }) : accept();
}

export function remainsExpireAt({ endedAt, missed, hostKeyHash }: EndedMeeting): number | null {
  if (missed) return endedAt + TIMINGS.missedRecord;
  return hostKeyHash === null ? null : endedAt + TIMINGS.receiptRetention;
}

export function expireRemains({ endedAt }: EndedMeeting, now: number): Verdict {
  const receipts = now >= endedAt + TIMINGS.receiptRetention && { hostKeyHash: null, stubs: [] };
  return accept({ type: 'remainsChanged', change: { missed: null, ...receipts } });
}
