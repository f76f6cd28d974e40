import type { RefusalCode, RoomCommand } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { vacated } from './seatSlice';

export interface ConnectionState {
  status: 'connecting' | 'online' | 'reconnecting';
  /** Why whatever answers at the server's address turned this device away. */
  turnedAway: RefusalCode | null;
}

/** Anything else would surprise the room if it arrived minutes late. */
export function waitsForConnection({ type }: RoomCommand): boolean {
  return type === 'stroke' || type === 'undo' || type === 'question';
}

const initialState: ConnectionState = { status: 'connecting', turnedAway: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connected: () => ({ status: 'online' as const, turnedAway: null }),
    disconnected: (_old, { payload }: PayloadAction<RefusalCode | null>) => ({
      status: 'reconnecting' as const,
      turnedAway: payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(vacated, () => initialState);
  },
});

export const { connected, disconnected } = connectionSlice.actions;
