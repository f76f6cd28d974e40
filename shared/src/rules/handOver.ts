import { TIMINGS } from '../limits';
import type { ServerMessageOf } from '../protocol';
import {
  accept,
  andThen,
  refuse,
  type Decision,
  type MeetingEvent,
  type RoomRule,
} from './decision';
import { openVoteOf, seatOfDevice, withSeat, type LiveMeeting } from './meeting';
import { startTerm } from './presenting';
import { presenceOf, questionsSeenBy, voteSeenBy } from './visibility';

type OfferOutcome = ServerMessageOf<'handOverAnswer'>['outcome'];

export function closeOffer(meeting: LiveMeeting, outcome: OfferOutcome): Decision<LiveMeeting> {
  if (!meeting.offer) return accept(meeting);
  const { toDeviceId } = meeting.offer;
  return accept(
    { ...meeting, offer: null },
    { message: { type: 'handOverAnswer', toDeviceId, outcome } },
  );
}

/** The inbox and the live tally, as a device may see them after a change of role. */
function deskOf(meeting: LiveMeeting, deviceId: string): MeetingEvent[] {
  const questions = questionsSeenBy(meeting, deviceId);
  const inbox: MeetingEvent = { only: deviceId, message: { type: 'inbox', questions } };
  const vote = openVoteOf(meeting);
  if (!vote) return [inbox];
  const { tally } = voteSeenBy(meeting, vote, deviceId);
  return [inbox, { only: deviceId, message: { type: 'tally', voteId: vote.id, tally } }];
}

export function passRole(
  meeting: LiveMeeting,
  toDeviceId: string,
  offerOutcome: OfferOutcome,
  now: number,
): Decision<LiveMeeting> {
  const next = startTerm({
    ...withSeat(meeting, toDeviceId, { synced: true }),
    presenterDeviceId: toDeviceId,
    activeAt: now,
  });
  const told = accept(
    next,
    // The old presenter was never sent its own states, and may have moved on since the last.
    {
      only: meeting.presenterDeviceId,
      message: { type: 'viewstate', view: next.view, ageMs: now - next.viewAt },
    },
    { message: presenceOf(next) },
    ...deskOf(next, meeting.presenterDeviceId),
    ...deskOf(next, toDeviceId),
  );
  return andThen(told, (passed) => closeOffer(passed, offerOutcome));
}

export const offerRole: RoomRule<'handOver'> = (meeting, { toDeviceId }, seat, now) => {
  const target = seatOfDevice(meeting, toDeviceId);
  if (!target || toDeviceId === seat.deviceId) return refuse(meeting, 'unknownAttendee');
  if (!target.connection) return refuse(meeting, 'attendeeOffline');
  if (meeting.offer && meeting.offer.expiresAt > now) return refuse(meeting, 'offerPending');
  return accept(
    { ...meeting, offer: { toDeviceId, expiresAt: now + TIMINGS.handOverOffer } },
    { message: { type: 'handOver', offer: { toDeviceId, remainingMs: TIMINGS.handOverOffer } } },
  );
};

export const answerOffer: RoomRule<'handOverAnswer'> = (meeting, answer, seat, now) => {
  const { offer } = meeting;
  if (offer?.toDeviceId !== seat.deviceId || offer.expiresAt <= now)
    return refuse(meeting, 'noOffer');
  return answer.accept
    ? passRole(meeting, seat.deviceId, 'accepted', now)
    : closeOffer(meeting, 'declined');
};
