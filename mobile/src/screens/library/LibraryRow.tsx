import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../../components/Button';
import { notify } from '../../components/notify';
import type { FileState, LibraryFile } from '../../library/libraryFile';
import { ICON, RADIUS, SPACE, useColors } from '../../theme';
import { FileRow } from './FileRow';
import { whyNoPreview } from './fileText';

/** Far enough that scrolling with a slanted finger deletes nothing. */
const SWIPE_DISTANCE = 120;

interface Props {
  file: LibraryFile;
  state: FileState;
  onPreview: (file: LibraryFile) => void;
  onDelete: (file: LibraryFile) => void;
}

function SwipeableRow({ file, state, onPreview, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, letting go of a swipe is also a click.
  const swiping = useRef(false);
  const deletable = state !== 'folderLost';
  const preview = (): void => {
    if (swiping.current) return;
    const refusal = whyNoPreview(file, state);
    if (refusal === undefined) onPreview(file);
    else notify(refusal);
  };
  return (
    <Swipeable
      ref={swipeable}
      enabled={deletable}
      rightThreshold={SWIPE_DISTANCE}
      containerStyle={styles.frame}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete(file);
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.behind, { backgroundColor: colors.danger }]}>
          <Trash size={ICON.regular} color={colors.onFill} />
        </View>
      )}
    >
      <FileRow
        testID="library-row"
        file={file}
        state={state}
        marksReady
        onPress={preview}
        actions={
          <Button
            label={t('library.deleteNamed', { name: file.name.normalize() })}
            icon={Trash}
            iconOnly
            look="plain"
            disabled={!deletable}
            onPress={() => onDelete(file)}
          />
        }
      />
    </Swipeable>
  );
}

export const LibraryRow = memo(SwipeableRow);

const styles = StyleSheet.create({
  frame: { overflow: 'visible' },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingEnd: SPACE.xl,
    borderRadius: RADIUS.card,
  },
});
