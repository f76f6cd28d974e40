import { fitted } from '@paperless/shared';
import { sortBy } from 'es-toolkit/array/sortBy';
import NotebookTabs from 'lucide-react-native/icons/notebook-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowList } from '../../components/RowList';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import type { Note } from '../../store/notesSlice';
import { selectPresents } from '../../store/selectors';
import { useColors } from '../../theme';
import { Ink, inkHeight } from '../../viewer/Ink';
import { Thumbnail } from '../../viewer/Thumbnail';
import { shapeOfPage } from '../../viewer/usePageLayout';
import { selectIsOutdated, timeOfVideoPage } from './paneSelectors';
import { selectDocument, selectDocuments, selectNoteName, selectShows } from './roomSelectors';
import type { SheetProps } from './sheets';

const LOOSE_SHEET = { width: 400, height: 400 };

/** A note whose page has gone is read here, on a blank sheet. */
function LooseNoteRow({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  const { paper, border } = useColors();
  const document = useAppSelector((state) => selectDocument(state, note.materialId));
  const sheet = fitted(shapeOfPage(document ?? { kind: 'pdf' }, note.page), LOOSE_SHEET);
  return (
    <Row testID="note-row" title={useAppSelector((state) => selectNoteName(state, note))}>
      <Text size="small" color="warning">
        {t(document ? 'viewer.notes.pageGone' : 'viewer.notes.paperGone')}
      </Text>
      {note.text !== null && <Text size="small">{note.text}</Text>}
      {note.strokes.length > 0 && (
        <View style={[sheet, styles.loose, { backgroundColor: paper, borderColor: border }]}>
          <Ink strokes={note.strokes} height={inkHeight(sheet)} />
        </View>
      )}
    </Row>
  );
}

function NoteRow({ note, onClose }: SheetProps & { note: Note }): ReactElement {
  const { materialId, page, strokes, text } = note;
  const { t } = useTranslation();
  const { views } = useAttendance();
  const store = useAppStore();
  const document = useAppSelector((state) => selectDocument(state, materialId));
  const title = useAppSelector((state) => selectNoteName(state, note));
  const isOutdated = useAppSelector((state) => selectIsOutdated(state, note));
  if (!document || page > (document.pageCount ?? Infinity)) return <LooseNoteRow note={note} />;

  const open = (): void => {
    const state = store.getState();
    onClose();
    if (selectPresents(state) && selectShows(state, note)) return;
    views.browse();
    const isVideo = document.kind === 'mp4';
    views.jump({
      materialId,
      ...(isVideo ? { page: 1, videoPosMs: timeOfVideoPage(page) } : { page }),
    });
  };
  return (
    <Row
      testID="note-row"
      title={title}
      leading={<Thumbnail document={document} page={page} strokes={strokes} />}
      onPress={open}
    >
      {isOutdated && (
        <Text size="small" color="warning">
          {t('viewer.notes.earlier')}
        </Text>
      )}
      {text !== null && (
        <Text size="small" color="muted" numberOfLines={2}>
          {text}
        </Text>
      )}
    </Row>
  );
}

export function NoteIndexSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const ids = useAppSelector(selectDocuments).map(({ id }) => id);
  const notes = sortBy(Object.values(useAppSelector((state) => state.notes.byPage)), [
    ({ materialId }) => (ids.includes(materialId) ? ids.indexOf(materialId) : ids.length),
    'materialId',
    'page',
  ]);
  return (
    <Sheet title={t('tools.noteIndex.title')} onClose={onClose} scrolls={false}>
      {notes.length === 0 ? (
        <EmptyState
          icon={NotebookTabs}
          title={t('tools.noteIndex.empty')}
          hint={t('tools.noteIndex.emptyHint')}
        />
      ) : (
        <RowList items={notes} renderRow={(note) => <NoteRow note={note} onClose={onClose} />} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ loose: { borderWidth: 1 } });
