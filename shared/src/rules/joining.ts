import { LIMITS, TIMINGS } from '../limits';
import { refusal } from '../refusals';
import { applicantOfKey, forgetApplicants, holdAtDoor } from './door';
import { newSeat } from './lifecycle';
import {
  seatOfDevice,
  seatOfKey,
  whyNoSeat,
  type LiveMeeting,
  type WrongPassword,
} from './meeting';
import { distinctName } from './seats';
import { accept, refuse, type Verdict } from './verdict';

export interface JoinAttempt {
  deviceId: string;
  displayName: string;
  address: string;
  screen?: boolean;
  publicKey?: string;
  /**
   * Left out at first. Only if that is refused with `passwordNeeded` does the caller check the
   * password and decide again, so a locked device's guesses are never evaluated.
   */
  passwordCorrect?: boolean;
}

function lastWrongPassword(meeting: LiveMeeting, deviceId: string): WrongPassword | undefined {
  return meeting.wrongPasswords.filter((wrong) => wrong.deviceId === deviceId).at(-1);
}

function lockedForMs(meeting: LiveMeeting, attempt: JoinAttempt, now: number): number {
  const last = lastWrongPassword(meeting, attempt.deviceId);
  const lockingTry = last?.attempt === LIMITS.passwordTries ? last : undefined;
  const oldestOfCap = meeting.wrongPasswords
    .filter(({ address }) => address === attempt.address)
    .at(-LIMITS.wrongPasswordsPerAddress);
  return (
    Math.max(lockingTry?.at ?? -Infinity, oldestOfCap?.at ?? -Infinity) + TIMINGS.passwordLock - now
  );
}

function countWrongPassword(
  meeting: LiveMeeting,
  { deviceId, address }: JoinAttempt,
  now: number,
): Verdict {
  const forgetsBefore = now - TIMINGS.wrongPasswordMemory;
  const last = lastWrongPassword(meeting, deviceId);
  const attempt = ((last && last.at > forgetsBefore ? last.attempt : 0) % LIMITS.passwordTries) + 1;
  return refuse(
    attempt < LIMITS.passwordTries
      ? refusal('wrongPassword', { triesLeft: LIMITS.passwordTries - attempt })
      : refusal('joinLocked', { retryAfterMs: TIMINGS.passwordLock }),
    { type: 'passwordMissed', wrong: { deviceId, address, at: now, attempt }, forgetsBefore },
  );
}

function checkPassword(meeting: LiveMeeting, attempt: JoinAttempt, now: number): Verdict | null {
  if (meeting.passwordHash === null) return null;
  const retryAfterMs = lockedForMs(meeting, attempt, now);
  if (retryAfterMs > 0) return refuse(refusal('joinLocked', { retryAfterMs }));
  if (attempt.passwordCorrect === undefined) return refuse('passwordNeeded');
  return attempt.passwordCorrect ? null : countWrongPassword(meeting, attempt, now);
}

export function join(
  meeting: LiveMeeting,
  attempt: JoinAttempt,
  keyHash: string,
  now: number,
): Verdict {
  if (meeting.state !== 'open') return refuse('notOpen');
  const { deviceId, displayName, screen = false, publicKey = null } = attempt;
  const held = seatOfDevice(meeting, deviceId);
  if (held?.keyHash === keyHash && (held.publicKey ?? publicKey) === publicKey) return accept();
  if (held ?? seatOfKey(meeting, keyHash)) return refuse('idTaken');
  if (whyNoSeat(meeting, keyHash) === 'seatGone') return refuse('seatGone');
  const formerDevices = new Set(meeting.formerSeats.map((seat) => seat.deviceId));
  if (formerDevices.size >= LIMITS.formerDevices && !formerDevices.has(deviceId))
    return refuse('tooManySeats');

  const applicant = applicantOfKey(meeting, keyHash);
  if (applicant && (applicant.deviceId !== deviceId || applicant.publicKey !== publicKey))
    return refuse('idTaken');
  const device = { deviceId, keyHash, displayName, screen, publicKey };
  const stopped =
    (applicant ? null : checkPassword(meeting, attempt, now)) ?? holdAtDoor(meeting, device, now);
  if (stopped) return stopped;
  const seat = newSeat(
    { ...device, displayName: distinctName(meeting, deviceId, displayName) },
    now,
  );
  const waited = meeting.applicants.filter((other) => other.deviceId === deviceId);
  return accept({ type: 'seated', seat }, ...forgetApplicants(waited));
}
