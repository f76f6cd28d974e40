import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { notify } from '../../components/notify';
import type { PreviewCopy } from '../../device/files/libraryPorts';
import { useLibrary } from '../../hooks/useLibrary';
import { i18n } from '../../i18n';
import type { LibraryFile } from '../../library/libraryFile';
import type { ScreenProps } from '../../navigation/routes';
import { describeFileError } from './fileText';

/** Opens a copy of a file in the viewer, and removes the copy on the way back. */
export function usePreview(): (file: LibraryFile) => void {
  const library = useLibrary();
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  const shown = useRef<PreviewCopy['release']>(null);
  const releaseShown = useCallback(() => {
    shown.current?.();
    shown.current = null;
  }, []);
  useFocusEffect(releaseShown);
  useEffect(() => releaseShown, [releaseShown]);

  return useCallback(
    (file) => {
      const open = async (): Promise<void> => {
        const { release, ...document } = await library.preview(file);
        if (shown.current || !navigation.isFocused()) return release();
        shown.current = release;
        navigation.navigate('Preview', document);
      };
      open().catch((error: unknown) => {
        const noRoom = i18n.t('library.noRoomForPreview', { name: file.name.normalize() });
        notify(describeFileError(error) ?? noRoom, 'danger');
      });
    },
    [library, navigation],
  );
}
