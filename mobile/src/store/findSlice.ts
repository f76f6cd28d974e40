import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PageRef } from './notesSlice';
import { syncResumed, waysBackDropped, wentBack } from './roomSlice';
import { vacated } from './seatSlice';

export const FIND_TABS = ['pages', 'contents', 'search'] as const;
export type FindTab = (typeof FIND_TABS)[number];

export interface Hit extends PageRef {
  /** The version of the paper in which it was found. */
  uri: string;
  /** Among the hits on its page. */
  index: number;
}

/** What was tapped in a paper. A comment's text stays in its document. */
export type Opened = { uri: string } & (
  { kind: 'web'; url: string } | { kind: 'comment'; page: number; index: number }
);

/** None of it leaves the device. */
export interface FindState {
  tab: FindTab;
  query: string;
  /** The result that was picked. While there is one, hits are marked on the page. */
  hit: Hit | null;
  opened: Opened | null;
}

const initialState: FindState = { tab: 'pages', query: '', hit: null, opened: null };

export const findSlice = createSlice({
  name: 'find',
  initialState,
  reducers: {
    findChanged: (find, { payload }: PayloadAction<Partial<FindState>>) => ({
      ...find,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(vacated, () => initialState);
    builder.addMatcher(isAnyOf(wentBack, waysBackDropped, syncResumed), (find) => {
      find.hit = null;
    });
  },
});

export const { findChanged } = findSlice.actions;
