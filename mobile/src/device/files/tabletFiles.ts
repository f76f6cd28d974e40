import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { newId } from '../ids';
import { removeIfThere } from './removeIfThere';

export function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Leaves no partial file behind. */
export async function writePieces(file: File, pieces: AsyncIterable<Uint8Array>): Promise<void> {
  try {
    file.create({ intermediates: true, overwrite: true });
    for await (const piece of pieces) file.write(piece, { append: true });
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
