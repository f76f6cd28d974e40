import * as fs from 'node:fs';
import { dirname } from 'node:path';
import type { AppProcess } from '../appProcess';
import { isAndroid } from './disk';
import { openHandle } from './fileHandle';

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

    info() {
      const { exists, uri, size, modificationTime } = this;
      if (!exists) return { exists, uri };
      return { exists, uri, size, modificationTime };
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
      // iOS appends with a call that raises an Objective-C exception on a full disk.
      if (append && !isAndroid && bytes.length > disk.freeBytes) app.device.kill();
      const write = (part) => fs.writeFileSync(this.realPath, part, { flag: append ? 'a' : 'w' });
      this.change('write', this.realPath, () => disk.fill(bytes, write), bytes.length);
    }

    copy(destination) {
      return app.later(() => {
        if (!fs.existsSync(dirname(destination.realPath)))
          throw new Error('Destination does not exist');
        if (destination.exists) throw new Error('Destination already exists');
        const bytes = fs.readFileSync(this.realPath);
        const write = (part) => fs.writeFileSync(destination.realPath, part);
        this.change('create', destination.realPath, () => disk.fill(bytes, write));
      });
    }

    open(mode) {
      return openHandle(app, this, mode);
    }

    bytesSync() {
      return new Uint8Array(read(this));
    }

    textSync() {
      return read(this).toString();
    }

    bytes() {
      return app.later(() => this.bytesSync());
    }

    text() {
      return app.later(() => this.textSync());
    }
  };
}
