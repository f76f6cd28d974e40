import { TIMINGS } from '../limits';
import type { ViewState } from '../model';
import { lastPageOf } from '../views';
import type { LiveMeeting } from './meeting';
import type { Outcome } from './outcomes';
import { accept, refuse, type Rule } from './verdict';

const STATES_PER_TERM = 1e9;
/** Under Fit width, a pane of another shape has another zoom and centre. */
const FOLLOW_THE_SHAPE = ['paneAspect', 'zoom', 'offsetX', 'offsetY'];

/**
 * View states are saved behind, so a crash can lose the last few numbers. Each new presenter
 * socket, role or server run therefore starts a term above any number of the one before.
 */
function nextTerm({ view }: LiveMeeting): number {
  return (Math.floor(view.seq / STATES_PER_TERM) + 1) * STATES_PER_TERM;
}

export function startTerm(meeting: LiveMeeting): Outcome {
  return { type: 'termStarted', seq: nextTerm(meeting) };
}

export function opensTerm(view: ViewState): boolean {
  return view.seq % STATES_PER_TERM === 0;
}

/** A change that the presenter did not make. It outranks any of their states that is on its way. */
export function moveView(meeting: LiveMeeting, view: ViewState): Outcome[] {
  if (view === meeting.view) return [];
  return [{ type: 'viewShown', view: { ...view, seq: nextTerm(meeting) + 1 } }];
}

function differences<Shape extends object>(before: Shape, after: Shape): (keyof Shape)[] {
  return (Object.keys(after) as (keyof Shape)[]).filter((key) => after[key] !== before[key]);
}

/** A pane changes shape by itself, for one when the warning of the idle end appears above it. */
export function onlyReshapes(before: ViewState, after: ViewState): boolean {
  const keepsShape = before.paneAspect === after.paneAspect && !after.right;
  if (keepsShape || before.page !== after.page) return false;
  const changed = differences(before, after).flatMap((key) => {
    if (key === 'seq' || key === 'meetingId') return [];
    return key === 'right' && before.right && after.right
      ? differences(before.right, after.right)
      : [key];
  });
  return changed.includes('paneAspect') && changed.every((key) => FOLLOW_THE_SHAPE.includes(key));
}

function hasPage(meeting: LiveMeeting, materialId: string, page: number): boolean {
  return page <= (lastPageOf(meeting, materialId) ?? 0);
}

export const showView: Rule<'viewstate'> = (meeting, command, seat) => {
  const { materialId, page, rightMaterialId, rightPage } = command.view;
  const rightExists = rightMaterialId === null || hasPage(meeting, rightMaterialId, rightPage ?? 1);
  if (!hasPage(meeting, materialId, page) || !rightExists) return refuse('unknownPage');
  const view = { ...command.view, meetingId: meeting.id, seq: meeting.view.seq + 1 };
  return accept({ type: 'viewShown', view, byDeviceId: seat.deviceId });
};

export const showHighlight: Rule<'highlight'> = (meeting, { highlight }, _seat, now) =>
  hasPage(meeting, highlight.materialId, highlight.page)
    ? accept({
        type: 'highlighted',
        highlight: { ...highlight, expiresAt: now + TIMINGS.highlight },
      })
    : refuse('unknownPage');

export const chooseAgendaItem: Rule<'agendaItem'> = (meeting, { agendaItem }) =>
  (agendaItem ?? -1) < meeting.agenda.length
    ? accept({ type: 'agendaItemChosen', agendaItem })
    : refuse('invalid');
