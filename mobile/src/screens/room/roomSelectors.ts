import { WHITEBOARD_ID, type Stroke, type ViewState } from '@paperless/shared';
import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ViewerDocument } from '../../viewer/types';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import type { AppState } from '../../store';
import { pageKey, type PageRef } from '../../store/notesSlice';
import { paneOf, sidesOf } from '../../store/panes';
import { selectShownView, selectWhiteboardStrokes } from '../../store/selectors';
import { paperName } from '../../store/transfersSlice';
import { selectNotePage, timeOfVideoPage } from './paneSelectors';

const NO_STROKES: Stroke[] = [];

export const selectView = (state: AppState): ViewState => selectShownView(state).view;

export const selectHosts = ({ room }: AppState): boolean =>
  room.meeting?.hostDeviceId === room.deviceId;

export function selectNameOf({ room }: AppState, deviceId: string | null | undefined): string {
  const everyone = [...room.attendees, ...room.formerAttendees];
  return everyone.find((attendee) => attendee.deviceId === deviceId)?.displayName ?? '';
}

/** The materials in their order, then the whiteboard. */
export const selectDocuments = createSelector(
  [
    ({ room }: AppState) => room.meeting?.materials,
    ({ transfers }: AppState) => transfers.uris,
    ({ room }: AppState) => room.whiteboard.length,
  ],
  (materials = [], uris, whiteboardPages): ViewerDocument[] => [
    ...[...materials]
      .sort((one, other) => one.order - other.order)
      .map((material) => ({ ...material, uri: uris[paperName(material)] })),
    {
      id: WHITEBOARD_ID,
      name: i18n.t('room.whiteboard'),
      kind: 'whiteboard',
      pageCount: Math.max(1, whiteboardPages),
    },
  ],
);

export function selectDocument(state: AppState, id: string | null): ViewerDocument | undefined {
  return selectDocuments(state).find((document) => document.id === id);
}

/** Everyone's strokes on the whiteboard; this device's private ones anywhere else. */
export function selectStrokes(state: AppState, at: PageRef): Stroke[] {
  return at.materialId === WHITEBOARD_ID
    ? selectWhiteboardStrokes(state, at.page)
    : (state.notes.byPage[pageKey(at)]?.strokes ?? NO_STROKES);
}

export function selectPlaceName(state: AppState, { materialId, page }: PageRef): string {
  const { name, kind } = selectDocument(state, materialId) ?? {};
  if (name === undefined) return i18n.t('viewer.withheldPaper');
  return kind === 'mp4' ? name : i18n.t('room.place', { name, page });
}

/** A note on a video has its time, and one on a withdrawn paper that paper's name. */
export function selectNoteName(state: AppState, at: PageRef): string {
  const { name = state.notes.byPage[pageKey(at)]?.paperName, kind } =
    selectDocument(state, at.materialId) ?? {};
  return kind === 'mp4'
    ? i18n.t('viewer.videoPlace', { name, time: formatDuration(timeOfVideoPage(at.page)) })
    : i18n.t('room.place', { name, page: at.page });
}

/** The pages whose notes are shown: one, or two in a split that shows different ones. */
export function selectShownPages(state: AppState): PageRef[] {
  const view = selectView(state);
  return uniqBy(
    sidesOf(view).map((side) => selectNotePage(state, paneOf(view, side))),
    pageKey,
  );
}

export function selectShows(state: AppState, at: PageRef): boolean {
  return selectShownPages(state).some((shown) => pageKey(shown) === pageKey(at));
}
