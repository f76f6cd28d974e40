import { WHITEBOARD_ID, type Stroke, type ViewState } from '@paperless/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { ViewerDocument } from '../../viewer/types';
import { i18n } from '../../i18n';
import type { AppState } from '../../store';
import { pageKey, type PageRef } from '../../store/notesSlice';
import { selectShownView, selectWhiteboardStrokes } from '../../store/selectors';
import { paperName } from '../../store/transfersSlice';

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

/** One page, or two in a split that shows different ones. */
export function selectShownPages(state: AppState): PageRef[] {
  const { materialId, page, split, rightMaterialId, rightPage } = selectView(state);
  const left = { materialId, page };
  const right = { materialId: rightMaterialId ?? materialId, page: rightPage ?? 1 };
  return split && pageKey(right) !== pageKey(left) ? [left, right] : [left];
}

export function selectShows(state: AppState, at: PageRef): boolean {
  return selectShownPages(state).some((shown) => pageKey(shown) === pageKey(at));
}
