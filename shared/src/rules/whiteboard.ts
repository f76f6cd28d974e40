import { LIMITS } from '../limits';
import { withoutWhiteboardPage } from '../views';
import { pointsIn, type BoardStroke, type LiveMeeting } from './meeting';
import type { Outcome } from './outcomes';
import { moveView } from './presenting';
import { accept, refuse, type Rule } from './verdict';
import { whiteboardBatch } from './visibility';

/** From 1, or 0 if there is none. */
function numberOfPage(meeting: LiveMeeting, pageId: string): number {
  return meeting.whiteboard.findIndex(({ id }) => id === pageId) + 1;
}

function numberOfPageWith(meeting: LiveMeeting, strokeId: string): number {
  return (
    meeting.whiteboard.findIndex(({ strokes }) => strokes.some(({ id }) => id === strokeId)) + 1
  );
}

export const addPage: Rule<'whiteboardPage'> = (meeting, { pageId }) => {
  if (numberOfPage(meeting, pageId) > 0) return refuse('idTaken');
  if (meeting.whiteboard.length >= LIMITS.whiteboardPages) return refuse('tooManyPages');
  return accept({ type: 'pageAdded', pageId });
};

export const removePage: Rule<'whiteboardPageRemove'> = (meeting, { pageId }) => {
  const number = numberOfPage(meeting, pageId);
  const page = meeting.whiteboard[number - 1];
  if (!page) return refuse('unknownPage');
  if (page.strokes.length > 0 || meeting.whiteboard.length === 1) return refuse('pageInUse');
  return accept(
    { type: 'pageRemoved', pageId },
    ...moveView(meeting, withoutWhiteboardPage(meeting.view, number)),
  );
};

export const addStroke: Rule<'stroke'> = (meeting, { stroke, pageId, page: given }, seat) => {
  const { whiteboard, ink, undoneStrokeIds } = meeting;
  if (undoneStrokeIds.includes(stroke.id) || numberOfPageWith(meeting, stroke.id) > 0)
    return refuse('idTaken');
  const count = whiteboard.reduce((sum, { strokes }) => sum + strokes.length, 0);
  if (
    count >= LIMITS.strokesPerMeeting ||
    ink.points + pointsIn(stroke) > LIMITS.pointsPerMeeting
  ) {
    return refuse('whiteboardFull');
  }
  const drawnOn = (page: number): Outcome => ({
    type: 'strokeDrawn',
    page,
    stroke: { ...stroke, authorDeviceId: seat.deviceId, serial: ink.lastSerial + 1 },
  });
  const page = pageId === undefined ? given : numberOfPage(meeting, pageId);
  if (whiteboard[page - 1]) return accept(drawnOn(page));
  // The page looked empty to whoever removed it while this stroke waited for a connection.
  if (pageId === undefined || whiteboard.length >= LIMITS.whiteboardPages)
    return refuse('unknownPage');
  return accept({ type: 'pageAdded', pageId }, drawnOn(whiteboard.length + 1));
};

/** Takes all the parts of a long line. */
export const undoStroke: Rule<'undo'> = (meeting, { strokeId }, seat) => {
  const page = numberOfPageWith(meeting, strokeId);
  const own =
    meeting.whiteboard[page - 1]?.strokes.filter(
      (stroke) => stroke.authorDeviceId === seat.deviceId,
    ) ?? [];
  if (own.at(-1)?.id !== strokeId) return refuse('notOwnLastStroke');
  const parts: BoardStroke[] = [];
  for (const stroke of own.reverse()) {
    if (parts.length > 0 && parts.at(-1)?.continues !== stroke.id) break;
    parts.push(stroke);
  }
  return accept(
    ...parts.map((part): Outcome => ({
      type: 'strokeUndone',
      page,
      strokeId: part.id,
      points: pointsIn(part),
    })),
  );
};

export const readStrokes: Rule<'strokes'> = (meeting, { pageId, after }, seat) => {
  const page = whiteboardBatch(meeting, { pageId, after }).find(({ id }) => id === pageId);
  if (!page) return refuse('unknownPage');
  return {
    outcomes: [],
    reply: { only: seat.deviceId, message: { type: 'strokes', after, page } },
  };
};
