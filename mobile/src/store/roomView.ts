// Which view a device shows. The functions that return nothing change an Immer draft.
import { openingView, WHITEBOARD_ID, type ViewState } from '@paperless/shared';
import {
  openingPane,
  paneOf,
  sidesOf,
  withPane,
  withVideos,
  type PaneChange,
  type PaneState,
  type Side,
} from './panes';

/** All times here are readings of `performance.now()`: device clocks are never compared. */
export interface TimedView {
  view: ViewState;
  /** When the videos' positions held. */
  at: number;
}

/** Where a jump began. */
export interface WayBack {
  view: ViewState;
  side: Side;
  /** The way back is then to the presenter, wherever they are by now. */
  wasFollowing: boolean;
}

const MOST_WAYS_BACK = 20;

/** Of the four views, the last that is set is shown. */
export interface RoomView {
  /** The latest state from the server. */
  shared: TimedView;
  /** What a Free device, or the presenter, has made of it. */
  own: TimedView | null;
  /** What the presenter reads while the room stays on `own`. */
  lookAhead: TimedView | null;
  /** What is being written on. Only the writer moves it. */
  held: TimedView | null;
  /** How each material was last shown, for a return to its tab. */
  places: Record<string, PaneState>;
  /** The latest last. */
  waysBack: WayBack[];
}

export const emptyRoomView: RoomView = {
  shared: { view: { ...openingView(WHITEBOARD_ID), seq: -1 }, at: 0 },
  own: null,
  lookAhead: null,
  held: null,
  places: {},
  waysBack: [],
};

export interface ViewChange {
  split?: boolean;
  left?: PaneChange;
  right?: PaneChange;
}

export function shownView({ held, lookAhead, own, shared }: RoomView): TimedView {
  return held ?? lookAhead ?? own ?? shared;
}

/** The view as it stands now: a playing video has moved on. */
export function viewAt({ view, at }: TimedView, now: number): ViewState {
  return withVideos(view, ({ videoPosMs }) => ({ videoPosMs: videoPosMs + Math.max(0, now - at) }));
}

export function paused(view: ViewState): ViewState {
  return withVideos(view, () => ({ videoPlaying: false }));
}

/** Called before the shown view gives way to another. */
function keepPlaces(room: RoomView, now: number): void {
  // Or the room would be taken there when the presenter next opens that tab.
  if (room.lookAhead) return;
  const view = paused(viewAt(shownView(room), now));
  for (const side of sidesOf(view).reverse()) {
    const pane = paneOf(view, side);
    room.places[pane.materialId] = pane;
  }
}

export function takeView(room: RoomView, view: ViewState, at: number): void {
  const before = room.shared.view;
  if (view.seq <= before.seq) return;
  const leavesPaper =
    view.materialId !== before.materialId || view.rightMaterialId !== before.rightMaterialId;
  if (leavesPaper && before.seq >= 0) keepPlaces(room, at);
  room.shared = { view, at };
}

/** Goes back to the shared view: at once, or when the writer pauses. */
export function dropOwnView(room: RoomView, now: number): void {
  keepPlaces(room, now);
  room.own = room.lookAhead = null;
}

export function keepWayBack(room: RoomView, from: Omit<WayBack, 'view'>, now: number): void {
  const view = paused(viewAt(shownView(room), now));
  room.waysBack = [...room.waysBack, { ...from, view }].slice(-MOST_WAYS_BACK);
}

export function showOwnView(room: RoomView, view: ViewState, now: number): void {
  keepPlaces(room, now);
  const timed = { view, at: now };
  room[room.lookAhead ? 'lookAhead' : 'own'] = timed;
  if (room.held) room.held = timed;
}

export function changeView(room: RoomView, change: ViewChange, now: number): void {
  keepPlaces(room, now);
  const withChange = (view: ViewState, side: Side): ViewState => {
    if (!change[side]) return view;
    const pane = paneOf(view, side);
    const { materialId = pane.materialId } = change[side];
    const place = room.places[materialId] ?? openingPane(materialId);
    const from = materialId === pane.materialId ? pane : place;
    return withPane(view, side, { ...from, ...change[side] });
  };
  const shown = viewAt(shownView(room), now);
  const { split = shown.split } = change;
  const view = withChange(withChange({ ...shown, split }, 'left'), 'right');
  // A video does not play on in a pane that was closed.
  const right = split ? view.right : paused(view).right;
  showOwnView(room, { ...view, right }, now);
}

/** Applies a change of the papers to the views that the server does not keep. */
export function refitViews(room: RoomView, fit: (view: ViewState) => ViewState): void {
  for (const name of ['own', 'lookAhead', 'held'] as const) {
    const timed = room[name];
    const view = timed && fit(timed.view);
    if (view && view !== timed.view) room[name] = { ...timed, view };
  }
  for (const way of room.waysBack) {
    const view = fit(way.view);
    if (view !== way.view) way.view = view;
  }
}
