import type { MaterialKind, PageSize } from '@paperless/shared';
import type { ByteSource } from '../device/files/byteSource';
import { inspect } from '../platform/files/inspector';
import { StaleFilesError, type Contents, type StaleFile } from './contents';
import { isFit, type LibraryFile } from './libraryFile';
import { materialName } from './names';

/** One version of a file on its way to a meeting or a preview, with what its bytes hold. */
export interface OutgoingFile {
  name: string;
  kind: MaterialKind;
  pageCount: number | null;
  pageSizes?: PageSize[];
  source: ByteSource;
}

/** Rejects with a StaleFilesError that names every file which is not as its record says. */
export async function demandUnchanged(contents: Contents, files: LibraryFile[]): Promise<void> {
  const stale: StaleFile[] = [];
  for (const file of files) {
    const cause = await contents.changeIn(file);
    if (cause) stale.push({ name: file.name, cause });
  }
  if (stale.length > 0) throw new StaleFilesError(stale);
}

/** Judges the bytes once more, since a copy can keep a file's size and date. */
export async function outgoingFile(contents: Contents, file: LibraryFile): Promise<OutgoingFile> {
  const source = contents.sourceOf(file);
  const { kind, verdict, pageCount = null, pageSizes } = await inspect(source);
  if (!kind || !isFit(verdict)) throw new StaleFilesError([{ name: file.name, cause: 'changed' }]);
  return { name: materialName(file.name, kind), kind, pageCount, pageSizes, source };
}
