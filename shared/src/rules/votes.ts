import { LIMITS } from '../limits';
import { choiceOf, mayVote, openVoteOf, seatOfDevice, type LiveMeeting } from './meeting';
import type { Outcome } from './outcomes';
import { accept, refuse, type Rule } from './verdict';
import { tallyOf } from './visibility';

export function withdrawBallot(meeting: LiveMeeting, deviceId: string): Outcome[] {
  return choiceOf(openVoteOf(meeting), deviceId)
    ? [{ type: 'ballotSet', deviceId, choice: null }]
    : [];
}

export const openVote: Rule<'voteOpen'> = (
  meeting,
  { voteId: id, subject, agendaItem },
  _seat,
  now,
) => {
  if (openVoteOf(meeting)) return refuse('voteAlreadyOpen');
  if (meeting.votes.some((vote) => vote.id === id)) return refuse('idTaken');
  if (meeting.votes.length >= LIMITS.votesPerMeeting) return refuse('tooManyVotes');
  if ((agendaItem ?? -1) >= meeting.agenda.length) return refuse('invalid');
  return accept({
    type: 'voteOpened',
    vote: { id, subject, agendaItem, openedAt: now, ballots: [], result: null },
  });
};

export const castBallot: Rule<'ballot'> = (meeting, { voteId, choice }, seat) => {
  if (openVoteOf(meeting)?.id !== voteId) return refuse('voteNotOpen');
  return mayVote(meeting, seat)
    ? accept({ type: 'ballotSet', deviceId: seat.deviceId, choice })
    : refuse('notVoting');
};

export const closeVote: Rule<'voteClose'> = (meeting, { voteId }, _seat, now) => {
  const vote = openVoteOf(meeting);
  if (vote?.id !== voteId) return refuse('voteNotOpen');
  const present = meeting.seats
    .filter((seat) => mayVote(meeting, seat))
    .map(({ deviceId }) => deviceId);
  const entitled = [...new Set([...present, ...vote.ballots.map(({ deviceId }) => deviceId)])];
  return accept({
    type: 'voteClosed',
    result: { closedAt: now, tally: tallyOf(meeting, vote), entitled },
  });
};

export const withdrawVote: Rule<'voteWithdraw'> = (meeting, { voteId }) =>
  openVoteOf(meeting)?.id === voteId
    ? accept({ type: 'voteWithdrawn', voteId })
    : refuse('voteNotOpen');

export const setVoting: Rule<'voting'> = (meeting, { deviceId, voting }) => {
  const target = seatOfDevice(meeting, deviceId);
  if (!target) return refuse('unknownAttendee');
  if (target.screen) return refuse('screenOnly');
  return accept(
    { type: 'votingSet', deviceId, voting },
    ...(voting ? [] : withdrawBallot(meeting, deviceId)),
  );
};
