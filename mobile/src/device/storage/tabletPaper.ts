import { CHUNK_BYTES } from '@paperless/shared';
import { File, type Directory } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { readRange, writeRange } from '../files/tabletFiles';
import type { PaperFile, PaperLayout } from './meetingFolder';

export const PART = '.part';

/** A plain file, as the PDF and video libraries need. It grows under another name. */
export function paperFile(folder: Directory, layout: PaperLayout, signal: AbortSignal): PaperFile {
  const whole = new File(folder, layout.name);
  const part = (): File => new File(folder, layout.name + PART);
  // Rounded down, since a kill can leave half a chunk.
  const held = (): number => (part().exists ? Math.floor(part().size / CHUNK_BYTES) : 0);
  return {
    chunksHeld: async () => held(),
    async append(index, chunk) {
      const plain = await chunk.plain();
      if (signal.aborted || held() < index) throw new Error('The file is gone.');
      if (index === 0) part().create({ intermediates: true, overwrite: true });
      writeRange(part(), index * CHUNK_BYTES, plain);
    },
    // expo-crypto hashes only what is whole in memory.
    sha256: () => BlobUtil.fs.hash(decodeURIComponent(new URL(part().uri).pathname), 'sha256'),
    async finish() {
      part().moveSync(whole, { overwrite: true });
      return { uri: whole.uri };
    },
    read: async (index) =>
      layout.fromPlain(index, readRange(whole, index * CHUNK_BYTES, CHUNK_BYTES)),
  };
}
