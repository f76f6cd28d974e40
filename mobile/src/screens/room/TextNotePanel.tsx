import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { useWindowShape } from '../../hooks/useWindowShape';
import { useTextScale } from '../../platform/access/textScale';
import type { AppState } from '../../store';
import { pageKey, type PageRef } from '../../store/notesSlice';
import { SPACE, TARGET, useColors } from '../../theme';
import { selectNoteName, selectShownPages, selectView } from './roomSelectors';
import type { SheetProps } from './sheets';

const PANEL_WIDTH = 300;

interface FieldProps extends SheetProps {
  at: PageRef;
  autoFocus: boolean;
}

function NoteField({ at, autoFocus, onClose }: FieldProps): ReactElement {
  const { notes, views } = useAttendance();
  const store = useAppStore();
  const [text, setText] = useState(() => store.getState().notes.byPage[pageKey(at)]?.text ?? '');
  return (
    <TextField
      multiline
      autoFocus={autoFocus}
      testID="text-note"
      label={useAppSelector((state) => selectNoteName(state, at))}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        notes.setText(at, typed);
        views.setWriting(true);
        views.setWriting(false);
      }}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
      style={styles.field}
    />
  );
}

/** Changes when this device's user turns to another page, and not when the presenter does. */
function selectOwnPages(state: AppState): string | undefined {
  const { own, lookAhead } = state.room;
  const { materialId, page, split, rightMaterialId, rightPage } = selectView(state);
  return (lookAhead ?? own)
    ? [materialId, page, split, rightMaterialId, rightPage].join()
    : undefined;
}

/** Stays with the pages on which it was opened, until the writer turns to others. */
export function TextNotePanel({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const store = useAppStore();
  const width = PANEL_WIDTH * useTextScale();
  const place = useWindowShape() === 'narrow' ? styles.under : [styles.beside, { width }];
  const ownPages = useAppSelector(selectOwnPages);
  const [opened] = useState(() => ({ ownPages, pages: selectShownPages(store.getState()) }));
  const [{ ownPages: turnedTo, pages }, setPinned] = useState(opened);
  if (ownPages !== undefined && ownPages !== turnedTo) {
    setPinned({ ownPages, pages: selectShownPages(store.getState()) });
  }
  return (
    <ScrollView
      role="complementary"
      aria-label={t('tools.textNote.title')}
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, place, { backgroundColor: colors.card, borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      <Text role="heading" weight="semibold">
        {t('tools.textNote.title')}
      </Text>
      {pages.map((at) => (
        <NoteField key={pageKey(at)} at={at} autoFocus={at === opened.pages[0]} onClose={onClose} />
      ))}
      <Text size="small" color="muted">
        {t('tools.textNote.hint')}
      </Text>
      <Button look="primary" label={t('tools.textNote.done')} onPress={onClose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0 },
  beside: { maxWidth: '40%', borderStartWidth: 1 },
  under: { maxHeight: '50%', borderTopWidth: 1 },
  content: { padding: SPACE.lg, gap: SPACE.md },
  field: { minHeight: 4 * TARGET },
});
