import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { AppProcess } from '../appProcess';
import { isAndroid, type OperationKind } from './disk';
import { isContentUri, realPath, uriBelow } from './uris';

/** What expo-file-system's native files and directories have in common (FileSystemPath). */
export function createEntryClass(app: AppProcess) {
  const { disk } = app.device;

  return class Entry {
    constructor(protected location: string) {}

    validatePath() {
      if (!isAndroid && !this.location.startsWith('file:')) throw new Error('wrong type');
    }

    get realPath() {
      const path = realPath(disk, this.location);
      if (path === null) throw new Error(`Missing permission for uri ${this.location}`);
      return path;
    }

    get stats() {
      const path = realPath(disk, this.location);
      return path === null ? undefined : fs.statSync(path, { throwIfNoEntry: false });
    }

    get modificationTime() {
      if (this.stats) return Math.floor(this.stats.mtimeMs);
      return isAndroid ? 0 : null;
    }

    get creationTime() {
      return this.stats && !isContentUri(this.location) ? Math.floor(this.stats.birthtimeMs) : null;
    }

    /** What a killed process still tries to change never reaches the disk. */
    change(kind: OperationKind, path: string, work: () => void, bytes = 0) {
      if (app.alive) disk.perform(kind, path, work, bytes);
    }

    refuseContentUri(method: string) {
      if (isContentUri(this.location)) throw new Error(`${method} does not work with content URIs`);
    }

    delete() {
      this.change('delete', this.realPath, () => fs.rmSync(this.realPath, { recursive: true }));
    }

    copySync(destination: Entry, { overwrite = false } = {}) {
      const target = this.targetIn(destination);
      const copy = () => {
        makeRoom(target, overwrite);
        if (this.stats?.isDirectory()) return fs.cpSync(this.realPath, target, { recursive: true });
        disk.fill(fs.readFileSync(this.realPath), (bytes) => fs.writeFileSync(target, bytes));
      };
      const size = this.stats?.size;
      disk.perform('read', this.realPath, () => this.change('write', target, copy, size), size);
    }

    moveSync(destination: Entry, { overwrite = false } = {}) {
      const target = this.targetIn(destination);
      this.change('move', target, () => {
        makeRoom(target, overwrite);
        fs.renameSync(this.realPath, target);
      });
      this.location = uriBelow(disk, destination.location, target);
    }

    copy(destination: Entry, options) {
      return app.later(() => this.copySync(destination, options));
    }

    move(destination: Entry, options) {
      return app.later(() => this.moveSync(destination, options));
    }

    rename(name: string) {
      this.refuseContentUri('rename');
      this.moveSync(new Entry(uriBelow(disk, this.location, join(dirname(this.realPath), name))));
    }

    private targetIn(destination: Entry) {
      const intoFolder =
        'listAsRecords' in destination && (destination.stats || this.stats?.isFile());
      return intoFolder
        ? join(destination.realPath, basename(this.realPath))
        : destination.realPath;
    }
  };
}

function makeRoom(target: string, overwrite: boolean) {
  if (!fs.existsSync(dirname(target))) throw new Error('Destination does not exist');
  if (fs.existsSync(target) && !overwrite) throw new Error('Destination already exists');
  fs.rmSync(target, { recursive: true, force: true });
}
