// How each outcome changes a meeting. Nothing here checks or chooses, so old journals keep their meaning.
import { LIMITS } from '../limits';
import {
  pointsIn,
  type BoardStroke,
  type LiveMeeting,
  type Meeting,
  type Seat,
  type SeatStub,
  type VoteRecord,
} from './meeting';
import type { LiveOutcome, Outcome } from './outcomes';

const UNDOS_REMEMBERED = 200;

type Change = Partial<LiveMeeting>;

function changeSeat(
  meeting: LiveMeeting,
  deviceId: string,
  change: (seat: Seat) => Partial<Seat>,
): Change {
  return {
    seats: meeting.seats.map((seat) =>
      seat.deviceId === deviceId ? { ...seat, ...change(seat) } : seat,
    ),
  };
}

function changeLastVote(
  { votes }: LiveMeeting,
  change: (vote: VoteRecord) => Partial<VoteRecord>,
): Change {
  return {
    votes: votes.map((vote) => (vote === votes.at(-1) ? { ...vote, ...change(vote) } : vote)),
  };
}

function changeStrokes(
  { whiteboard }: LiveMeeting,
  number: number,
  change: (strokes: BoardStroke[]) => BoardStroke[],
): Change {
  return {
    whiteboard: whiteboard.map((page, index) =>
      index === number - 1 ? { ...page, strokes: change(page.strokes) } : page,
    ),
  };
}

function changeOf(meeting: LiveMeeting, outcome: LiveOutcome, at: number): Change {
  switch (outcome.type) {
    case 'draftFileArrived':
      return {
        uploadedMaterialIds: [...new Set([...meeting.uploadedMaterialIds, outcome.materialId])],
        activeAt: at,
      };
    case 'opened':
      return {
        ...changeSeat(meeting, meeting.hostDeviceId, () => ({ lastSeen: at })),
        state: 'open',
        openedAt: at,
        activeAt: at,
      };
    case 'papersChanged':
      return outcome.papers;
    case 'passwordMissed': {
      const remembered = meeting.wrongPasswords.filter((wrong) => wrong.at > outcome.forgetsBefore);
      return { wrongPasswords: [...remembered, outcome.wrong] };
    }
    case 'doorSet':
      return { askToAdmit: outcome.askToAdmit };
    case 'applicantsChanged': {
      const all = new Map(
        [...meeting.applicants, ...outcome.changed].map((one) => [one.deviceId, one]),
      );
      for (const deviceId of outcome.goneDeviceIds) all.delete(deviceId);
      return { applicants: [...all.values()] };
    }
    case 'seated':
      return { seats: [...meeting.seats, outcome.seat] };
    case 'seatChanged':
      return changeSeat(meeting, outcome.deviceId, () => outcome.change);
    case 'unseated': {
      const { former, forgetsKeyHash } = outcome;
      return {
        seats: meeting.seats.filter(({ deviceId }) => deviceId !== former.deviceId),
        formerSeats: [
          ...meeting.formerSeats.filter(({ keyHash }) => keyHash !== forgetsKeyHash),
          former,
        ],
      };
    }
    case 'commandApplied':
      return changeSeat(meeting, outcome.deviceId, ({ appliedCommandIds }) => ({
        appliedCommandIds: [...appliedCommandIds, outcome.commandId].slice(
          -LIMITS.commandsInFlight,
        ),
      }));
    case 'resumed': {
      const seats = meeting.seats.map((seat) => ({
        ...seat,
        connection: outcome.socketsSurvived ? seat.connection : null,
        lastSeen: at,
      }));
      return { seats, activeAt: at };
    }
    case 'termStarted':
      return { view: { ...meeting.view, seq: outcome.seq } };
    case 'viewShown':
      return { view: outcome.view, viewAt: at };
    case 'stayedActive':
      return { activeAt: at };
    case 'syncForced':
      return {
        seats: meeting.seats.map((seat) => (seat.synced ? seat : { ...seat, synced: true })),
        forceSyncCount: meeting.forceSyncCount + 1,
      };
    case 'highlighted':
      return { highlight: outcome.highlight };
    case 'agendaItemChosen':
      return { agendaItem: outcome.agendaItem };
    case 'pageAdded':
      return { whiteboard: [...meeting.whiteboard, { id: outcome.pageId, strokes: [] }] };
    case 'pageRemoved':
      return { whiteboard: meeting.whiteboard.filter(({ id }) => id !== outcome.pageId) };
    case 'strokeDrawn': {
      const { page, stroke } = outcome;
      return {
        ...changeStrokes(meeting, page, (strokes) => strokes.concat(stroke)),
        ink: { lastSerial: stroke.serial, points: meeting.ink.points + pointsIn(stroke) },
      };
    }
    case 'strokeUndone': {
      const { page, strokeId, points } = outcome;
      return {
        ...changeStrokes(meeting, page, (strokes) => strokes.filter(({ id }) => id !== strokeId)),
        ink: { ...meeting.ink, points: meeting.ink.points - points },
        undoneStrokeIds: [...meeting.undoneStrokeIds, strokeId].slice(-UNDOS_REMEMBERED),
      };
    }
    case 'voteOpened':
      return { votes: [...meeting.votes, outcome.vote] };
    case 'ballotSet':
      return changeLastVote(meeting, (vote) => {
        const { deviceId, choice } = outcome;
        const others = vote.ballots.filter((ballot) => ballot.deviceId !== deviceId);
        return { ballots: choice ? [...others, { deviceId, choice }] : others };
      });
    case 'voteClosed':
      return changeLastVote(meeting, () => ({ ballots: [], result: outcome.result }));
    case 'voteWithdrawn':
      return { votes: meeting.votes.filter(({ id }) => id !== outcome.voteId) };
    case 'votingSet': {
      const others = meeting.nonVotingDeviceIds.filter((id) => id !== outcome.deviceId);
      return { nonVotingDeviceIds: outcome.voting ? others : [...others, outcome.deviceId] };
    }
    case 'questionAsked':
      return { questions: [...meeting.questions, outcome.question] };
    case 'questionAnswered':
      return {
        questions: meeting.questions.map((question) =>
          question.id === outcome.questionId ? { ...question, state: 'answered' } : question,
        ),
      };
    case 'roleOffered':
      return { offer: outcome.offer };
    case 'offerClosed':
      return { offer: null };
    case 'rolePassed':
      return {
        ...changeSeat(meeting, outcome.toDeviceId, () => ({ synced: true })),
        presenterDeviceId: outcome.toDeviceId,
        activeAt: at,
      };
    case 'breakSet':
      return { breakUntil: outcome.until };
    case 'countdownSet':
      return { countdown: outcome.countdown };
  }
}

export function apply(meeting: Meeting, outcome: Outcome, at: number): Meeting {
  if (outcome.type === 'ended') return outcome.remains;
  if (outcome.type === 'erasureConfirmed') {
    const stamp = <Stub extends SeatStub>(stub: Stub): Stub =>
      stub.keyHash === outcome.keyHash ? { ...stub, erasedAt: outcome.erasedAt } : stub;
    return meeting.state === 'ended'
      ? { ...meeting, stubs: meeting.stubs.map(stamp) }
      : { ...meeting, formerSeats: meeting.formerSeats.map(stamp) };
  }
  if (outcome.type === 'remainsChanged') {
    return meeting.state === 'ended' ? { ...meeting, ...outcome.change } : meeting;
  }
  return meeting.state === 'ended' ? meeting : { ...meeting, ...changeOf(meeting, outcome, at) };
}
