import type { Departure, EndCause, RefusalCode } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ExitCause = EndCause | Departure;

export interface HandoutState {
  receivedBytes: number;
  /** Set once the file is checked and named. */
  uri: string | null;
}

export interface Seating {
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
export interface VisitState {
  seating: Seating | null;
  connection: 'connecting' | 'online' | 'reconnecting';
  /** Why whatever answers at the server's address turned this device away. */
  turnedAway: RefusalCode | null;
  handouts: Record<string, HandoutState>;
  downloadFailure: 'network' | 'space' | null;
  /** Another tab has the seat. */
  replaced: boolean;
  exit: Exit | null;
}

const initialState: VisitState = {
  seating: null,
  connection: 'connecting',
  turnedAway: null,
  handouts: {},
  downloadFailure: null,
  replaced: false,
  exit: null,
};

export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    seated: (_visit, { payload }: PayloadAction<Seating>) => ({
      ...initialState,
      seating: payload,
    }),
    connected: (visit) => {
      visit.connection = 'online';
      visit.turnedAway = null;
      if (visit.seating) visit.seating.expired = false;
    },
    disconnected: (visit, { payload }: PayloadAction<RefusalCode | null>) => {
      visit.connection = 'reconnecting';
      visit.turnedAway = payload;
    },
    handoutChanged: (visit, { payload }: PayloadAction<HandoutState & { id: string }>) => {
      visit.handouts[payload.id] = { receivedBytes: payload.receivedBytes, uri: payload.uri };
    },
    downloadFailureChanged: (visit, { payload }: PayloadAction<VisitState['downloadFailure']>) => {
      visit.downloadFailure = payload;
    },
    /** Also empties the room and the notes. */
    vacated: (
      _visit,
      { payload }: PayloadAction<Partial<Pick<VisitState, 'replaced' | 'exit'>>>,
    ) => ({
      ...initialState,
      ...payload,
    }),
  },
});

export const { seated, connected, disconnected, handoutChanged, downloadFailureChanged, vacated } =
  visitSlice.actions;
