import { LIMITS } from '../limits';
import { accept, refuse, type MeetingEvent, type RoomRule } from './decision';
import { openVoteOf, type LiveMeeting, type VoteRecord } from './meeting';
import { tallyOf, voteSeenBy } from './visibility';

function withOpenVote(meeting: LiveMeeting, vote: VoteRecord): LiveMeeting {
  return { ...meeting, votes: [...meeting.votes.slice(0, -1), vote] };
}

function tellEach(
  meeting: LiveMeeting,
  type: 'voteOpen' | 'voteClose',
  vote: VoteRecord,
): MeetingEvent[] {
  return meeting.seats.map(({ deviceId }) => ({
    only: deviceId,
    message: { type, vote: voteSeenBy(meeting, vote, deviceId) },
  }));
}

/** The presenter's count of the open vote, if there is one. */
export function liveTally(meeting: LiveMeeting): MeetingEvent[] {
  const vote = openVoteOf(meeting);
  if (!vote) return [];
  const tally = tallyOf(meeting, vote);
  return [{ only: meeting.presenterDeviceId, message: { type: 'tally', voteId: vote.id, tally } }];
}

export function withdrawBallot(meeting: LiveMeeting, deviceId: string): LiveMeeting {
  const vote = openVoteOf(meeting);
  if (!vote) return meeting;
  const ballots = Object.fromEntries(
    Object.entries(vote.ballots).filter(([voter]) => voter !== deviceId),
  );
  return withOpenVote(meeting, { ...vote, ballots });
}

export const openVote: RoomRule<'voteOpen'> = (meeting, { voteId, subject }, _seat, now) => {
  if (openVoteOf(meeting)) return refuse(meeting, 'voteAlreadyOpen');
  if (meeting.votes.some(({ id }) => id === voteId)) return refuse(meeting, 'idTaken');
  if (meeting.votes.length >= LIMITS.votesPerMeeting) return refuse(meeting, 'tooManyVotes');
  const vote = { id: voteId, subject, openedAt: now, ballots: {}, result: null };
  const next = { ...meeting, votes: [...meeting.votes, vote] };
  return accept(next, ...tellEach(next, 'voteOpen', vote));
};

export const castBallot: RoomRule<'ballot'> = (meeting, { voteId, choice }, { deviceId }) => {
  const vote = openVoteOf(meeting);
  if (vote?.id !== voteId) return refuse(meeting, 'voteNotOpen');
  const next = withOpenVote(meeting, { ...vote, ballots: { ...vote.ballots, [deviceId]: choice } });
  return accept(
    next,
    { only: deviceId, message: { type: 'ballot', voteId, choice } },
    ...liveTally(next),
  );
};

export const closeVote: RoomRule<'voteClose'> = (meeting, { voteId }, _seat, now) => {
  const vote = openVoteOf(meeting);
  if (vote?.id !== voteId) return refuse(meeting, 'voteNotOpen');
  const closed = { ...vote, result: { closedAt: now, tally: tallyOf(meeting, vote) } };
  const next = withOpenVote(meeting, closed);
  return accept(next, ...tellEach(next, 'voteClose', closed));
};
