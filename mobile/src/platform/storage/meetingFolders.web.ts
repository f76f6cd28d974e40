import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import { removeStoredChunks, storedChunkKeys } from '../../device/storage/browserChunks';
import { forget, paperFile, papersOf } from '../../device/storage/browserPapers';
import type { MeetingFolder, MeetingFolders } from '../../device/storage/meetingFolder';

const notesStore = createStore('meetings', 'notes');

/** Stored among the notes, so that it is found and erased with them. */
const BOOKMARK = 'bookmark';

type NoteKey = [folderId: string, name: string];

async function noteKeysOf(id: string): Promise<NoteKey[]> {
  return (await keys<NoteKey>(notesStore)).filter(([folderId]) => folderId === id);
}

function open(id: string): MeetingFolder {
  const hasNotes = async (): Promise<boolean> => (await noteKeysOf(id)).length > 0;
  const release = (): void => papersOf(id).forEach(forget);

  async function paperNames(): Promise<string[]> {
    const stored = (await storedChunkKeys(id)).map(([, name]) => name);
    return [...new Set([...stored, ...papersOf(id).map(({ layout }) => layout.name)])];
  }

  return {
    paper: (layout, signal) => paperFile(id, layout, signal),
    paperUri: (name) => papersOf(id, name)[0]?.uri ?? null,
    paperNames,
    removePaper(name) {
      papersOf(id, name).forEach(forget);
      return removeStoredChunks(id, name);
    },
    // A reload needs the server anyway.
    cacheRoom: () => undefined,
    cachedRoom: () => null,
    writeNote: (name, text) =>
      text === null ? del([id, name], notesStore) : set([id, name], text, notesStore),
    async readNotes() {
      const noteKeys = (await noteKeysOf(id)).filter(([, name]) => name !== BOOKMARK);
      return (await getMany<string>(noteKeys, notesStore)).filter((text) => text !== undefined);
    },
    writeBookmark: (text) => set([id, BOOKMARK], text, notesStore),
    readBookmark: async () => (await get<string>([id, BOOKMARK], notesStore)) ?? null,
    hasNotes,
    release,
    async remove(scope) {
      release();
      await removeStoredChunks(id);
      if (scope === 'everything') await delMany(await noteKeysOf(id), notesStore);
    },
    holds: async (scope) =>
      (await paperNames()).length > 0 || (scope === 'everything' && (await hasNotes())),
  };
}

export const meetingFolders: MeetingFolders = {
  open,
  async ids() {
    const stored = await Promise.all([keys<NoteKey>(notesStore), storedChunkKeys()]);
    return [...new Set(stored.flat().map(([folderId]) => folderId))];
  },
  freeBytes: () => Infinity,
};
