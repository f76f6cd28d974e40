import { useKeys, type ViewRef } from '../platform/viewing/viewerInput';
import type { PageLayout } from './usePageLayout';
import { NUDGE, type ViewActions } from './useViewActions';

/** Space leaves a few lines of what was read in view. */
const SCREENFUL = 0.85;

interface Options {
  shown: PageLayout;
  actions: ViewActions;
  /** Takes the keys that are pressed outside any pane. */
  isMain: boolean;
  /** Keys that mean something else for this kind of document. */
  own?: Record<string, () => void>;
}

export function usePaneKeys(pane: ViewRef, { shown, actions, isMain, own }: Options): void {
  const upOrDown = (direction: number): void =>
    shown.zoom > 1 && shown.pageWidths === null
      ? actions.nudge([0, direction])
      : actions.scroll(direction * NUDGE);
  useKeys(
    pane,
    {
      ArrowLeft: () => actions.turn(-1),
      ArrowRight: () => actions.turn(1),
      ArrowUp: () => upOrDown(-1),
      ArrowDown: () => upOrDown(1),
      PageUp: () => actions.turn(-1),
      PageDown: () => actions.turn(1),
      Home: () => actions.goTo(1),
      End: () => actions.goTo(shown.pageCount),
      ' ': () => actions.scroll(SCREENFUL),
      'Shift+ ': () => actions.scroll(-SCREENFUL),
      'Shift+ArrowLeft': () => actions.nudge([-1, 0]),
      'Shift+ArrowRight': () => actions.nudge([1, 0]),
      '+': actions.zoomIn,
      '-': actions.zoomOut,
      ...own,
    },
    isMain,
  );
}
