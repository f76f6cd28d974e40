import type { Tally } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExitCause } from './seatSlice';

export interface SummaryAttendee {
  deviceId: string;
  /** Null for a device that came and went while the host was away. */
  displayName: string | null;
  erasedAt: number | null;
}

/** What the host keeps of a meeting. It holds no material and no note. */
export interface Summary {
  meetingId: string;
  serverUrl: string;
  title: string;
  openedAt: number;
  /** Pages of all the PDFs together. */
  pages: number;
  attendees: SummaryAttendee[];
  votes: { subject: string; closedAt: number; tally: Tally }[];
  /** When the host last heard from the server. */
  heardAt: number;
  /** Null while the meeting runs. */
  end: {
    at: number;
    cause: ExitCause;
    /** Unless this or collected in time, the summary is complete only to `heardAt`. */
    witnessed: boolean;
    /** The server has been asked for what the host missed. */
    collected?: 'inTime' | 'late';
  } | null;
}

const initialState: Record<string, Summary> = {};

export const summariesSlice = createSlice({
  name: 'summaries',
  initialState,
  reducers: {
    summaryChanged: (summaries, { payload }: PayloadAction<Summary>) => {
      summaries[payload.meetingId] = payload;
    },
    summaryDeleted: (summaries, { payload: meetingId }: PayloadAction<string>) => {
      delete summaries[meetingId];
    },
  },
});

export const { summaryChanged, summaryDeleted } = summariesSlice.actions;
