import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { newId } from '../../device/ids';
import type { LibraryStorage } from '../../device/files/libraryPorts';
import { removeIfThere } from '../../device/files/removeIfThere';

/** One key per file, since Android refuses a value of more than 2 MB. */
const RECORD_PREFIX = 'library:';

/** On an iPad all of Documents is visible from a computer, so the app's own files go elsewhere. */
function importsFolder(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'imports')
    : new Directory(Paths.document, 'imports');
}

function write(folder: Directory, name: string, content: Uint8Array): File {
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, name);
  file.write(content);
  return file;
}

export const libraryStorage: LibraryStorage = {
  loadRecords: async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(RECORD_PREFIX));
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.map(([, json]): unknown => JSON.parse(json ?? 'null'));
  },
  saveRecords: (records) =>
    AsyncStorage.multiSet(
      records.map((record) => [RECORD_PREFIX + record.id, JSON.stringify(record)]),
    ),
  removeRecords: (ids) => AsyncStorage.multiRemove(ids.map((id) => RECORD_PREFIX + id)),
  writeContent: async (id, content) => void write(importsFolder(), id, content),
  readContent: (id) => new File(importsFolder(), id).bytes(),
  removeContent: async (id) => removeIfThere(new File(importsFolder(), id)),
  copyForPreview: (content, kind) => {
    const folder = new Directory(Paths.cache, 'preview');
    // Also clears a copy that was open when the app was last killed.
    removeIfThere(folder);
    const copy = write(folder, `${newId()}.${kind}`, content);
    return { uri: copy.uri, release: () => removeIfThere(copy) };
  },
};
