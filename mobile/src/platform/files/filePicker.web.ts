import { getDocumentAsync } from 'expo-document-picker';
import { sourceOfBlob } from '../../device/files/byteSource';
import { PICKER_TYPES, type OfferedFile } from '../../device/files/libraryPorts';

export async function pickFiles(): Promise<OfferedFile[]> {
  const { assets, output } = await getDocumentAsync({
    type: PICKER_TYPES,
    multiple: true,
    base64: false,
  });
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    folder: '',
    bytes: file.size,
    open: async () => sourceOfBlob(file),
  }));
}
