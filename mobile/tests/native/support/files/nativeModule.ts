import type { AppProcess } from '../appProcess';
import { createDirectoryClass } from './directory';
import { createEntryClass } from './entry';
import { createFileClass } from './file';
import { fileUri, treeUri } from './uris';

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
