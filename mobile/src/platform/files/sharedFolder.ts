import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { FileEntry, FolderEntry, SharedFolder } from '../../device/files/libraryPorts';
import { readRange } from '../../device/files/tabletFiles';
import { createPacer } from '../../device/pacing';

const GRANT_KEY = 'sharedFolderUri';
/** Only this provider is visible over USB, and only its addresses carry the files' names. */
const DEVICE_STORAGE = 'content://com.android.externalstorage.documents/';

function fileEntry(file: File): FileEntry {
  return {
    name: file.name,
    stamp: async () => {
      const { exists, size, modificationTime } = file.info();
      return exists ? { bytes: size ?? 0, modifiedAt: modificationTime ?? 0 } : null;
    },
    read: async (offset, length) => readRange(file, offset, length),
    remove: async () => file.delete(),
  };
}

/** Not `list()`, which holds the thread while it asks Android about each child in turn. */
async function listGranted(directory: Directory): Promise<(Directory | File)[]> {
  const pace = createPacer();
  const children: (Directory | File)[] = [];
  for (const uri of await StorageAccessFramework.readDirectoryAsync(directory.uri)) {
    const asDirectory = new Directory(uri);
    children.push(asDirectory.exists ? asDirectory : new File(uri));
    await pace();
  }
  return children;
}

function folderEntry(directory: Directory): FolderEntry {
  return {
    name: directory.name,
    list: async () =>
      (Platform.OS === 'android' ? await listGranted(directory) : directory.list()).map((child) =>
        child instanceof Directory ? folderEntry(child) : fileEntry(child),
      ),
  };
}

const appDocuments: SharedFolder = {
  offer: 'builtIn',
  open: async () => folderEntry(Paths.document),
  choose: async () => 'chosen',
  forget: async () => undefined,
};

const grantedFolder: SharedFolder = {
  offer: 'choosable',
  open: async () => {
    const uri = await AsyncStorage.getItem(GRANT_KEY);
    if (uri === null) return 'unchosen';
    // Without its grant a folder lists as empty, so ask whether it exists.
    const directory = new Directory(uri);
    return directory.exists ? folderEntry(directory) : 'lost';
  },
  choose: async () => {
    // Cancelling throws.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (!directory) return 'cancelled';
    if (!directory.uri.startsWith(DEVICE_STORAGE)) return 'unsuitable';
    await AsyncStorage.setItem(GRANT_KEY, directory.uri);
    return 'chosen';
  },
  forget: () => AsyncStorage.removeItem(GRANT_KEY),
};

export const sharedFolder = Platform.OS === 'ios' ? appDocuments : grantedFolder;
