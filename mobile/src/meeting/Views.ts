import { LIMITS, rounded, TIMINGS, type Rect, type ViewState } from '@paperless/shared';
import { throttle } from 'es-toolkit/function/throttle';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { AppState, AppStore } from '../store';
import type { PageRef } from '../store/notesSlice';
import { paneOf, type PaneChange, type Side } from '../store/panes';
import {
  jumpBegan,
  lookAheadBegan,
  lookAheadShared,
  syncResumed,
  viewChanged,
  wentBack,
  writingBegan,
  writingPaused,
} from '../store/roomSlice';
import { viewAt, type ViewChange } from '../store/roomView';
import { selectPresents } from '../store/selectors';

/** Longer than the gap between two words, and short enough not to miss the presenter's point. */
const WRITING_PAUSE_MS = 2_000;

export interface ViewsListener {
  publish(view: ViewState): void;
  /** The device may have become Free or Synced. */
  onMoved(): void;
}

export interface Jump extends PageRef {
  /** The part of the page to bring into view. */
  rect?: Rect;
  videoPosMs?: number;
  /** It only goes on from where the view is, and needs no way back of its own. */
  isStep?: boolean;
}

function picture(view: ViewState): unknown[] {
  return [view.split, paneOf(view, 'left'), paneOf(view, 'right')];
}

/** Moves this device's view. The presenter's is published; a participant's makes the device Free. */
export class Views {
  private readonly publishing = throttle(() => this.publish(), TIMINGS.viewInterval);
  private pause?: ReturnType<typeof setTimeout>;
  private publishedSeq = 0;
  private stopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly listener: ViewsListener,
  ) {}

  stop(): void {
    this.stopped = true;
    this.publishing.cancel();
    clearTimeout(this.pause);
  }

  /** A user's action in one pane. */
  change(change: PaneChange, side: Side = 'left'): void {
    this.arrange({ [side]: change });
  }

  /** A user's action on the split, or in both panes. */
  arrange(change: ViewChange): void {
    this.move(viewChanged({ change, now: performance.now() }));
  }

  /** A change that no user made, such as a video moving on. It never makes a device Free. */
  report(change: PaneChange, side: Side): void {
    const { own, lookAhead, held } = this.state.room;
    if (own || lookAhead || (!held && selectPresents(this.state))) this.change(change, side);
  }

  /** Shows a whole page. A pane that fits the page's width goes by the centre that this gives. */
  jump({ materialId, page, rect, videoPosMs, isStep }: Jump, side: Side = 'left'): void {
    if (!isStep) this.keepWayBack(side);
    const { x, y, w, h } = rect ?? { x: 0, y: 0, w: 1, h: 1 };
    const centre = { offsetX: rounded(x + w / 2), offsetY: rounded(y + h / 2) };
    const video = videoPosMs !== undefined && { videoPosMs, videoPlaying: false };
    this.change({ materialId, page, zoom: LIMITS.minZoom, ...centre, ...video }, side);
  }

  /** Called before a change that takes the reader far from their place. */
  keepWayBack(side: Side): void {
    this.move(jumpBegan({ side, now: performance.now() }));
  }

  /** Returns to where the last jump began. */
  goBack(): void {
    this.move(wentBack(performance.now()));
  }

  /** From now on nobody else sees where this device goes: it is Free, or the presenter looks ahead. */
  browse(): void {
    if (selectPresents(this.state)) this.move(lookAheadBegan(performance.now()));
    else this.arrange({});
  }

  /** Ends browsing, and shows what the room sees. */
  follow(): void {
    this.move(syncResumed(performance.now()));
  }

  /** Takes the room to where the presenter has looked ahead. */
  shareLookAhead(): void {
    this.move(lookAheadShared());
  }

  /** Holds the page still from a writer's first touch until they have paused. */
  setWriting(isWriting: boolean): void {
    if (this.stopped) return;
    clearTimeout(this.pause);
    if (isWriting) this.store.dispatch(writingBegan(performance.now()));
    else this.pause = setTimeout(() => this.store.dispatch(writingPaused()), WRITING_PAUSE_MS);
  }

  /** Repeating a view that the server has would count as presenting, and put off the idle end. */
  catchUp(known: ViewState): void {
    const { own } = this.state.room;
    if (own && !isEqual(picture(own.view), picture(known))) this.publishing();
  }

  private get state(): AppState {
    return this.store.getState();
  }

  private move(action: Parameters<AppStore['dispatch']>[0]): void {
    if (this.stopped) return;
    const before = this.state.room.own;
    this.store.dispatch(action);
    if (!selectPresents(this.state)) this.listener.onMoved();
    else if (this.state.room.own !== before) this.publishing();
  }

  private publish(): void {
    const { own } = this.state.room;
    if (!own || !selectPresents(this.state)) return;
    this.publishedSeq += 1;
    this.listener.publish({ ...viewAt(own, performance.now()), seq: this.publishedSeq });
  }
}
