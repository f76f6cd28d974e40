import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { PICKER_TYPES, type OfferedFile } from '../../device/files/libraryPorts';
import { removeIfThere } from '../../device/files/removeIfThere';

export async function pickFiles(): Promise<OfferedFile[]> {
  const { assets } = await getDocumentAsync({
    type: PICKER_TYPES,
    multiple: true,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ name, size, uri }) => {
    const file = new File(uri);
    return {
      name,
      folder: '',
      bytes: size ?? file.size,
      read: () => file.bytes(),
      // iOS hands over a temporary copy; Android hands over the user's own file.
      release: () => {
        if (Platform.OS === 'ios') removeIfThere(file);
      },
    };
  });
}
