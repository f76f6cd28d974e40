import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { Bytes } from '../cipher';
import { newId } from '../ids';
import { removeIfThere } from './removeIfThere';

function withHandle<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

export function readRange(file: File, offset: number, length: number): Bytes {
  return withHandle(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(length));
}

/** Not `write` with `append`, which on a full iPad raises an exception that nothing catches. */
export function writeRange(file: File, offset: number, bytes: Uint8Array): void {
  withHandle(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
}

/** Leaves no partial file behind. */
export async function writePieces(file: File, pieces: AsyncIterable<Uint8Array>): Promise<void> {
  try {
    file.create({ intermediates: true, overwrite: true });
    for await (const piece of pieces) writeRange(file, file.size, piece);
  } catch (error) {
    removeIfThere(file);
    throw error;
  }
}

/** For copies that are needed only for a moment. Each launch removes it. */
export function scratchFolder(): Directory {
  return new Directory(Paths.cache, 'preview');
}

export function newScratchFile(extension = ''): File {
  const folder = scratchFolder();
  folder.create({ idempotent: true });
  return new File(folder, newId() + extension);
}
