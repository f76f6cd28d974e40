// Who is told what of each outcome. An ending has no event: `farewellFor` tells each socket.
import { LIMITS } from '../limits';
import type { ServerMessage } from '../protocol';
import { openVoteOf, seatOfDevice, type LiveMeeting, type Seat } from './meeting';
import type { LiveOutcome } from './outcomes';
import type { MeetingEvent } from './verdict';
import {
  breakOf,
  contentFor,
  countdownOf,
  doorSeenBy,
  manifestFor,
  presenceOf,
  questionsSeenBy,
  tallyOf,
  timeLeft,
  voteSeenBy,
} from './visibility';

const ANYONE = '';

function toAll(message: ServerMessage): MeetingEvent[] {
  return [{ message }];
}

function toEach(
  deviceIds: string[],
  messageFor: (deviceId: string) => ServerMessage,
): MeetingEvent[] {
  return [...new Set(deviceIds)].map((only) => ({ only, message: messageFor(only) }));
}

/** One frame for most, and their own for the few who see more or less. */
function toAllBut(few: string[], messageFor: (deviceId: string) => ServerMessage): MeetingEvent[] {
  return [{ except: few, message: messageFor(ANYONE) }, ...toEach(few, messageFor)];
}

/** In a large meeting, telling all of every status would make each device's traffic grow with it. */
function tellStatus(meeting: LiveMeeting, seats: Seat[]): MeetingEvent[] {
  if (seats.length === 0) return [];
  const chair = [meeting.hostDeviceId, meeting.presenterDeviceId];
  const message = presenceOf(meeting, seats);
  if (meeting.limits.devices <= LIMITS.devicesWithOpenStatus) return toAll(message);
  return [
    ...toEach(chair, () => message),
    ...seats.map((seat) => {
      const readers = chair.includes(seat.deviceId) ? { except: chair } : { only: seat.deviceId };
      return { ...readers, message: presenceOf(meeting, [seat]) };
    }),
  ];
}

function tellSeatChange(
  meeting: LiveMeeting,
  seat: Seat,
  change: Partial<Seat>,
  at: number,
): MeetingEvent[] {
  const { deviceId, publicKey } = seat;
  if (change.wrappedKey)
    return toEach([deviceId], () => ({ type: 'key', ...contentFor(meeting, deviceId) }));
  if (change.keyAsk && change.keyAsk.until > at && publicKey) {
    return toEach([change.keyAsk.holderDeviceId], () => ({ type: 'keyRequest', publicKey }));
  }
  if ('displayName' in change) return toAll(presenceOf(meeting, [seat]));
  const shows = 'connection' in change || 'synced' in change || 'downloading' in change;
  return shows ? tellStatus(meeting, [seat]) : [];
}

/** The presenter's count of the open vote, if there is one. */
function liveTally(meeting: LiveMeeting): MeetingEvent[] {
  const vote = openVoteOf(meeting);
  if (!vote) return [];
  const tally = tallyOf(meeting, vote);
  return [{ only: meeting.presenterDeviceId, message: { type: 'tally', voteId: vote.id, tally } }];
}

function tellVote(meeting: LiveMeeting, type: 'voteOpen' | 'voteClose'): MeetingEvent[] {
  const few = [meeting.hostDeviceId, meeting.presenterDeviceId];
  return meeting.votes
    .slice(-1)
    .flatMap((vote) => toAllBut(few, (id) => ({ type, vote: voteSeenBy(meeting, vote, id) })));
}

function tellQuestion(meeting: LiveMeeting, questionId: string): MeetingEvent[] {
  const question = meeting.questions.find(({ id }) => id === questionId);
  if (!question) return [];
  return toEach([question.deviceId, meeting.presenterDeviceId], () => ({
    type: 'question',
    question,
  }));
}

/** The view, everyone's status, the inbox and the live tally follow the role. */
function tellRole(meeting: LiveMeeting, fromDeviceId: string, at: number): MeetingEvent[] {
  const { presenterDeviceId, view, viewAt, seats } = meeting;
  const both = [fromDeviceId, presenterDeviceId];
  const changed = seats.filter(({ deviceId }) => both.includes(deviceId));
  const vote = openVoteOf(meeting);
  return [
    // The old presenter was never sent its own states, and may have moved on since the last.
    { only: fromDeviceId, message: { type: 'viewstate', view, ageMs: at - viewAt } },
    ...toAllBut([presenterDeviceId], (id) => presenceOf(meeting, id === ANYONE ? changed : seats)),
    ...toEach(both, (id) => ({ type: 'inbox', questions: questionsSeenBy(meeting, id) })),
    ...(vote
      ? toEach(both, (id) => ({
          type: 'tally',
          voteId: vote.id,
          tally: voteSeenBy(meeting, vote, id).tally,
        }))
      : []),
  ];
}

