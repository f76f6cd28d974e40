import { LIMITS, sizeOfPage } from '@paperless/shared';
import { useCallback, useLayoutEffect, useRef, useSyncExternalStore, type Ref } from 'react';
import { useAppStore } from '../../hooks/useStore';
import type { PdfPageHandle } from '../../device/pdf/pdfPageProps';
import type { AppState } from '../../store';
import { paneOf, type Side } from '../../store/panes';
import type { TimedView } from '../../store/roomView';
import { selectShownView } from '../../store/selectors';
import { selectDocument, selectStrokes, selectView } from './roomSelectors';

/** Whether a follower's new picture fits exactly where the old one is, with no marks left on it. */
function isPlainTurn(before: AppState, now: AppState, side: Side): boolean {
  if (now.room.shared === before.room.shared) return false;
  const [from, to] = [paneOf(selectView(before), side), paneOf(selectView(now), side)];
  if (to.page === from.page || to.materialId !== from.materialId || now.room.own) return false;
  const pageSizes = selectDocument(now, to.materialId)?.pageSizes;
  return (
    now.reading.pageWidths === null &&
    to.rotation === from.rotation &&
    [from, to].every(({ zoom }) => zoom === LIMITS.minZoom) &&
    String(sizeOfPage(pageSizes, to.page)) === String(sizeOfPage(pageSizes, from.page)) &&
    selectStrokes(before, from).length === 0 &&
    before.room.highlight?.page !== from.page
  );
}

/**
 * The view to render. On a plain page turn the picture changes at once, through the handle, and
 * React hears of it only after that frame, which its rendering would hold up.
 */
export function usePictureFirst(side: Side): [TimedView, Ref<PdfPageHandle>] {
  const store = useAppStore();
  const handle = useRef<PdfPageHandle>(null);
  const subscribe = useCallback(
    (render: () => void) => {
      let now = store.getState();
      const page = (): number => paneOf(selectView(now), side).page;
      return store.subscribe(() => {
        const before = now;
        now = store.getState();
        if (!handle.current || !isPlainTurn(before, now, side)) return render();
        const turned = now;
        void handle.current.bringOut(page()).then(() => {
          // Whatever has happened since has seen to the picture itself.
          if (now === turned) handle.current?.turnTo(page());
          requestAnimationFrame(() => setTimeout(render));
        });
      });
    },
    [store, side],
  );
  const shown = useSyncExternalStore(subscribe, () => selectShownView(store.getState()));
  // A turn that was taken back before it was rendered changes no prop.
  useLayoutEffect(() => handle.current?.turnTo(paneOf(shown.view, side).page), [shown, side]);
  return [shown, handle];
}
