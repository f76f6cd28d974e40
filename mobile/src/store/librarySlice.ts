import { createAction, createSelector, type Reducer } from '@reduxjs/toolkit';
import { isFit, pathOf, stateOf } from '../library/libraryFile';
import { initialListing, type Listing } from '../library/listing';

export const listingChanged = createAction<Partial<Listing>>('library/listingChanged');

/** Not a draft reducer, which would walk thousands of records on each change. */
export const libraryReducer: Reducer<Listing> = (listing = initialListing, action) =>
  listingChanged.match(action) ? { ...listing, ...action.payload } : listing;

interface WithLibrary {
  library: Listing;
}

const selectFiles = ({ library }: WithLibrary): Listing['files'] => library.files;

export const selectFolderLost = ({ library }: WithLibrary): boolean => library.folder === 'lost';

export const selectListedFiles = createSelector([selectFiles], (files) =>
  files.filter(({ kind }) => kind !== null),
);

export const selectUnsupportedPaths = createSelector([selectFiles], (files) =>
  files.filter(({ kind, verdict }) => kind === null && verdict !== 'unchecked').map(pathOf),
);

export const selectFitFiles = createSelector(
  [selectListedFiles, selectFolderLost],
  (files, folderLost) =>
    new Map(files.filter((file) => isFit(stateOf(file, folderLost))).map((f) => [f.id, f])),
);