export function announce(
  before: LiveMeeting,
  meeting: LiveMeeting,
  outcome: LiveOutcome,
  at: number,
): MeetingEvent[] {
  switch (outcome.type) {
    case 'viewShown': {
      const except = outcome.byDeviceId === undefined ? [] : [outcome.byDeviceId];
      return [{ except, message: { type: 'viewstate', view: outcome.view } }];
    }
    case 'papersChanged': {
      const few = [
        meeting.hostDeviceId,
        ...meeting.incoming.map(({ fromDeviceId }) => fromDeviceId),
        ...Object.values(meeting.withholdings).flat(),
      ];
      return toAllBut(few, (id) => ({ type: 'materials', ...manifestFor(meeting, id) }));
    }
    case 'doorSet':
    case 'applicantsChanged':
      return toEach([meeting.hostDeviceId], (id) => ({
        type: 'door',
        door: doorSeenBy(meeting, id),
      }));
    case 'seated':
      return [...toAll(presenceOf(meeting, [outcome.seat])), ...liveTally(meeting)];
    case 'unseated':
      return [...toAll(presenceOf(meeting, [], [outcome.former])), ...liveTally(meeting)];
    case 'seatChanged': {
      const seat = seatOfDevice(meeting, outcome.deviceId);
      return seat ? tellSeatChange(meeting, seat, outcome.change, at) : [];
    }
    case 'votingSet': {
      const seats = meeting.seats.filter(({ deviceId }) => deviceId === outcome.deviceId);
      return [...toAll(presenceOf(meeting, seats)), ...liveTally(meeting)];
    }
    case 'syncForced': {
      const changed = meeting.seats.filter((seat, index) => seat !== before.seats[index]);
      return [
        ...toAll({ type: 'forceSync', forceSyncCount: meeting.forceSyncCount }),
        ...tellStatus(meeting, changed),
      ];
    }
    case 'highlighted':
      return toAll({ type: 'highlight', highlight: timeLeft(outcome.highlight, at) });
    case 'agendaItemChosen':
      return toAll({ type: 'agendaItem', agendaItem: outcome.agendaItem });
    case 'pageAdded': {
      const page = { id: outcome.pageId, index: before.whiteboard.length, strokes: [] };
      return toAll({ type: 'whiteboardPage', page });
    }
    case 'pageRemoved':
      return toAll({ type: 'whiteboardPageRemove', pageId: outcome.pageId });
    case 'strokeDrawn':
      return toAll({ type: 'stroke', page: outcome.page, stroke: outcome.stroke });
    case 'strokeUndone':
      return toAll({ type: 'undo', page: outcome.page, strokeId: outcome.strokeId });
    case 'voteOpened':
      return tellVote(meeting, 'voteOpen');
    case 'ballotSet': {
      const { deviceId: only, choice } = outcome;
      const voteId = openVoteOf(meeting)?.id;
      return voteId
        ? [{ only, message: { type: 'ballot', voteId, choice } }, ...liveTally(meeting)]
        : [];
    }
    case 'voteClosed':
      return tellVote(meeting, 'voteClose');
    case 'voteWithdrawn':
      return toAll({ type: 'voteWithdraw', voteId: outcome.voteId });
    case 'questionAsked':
      return tellQuestion(meeting, outcome.question.id);
    case 'questionAnswered':
      return tellQuestion(meeting, outcome.questionId);
    case 'roleOffered':
      return toAll({ type: 'handOver', offer: timeLeft(outcome.offer, at) });
    case 'offerClosed':
      return toAll({ ...outcome, type: 'handOverAnswer' });
    case 'rolePassed':
      return tellRole(meeting, before.presenterDeviceId, at);
    case 'breakSet':
      return toAll({ type: 'break', break: breakOf(meeting, at) });
    case 'countdownSet':
      return toAll({ type: 'countdown', countdown: countdownOf(meeting, at) });
    case 'draftFileArrived':
    case 'opened':
    case 'passwordMissed':
    case 'commandApplied':
    case 'resumed':
    case 'termStarted':
    case 'stayedActive':
      return [];
  }
}
