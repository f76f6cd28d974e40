import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths, type File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileEntry, FolderEntry, SharedFolder } from '../../device/files/libraryPorts';
import { readRange } from '../../device/files/tabletFiles';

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

function folderEntry(directory: Directory): FolderEntry {
  return {
    name: directory.name,
    list: async () =>
      directory
        .list()
        .map((child) => (child instanceof Directory ? folderEntry(child) : fileEntry(child))),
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
