import * as fs from 'node:fs';
import { dirname } from 'node:path';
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

    /** Each fact about a granted document is a blocking call into another process. */
    askProvider(times = 1) {
      if (!isContentUri(this.location)) return;
      disk.provider.queries += times;
      if (disk.provider.queryMs > 0) app.clock.skip(times * disk.provider.queryMs);
    }

    get stats() {
      this.askProvider();
      const path = realPath(disk, this.location);
      return path === null ? undefined : fs.statSync(path, { throwIfNoEntry: false });
    }

    get modificationTime() {
      if (this.stats) return Math.floor(this.stats.mtimeMs);
      return isAndroid ? 0 : null;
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

    moveSync(destination: Entry, { overwrite = false } = {}) {
      const target = destination.realPath;
      this.change('move', target, () => {
        makeRoom(target, overwrite);
        fs.renameSync(this.realPath, target);
      });
      this.location = uriBelow(disk, destination.location, target);
    }
  };
}

function makeRoom(target: string, overwrite: boolean) {
  if (!fs.existsSync(dirname(target))) throw new Error('Destination does not exist');
  if (fs.existsSync(target) && !overwrite) throw new Error('Destination already exists');
  fs.rmSync(target, { recursive: true, force: true });
}
