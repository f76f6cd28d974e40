import { LIMITS } from '../limits';
import type { Departure } from '../model';
import { closeOffer, passRole } from './handOver';
import { endMeeting } from './lifecycle';
import { dropOffersOf } from './materials';
import { seatOfDevice, type LiveMeeting, type Seat } from './meeting';
import type { Outcome } from './outcomes';
import { accept, refuse, type Rule, type Verdict } from './verdict';
import { withdrawBallot } from './votes';

function changeSeat({ deviceId }: Seat, change: Partial<Seat>): Verdict {
  return accept({ type: 'seatChanged', deviceId, change });
}

/** "Kim", then "Kim (2)". Former seats count, as they stay on the organiser's receipts. */
export function distinctName(meeting: LiveMeeting, deviceId: string, wanted: string): string {
  const taken = new Set(
    [...meeting.seats, ...meeting.formerSeats]
      .filter((seat) => seat.deviceId !== deviceId)
      .map((seat) => seat.displayName.toLowerCase()),
  );
  let name = wanted;
  for (let count = 2; taken.has(name.toLowerCase()); count += 1) name = `${wanted} (${count})`;
  return name;
}

/** A device that keeps coming and going loses its oldest record, a settled one if there is any. */
function recordToForget(meeting: LiveMeeting, deviceId: string): string | undefined {
  const own = meeting.formerSeats.filter((seat) => seat.deviceId === deviceId);
  if (own.length < LIMITS.formerSeatsPerDevice) return undefined;
  return (own.find(({ erasedAt }) => erasedAt !== null) ?? own[0])?.keyHash;
}

function unseat(meeting: LiveMeeting, seat: Seat, departure: Departure, now: number): Outcome[] {
  const { deviceId, keyHash, displayName, screen, joinedAt } = seat;
  const former = {
    deviceId,
    keyHash,
    displayName,
    screen,
    joinedAt,
    leftAt: now,
    departure,
    erasedAt: null,
  };
  return [
    ...(deviceId === meeting.presenterDeviceId
      ? passRole(meeting, meeting.hostDeviceId, 'lapsed')
      : []),
    ...(deviceId === meeting.offer?.toDeviceId ? closeOffer(meeting, 'lapsed') : []),
    ...dropOffersOf(meeting, deviceId),
    { type: 'unseated', former, forgetsKeyHash: recordToForget(meeting, deviceId) },
  ];
}

export function leave(meeting: LiveMeeting, seat: Seat, now: number): Verdict {
  if (seat.deviceId !== meeting.hostDeviceId) return accept(...unseat(meeting, seat, 'left', now));
  return endMeeting(meeting, meeting.state === 'draft' ? 'draftAbandoned' : 'hostLeft', now);
}

/** It shuts the door too, or the device would be back with one tap. */
export const removeAttendee: Rule<'remove'> = (meeting, { deviceId }, host, now) => {
  const target = seatOfDevice(meeting, deviceId);
  if (!target || target === host) return refuse('unknownAttendee');
  return accept(...withdrawBallot(meeting, deviceId), ...unseat(meeting, target, 'removed', now), {
    type: 'doorSet',
    askToAdmit: true,
  });
};

export const freeSeat: Rule<'freeSeat'> = (meeting, { deviceId }, host, now) => {
  const target = seatOfDevice(meeting, deviceId);
  if (!target || target === host) return refuse('unknownAttendee');
  return target.connection
    ? refuse('attendeeOnline')
    : accept(...unseat(meeting, target, 'freed', now));
};

export const rename: Rule<'rename'> = (meeting, { deviceId, displayName }, seat) => {
  const target = seatOfDevice(meeting, deviceId);
  if (!target) return refuse('unknownAttendee');
  if (target !== seat && seat.deviceId !== meeting.hostDeviceId) return refuse('hostOnly');
  return changeSeat(target, { displayName: distinctName(meeting, deviceId, displayName) });
};

export const setSynced: Rule<'sync'> = (meeting, { synced }, seat) =>
  changeSeat(seat, { synced: synced || seat.deviceId === meeting.presenterDeviceId });

export const setDownloading: Rule<'downloading'> = (_meeting, { downloading }, seat) =>
  changeSeat(seat, { downloading });
