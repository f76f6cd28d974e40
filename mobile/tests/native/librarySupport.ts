import { utimesSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native/pure';
import type { NamesakeChoice } from '../../src/library/importer';
import type { Library } from '../../src/library/Library';
import type { Listing } from '../../src/library/listing';
import type { OutgoingFile } from '../../src/library/outgoing';
import { isAndroid, Tablet } from './support';

let lastWrite = 1_700_000_000;

/** Copies a file in with an old date of its own, as a finished copy has. */
export function share(tablet: Tablet, name: string, bytes: Uint8Array | string) {
  const path = tablet.disk.share(name, bytes);
  lastWrite += 1;
  utimesSync(path, lastWrite, lastWrite);
  return path;
}

export async function bytesOf({ source }: OutgoingFile) {
  return Buffer.from(await source.read(0, source.bytes));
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
  if (tablet.disk.grants.size === 0 && isAndroid) await library.chooseFolder();
  await library.scan();
  library.watch();

  const states = () =>
    Object.fromEntries(
      listing.files
        .filter(({ kind }) => kind !== null)
        .map((file) => [
          pathOf(file),
          stateOf(file, {
            folderLost: listing.folder === 'lost',
            maxBytes: listing.limits.fileBytes,
          }),
        ]),
    );
  const expectStates = (expected: Record<string, string>) =>
    waitFor(() => expect(states()).toEqual(expected), { interval: 5 });
  const pick = async (
    files: { name: string; bytes: Uint8Array | string }[],
    choice: NamesakeChoice = 'keepBoth',
  ) => {
    tablet.willPick(files);
    const picked = await tablet.require('src/platform/files/filePicker').pickFiles();
    const results = await library.import(picked, {
      onProgress() {},
      chooseFor: async () => choice,
    });
    return results.map(({ outcome }) => outcome);
  };
  const reads = () => tablet.disk.operations.filter(({ kind }) => kind === 'read');
  return { tablet, library, listing, publish, expectStates, pick, reads };
}
