import { utimesSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native/pure';
import type { Library } from '../../src/library/Library';
import type { Listing } from '../../src/library/listing';
import { Tablet } from './support';

let lastWrite = 1_700_000_000;

/** Copies a file in with an old date of its own, as a finished copy has. */
export function share(tablet: Tablet, name: string, bytes: Uint8Array | string) {
  const path = tablet.disk.share(name, bytes);
  lastWrite += 1;
  utimesSync(path, lastWrite, lastWrite);
  return path;
}

/** The Library over this platform's twins, without the screens. */
export async function openLibrary(tablet = new Tablet({})) {
  const { stateOf, pathOf } = tablet.require('src/library/libraryFile');
  const listing: Listing = { ...tablet.require('src/library/listing').initialListing };
  const publish = jest.fn((change) => void Object.assign(listing, change));
  const library: Library = new (tablet.require('src/library/Library').Library)({
    folder: tablet.require('src/platform/files/sharedFolder').sharedFolder,
    storage: tablet.require('src/platform/files/libraryStorage').libraryStorage,
    newId: tablet.require('src/device/ids').newId,
    publish,
  });
  await library.chooseFolder();
  library.watch();

  const states = () =>
    Object.fromEntries(
      listing.files
        .filter(({ kind }) => kind !== null)
        .map((file) => [pathOf(file), stateOf(file, listing.folder === 'lost')]),
    );
  const expectStates = (expected: Record<string, string>) =>
    waitFor(() => expect(states()).toEqual(expected), { interval: 5 });
  const pick = async (files: { name: string; bytes: Uint8Array | string }[]) => {
    tablet.willPick(files);
    return library.import(
      await tablet.require('src/platform/files/filePicker').pickFiles(),
      () => {},
    );
  };
  const reads = () => tablet.disk.operations.filter(({ kind }) => kind === 'read');
  return { tablet, library, listing, publish, expectStates, pick, reads };
}
