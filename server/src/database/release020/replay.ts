// What the commands in a journal of 0.2.0 led to. Frozen: it calls none of today's rules. Every
// command there was accepted, and an ending left no journal, so nothing is checked here.
// Connections and deadlines are left out, since a server that starts sets them afresh.
import type {
  Entry020,
  Join020,
  LiveMeeting020 as Live,
  Meeting020,
  Pulse020,
  Seat020,
  SeatCommand020,
} from './meeting';

const STATES_PER_TERM = 1e9;

function takePulse(meeting: Live, pulse: Pulse020): void {
  const seq = Math.max(meeting.view.seq, pulse.view.seq);
  if (pulse.viewAt >= meeting.viewAt)
    Object.assign(meeting, { view: pulse.view, viewAt: pulse.viewAt });
  meeting.view = { ...meeting.view, seq };
  for (const seat of meeting.seats) {
    seat.lastSeen = Math.max(seat.lastSeen, pulse.heardAt[seat.deviceId] ?? 0);
  }
}

function passRole(meeting: Live, deviceId: string): void {
  meeting.presenterDeviceId = deviceId;
  meeting.offer = null;
  for (const seat of meeting.seats) seat.synced ||= seat.deviceId === deviceId;
}

function join(meeting: Live, attempt: Join020, keyHash: string, at: number): void {
  const { deviceId, address } = attempt;
  if (meeting.seats.some((seat) => seat.deviceId === deviceId)) return;
  if (attempt.passwordCorrect === false) {
    const recent = meeting.wrongPasswords.filter((wrong) => at - wrong.at < 600_000);
    const last = recent.findLast((wrong) => wrong.deviceId === deviceId)?.attempt ?? 0;
    meeting.wrongPasswords = [...recent, { deviceId, address, at, attempt: (last % 3) + 1 }];
    return;
  }
  const taken = [...meeting.seats, ...meeting.formerSeats]
    .filter((seat) => seat.deviceId !== deviceId)
    .map((seat) => seat.displayName.toLowerCase());
  let { displayName } = attempt;
  for (let count = 2; taken.includes(displayName.toLowerCase()); count += 1) {
    displayName = `${attempt.displayName} (${count})`;
  }
  const fresh = { synced: true, downloading: true, connection: null, appliedCommandIds: [] };
  meeting.seats.push({ deviceId, keyHash, displayName, joinedAt: at, lastSeen: at, ...fresh });
}

function unseat(
  meeting: Live,
  deviceId: string,
  departure: 'left' | 'removed',
  leftAt: number,
): void {
  for (const { keyHash, displayName, joinedAt } of meeting.seats.filter(
    (s) => s.deviceId === deviceId,
  )) {
    meeting.formerSeats.push({
      deviceId,
      keyHash,
      displayName,
      departure,
      erasedAt: null,
      times: { joinedAt, leftAt },
    });
  }
  meeting.seats = meeting.seats.filter((seat) => seat.deviceId !== deviceId);
  for (const { result, ballots } of meeting.votes) if (!result) delete ballots[deviceId];
  if (meeting.presenterDeviceId === deviceId) passRole(meeting, meeting.hostDeviceId);
  if (meeting.offer?.toDeviceId === deviceId) meeting.offer = null;
}

