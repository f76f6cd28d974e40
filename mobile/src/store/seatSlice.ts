import type { Departure, EndCause } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ExitCause = EndCause | Departure;

export interface HeldSeat {
  meetingId: string;
  serverUrl: string;
  deviceId: string;
  hosts: boolean;
  /** The handouts were erased after 12 hours without contact, and have not come back yet. */
  expired: boolean;
}

export interface Exit {
  meetingId: string;
  hosts: boolean;
  cause: ExitCause | 'expired';
  status: 'erasing' | 'failed' | 'erased';
}

/** Where this device stands with its one meeting. It holds no content. */
export interface SeatState {
  held: HeldSeat | null;
  /** Another tab has the seat. */
  replaced: boolean;
  exit: Exit | null;
}

const initialState: SeatState = { held: null, replaced: false, exit: null };

export const seatSlice = createSlice({
  name: 'seat',
  initialState,
  reducers: {
    seated: (_seat, { payload }: PayloadAction<HeldSeat>) => ({ ...initialState, held: payload }),
    /** Also empties every slice that holds something of the meeting. */
    vacated: (_seat, { payload }: PayloadAction<Partial<SeatState>>) => ({
      ...initialState,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase('connection/connected', (seat) => {
      if (seat.held) seat.held.expired = false;
    });
  },
});

export const { seated, vacated } = seatSlice.actions;
