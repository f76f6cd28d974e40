import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { LibraryStorage } from '../../device/files/libraryPorts';
import { removeIfThere } from '../../device/files/removeIfThere';
import {
  newScratchFile,
  readRange,
  scratchFolder,
  writePieces,
} from '../../device/files/tabletFiles';

/** One key per file, since Android refuses a value of more than 2 MB. */
const RECORD_PREFIX = 'library:';

/** On an iPad all of Documents is visible from a computer, so the app's own files go elsewhere. */
function importedCopy(id: string): File {
  return Platform.OS === 'ios'
    ? new File(Paths.document.parentDirectory, 'Library', 'Application Support', 'imports', id)
    : new File(Paths.document, 'imports', id);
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
  onChangeElsewhere: () => undefined,
  writeCopy: (id, pieces) => writePieces(importedCopy(id), pieces),
  readCopy: async (id, offset, length) => readRange(importedCopy(id), offset, length),
  removeCopy: async (id) => removeIfThere(importedCopy(id)),
  copyForPreview: async (pieces, kind) => {
    const copy = newScratchFile(`.${kind}`);
    await writePieces(copy, pieces);
    return { uri: copy.uri, release: () => removeIfThere(copy) };
  },
  clearScratch: async () => removeIfThere(scratchFolder()),
};
