import { watch, type FSWatcher } from 'node:fs';
import type { AppProcess } from '../appProcess';
import { SharedObject } from '../emitter';
import { createDirectoryClass } from './directory';
import { createEntryClass } from './entry';
import { createFileClass } from './file';
import { createTransferClasses } from './transfers';
import { fileUri, isContentUri, realPath, treeUri } from './uris';

/** expo-file-system's native module, after its Swift and Kotlin source. Its JavaScript is real. */
export function createFileSystemModule(app: AppProcess) {
  const { disk } = app.device;
  const Entry = createEntryClass(app);

  /** Like iOS, says only that something in the folder changed. */
  class FileSystemWatcher extends SharedObject {
    private watcher?: FSWatcher;

    constructor(private readonly uri: string) {
      super();
      if (isContentUri(uri)) throw new Error('Watching is not supported for content URIs');
    }

    start() {
      if (!app.alive) return;
      const event = { type: 'modified', path: this.uri, isDirectory: this.uri.endsWith('/') };
      this.watcher = watch(realPath(disk, this.uri), () => this.emit('change', event));
      app.onKill(() => this.stop());
    }

    stop() {
      this.watcher?.close();
    }
  }

  return {
    FileSystemFile: createFileClass(app, Entry),
    FileSystemDirectory: createDirectoryClass(app, Entry),
    FileSystemWatcher,
    ...createTransferClasses(app),
    documentDirectory: `${fileUri(disk.documents)}/`,
    cacheDirectory: `${fileUri(disk.cache)}/`,
    totalDiskSpace: 2 ** 36,
    get availableDiskSpace() {
      return disk.freeBytes;
    },
    info(uri: string) {
      const { stats } = new Entry(uri);
      return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
    },
    pickDirectoryAsync: () =>
      app.later(() => {
        if (disk.folderChoice === null) {
          const error = new Error('The file picker was cancelled by the user');
          throw Object.assign(error, { code: 'ERR_PICKER_CANCELLED' });
        }
        disk.grants.add(disk.folderChoice);
        return { uri: `${treeUri(disk, disk.folderChoice)}/` };
      }),
  };
}
