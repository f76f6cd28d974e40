import { LIMITS, TIMINGS } from '../limits';
import { accept, refuse, type Decision } from './decision';
import { newSeat } from './lifecycle';
import { seatOfDevice, seatOfKey, type LiveMeeting, type WrongPassword } from './meeting';
import { presenceOf } from './visibility';
import { liveTally } from './votes';

export interface JoinAttempt {
  deviceId: string;
  displayName: string;
  address: string;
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
): Decision {
  const remembered = {
    ...meeting,
    wrongPasswords: meeting.wrongPasswords.filter(
      ({ at }) => now - at < TIMINGS.wrongPasswordMemory,
    ),
  };
  const attempt =
    ((lastWrongPassword(remembered, deviceId)?.attempt ?? 0) % LIMITS.passwordTries) + 1;
  const next = {
    ...remembered,
    wrongPasswords: [...remembered.wrongPasswords, { deviceId, address, at: now, attempt }],
  };
  return attempt < LIMITS.passwordTries
    ? refuse(next, 'wrongPassword', { triesLeft: LIMITS.passwordTries - attempt })
    : refuse(next, 'joinLocked', { retryAfterMs: TIMINGS.passwordLock });
}

/** "Kim", then "Kim (2)". Former seats count, as they stay on the organiser's receipts. */
function distinctName(meeting: LiveMeeting, { deviceId, displayName }: JoinAttempt): string {
  const taken = new Set(
    [...meeting.seats, ...meeting.formerSeats]
      .filter((seat) => seat.deviceId !== deviceId)
      .map((seat) => seat.displayName.toLowerCase()),
  );
  let name = displayName;
  for (let count = 2; taken.has(name.toLowerCase()); count += 1) name = `${displayName} (${count})`;
  return name;
}

export function join(
  meeting: LiveMeeting,
  attempt: JoinAttempt,
  keyHash: string,
  now: number,
): Decision {
  if (meeting.state !== 'open') return refuse(meeting, 'notOpen');
  const held = seatOfDevice(meeting, attempt.deviceId);
  if (held?.keyHash === keyHash) return accept(meeting);
  if (held ?? seatOfKey(meeting, keyHash)) return refuse(meeting, 'idTaken');
  if (meeting.formerSeats.some((seat) => seat.keyHash === keyHash)) {
    return refuse(meeting, 'seatGone');
  }
  const retryAfterMs = lockedForMs(meeting, attempt, now);
  if (retryAfterMs > 0) return refuse(meeting, 'joinLocked', { retryAfterMs });
  if (meeting.seats.length >= LIMITS.devicesPerMeeting) return refuse(meeting, 'meetingFull');
  if (meeting.seats.length + meeting.formerSeats.length >= LIMITS.seatsPerMeeting) {
    return refuse(meeting, 'tooManySeats');
  }
  if (meeting.passwordHash !== null) {
    if (attempt.passwordCorrect === undefined) return refuse(meeting, 'passwordNeeded');
    if (!attempt.passwordCorrect) return countWrongPassword(meeting, attempt, now);
  }
  const seat = newSeat(attempt.deviceId, keyHash, distinctName(meeting, attempt), now);
  const next = { ...meeting, seats: [...meeting.seats, seat] };
  return accept(next, { message: presenceOf(next) }, ...liveTally(next));
}
