import { TIMINGS } from '../limits';
import { accept, andThen, type Decision } from './decision';
import { closeOffer, passRole } from './handOver';
import { endMeeting } from './lifecycle';
import { seatOfDevice, type LiveMeeting, type Meeting, type Seat } from './meeting';
import { startTerm } from './presenting';
import { countdownOf, presenceOf } from './visibility';

type Countdown = NonNullable<LiveMeeting['countdown']>;

function lastSeen(meeting: LiveMeeting, deviceId: string): number {
  return seatOfDevice(meeting, deviceId)?.lastSeen ?? -Infinity;
}

function nextEnding(meeting: LiveMeeting): Countdown {
  const absentAt = lastSeen(meeting, meeting.hostDeviceId) + TIMINGS.hostAbsence;
  const idleAt = meeting.activeAt + TIMINGS.presenterIdle;
  return absentAt <= idleAt
    ? { cause: 'hostAbsent', endsAt: absentAt }
    : { cause: 'presenterIdle', endsAt: idleAt };
}

function reclaimAt(meeting: LiveMeeting): number {
  if (meeting.presenterDeviceId === meeting.hostDeviceId) return Infinity;
  return lastSeen(meeting, meeting.presenterDeviceId) + TIMINGS.presenterReclaim;
}

function silentAt(seat: Seat): number {
  return seat.connection ? seat.lastSeen + TIMINGS.deviceSilence : Infinity;
}

/** The earliest time at which `tick` would change the meeting, or null for never. */
export function nextDeadline(meeting: Meeting): number | null {
  if (meeting.state === 'ended') {
    return meeting.hostKeyHash === null ? null : meeting.endedAt + TIMINGS.receiptRetention;
  }
  if (meeting.state === 'draft') return meeting.activeAt + TIMINGS.draftIdle;
  return Math.min(
    nextEnding(meeting).endsAt - (meeting.countdown ? 0 : TIMINGS.endingWarning),
    reclaimAt(meeting),
    meeting.offer?.expiresAt ?? Infinity,
    ...meeting.seats.map(silentAt),
  );
}

/** Starts, moves or stops the warning that everyone sees before an automatic end. */
export function refreshCountdown(meeting: LiveMeeting, now: number): Decision<LiveMeeting> {
  const ending = nextEnding(meeting);
  const countdown = ending.endsAt - now <= TIMINGS.endingWarning ? ending : null;
  if (countdown?.endsAt === meeting.countdown?.endsAt) return accept(meeting);
  const next = { ...meeting, countdown };
  return accept(next, { message: { type: 'countdown', countdown: countdownOf(next, now) } });
}

function dropSilent(meeting: LiveMeeting, now: number): Decision<LiveMeeting> {
  if (meeting.seats.every((seat) => silentAt(seat) > now)) return accept(meeting);
  const seats = meeting.seats.map((seat) =>
    silentAt(seat) > now ? seat : { ...seat, connection: null },
  );
  const next = { ...meeting, seats };
  return accept(next, { message: presenceOf(next) });
}

function settleRole(meeting: LiveMeeting, now: number): Decision<LiveMeeting> {
  if (reclaimAt(meeting) <= now) return passRole(meeting, meeting.hostDeviceId, 'lapsed', now);
  return meeting.offer && meeting.offer.expiresAt <= now
    ? closeOffer(meeting, 'lapsed')
    : accept(meeting);
}

export function tick(meeting: Meeting, now: number): Decision {
  if ((nextDeadline(meeting) ?? Infinity) > now) return accept(meeting);
  if (meeting.state === 'ended') return accept({ ...meeting, hostKeyHash: null, stubs: [] });
  if (meeting.state === 'draft') return endMeeting(meeting, 'draftAbandoned', now);
  const { cause, endsAt } = nextEnding(meeting);
  if (endsAt <= now) return endMeeting(meeting, cause, now);
  return andThen(dropSilent(meeting, now), (heard) => settleRole(heard, now));
}

/** After a time in which no server ran, every deadline starts afresh. */
export function resume(meeting: LiveMeeting, socketsSurvived: boolean, now: number): Decision {
  const seats = meeting.seats.map((seat) => ({
    ...seat,
    connection: socketsSurvived ? seat.connection : null,
    lastSeen: now,
  }));
  return accept(startTerm({ ...meeting, seats, activeAt: now }));
}
