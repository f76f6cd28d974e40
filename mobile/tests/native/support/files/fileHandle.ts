import * as fs from 'node:fs';
import type { AppProcess } from '../appProcess';
import { isAndroid } from './disk';
import { isContentUri } from './uris';

/** `File.open()`, after FileSystemFileHandle in Swift and Kotlin. */
export function openHandle(app: AppProcess, file, given?: 'r' | 'rw' | 'w' | 'wa' | 'wt') {
  const { disk } = app.device;
  const path = file.realPath;
  const mode = given ?? (isContentUri(file.uri) ? 'r' : 'rw');
  if (mode === 'rw' && isContentUri(file.uri)) throw new Error(`Unsupported file mode: '${mode}'`);
  // Only Android's RandomAccessFile makes a missing file.
  if (!file.exists && (mode === 'r' || !isAndroid)) throw new Error(`No such file: '${path}'`);
  if (!file.exists || mode === 'wt') file.change('create', path, () => fs.writeFileSync(path, ''));

  let isOpen = true;
  function using<T>(flags: 'r' | 'r+', work: (descriptor: number) => T) {
    if (!isOpen) throw new Error('file handle is closed');
    const descriptor = fs.openSync(path, flags);
    try {
      return work(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  return {
    offset: mode === 'wa' ? file.size : 0,
    get size() {
      return isOpen ? file.size : null;
    },
    readBytes(length: number) {
      if (!mode.includes('r')) throw new Error('File opened write-only');
      const bytes = new Uint8Array(Math.max(0, Math.min(length, file.size - this.offset)));
      const read = () => using('r', (fd) => fs.readSync(fd, bytes, 0, bytes.length, this.offset));
      this.offset += disk.perform('read', path, read, bytes.length);
      return bytes;
    },
    writeBytes(bytes: Uint8Array) {
      if (mode === 'r') throw new Error('File opened read-only');
      const write = (part) =>
        using('r+', (fd) => fs.writeSync(fd, part, 0, part.length, this.offset));
      file.change('write', path, () => disk.fill(bytes, write), bytes.length);
      this.offset += bytes.length;
    },
    close() {
      isOpen = false;
    },
  };
}
