import { CHUNK_BYTES } from '@paperless/shared';
import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import type { Bytes } from '../cipher';
import type { Chunk, PaperLayout } from './meetingFolder';

type ChunkKey = [folderId: string, name: string, index: number];

const database = createStore('meeting-papers', 'chunks');

/** Where a browser keeps the chunks of one paper. */
export interface ChunkStore {
  count(): Promise<number>;
  put(index: number, chunk: Chunk, signal: AbortSignal): Promise<void>;
  get(index: number): Promise<Chunk>;
}

/** An array sorts after every string and number. */
function under(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

export function storedChunkKeys(...prefix: string[]): Promise<ChunkKey[]> {
  return database('readonly', (store) =>
    promisifyRequest(store.getAllKeys(under(...prefix))),
  ) as Promise<ChunkKey[]>;
}

export function removeStoredChunks(...prefix: string[]): Promise<void> {
  return database('readwrite', (store) => {
    store.delete(under(...prefix));
    return promisifyRequest(store.transaction);
  });
}

export function sealedInDatabase(folderId: string, layout: PaperLayout): ChunkStore {
  const { name } = layout;
  return {
    async count() {
      const keys = await storedChunkKeys(folderId, name);
      const gap = keys.findIndex(([, , index], place) => index !== place);
      return gap === -1 ? keys.length : gap;
    },
    async put(index, chunk, signal) {
      const sealed = await chunk.sealed();
      if (!signal.aborted) await set([folderId, name, index], sealed, database);
    },
    async get(index) {
      const sealed = await get<Bytes>([folderId, name, index], database);
      if (!sealed) throw new Error('The browser no longer holds this paper.');
      return layout.fromSealed(index, sealed);
    },
  };
}

/** A Blob grows without being copied, and lies outside the page's heap. */
export class BlobChunks implements ChunkStore {
  blob = new Blob();

  constructor(private readonly layout: PaperLayout) {}

  async count(): Promise<number> {
    return Math.ceil(this.blob.size / CHUNK_BYTES);
  }

  async put(_index: number, chunk: Chunk): Promise<void> {
    this.blob = new Blob([this.blob, await chunk.plain()]);
  }

  async get(index: number): Promise<Chunk> {
    const slice = this.blob.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    return this.layout.fromPlain(index, new Uint8Array(await slice.arrayBuffer()));
  }
}
