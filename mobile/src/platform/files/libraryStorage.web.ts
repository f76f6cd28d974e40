import { concatBytes } from '@noble/hashes/utils.js';
import { createStore, delMany, get, keys, set, setMany, values } from 'idb-keyval';
import { PIECE_BYTES } from '../../device/files/byteSource';
import type { LibraryStorage } from '../../device/files/libraryPorts';

const MIME_TYPES = { pdf: 'application/pdf', mp4: 'video/mp4' };

/** One key per file, so that two tabs never write over each other's imports. */
const records = createStore('library', 'records');
/** Bytes and not Blobs, which Safari cannot store in a private window. */
const pieces = createStore('library-content', 'contents');
const otherTabs = new BroadcastChannel('library');

function pieceKey(id: string, index: number): string {
  return index === 0 ? id : `${id}/${index}`;
}

export const libraryStorage: LibraryStorage = {
  loadRecords: () => values(records),
  saveRecords: async (changed) => {
    await setMany(
      changed.map((record) => [record.id, record]),
      records,
    );
    otherTabs.postMessage('changed');
  },
  removeRecords: async (ids) => {
    await delMany(ids, records);
    otherTabs.postMessage('changed');
  },
  onChangeElsewhere: (listener) => otherTabs.addEventListener('message', listener),
  writeCopy: async (id, content) => {
    let index = 0;
    for await (const piece of content) await set(pieceKey(id, index++), piece, pieces);
  },
  readCopy: async (id, offset, length) => {
    const parts: Uint8Array[] = [];
    const end = offset + length;
    for (let start = offset - (offset % PIECE_BYTES); start < end; start += PIECE_BYTES) {
      const piece = await get<Uint8Array>(pieceKey(id, start / PIECE_BYTES), pieces);
      if (!piece) throw new Error('The browser no longer holds this file.');
      parts.push(piece.subarray(Math.max(0, offset - start), end - start));
    }
    return concatBytes(...parts);
  },
  removeCopy: async (id) =>
    delMany(
      (await keys<string>(pieces)).filter((key) => key.split('/')[0] === id),
      pieces,
    ),
  copyForPreview: async (content, kind) => {
    // The browser may keep Blobs on its disk.
    const parts: Blob[] = [];
    for await (const piece of content) parts.push(new Blob([piece.slice()]));
    const uri = URL.createObjectURL(new Blob(parts, { type: MIME_TYPES[kind] }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  clearScratch: async () => undefined,
};
