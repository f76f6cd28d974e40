import type { Material } from '@paperless/shared';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Stamp } from '../device/files/libraryPorts';
import { sameStamp, stateOf, type FileState, type LibraryFile } from '../library/libraryFile';
import type { Listing } from '../library/listing';
import { materialName } from '../library/names';
import { selectCircumstances, selectListedFiles } from './librarySlice';
import type { RoomState } from './roomState';

/** The version of a Library file that the organiser has last sent, or has passed over. */
export interface Settled extends Stamp {
  /** The paper that it stands behind now. */
  materialId: string | null;
  wasSent: boolean;
}

/** Where the papers of the meeting that this device hosted last came from. It holds no names. */
export interface HandedOutState {
  meetingId: string | null;
  /** A file that reaches the shared folder after this is a late paper. */
  since: number;
  /** By the id of the Library's file. */
  files: Record<string, Settled>;
}

interface Sending {
  file: LibraryFile;
  materialId: string | null;
}

interface Preparation extends Omit<HandedOutState, 'files'> {
  files: LibraryFile[];
  /** In the order of the files. */
  materialIds: string[];
}

const initialState: HandedOutState = { meetingId: null, since: Number.MAX_SAFE_INTEGER, files: {} };

function noteSent(state: HandedOutState, { file, materialId }: Sending): void {
  for (const other of Object.values(state.files)) {
    if (other.materialId === materialId) other.materialId = null;
  }
  const { bytes, modifiedAt } = file;
  state.files[file.id] = { bytes, modifiedAt, materialId, wasSent: true };
}

export const handedOutSlice = createSlice({
  name: 'handedOut',
  initialState,
  reducers: {
    meetingPrepared: (_, { payload }: PayloadAction<Preparation>) => {
      const state = { meetingId: payload.meetingId, since: payload.since, files: {} };
      payload.files.forEach((file, index) =>
        noteSent(state, { file, materialId: payload.materialIds[index] ?? null }),
      );
      return state;
    },
    fileSent: (state, { payload }: PayloadAction<Sending>) => noteSent(state, payload),
    filePassedOver: (state, { payload: { id, bytes, modifiedAt } }: PayloadAction<LibraryFile>) => {
      state.files[id] = { materialId: null, wasSent: false, ...state.files[id], bytes, modifiedAt };
    },
    /** Takes back `filePassedOver`, given what was known of the file before. */
    fileUnsettled: (
      state,
      { payload: [id, before] }: PayloadAction<[string, Settled | undefined]>,
    ) => {
      if (before) state.files[id] = before;
      else delete state.files[id];
    },
  },
});

export const { meetingPrepared, fileSent, filePassedOver, fileUnsettled } = handedOutSlice.actions;

interface State {
  handedOut: HandedOutState;
  library: Listing;
  room: RoomState;
}

const UNDECIDED: FileState[] = ['unchecked', 'copying', 'folderLost'];

export interface LateFile {
  id: string;
  file: LibraryFile;
  /** An unfit one is shown too, or the organiser would wait for it in vain. */
  state: FileState;
  /** The paper of which it is a new version. */
  replaces?: Material;
}

/** The files that have changed since they went out, or have reached the shared folder since. */
export const selectLateFiles = createSelector(
  [
    ({ handedOut }: State) => handedOut,
    selectListedFiles,
    selectCircumstances,
    ({ room }: State) => room.meeting,
  ],
  ({ meetingId, since, files }, listed, circumstances, meeting): LateFile[] => {
    if (meeting?.id !== meetingId) return [];
    return listed.flatMap((file): LateFile[] => {
      const { id, kind, name, origin, addedAt } = file;
      const settled = files[id];
      const state = stateOf(file, circumstances);
      if (UNDECIDED.includes(state) || (settled && sameStamp(settled, file))) return [];
      const replaces = meeting.materials.find((paper) => paper.id === settled?.materialId);
      if (replaces) return [{ id, file, state, replaces }];
      if (settled?.wasSent || origin !== 'shared' || addedAt <= since) return [];
      const namesake = meeting.materials.find(
        (paper) => paper.name === materialName(name, kind ?? 'pdf'),
      );
      return [{ id, file, state, replaces: namesake }];
    });
  },
);

/** The Library's file whose bytes are exactly this paper's. */
export function selectOriginal(state: State, materialId: string): LibraryFile | undefined {
  return state.library.files.find((file) => {
    const settled = state.handedOut.files[file.id];
    return settled?.materialId === materialId && sameStamp(settled, file);
  });
}

/** The imported copies that went into a meeting. Files in the shared folder are the user's own. */
export function selectImportedOriginals(
  { handedOut, library }: State,
  meetingId: string,
): LibraryFile[] {
  if (handedOut.meetingId !== meetingId) return [];
  return library.files.filter(
    ({ id, origin }) => origin === 'imported' && handedOut.files[id]?.wasSent,
  );
}
