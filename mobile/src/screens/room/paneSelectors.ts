import { WHITEBOARD_ID } from '@paperless/shared';
import type { AppState } from '../../store';
import { pageKey, type PageRef } from '../../store/notesSlice';
import { paneOf, sidesOf, type PaneState, type Side } from '../../store/panes';
import { selectShownView } from '../../store/selectors';

/** Notes on a video are kept by the second, as if each were a page. */
const VIDEO_PAGE_MS = 1_000;
/** For how many seconds a video shows a note, and adds to it. */
const NOTE_LASTS = 5;

export const timeOfVideoPage = (page: number): number => (page - 1) * VIDEO_PAGE_MS;

export const selectWriting = ({ room }: AppState): boolean => room.held !== null;

export const selectLooksAhead = ({ room }: AppState): boolean => room.lookAhead !== null;

function selectIsVideo({ room }: AppState, materialId: string): boolean {
  return room.meeting?.materials.find(({ id }) => id === materialId)?.kind === 'mp4';
}

/** Whether the note on this page was begun on a version that has since been replaced. */
export function selectIsOutdated({ room, notes }: AppState, at: PageRef): boolean {
  const paper = room.meeting?.materials.find(({ id }) => id === at.materialId);
  return (notes.byPage[pageKey(at)]?.version ?? Infinity) < (paper?.version ?? 0);
}

/** The page whose notes a pane shows, and on which new ones land. */
export function selectNotePage(state: AppState, pane: PaneState): PageRef {
  const { materialId, page, videoPosMs } = pane;
  if (!selectIsVideo(state, materialId)) return { materialId, page };
  const now = Math.round(videoPosMs / VIDEO_PAGE_MS) + 1;
  const recent = Object.values(state.notes.byPage)
    .filter((note) => note.materialId === materialId)
    .map((note) => note.page)
    .filter((noted) => noted <= now && now < noted + NOTE_LASTS);
  return { materialId, page: recent.length > 0 ? Math.max(...recent) : now };
}

export function selectBoardSides(state: AppState): Side[] {
  const { view } = selectShownView(state);
  return sidesOf(view).filter((side) => paneOf(view, side).materialId === WHITEBOARD_ID);
}
