import type { Stroke } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { vacated } from './seatSlice';

export interface PageRef {
  materialId: string;
  page: number;
}

export interface Note extends PageRef {
  id: string;
  meetingId: string;
  /** Of the paper, when the note was begun. */
  version: number;
  /** Still known once the paper is withdrawn. */
  paperName?: string;
  strokes: Stroke[];
  text: string | null;
  updatedAt: number;
}

export interface NotesState {
  /** By `pageKey`. A page whose note is empty has no entry. */
  byPage: Record<string, Note>;
  /** The last write failed; it is tried again, and the notes are still in memory. */
  unsaved: boolean;
  /** Stored notes wait for the meeting's key. */
  locked: boolean;
}

export function pageKey({ materialId, page }: PageRef): string {
  return `${materialId}.${page}`;
}

const initialState: NotesState = { byPage: {}, unsaved: false, locked: false };

export const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    noteChanged: (notes, { payload: note }: PayloadAction<Note>) => {
      if (note.strokes.length > 0 || note.text !== null) notes.byPage[pageKey(note)] = note;
      else delete notes.byPage[pageKey(note)];
    },
    notesLockedChanged: (notes, { payload }: PayloadAction<boolean>) => {
      notes.locked = payload;
    },
    notesUnsavedChanged: (notes, { payload }: PayloadAction<boolean>) => {
      notes.unsaved = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(vacated, () => initialState);
  },
});

export const { noteChanged, notesLockedChanged, notesUnsavedChanged } = notesSlice.actions;
