import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How this device's owner likes to read. It outlives meetings. */
export interface ReadingState {
  /** Under Fit width, how many panes wide a page is: 1, or more for larger text. */
  pageWidths: number | null;
}

const initialState: ReadingState = { pageWidths: null };

export const readingSlice = createSlice({
  name: 'reading',
  initialState,
  reducers: {
    pageWidthsChosen: (reading, { payload }: PayloadAction<number | null>) => {
      reading.pageWidths = payload;
    },
  },
});

export const { pageWidthsChosen } = readingSlice.actions;