function applyToSeat(meeting: Live, command: SeatCommand020, seat: Seat020, at: number): unknown {
  const { deviceId } = seat;
  const vote = meeting.votes.at(-1);
  const page = 'page' in command ? meeting.whiteboard[command.page - 1] : undefined;
  switch (command.type) {
    case 'upload':
      return (
        meeting.uploadedMaterialIds.includes(command.materialId) ||
        meeting.uploadedMaterialIds.push(command.materialId)
      );
    case 'open':
      return Object.assign(meeting, { state: 'open', openedAt: meeting.openedAt ?? at });
    case 'leave':
      return unseat(meeting, deviceId, 'left', at);
    case 'remove':
      return unseat(meeting, command.deviceId, 'removed', at);
    case 'connect':
    case 'downloading':
      return (seat.downloading = command.downloading);
    case 'sync':
      return (seat.synced = command.synced || deviceId === meeting.presenterDeviceId);
    case 'forceSync':
      for (const other of meeting.seats) other.synced = true;
      return (meeting.forceSyncCount += 1);
    case 'viewstate':
      meeting.view = { ...command.view, meetingId: meeting.id, seq: meeting.view.seq + 1 };
      return (meeting.viewAt = at);
    case 'highlight':
      return (meeting.highlight = { ...command.highlight, expiresAt: at + 10_000 });
    case 'whiteboardPage':
      return meeting.whiteboard.push({
        id: command.pageId,
        index: meeting.whiteboard.length,
        strokes: [],
      });
    case 'stroke':
      return page?.strokes.push({ ...command.stroke, authorDeviceId: deviceId });
    case 'undo':
      meeting.undoneStrokeIds = [...meeting.undoneStrokeIds, command.strokeId].slice(-200);
      return page && (page.strokes = page.strokes.filter(({ id }) => id !== command.strokeId));
    case 'voteOpen': {
      const { voteId: id, subject } = command;
      return meeting.votes.push({ id, subject, openedAt: at, ballots: {}, result: null });
    }
    case 'ballot':
      return vote && (vote.ballots[deviceId] = command.choice);
    case 'voteClose': {
      const tally = { for: 0, against: 0, abstain: 0, notVoted: 0 };
      for (const voter of meeting.seats) tally[vote?.ballots[voter.deviceId] ?? 'notVoted'] += 1;
      return vote && (vote.result = { closedAt: at, tally });
    }
    case 'question': {
      const { questionId: id, text } = command;
      const authorName = seat.displayName;
      return meeting.questions.push({
        id,
        deviceId,
        authorName,
        text,
        state: 'new',
        createdAt: at,
      });
    }
    case 'questionAnswered': {
      const asked = meeting.questions.find(({ id }) => id === command.questionId);
      return asked && (asked.state = 'answered');
    }
    case 'handOver':
      return (meeting.offer = { toDeviceId: command.toDeviceId, expiresAt: at + 30_000 });
    case 'handOverAnswer':
      return command.accept ? passRole(meeting, deviceId) : (meeting.offer = null);
    default:
      return undefined;
  }
}

function apply(meeting: Live, { pulse, command, actor, at }: Entry020): void {
  if (pulse) takePulse(meeting, pulse);
  if (command.type === 'join') return join(meeting, command, actor, at);
  if (command.type === 'receipt') {
    const former = meeting.formerSeats.find(({ keyHash }) => keyHash === actor);
    if (former) former.erasedAt ??= at - command.erasedAgoMs;
  } else if (command.type === 'tick') {
    const presenter = meeting.seats.find(({ deviceId }) => deviceId === meeting.presenterDeviceId);
    const isGuest = presenter && presenter.deviceId !== meeting.hostDeviceId;
    if (isGuest && presenter.lastSeen + 60_000 <= at) passRole(meeting, meeting.hostDeviceId);
    if (meeting.offer && meeting.offer.expiresAt <= at) meeting.offer = null;
  } else if (command.type !== 'resume') {
    const seat = meeting.seats.find(({ keyHash }) => keyHash === actor);
    if (!seat) throw new Error('A command has no seat.');
    const { commandId } = command;
    // A repeat was journaled too, if the countdown moved with it.
    if (commandId && seat.appliedCommandIds.includes(commandId)) return;
    if (commandId) seat.appliedCommandIds = [...seat.appliedCommandIds, commandId].slice(-16);
    applyToSeat(meeting, command, seat, at);
  }
}

type Row = { body: string };

/** Throws if a row cannot be read. */
export function replay020(checkpoint: Row, journal: Row[], pulses: Row[]): Meeting020 {
  const meeting = JSON.parse(checkpoint.body) as Meeting020;
  if (meeting.state === 'ended') return meeting;
  for (const { body } of journal) apply(meeting, JSON.parse(body) as Entry020);
  for (const { body } of pulses) takePulse(meeting, JSON.parse(body) as Pulse020);
  // The last command may have begun a term that no pulse tells of.
  meeting.view.seq = (Math.floor(meeting.view.seq / STATES_PER_TERM) + 1) * STATES_PER_TERM;
  meeting.countdown = null;
  for (const seat of meeting.seats) seat.connection = null;
  return meeting;
}
