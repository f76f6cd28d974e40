import type { RoomCommand } from '../protocol';
import { answerApplicants, setDoor } from './door';
import { answerOffer, offerRole, returnRole, withdrawOffer } from './handOver';
import { rejectKey, takeWrappedKey } from './keys';
import { endByPresenter } from './lifecycle';
import {
  acceptMaterial,
  cancelMaterial,
  declareMaterial,
  orderMaterials,
  withdrawMaterial,
  withholdMaterial,
} from './materials';
import type { LiveMeeting, Seat } from './meeting';
import { chooseAgendaItem, onlyReshapes, showHighlight, showView } from './presenting';
import { askQuestion, markAnswered } from './questions';
import { freeSeat, removeAttendee, rename, setDownloading, setSynced } from './seats';
import { endBreak, startBreak } from './timers';
import { accept, refuse, type Rule, type Verdict } from './verdict';
import { castBallot, closeVote, openVote, setVoting, withdrawVote } from './votes';
import { addPage, addStroke, readStrokes, removePage, undoStroke } from './whiteboard';

type CommandType = RoomCommand['type'];

/** `app`: sent by the app itself, so a screen may, and it is no sign of someone presenting. */
type Sender = 'presenter' | 'organiser' | 'attendee' | 'app';

const RULES: { [Type in CommandType]: [Sender, Rule<Type>] } = {
  viewstate: ['presenter', showView],
  forceSync: ['presenter', () => accept({ type: 'syncForced' })],
  highlight: ['presenter', showHighlight],
  agendaItem: ['presenter', chooseAgendaItem],
  voteOpen: ['presenter', openVote],
  voteClose: ['presenter', closeVote],
  voteWithdraw: ['presenter', withdrawVote],
  questionAnswered: ['presenter', markAnswered],
  handOver: ['presenter', offerRole],
  handOverWithdraw: ['presenter', withdrawOffer],
  handBack: ['presenter', returnRole],
  end: ['presenter', endByPresenter],

  takeBack: ['organiser', returnRole],
  remove: ['organiser', removeAttendee],
  freeSeat: ['organiser', freeSeat],
  voting: ['organiser', setVoting],
  door: ['organiser', setDoor],
  doorAnswer: ['organiser', answerApplicants],
  materialAccept: ['organiser', acceptMaterial],
  materialWithdraw: ['organiser', withdrawMaterial],
  materialOrder: ['organiser', orderMaterials],
  materialWithhold: ['organiser', withholdMaterial],
  break: ['organiser', startBreak],
  breakEnd: ['organiser', endBreak],

  materialDeclare: ['attendee', declareMaterial],
  materialCancel: ['attendee', cancelMaterial],
  whiteboardPage: ['attendee', addPage],
  whiteboardPageRemove: ['attendee', removePage],
  stroke: ['attendee', addStroke],
  undo: ['attendee', undoStroke],
  ballot: ['attendee', castBallot],
  question: ['attendee', askQuestion],
  handOverAnswer: ['attendee', answerOffer],
  rename: ['attendee', rename],
  keepOpen: ['attendee', () => accept({ type: 'stayedActive' })],

  sync: ['app', setSynced],
  downloading: ['app', setDownloading],
  strokes: ['app', readStrokes],
  keyWrap: ['app', takeWrappedKey],
  keyReject: ['app', rejectKey],
};

export function decideSocketCommand(
  meeting: LiveMeeting,
  command: RoomCommand,
  seat: Seat,
  now: number,
): Verdict {
  const { commandId } = command;
  const { deviceId } = seat;
  if (meeting.state !== 'open') return refuse('notOpen');
  if (commandId !== undefined && seat.appliedCommandIds.includes(commandId)) return accept();
  const [sender, rule] = RULES[command.type] as [Sender, Rule<CommandType>];
  const presents = deviceId === meeting.presenterDeviceId;
  if (sender === 'presenter' && !presents) return refuse('presenterOnly');
  if (sender === 'organiser' && deviceId !== meeting.hostDeviceId) return refuse('hostOnly');
  if (sender === 'attendee' && seat.screen) return refuse('screenOnly');

  const verdict = rule(meeting, command, seat, now);
  if (verdict.refusal || verdict.reply || command.type === 'end') return verdict;
  const { outcomes } = verdict;
  const reshapes = command.type === 'viewstate' && onlyReshapes(meeting.view, command.view);
  if (presents && sender !== 'app' && !reshapes) outcomes.push({ type: 'stayedActive' });
  if (commandId !== undefined) outcomes.push({ type: 'commandApplied', deviceId, commandId });
  return verdict;
}
