import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { AppProcess } from '../appProcess';
import { createDirectoryClass } from './directory';
import { createEntryClass } from './entry';
import { createFileClass } from './file';
import { fileUri, realPath, treeUri, uriBelow } from './uris';

/** What the app uses of expo-file-system/legacy, which works off the app's thread. */
export function createLegacyFileSystem(app: AppProcess) {
  const { disk } = app.device;
  const readDirectoryAsync = (uri: string) =>
    app.later(() => {
      const path = uri.startsWith('content://') ? realPath(disk, uri) : null;
      if (path === null) throw new Error(`Location '${uri}' isn't readable.`);
      const names = disk.perform('list', path, () => readdirSync(path));
      return names.map((name) => uriBelow(disk, uri, join(path, name)));
    });
  return { StorageAccessFramework: { readDirectoryAsync } };
}

/** What the app uses of expo-file-system's native module, after its Swift and Kotlin source. */
export function createFileSystemModule(app: AppProcess) {
  const { disk } = app.device;
  const Entry = createEntryClass(app);

  return {
    FileSystemFile: createFileClass(app, Entry),
    FileSystemDirectory: createDirectoryClass(app, Entry),
    documentDirectory: `${fileUri(disk.documents)}/`,
    cacheDirectory: `${fileUri(disk.cache)}/`,
    get availableDiskSpace() {
      return disk.freeBytes;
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
