import type { MaterialKind, PageSize } from '@paperless/shared';
import type { Contents } from './contents';
import { inspect, inspectContent } from './inspect';
import { isFit, type LibraryFile, type Verdict } from './libraryFile';
import { materialName } from './names';

/** A file's bytes at one moment, with what those very bytes hold. */
export interface Snapshot {
  name: string;
  kind: MaterialKind;
  pageCount: number | null;
  pageSizes?: PageSize[];
  content: Uint8Array;
}

export interface StaleFile {
  name: string;
  cause: 'removed' | 'changed' | 'unreadable';
}

export class StaleFilesError extends Error {
  constructor(readonly files: StaleFile[]) {
    super('Files are no longer as they were listed.');
  }
}

async function snapshotOf(contents: Contents, file: LibraryFile): Promise<Snapshot | StaleFile> {
  const content = await contents.read(file);
  if (typeof content === 'string') return { name: file.name, cause: content };
  const { kind, verdict, pageCount, pageSizes } = await inspect(file.name, content);
  if (kind === null || !isFit(verdict) || pageCount !== file.pageCount) {
    return { name: file.name, cause: 'changed' };
  }
  return { name: materialName(file.name, kind), kind, pageCount, pageSizes, content };
}

/** Rejects with a StaleFilesError that names every file which is not as its record says. */
export async function takeSnapshots(contents: Contents, files: LibraryFile[]): Promise<Snapshot[]> {
  const results = await Promise.all(files.map((file) => snapshotOf(contents, file)));
  const stale = results.filter((result) => 'cause' in result);
  if (stale.length > 0) throw new StaleFilesError(stale);
  return results.filter((result) => 'content' in result);
}

/** A preview holds the whole file in memory. */
export const MAX_PREVIEW_BYTES = 20 * 1_048_576;

/** A file to look at, even one too large for a meeting, or the reason why it cannot be shown. */
export async function takePreview(
  contents: Contents,
  file: LibraryFile,
): Promise<Snapshot | Verdict> {
  // Of an imported file that is over the limit, only the name and size were kept.
  const isKept = file.origin === 'shared' || file.verdict !== 'overLimit';
  if (!isKept || file.bytes > MAX_PREVIEW_BYTES) return 'overLimit';
  const content = await contents.read(file);
  if (typeof content === 'string') throw new StaleFilesError([{ name: file.name, cause: content }]);
  const { kind, verdict, pageCount, pageSizes } = await inspectContent(file, content);
  if (kind === null || !isFit(verdict)) return verdict;
  return { name: materialName(file.name, kind), kind, pageCount, pageSizes, content };
}
