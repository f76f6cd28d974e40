import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RoomState } from './roomState';
import { vacated } from './seatSlice';

export interface HandoutState {
  receivedBytes: number;
  /** Set once the file is checked and named. */
  uri: string | null;
}

export interface DownloadsState {
  handouts: Record<string, HandoutState>;
  failure: 'network' | 'space' | null;
}

const initialState: DownloadsState = { handouts: {}, failure: null };

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    handoutChanged: (downloads, { payload }: PayloadAction<HandoutState & { id: string }>) => {
      downloads.handouts[payload.id] = { receivedBytes: payload.receivedBytes, uri: payload.uri };
    },
    downloadFailureChanged: (downloads, { payload }: PayloadAction<DownloadsState['failure']>) => {
      downloads.failure = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(vacated, () => initialState);
  },
});

export const { handoutChanged, downloadFailureChanged } = downloadsSlice.actions;

/** Whether a seated device has enough of the materials to be shown the room. */
export function selectMayEnter(state: { downloads: DownloadsState; room: RoomState }): boolean {
  const { downloads, room } = state;
  return room.meeting?.materials.every(({ id }) => downloads.handouts[id]?.uri) ?? false;
}
