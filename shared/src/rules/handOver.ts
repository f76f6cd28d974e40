import { TIMINGS } from '../limits';
import { seatOfDevice, type LiveMeeting } from './meeting';
import type { OfferOutcome, Outcome } from './outcomes';
import { startTerm } from './presenting';
import { accept, refuse, type Rule, type Verdict } from './verdict';

export function closeOffer({ offer }: LiveMeeting, outcome: OfferOutcome): Outcome[] {
  return offer ? [{ type: 'offerClosed', toDeviceId: offer.toDeviceId, outcome }] : [];
}

export function passRole(
  meeting: LiveMeeting,
  toDeviceId: string,
  offerOutcome: OfferOutcome,
): Outcome[] {
  return [
    startTerm(meeting),
    { type: 'rolePassed', toDeviceId },
    ...closeOffer(meeting, offerOutcome),
  ];
}

export const offerRole: Rule<'handOver'> = (meeting, { toDeviceId }, seat, now) => {
  const target = seatOfDevice(meeting, toDeviceId);
  if (!target || target === seat) return refuse('unknownAttendee');
  if (target.screen) return refuse('screenOnly');
  if (!target.connection) return refuse('attendeeOffline');
  if (meeting.offer && meeting.offer.expiresAt > now) return refuse('offerPending');
  return accept({
    type: 'roleOffered',
    offer: { toDeviceId, expiresAt: now + TIMINGS.handOverOffer },
  });
};

export const answerOffer: Rule<'handOverAnswer'> = (meeting, answer, { deviceId }, now) => {
  const { offer } = meeting;
  if (offer?.toDeviceId !== deviceId || offer.expiresAt <= now) return refuse('noOffer');
  return accept(
    ...(answer.accept ? passRole(meeting, deviceId, 'accepted') : closeOffer(meeting, 'declined')),
  );
};

export const withdrawOffer: Rule<'handOverWithdraw'> = (meeting) =>
  meeting.offer ? accept(...closeOffer(meeting, 'withdrawn')) : refuse('noOffer');

/** The role goes home without an offer, as it does when a presenter leaves. */
export const returnRole = (meeting: LiveMeeting): Verdict =>
  meeting.presenterDeviceId === meeting.hostDeviceId
    ? accept()
    : accept(...passRole(meeting, meeting.hostDeviceId, 'lapsed'));
