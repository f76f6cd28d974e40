import { CHUNK_BYTES, chunkCount } from '@paperless/shared';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import { createSHA256 } from 'hash-wasm/dist/sha256.umd.min.js';
import type { Bytes } from '../cipher';
import type { PaperFile, PaperLayout } from './meetingFolder';
import { BlobChunks, removeStoredChunks, sealedInDatabase, type ChunkStore } from './browserChunks';

/** A full meeting of papers this size still fits in a tablet's browser. */
const MEMORY_BYTES_PER_PAPER = 4 * CHUNK_BYTES;
/** pdf.js reads nearly every chunk to open a file. One of up to this size is spared that. */
const MOST_BYTES_AT_HAND = 128 * CHUNK_BYTES;

interface Paper {
  folderId: string;
  layout: PaperLayout;
  chunks: ChunkStore;
  uri: string | null;
}

/** A paper that lies sealed in IndexedDB. Its uri cannot be fetched, so it is read through this. */
export interface LargePaper {
  bytes: number;
  /** The plain content of one chunk. */
  read(index: number): Promise<Bytes>;
}

/** All that this tab knows of. A closed tab holds none of it. */
const papers = new Set<Paper>();

export function papersOf(folderId: string, name?: string): Paper[] {
  return [...papers].filter(
    (paper) => paper.folderId === folderId && (name === undefined || paper.layout.name === name),
  );
}

export function forget(paper: Paper): void {
  if (paper.uri) URL.revokeObjectURL(paper.uri);
  papers.delete(paper);
}

/** Safari plays a blob only if it has a type; no other type is given, so none can run as a page. */
export function blobUri(parts: Blob[], isVideo: boolean): string {
  const type = isVideo ? 'video/mp4' : 'application/octet-stream';
  return URL.createObjectURL(new Blob(parts, { type }));
}

async function readBack(paper: Paper, index: number): Promise<Bytes> {
  try {
    return await (await paper.chunks.get(index)).plain();
  } catch (error) {
    // Evicted or damaged. Once it is seen to be missing, it is fetched again.
    if (papers.delete(paper)) await removeStoredChunks(paper.folderId, paper.layout.name);
    throw error;
  }
}

export function largePaperAt(uri: string): LargePaper | undefined {
  const paper = [...papers].find((known) => known.uri === uri);
  if (!paper || paper.chunks instanceof BlobChunks) return undefined;
  return { bytes: paper.layout.bytes, read: (index) => readBack(paper, index) };
}

function paperFor(folderId: string, layout: PaperLayout): Paper {
  const paper = papersOf(folderId, layout.name)[0] ?? {
    folderId,
    layout,
    uri: null,
    chunks:
      layout.bytes > MEMORY_BYTES_PER_PAPER
        ? sealedInDatabase(folderId, layout)
        : new BlobChunks(layout),
  };
  papers.add(paper);
  return paper;
}

export function paperFile(folderId: string, layout: PaperLayout, signal: AbortSignal): PaperFile {
  const paper = paperFor(folderId, layout);
  const { chunks } = paper;
  const hasher = once(createSHA256);
  // Compiled while the first chunk is on its way.
  if (layout.hashed) hasher().catch(noop);
  let hashed = 0;
  let content: Bytes | undefined;

  /** Hashed as they arrive, so only the chunks of an earlier try are read back. */
  async function hashUpTo(end: number): ReturnType<typeof createSHA256> {
    const running = await hasher();
    for (; hashed < end; hashed++) running.update(await readBack(paper, hashed));
    return running;
  }

  return {
    keepsSealed: !(chunks instanceof BlobChunks),
    chunksHeld: () => chunks.count(),
    async append(index, chunk) {
      const plain = await chunk.plain();
      if (layout.hashed) {
        (await hashUpTo(index)).update(plain);
        hashed++;
      }
      if (index === 0 && layout.isAwaited && layout.bytes <= MOST_BYTES_AT_HAND) {
        content = new Uint8Array(layout.bytes);
      }
      content?.set(plain, index * CHUNK_BYTES);
      await chunks.put(index, chunk, signal);
    },
    sha256: async () => (await hashUpTo(chunkCount(layout.bytes))).digest(),
    async finish() {
      const isWhole = (await chunks.count()) === chunkCount(layout.bytes);
      if (!isWhole || !papers.has(paper)) throw new Error('The file is gone.');
      paper.uri ??=
        chunks instanceof BlobChunks
          ? blobUri([chunks.blob], layout.name.endsWith('.mp4'))
          : `sealed:${folderId}/${layout.name}`;
      const finished = { uri: paper.uri, content };
      content = undefined;
      return finished;
    },
    read: (index) => chunks.get(index),
  };
}
