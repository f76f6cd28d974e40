import type { ServerMessage, ServerMessageOf, Snapshot, ViewState } from '@paperless/shared';
import type { RoomState } from './roomState';

function runningUntil<Timed extends { remainingMs: number }>(
  timed: Timed | null,
  now: number,
): (Omit<Timed, 'remainingMs'> & { until: number }) | null {
  if (!timed) return null;
  const { remainingMs, ...rest } = timed;
  return { ...rest, until: now + remainingMs };
}

function upsert<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  items[index < 0 ? items.length : index] = item;
}

function takeView(room: RoomState, view: ViewState, at: number): void {
  if (view.seq <= room.shared.view.seq) return;
  room.shared = { view, at };
  if (!room.own) room.lastPages[view.materialId] = view.page;
}

function takePresence(room: RoomState, presence: Omit<ServerMessageOf<'presence'>, 'type'>): void {
  const presented = room.presenterDeviceId === room.deviceId;
  if (presented !== (presence.presenterDeviceId === room.deviceId)) room.own = null;
  room.presenterDeviceId = presence.presenterDeviceId;
  room.attendees = presence.attendees;
  room.formerAttendees = presence.formerAttendees;
}

/** A count and not a bare signal, so that it reaches a device that was offline. */
function takeForceSync(room: RoomState, count: number): void {
  if (count > room.forceSyncCount && room.presenterDeviceId !== room.deviceId) room.own = null;
  room.forceSyncCount = count;
}

function takeSnapshot(room: RoomState, snapshot: Snapshot, now: number): void {
  room.meeting ??= snapshot.meeting;
  takePresence(room, snapshot);
  takeForceSync(room, snapshot.forceSyncCount);
  takeView(room, snapshot.view, now - snapshot.viewAgeMs);
  room.whiteboard = snapshot.whiteboard;
  room.votes = snapshot.votes;
  room.questions = snapshot.questions;
  room.highlight = runningUntil(snapshot.highlight, now);
  room.offer = runningUntil(snapshot.offer, now);
  room.countdown = runningUntil(snapshot.countdown, now);
}

/** Changes an Immer draft as a server message says. */
export function applyMessage(room: RoomState, message: ServerMessage, now: number): void {
  switch (message.type) {
    case 'snapshot':
      return takeSnapshot(room, message, now);
    case 'presence':
      return takePresence(room, message);
    case 'viewstate':
      return takeView(room, message.view, now - (message.ageMs ?? 0));
    case 'forceSync':
      return takeForceSync(room, message.forceSyncCount);
    case 'voteOpen':
    case 'voteClose':
      return upsert(room.votes, message.vote);
    case 'question':
      return upsert(room.questions, message.question);
    case 'ack':
    case 'refused':
      room.outbox = room.outbox.filter(({ commandId }) => commandId !== message.commandId);
      return;
    case 'highlight':
      room.highlight = runningUntil(message.highlight, now);
      return;
    case 'whiteboardPage':
      room.whiteboard[message.page.index] = message.page;
      return;
    case 'stroke':
      room.whiteboard[message.page - 1]?.strokes.push(message.stroke);
      return;
    case 'undo': {
      const page = room.whiteboard[message.page - 1];
      if (page) page.strokes = page.strokes.filter(({ id }) => id !== message.strokeId);
      return;
    }
    case 'ballot':
    case 'tally': {
      const vote = room.votes.at(-1);
      if (vote?.id !== message.voteId) return;
      if (message.type === 'ballot') vote.ownChoice = message.choice;
      else vote.tally = message.tally;
      return;
    }
    case 'inbox':
      room.questions = message.questions;
      return;
    case 'handOver':
      room.offer = runningUntil(message.offer, now);
      return;
    case 'handOverAnswer':
      room.offer = null;
      room.offerAnswer = message;
      return;
    case 'countdown':
      room.countdown = runningUntil(message.countdown, now);
      return;
    case 'heartbeat':
    case 'ended':
    case 'unseated':
      return;
  }
}
