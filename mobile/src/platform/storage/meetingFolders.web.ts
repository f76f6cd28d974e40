import axios from 'axios';
import { createStore, del, delMany, getMany, keys, set } from 'idb-keyval';
import type { MeetingFolder, MeetingFolders } from './meetingFolders.types';

const notesStore = createStore('meetings', 'notes');
/** Blob URLs by folder and name. They live in memory, so a closed tab holds none. */
const handouts = new Map<string, Map<string, string>>();

type NoteKey = [folderId: string, name: string];

async function noteKeysOf(id: string): Promise<NoteKey[]> {
  return (await keys<NoteKey>(notesStore)).filter(([folderId]) => folderId === id);
}

function open(id: string): MeetingFolder {
  const hasNotes = async (): Promise<boolean> => (await noteKeysOf(id)).length > 0;

  function putHandout(name: string, content: Uint8Array<ArrayBuffer>): string {
    // Safari plays a blob only if it has a type; no other type is given, so none can run as a page.
    const type = name.endsWith('.mp4') ? 'video/mp4' : 'application/octet-stream';
    const uri = URL.createObjectURL(new Blob([content], { type }));
    handouts.set(id, (handouts.get(id) ?? new Map<string, string>()).set(name, uri));
    return uri;
  }

  return {
    async download({ url, headers, signal, onProgress }) {
      const { data } = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      const content = new Uint8Array(data);
      return { content, keepAs: (name) => putHandout(name, content), discard: () => undefined };
    },
    putHandout,
    handoutUri: (name) => handouts.get(id)?.get(name) ?? null,
    // A reload needs the server anyway.
    cacheRoom: () => undefined,
    cachedRoom: () => null,
    writeNote: (name, text) =>
      text === null ? del([id, name], notesStore) : set([id, name], text, notesStore),
    readNotes: async () =>
      (await getMany<string>(await noteKeysOf(id), notesStore)).filter(
        (text) => text !== undefined,
      ),
    hasNotes,
    async remove(scope) {
      handouts.get(id)?.forEach((uri) => URL.revokeObjectURL(uri));
      handouts.delete(id);
      if (scope === 'everything') await delMany(await noteKeysOf(id), notesStore);
    },
    holds: async (scope) => handouts.has(id) || (scope === 'everything' && (await hasNotes())),
  };
}

export const meetingFolders: MeetingFolders = {
  open,
  ids: async () => [...new Set((await keys<NoteKey>(notesStore)).map(([folderId]) => folderId))],
  freeBytes: () => Infinity,
};
