import type { AgendaLink, Departure, Material, Tally } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExitCause } from './seatSlice';

export interface SummaryAttendee {
  deviceId: string;
  /** Null for a device that came and went while the host was away. */
  displayName: string | null;
  erasedAt: number | null;
  screen?: boolean;
  /** One for each time that the device came. */
  times?: { joinedAt: number; leftAt?: number; departure?: Departure }[];
}

export interface SummaryVote {
  subject: string;
  closedAt: number;
  tally: Tally;
  agendaItem?: number;
  /** The ids of the devices that could vote. */
  entitled?: string[];
  remark?: string;
}

export interface SummaryPaper extends Pick<Material, 'id' | 'version' | 'name' | 'pageCount'> {
  fate?: 'replaced' | 'withdrawn';
}

/** Stands where an agenda item's index would. */
export const GENERAL_MINUTES = -1;

/** What the host keeps of a meeting. It holds no material and no note. 0.2.0 stored no optional field. */
export interface Summary {
  meetingId: string;
  serverUrl: string;
  title: string;
  openedAt: number;
  /** Pages of all the PDFs together. */
  pages: number;
  attendees: SummaryAttendee[];
  votes: SummaryVote[];
  hostDeviceId?: string;
  locked?: boolean;
  agenda?: string[];
  agendaLinks?: (AgendaLink | null)[];
  papers?: SummaryPaper[];
  /** By agenda item. */
  minutes?: Record<number, string>;
  /** When the server had deleted its copies. */
  deletedAt?: number;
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
