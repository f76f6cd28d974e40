import type { MeetingLimits } from '@paperless/shared';
import { createAction, createSelector, type Reducer } from '@reduxjs/toolkit';
import { isFit, pathOf, stateOf, type Circumstances } from '../library/libraryFile';
import { initialListing, type Listing } from '../library/listing';
import type { RoomState } from './roomState';

export const listingChanged = createAction<Partial<Listing>>('library/listingChanged');

/** Not a draft reducer, which would walk thousands of records on each change. */
export const libraryReducer: Reducer<Listing> = (listing = initialListing, action) =>
  listingChanged.match(action) ? { ...listing, ...action.payload } : listing;

interface WithLibrary {
  library: Listing;
  room: RoomState;
}

const selectFiles = ({ library }: WithLibrary): Listing['files'] => library.files;

export const selectFolderLost = ({ library }: WithLibrary): boolean => library.folder === 'lost';

/** A meeting keeps the limits with which it was made. */
export const selectLimits = ({ library, room }: WithLibrary): MeetingLimits =>
  room.meeting?.limits ?? library.limits;

export const selectCircumstances = createSelector(
  [selectFolderLost, (state: WithLibrary) => selectLimits(state).fileBytes],
  (folderLost, maxBytes): Circumstances => ({ folderLost, maxBytes }),
);

export const selectListedFiles = createSelector([selectFiles], (files) =>
  files.filter(({ kind }) => kind !== null),
);

export const selectUnsupportedPaths = createSelector([selectFiles], (files) =>
  files.filter(({ kind, verdict }) => kind === null && verdict !== 'unchecked').map(pathOf),
);

export const selectFitFiles = createSelector(
  [selectListedFiles, selectCircumstances],
  (files, circumstances) =>
    new Map(files.filter((file) => isFit(stateOf(file, circumstances))).map((f) => [f.id, f])),
);
