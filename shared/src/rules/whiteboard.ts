import { LIMITS } from '../limits';
import type { Stroke, WhiteboardPage } from '../model';
import { accept, refuse, type RoomRule } from './decision';
import type { LiveMeeting } from './meeting';

const UNDOS_REMEMBERED = 200;

function withStrokes(
  meeting: LiveMeeting,
  changed: WhiteboardPage,
  strokes: Stroke[],
): LiveMeeting {
  const whiteboard = meeting.whiteboard.map((page) =>
    page === changed ? { ...page, strokes } : page,
  );
  return { ...meeting, whiteboard };
}

function obstacleTo(meeting: LiveMeeting, added: Stroke): 'idTaken' | 'whiteboardFull' | null {
  if (meeting.undoneStrokeIds.includes(added.id)) return 'idTaken';
  let strokes = 1;
  let points = added.points.length;
  for (const page of meeting.whiteboard) {
    strokes += page.strokes.length;
    for (const stroke of page.strokes) {
      if (stroke.id === added.id) return 'idTaken';
      points += stroke.points.length;
    }
  }
  return strokes > LIMITS.strokesPerMeeting || points > LIMITS.pointsPerMeeting
    ? 'whiteboardFull'
    : null;
}

export const addWhiteboardPage: RoomRule<'whiteboardPage'> = (meeting, { pageId }) => {
  if (meeting.whiteboard.some(({ id }) => id === pageId)) return refuse(meeting, 'idTaken');
  if (meeting.whiteboard.length >= LIMITS.whiteboardPages) return refuse(meeting, 'tooManyPages');
  const page = { id: pageId, index: meeting.whiteboard.length, strokes: [] };
  return accept(
    { ...meeting, whiteboard: [...meeting.whiteboard, page] },
    { message: { type: 'whiteboardPage', page } },
  );
};

export const addStroke: RoomRule<'stroke'> = (meeting, command, seat) => {
  const page = meeting.whiteboard[command.page - 1];
  if (!page) return refuse(meeting, 'unknownPage');
  const stroke = { ...command.stroke, authorDeviceId: seat.deviceId };
  const obstacle = obstacleTo(meeting, stroke);
  if (obstacle) return refuse(meeting, obstacle);
  return accept(withStrokes(meeting, page, [...page.strokes, stroke]), {
    message: { type: 'stroke', page: command.page, stroke },
  });
};

export const undoStroke: RoomRule<'undo'> = (meeting, command, seat) => {
  const { strokeId } = command;
  const page = meeting.whiteboard[command.page - 1];
  const ownLast = page?.strokes.filter((stroke) => stroke.authorDeviceId === seat.deviceId).at(-1);
  if (!page || ownLast?.id !== strokeId) return refuse(meeting, 'notOwnLastStroke');
  const kept = page.strokes.filter((stroke) => stroke !== ownLast);
  const undoneStrokeIds = [...meeting.undoneStrokeIds, strokeId].slice(-UNDOS_REMEMBERED);
  return accept(withStrokes({ ...meeting, undoneStrokeIds }, page, kept), {
    message: { type: 'undo', page: command.page, strokeId },
  });
};
