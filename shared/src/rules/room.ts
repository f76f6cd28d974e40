import { LIMITS } from '../limits';
import type { RoomCommand } from '../protocol';
import { accept, refuse, type Decision, type RoomRule } from './decision';
import { answerOffer, offerRole } from './handOver';
import { endMeeting } from './lifecycle';
import { withSeat, type LiveMeeting, type Seat } from './meeting';
import { forceSync, onlyReshapes, showHighlight, showView } from './presenting';
import { askQuestion, markAnswered } from './questions';
import { removeAttendee, setDownloading, setSynced } from './seats';
import { castBallot, closeVote, openVote } from './votes';
import { addStroke, addWhiteboardPage, undoStroke } from './whiteboard';

type CommandType = RoomCommand['type'];

interface Entry<Type extends CommandType> {
  rule: RoomRule<Type>;
  presenterOnly?: true;
  /** Sent by the app itself, so it is no sign of someone presenting. */
  automatic?: true;
}

const ROOM_RULES: { [Type in CommandType]: Entry<Type> } = {
  viewstate: { rule: showView, presenterOnly: true },
  forceSync: { rule: forceSync, presenterOnly: true },
  highlight: { rule: showHighlight, presenterOnly: true },
  voteOpen: { rule: openVote, presenterOnly: true },
  voteClose: { rule: closeVote, presenterOnly: true },
  questionAnswered: { rule: markAnswered, presenterOnly: true },
  handOver: { rule: offerRole, presenterOnly: true },
  keepOpen: { rule: (meeting) => accept(meeting), presenterOnly: true },
  end: {
    rule: (meeting, _command, _seat, now) => endMeeting(meeting, 'presenterEnded', now),
    presenterOnly: true,
  },
  sync: { rule: setSynced, automatic: true },
  downloading: { rule: setDownloading, automatic: true },
  whiteboardPage: { rule: addWhiteboardPage },
  stroke: { rule: addStroke },
  undo: { rule: undoStroke },
  ballot: { rule: castBallot },
  question: { rule: askQuestion },
  handOverAnswer: { rule: answerOffer },
  remove: { rule: removeAttendee },
};

export function decideRoomCommand(
  meeting: LiveMeeting,
  command: RoomCommand,
  seat: Seat,
  now: number,
): Decision {
  const { commandId } = command;
  if (meeting.state !== 'open') return refuse(meeting, 'notOpen');
  if (commandId !== undefined && seat.appliedCommandIds.includes(commandId)) return accept(meeting);
  const { rule, presenterOnly, automatic } = ROOM_RULES[command.type] as Entry<CommandType>;
  const presents = seat.deviceId === meeting.presenterDeviceId;
  if (presenterOnly && !presents) return refuse(meeting, 'presenterOnly');

  const decision = rule(meeting, command, seat, now);
  if (decision.refusal || decision.meeting.state === 'ended') return decision;
  let next = decision.meeting;
  const reshapes = command.type === 'viewstate' && onlyReshapes(meeting.view, command.view);
  if (presents && !automatic && !reshapes) next = { ...next, activeAt: now };
  if (commandId !== undefined) {
    const appliedCommandIds = [...seat.appliedCommandIds, commandId].slice(
      -LIMITS.commandsInFlight,
    );
    next = withSeat(next, seat.deviceId, { appliedCommandIds });
  }
  return { meeting: next, events: decision.events };
}
