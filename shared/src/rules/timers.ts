import { TIMINGS } from '../limits';
import { changeConnection } from './connections';
import { forgetApplicants, forgottenAt } from './door';
import { closeOffer, passRole } from './handOver';
import { nextKeyAskAt } from './keys';
import { endMeeting } from './lifecycle';
import { seatOfDevice, type LiveMeeting, type Meeting, type Seat } from './meeting';
import type { Outcome } from './outcomes';
import { startTerm } from './presenting';
import { expireRemains, remainsExpireAt } from './remains';
import { accept, type Rule, type Verdict } from './verdict';

type Countdown = NonNullable<LiveMeeting['countdown']>;

function absentSince(meeting: LiveMeeting, deviceId: string): number {
  return Math.max(seatOfDevice(meeting, deviceId)?.lastSeen ?? 0, meeting.breakUntil);
}

function nextEnding(meeting: LiveMeeting): Countdown {
  const absentAt = absentSince(meeting, meeting.hostDeviceId) + TIMINGS.hostAbsence;
  const idleAt = Math.max(meeting.activeAt, meeting.breakUntil) + TIMINGS.presenterIdle;
  return absentAt <= idleAt
    ? { cause: 'hostAbsent', endsAt: absentAt }
    : { cause: 'presenterIdle', endsAt: idleAt };
}

function reclaimAt(meeting: LiveMeeting): number {
  if (meeting.presenterDeviceId === meeting.hostDeviceId) return Infinity;
  return absentSince(meeting, meeting.presenterDeviceId) + TIMINGS.presenterReclaim;
}

function silentAt(seat: Seat): number {
  return seat.connection ? seat.lastSeen + TIMINGS.deviceSilence : Infinity;
}

/** The earliest time at which `tick` would change the meeting, or null for never. */
export function nextDeadline(meeting: Meeting): number | null {
  if (meeting.state === 'ended') return remainsExpireAt(meeting);
  if (meeting.state === 'draft') return meeting.activeAt + TIMINGS.draftIdle;
  return Math.min(
    nextEnding(meeting).endsAt - (meeting.countdown ? 0 : TIMINGS.endingWarning),
    reclaimAt(meeting),
    meeting.offer?.expiresAt ?? Infinity,
    nextKeyAskAt(meeting),
    ...meeting.seats.map(silentAt),
    ...meeting.applicants.map(forgottenAt),
  );
}

/** Starts, moves or stops the warning that everyone sees before an automatic end. */
export function refreshCountdown(meeting: LiveMeeting, now: number): Outcome[] {
  const ending = nextEnding(meeting);
  const countdown = ending.endsAt - now <= TIMINGS.endingWarning ? ending : null;
  return countdown?.endsAt === meeting.countdown?.endsAt
    ? []
    : [{ type: 'countdownSet', countdown }];
}

function settleRole(meeting: LiveMeeting, now: number): Outcome[] {
  if (reclaimAt(meeting) <= now) return passRole(meeting, meeting.hostDeviceId, 'lapsed');
  return meeting.offer && meeting.offer.expiresAt <= now ? closeOffer(meeting, 'lapsed') : [];
}

export function tick(meeting: Meeting, now: number): Verdict {
  if ((nextDeadline(meeting) ?? Infinity) > now) return accept();
  if (meeting.state === 'ended') return expireRemains(meeting, now);
  if (meeting.state === 'draft') return endMeeting(meeting, 'draftAbandoned', now);
  const { cause, endsAt } = nextEnding(meeting);
  if (endsAt <= now) return endMeeting(meeting, cause, now);
  const silent = meeting.seats.filter((seat) => silentAt(seat) <= now);
  return accept(
    ...silent.map((seat) => changeConnection(seat, { connection: null })),
    ...forgetApplicants(meeting.applicants.filter((applicant) => forgottenAt(applicant) <= now)),
    ...settleRole(meeting, now),
  );
}

/** After a time in which no server ran, every deadline starts afresh. */
export function resume(meeting: LiveMeeting, socketsSurvived: boolean, now: number): Verdict {
  // The organiser counts as heard from now on, which must not count as having been told.
  const host = seatOfDevice(meeting, meeting.hostDeviceId);
  const untold = host?.connection ? [changeConnection(host, { connectedAt: now })] : [];
  return accept(...untold, { type: 'resumed', socketsSurvived }, startTerm(meeting));
}

export const startBreak: Rule<'break'> = (_meeting, { minutes }, _seat, now) =>
  accept({ type: 'breakSet', until: now + minutes * 60_000 });

export const endBreak: Rule<'breakEnd'> = (meeting, _command, _seat, now) =>
  meeting.breakUntil > now ? accept({ type: 'breakSet', until: now }) : accept();
