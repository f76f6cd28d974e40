import { TIMINGS } from '../limits';
import { WHITEBOARD_ID, type ViewState } from '../model';
import { accept, refuse, type RoomRule } from './decision';
import type { LiveMeeting } from './meeting';
import { presenceOf } from './visibility';

const STATES_PER_TERM = 1e9;

/**
 * View states are saved behind, so a crash can lose the last few numbers. Each new presenter
 * socket, role or server run therefore starts a term above any number of the one before.
 */
export function startTerm(meeting: LiveMeeting): LiveMeeting {
  const seq = (Math.floor(meeting.view.seq / STATES_PER_TERM) + 1) * STATES_PER_TERM;
  return { ...meeting, view: { ...meeting.view, seq } };
}

export function opensTerm(view: ViewState): boolean {
  return view.seq % STATES_PER_TERM === 0;
}

/** A pane changes shape by itself, for one when the warning of the idle end appears above it. */
export function onlyReshapes(before: ViewState, after: ViewState): boolean {
  const changed = (Object.keys(after) as (keyof ViewState)[]).filter(
    (key) => key !== 'seq' && key !== 'meetingId' && after[key] !== before[key],
  );
  return changed.length === 1 && changed[0] === 'paneAspect';
}

function hasPage(meeting: LiveMeeting, materialId: string, page: number): boolean {
  if (materialId === WHITEBOARD_ID) return page <= meeting.whiteboard.length;
  const material = meeting.materials.find(({ id }) => id === materialId);
  return material !== undefined && page <= (material.pageCount ?? Infinity);
}

export const showView: RoomRule<'viewstate'> = (meeting, command, seat, now) => {
  const { materialId, page, rightMaterialId, rightPage } = command.view;
  const rightExists = rightMaterialId === null || hasPage(meeting, rightMaterialId, rightPage ?? 1);
  if (!hasPage(meeting, materialId, page) || !rightExists) return refuse(meeting, 'unknownPage');
  const view = { ...command.view, meetingId: meeting.id, seq: meeting.view.seq + 1 };
  return accept(
    { ...meeting, view, viewAt: now },
    { message: { type: 'viewstate', view }, except: seat.deviceId },
  );
};

export const forceSync: RoomRule<'forceSync'> = (meeting) => {
  const forceSyncCount = meeting.forceSyncCount + 1;
  const seats = meeting.seats.map((seat) => ({ ...seat, synced: true }));
  const next = { ...meeting, seats, forceSyncCount };
  return accept(
    next,
    { message: { type: 'forceSync', forceSyncCount } },
    { message: presenceOf(next) },
  );
};

export const showHighlight: RoomRule<'highlight'> = (meeting, { highlight }, _seat, now) => {
  if (!hasPage(meeting, highlight.materialId, highlight.page))
    return refuse(meeting, 'unknownPage');
  return accept(
    { ...meeting, highlight: { ...highlight, expiresAt: now + TIMINGS.highlight } },
    { message: { type: 'highlight', highlight: { ...highlight, remainingMs: TIMINGS.highlight } } },
  );
};
