import NotebookTabs from 'lucide-react-native/icons/notebook-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Thumbnail } from '../../viewer/Thumbnail';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { pageKey, type PageRef } from '../../store/notesSlice';
import { selectDocument, selectDocuments, selectShownPages } from './roomSelectors';
import { RowList } from './RowList';
import type { SheetProps } from './sheets';

function NoteField({ at }: { at: PageRef }): ReactElement {
  const { t } = useTranslation();
  const { notes } = useAttendance();
  const store = useAppStore();
  const [text, setText] = useState(() => store.getState().notes.byPage[pageKey(at)]?.text ?? '');
  const name = useAppSelector((state) => selectDocument(state, at.materialId)?.name);
  return (
    <TextField
      multiline
      testID="text-note"
      label={t('room.place', { name, page: at.page })}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        notes.setText(at, typed);
      }}
    />
  );
}

/** Stays with the pages on which it was opened, even if the presenter moves on. */
export function TextNoteSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const [pages] = useState(() => selectShownPages(store.getState()));
  return (
    <Sheet
      title={t('tools.textNote.title')}
      onClose={onClose}
      footer={<Button look="primary" label={t('tools.textNote.done')} onPress={onClose} />}
    >
      {pages.map((at) => (
        <NoteField key={pageKey(at)} at={at} />
      ))}
      <Text size="small" color="muted">
        {t('tools.textNote.hint')}
      </Text>
    </Sheet>
  );
}

export function NoteIndexSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const attendance = useAttendance();
  const notes = Object.values(useAppSelector((state) => state.notes.byPage)).sort(
    (a, b) => a.page - b.page,
  );
  const entries = useAppSelector(selectDocuments).flatMap((document) =>
    notes
      .filter(({ materialId }) => materialId === document.id)
      .map((note) => ({ ...note, document })),
  );
  const renderRow = ({
    document,
    materialId,
    page,
    strokes,
    text,
  }: (typeof entries)[number]): ReactElement => (
    <Row
      testID="note-row"
      title={t('room.place', { name: document.name, page })}
      leading={<Thumbnail document={document} page={page} strokes={strokes} />}
      onPress={() => {
        attendance.showPage({ materialId, page });
        onClose();
      }}
    >
      {text !== null && (
        <Text size="small" color="muted" numberOfLines={2}>
          {text}
        </Text>
      )}
    </Row>
  );
  return (
    <Sheet title={t('tools.noteIndex.title')} onClose={onClose} scrolls={false}>
      {entries.length === 0 ? (
        <EmptyState
          icon={NotebookTabs}
          title={t('tools.noteIndex.empty')}
          hint={t('tools.noteIndex.emptyHint')}
        />
      ) : (
        <RowList items={entries} renderRow={renderRow} />
      )}
    </Sheet>
  );
}
