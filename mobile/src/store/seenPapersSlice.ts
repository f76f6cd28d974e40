import type { Material } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RoomState } from './roomState';
import { vacated } from './seatSlice';

/** By material id, the last version that this reader has had open. Null until the room is entered. */
export type SeenPapersState = Record<string, number> | null;

export const seenPapersSlice = createSlice({
  name: 'seenPapers',
  initialState: null as SeenPapersState,
  reducers: {
    /** What is there when the room is entered is no news. */
    roomEntered: (seen, { payload }: PayloadAction<Material[]>) =>
      seen ?? Object.fromEntries(payload.map(({ id, version }) => [id, version])),
    paperRead: (seen, { payload }: PayloadAction<Pick<Material, 'id' | 'version'>>) => {
      if (seen) seen[payload.id] = payload.version;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(vacated, () => null);
  },
});

export const { roomEntered, paperRead } = seenPapersSlice.actions;

export function selectPaperNews(
  { seenPapers, room }: { seenPapers: SeenPapersState; room: RoomState },
  materialId: string,
): 'new' | 'updated' | null {
  const version = room.meeting?.materials.find(({ id }) => id === materialId)?.version;
  const seen = seenPapers?.[materialId];
  if (!seenPapers || version === undefined || version === seen) return null;
  return seen === undefined ? 'new' : 'updated';
}
