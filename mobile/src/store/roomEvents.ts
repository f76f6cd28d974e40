import {
  fitView,
  withoutWhiteboardPage,
  type ServerMessage,
  type ServerMessageOf,
  type Snapshot,
  type WhiteboardPage,
  type WirePage,
} from '@paperless/shared';
import { current } from '@reduxjs/toolkit';
import type { RoomState } from './roomState';
import { dropOwnView, keepWayBack, refitViews, takeView } from './roomView';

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

function takePresenter(room: RoomState, presenterDeviceId: string, now: number): void {
  const presented = room.presenterDeviceId === room.deviceId;
  if (presented !== (presenterDeviceId === room.deviceId)) {
    dropOwnView(room, now);
    room.waysBack = [];
  }
  room.presenterDeviceId = presenterDeviceId;
}

function takePresenceChanges(
  room: RoomState,
  changes: ServerMessageOf<'presence'>,
  now: number,
): void {
  takePresenter(room, changes.presenterDeviceId, now);
  // Not through the draft, which would wrap each of a thousand attendees.
  const all = new Map(
    [...current(room.attendees), ...changes.attendees].map((one) => [one.deviceId, one]),
  );
  for (const { deviceId } of changes.formerAttendees) all.delete(deviceId);
  room.attendees = [...all.values()];
  room.formerAttendees.push(...changes.formerAttendees);
}

/** A device's own view stays on a file that is withheld from it, where the pane says so. */
export function fitViews(room: RoomState): void {
  const { meeting, whiteboard } = room;
  if (!meeting) return;
  const withheld = meeting.withheldMaterialIds.map((id) => ({ id, pageCount: null }));
  const shelf = { materials: [...meeting.materials, ...withheld], whiteboard };
  refitViews(room, (view) => fitView(view, shelf));
}

/**
 * A batch is the whole truth about its range of serials, and strokes outside it stay as they are.
 * One that has no points did not open.
 */
function withBatch(
  known: WhiteboardPage | undefined,
  batch: WirePage,
  after: number,
): WhiteboardPage {
  const { strokes = [] } = known ?? {};
  const { moreAfter = Infinity } = batch;
  return {
    ...batch,
    strokes: [
      ...strokes.filter(({ serial = Infinity }) => serial <= after),
      ...batch.strokes.filter((stroke) => 'points' in stroke),
      ...strokes.filter(({ serial = 0 }) => serial > moreAfter),
    ],
  };
}

function takeContent(room: RoomState, content: Omit<ServerMessageOf<'key'>, 'type'>): void {
  const known = new Map(current(room.whiteboard).map((page) => [page.id, page]));
  room.meeting = content.meeting;
  room.whiteboard = content.whiteboard.map((page) => withBatch(known.get(page.id), page, 0));
  room.votes = content.votes;
  room.questions = content.questions;
  fitViews(room);
}

function removeWhiteboardPage(room: RoomState, pageId: string): void {
  const removed = room.whiteboard.findIndex(({ id }) => id === pageId);
  if (removed < 0) return;
  room.whiteboard.splice(removed, 1);
  for (const [index, page] of room.whiteboard.entries()) page.index = index;
  refitViews(room, (view) => withoutWhiteboardPage(view, removed + 1));
}

/** A count and not a bare signal, so that it reaches a device that was offline. */
function takeForceSync(room: RoomState, count: number, now: number): void {
  if (count > room.forceSyncCount && room.presenterDeviceId !== room.deviceId) {
    if (room.own) {
      room.waysBack = [];
      keepWayBack(room, { side: 'left', wasFollowing: false }, now);
    }
    dropOwnView(room, now);
  }
  room.forceSyncCount = count;
}

function takeSnapshot(room: RoomState, snapshot: Snapshot, now: number): void {
  takeContent(room, snapshot);
  takePresenter(room, snapshot.presenterDeviceId, now);
  takeForceSync(room, snapshot.forceSyncCount, now);
  takeView(room, snapshot.view, now - snapshot.viewAgeMs);
  room.attendees = snapshot.attendees;
  room.formerAttendees = snapshot.formerAttendees;
  room.door = snapshot.door;
  room.agendaItem = snapshot.agendaItem;
  room.break = runningUntil(snapshot.break, now);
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
      return takePresenceChanges(room, message, now);
    case 'key':
      return takeContent(room, message);
    case 'materials': {
      const { type: _, ...manifest } = message;
      if (room.meeting) Object.assign(room.meeting, manifest);
      return fitViews(room);
    }
    case 'whiteboardPageRemove':
      return removeWhiteboardPage(room, message.pageId);
    case 'strokes': {
      const { page, after } = message;
      room.whiteboard[page.index] = withBatch(current(room.whiteboard)[page.index], page, after);
      return;
    }
    case 'voteWithdraw':
      room.votes = room.votes.filter(({ id }) => id !== message.voteId);
      return;
    case 'door':
      room.door = message.door;
      return;
    case 'agendaItem':
      room.agendaItem = message.agendaItem;
      return;
    case 'break':
      room.break = runningUntil(message.break, now);
      return;
    case 'viewstate':
      return takeView(room, message.view, now - (message.ageMs ?? 0));
    case 'forceSync':
      return takeForceSync(room, message.forceSyncCount, now);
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
      room.whiteboard[message.page.index] = withBatch(undefined, message.page, 0);
      return;
    case 'stroke':
      if ('points' in message.stroke)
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
    case 'keyRequest':
    case 'channelKey':
    case 'sealed':
    case 'ended':
    case 'unseated':
      return;
  }
}
