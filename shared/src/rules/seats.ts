import type { Departure } from '../model';
import { accept, andThen, refuse, type Decision, type RoomRule } from './decision';
import { closeOffer, passRole } from './handOver';
import { endMeeting } from './lifecycle';
import { seatOfDevice, withSeat, type LiveMeeting, type Seat } from './meeting';
import { presenceOf } from './visibility';
import { liveTally, withdrawBallot } from './votes';

/** Changes a seat and tells everyone. */
export function announceSeat(
  meeting: LiveMeeting,
  seat: Seat,
  change: Partial<Seat>,
): Decision<LiveMeeting> {
  const next = withSeat(meeting, seat.deviceId, change);
  return accept(next, { message: presenceOf(next) });
}

function unseat(meeting: LiveMeeting, seat: Seat, departure: Departure, now: number): Decision {
  const { deviceId, keyHash, displayName } = seat;
  const next = {
    ...withdrawBallot(meeting, deviceId),
    seats: meeting.seats.filter((other) => other.deviceId !== deviceId),
    formerSeats: [
      ...meeting.formerSeats,
      { deviceId, keyHash, displayName, departure, erasedAt: null },
    ],
  };
  if (deviceId === meeting.presenterDeviceId)
    return passRole(next, meeting.hostDeviceId, 'lapsed', now);
  const told = accept(next, { message: presenceOf(next) }, ...liveTally(next));
  return next.offer?.toDeviceId === deviceId
    ? andThen(told, (rest) => closeOffer(rest, 'lapsed'))
    : told;
}

export function leave(meeting: LiveMeeting, seat: Seat, now: number): Decision {
  if (seat.deviceId !== meeting.hostDeviceId) return unseat(meeting, seat, 'left', now);
  return endMeeting(meeting, meeting.state === 'draft' ? 'draftAbandoned' : 'hostLeft', now);
}

export const removeAttendee: RoomRule<'remove'> = (meeting, { deviceId }, seat, now) => {
  if (seat.deviceId !== meeting.hostDeviceId) return refuse(meeting, 'hostOnly');
  const target = seatOfDevice(meeting, deviceId);
  if (!target || deviceId === seat.deviceId) return refuse(meeting, 'unknownAttendee');
  return unseat(meeting, target, 'removed', now);
};

export const setSynced: RoomRule<'sync'> = (meeting, { synced }, seat) =>
  announceSeat(meeting, seat, { synced: synced || seat.deviceId === meeting.presenterDeviceId });

export const setDownloading: RoomRule<'downloading'> = (meeting, { downloading }, seat) =>
  announceSeat(meeting, seat, { downloading });
