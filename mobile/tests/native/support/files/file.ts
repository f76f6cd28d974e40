import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, extname } from 'node:path';
import type { AppProcess } from '../appProcess';
import { isAndroid } from './disk';
import { isContentUri } from './uris';

const TYPES = { '.pdf': 'application/pdf', '.mp4': 'video/mp4' };

function openHandle(app: AppProcess, file, mode: string) {
  const { disk } = app.device;
  const path = file.realPath;
  const creates = isAndroid && mode !== 'r' && !file.exists;
  const descriptor = fs.openSync(path, mode === 'r' ? 'r' : creates ? 'w+' : 'r+');
  if (mode === 'wt' && app.alive) fs.ftruncateSync(descriptor);
  return {
    offset: mode === 'wa' ? file.size : 0,
    get size() {
      return fs.fstatSync(descriptor).size;
    },
    readBytes(length: number) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
      const read = () => fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
      this.offset += disk.perform('read', path, read, bytes.length);
      return bytes;
    },
    writeBytes(bytes: Uint8Array) {
      const write = (part) =>
        (this.offset += fs.writeSync(descriptor, part, 0, part.length, this.offset));
      file.change('write', path, () => disk.fill(bytes, write), bytes.length);
    },
    close: () => fs.closeSync(descriptor),
  };
}

export function createFileClass(app: AppProcess, Entry) {
  const { disk } = app.device;
  const read = (file) =>
    disk.perform('read', file.realPath, () => fs.readFileSync(file.realPath), file.size);

  return class FileSystemFile extends Entry {
    get uri() {
      return this.location.replace(/\/$/, '');
    }

    get exists() {
      return this.stats?.isFile() ?? false;
    }

    get size() {
      return this.stats?.size ?? null;
    }

    get lastModified() {
      return this.modificationTime;
    }

    get type() {
      return TYPES[extname(this.realPath).toLowerCase()] ?? null;
    }

    get md5() {
      return this.exists ? createHash('md5').update(read(this)).digest('hex') : null;
    }

    info({ md5 = false } = {}) {
      const { exists, uri, size, modificationTime, creationTime } = this;
      if (!exists) return { exists, uri };
      return { exists, uri, size, modificationTime, creationTime, ...(md5 && { md5: this.md5 }) };
    }

    create({ overwrite = false, intermediates = false } = {}) {
      this.refuseContentUri('File.create');
      this.change('create', this.realPath, () => {
        if (intermediates) fs.mkdirSync(dirname(this.realPath), { recursive: true });
        fs.writeFileSync(this.realPath, '', { flag: overwrite ? 'w' : 'wx' });
      });
    }

    write(content: string | Uint8Array, { encoding = 'utf8', append = false } = {}) {
      if (!this.exists) this.refuseContentUri('File.create');
      const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : content;
      const write = (part) => fs.writeFileSync(this.realPath, part, { flag: append ? 'a' : 'w' });
      this.change('write', this.realPath, () => disk.fill(bytes, write), bytes.length);
    }

    open(mode = isContentUri(this.location) ? 'r' : 'rw') {
      if (mode === 'rw') this.refuseContentUri('Mode rw');
      return openHandle(app, this, mode);
    }

    bytesSync() {
      return new Uint8Array(read(this));
    }

    textSync() {
      return read(this).toString();
    }

    base64Sync() {
      return read(this).toString('base64');
    }

    bytes() {
      return app.later(() => this.bytesSync());
    }

    text() {
      return app.later(() => this.textSync());
    }

    base64() {
      return app.later(() => this.base64Sync());
    }
  };
}
