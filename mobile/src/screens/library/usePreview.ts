import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { notify } from '../../components/notify';
import { useLibrary } from '../../hooks/useLibrary';
import { i18n } from '../../i18n';
import type { LibraryFile } from '../../library/libraryFile';
import { StaleFilesError } from '../../library/snapshot';
import type { ScreenProps } from '../../navigation/routes';
import type { PreviewCopy } from '../../device/files/libraryPorts';
import { describeStale, whyNoPreview } from './fileText';

/** Opens a copy of a file in the viewer, so that a change in the folder cannot disturb it. */
export function usePreview(): (file: LibraryFile) => void {
  const library = useLibrary();
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  const copy = useRef<PreviewCopy>(null);
  const release = useCallback(() => {
    copy.current?.release();
    copy.current = null;
  }, []);
  useFocusEffect(release);
  useEffect(() => release, [release]);

  return useCallback(
    (file) => {
      const open = async (): Promise<void> => {
        const snapshot = await library.preview(file);
        if (!navigation.isFocused()) return;
        if (typeof snapshot === 'string') return notify(whyNoPreview(file, snapshot), 'danger');
        const { content, ...document } = snapshot;
        copy.current = library.copyForPreview(snapshot);
        navigation.navigate('Preview', { ...document, uri: copy.current.uri });
      };
      open().catch((error: unknown) => {
        const stale = error instanceof StaleFilesError;
        notify(stale ? describeStale(error.files) : i18n.t('library.states.cannotOpen'), 'danger');
      });
    },
    [library, navigation],
  );
}
