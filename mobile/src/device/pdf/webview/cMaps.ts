import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The tables that turn the codes of Chinese, Japanese and Korean fonts into text. */
const TABLES = require.context('../../../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/);

export async function readCMap(filename: string): Promise<string> {
  const { localUri } = await Asset.fromModule(TABLES<number>(`./${filename}`)).downloadAsync();
  return new File(localUri ?? '').base64();
}
