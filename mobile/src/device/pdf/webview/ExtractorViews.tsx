import { File, FileMode } from 'expo-file-system';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readCMap } from './cMaps';
import ExtractorPage from './ExtractorPage';
import type { RemoteExtractors } from './RemoteExtractors';

/** Few enough to be the arguments of one call. */
const CHARACTERS_PER_CALL = 8_192;
const PIECE_BYTES = 512 * 1024;

function readPiece(uri: string, offset: number): string {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    const length = Math.min(PIECE_BYTES, (handle.size ?? 0) - offset);
    if (length <= 0) return '';
    handle.offset = offset;
    const bytes = handle.readBytes(length);
    let binary = '';
    for (let at = 0; at < bytes.length; at += CHARACTERS_PER_CALL)
      binary += String.fromCharCode(...bytes.subarray(at, at + CHARACTERS_PER_CALL));
    return btoa(binary);
  } finally {
    handle.close();
  }
}

/** The hidden web views. Unmounting one takes its copy of the file with it. */
export function ExtractorViews({ extractors }: { extractors: RemoteExtractors }): ReactElement {
  const jobs = useSyncExternalStore(extractors.subscribe, extractors.current);
  return (
    <View aria-hidden style={styles.hidden}>
      {jobs.map(({ uri, id, question }) => (
        <ExtractorPage
          key={uri}
          asked={{ id, question }}
          readFile={async (offset) => readPiece(uri, offset)}
          readCMap={readCMap}
          onAnswer={async (answered, answer) => extractors.answer(answered, answer)}
          dom={{ containerStyle: StyleSheet.absoluteFill }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: none`: the system suspends a web view that is in no window.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
