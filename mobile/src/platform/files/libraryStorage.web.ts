import { createStore, del, delMany, get, set, setMany, values } from 'idb-keyval';
import type { LibraryStorage } from '../../device/files/libraryPorts';

const MIME_TYPES = { pdf: 'application/pdf', mp4: 'video/mp4' };

/** One key per file, so that two tabs never write over each other's imports. */
const records = createStore('library', 'records');
const contents = createStore('library-content', 'contents');

export const libraryStorage: LibraryStorage = {
  loadRecords: () => values(records),
  saveRecords: (changed) =>
    setMany(
      changed.map((record) => [record.id, record]),
      records,
    ),
  removeRecords: (ids) => delMany(ids, records),
  writeContent: (id, content) => set(id, content, contents),
  readContent: async (id) => {
    const content = await get<Uint8Array>(id, contents);
    if (!content) throw new Error('The browser no longer holds this file.');
    return content;
  },
  removeContent: (id) => del(id, contents),
  copyForPreview: (content, kind) => {
    const uri = URL.createObjectURL(new Blob([content.slice()], { type: MIME_TYPES[kind] }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
