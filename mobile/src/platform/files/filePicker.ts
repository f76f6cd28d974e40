import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { PICKER_TYPES, type OfferedFile } from '../../device/files/libraryPorts';
import { removeIfThere } from '../../device/files/removeIfThere';
import { newScratchFile, readRange } from '../../device/files/tabletFiles';

export async function pickFiles(): Promise<OfferedFile[]> {
  const { assets } = await getDocumentAsync({
    type: PICKER_TYPES,
    multiple: true,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ name, size, uri }) => {
    const picked = new File(uri);
    // iOS hands over a temporary copy. Android hands over the user's own file, which a cloud
    // provider may serve only from start to end.
    const copy = Platform.OS === 'ios' ? picked : newScratchFile();
    return {
      name,
      folder: '',
      bytes: size ?? picked.size,
      open: async () => {
        if (copy !== picked) await picked.copy(copy);
        return {
          bytes: copy.size,
          read: async (offset, length) => readRange(copy, offset, length),
        };
      },
      release: () => removeIfThere(copy),
    };
  });
}
