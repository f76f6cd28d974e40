import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { RowList } from '../../../components/RowList';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAttendance } from '../../../hooks/useMeetings';
import { useAppSelector } from '../../../hooks/useStore';
import { matchesQuery } from '../../../library/names';
import { paneOf, type Side } from '../../../store/panes';
import { TAB_ICONS } from '../MaterialTabs';
import { selectDocuments, selectView } from '../roomSelectors';
import type { SheetProps } from '../sheets';
import { PaperMark } from './PaperMark';

/** A pane's tabs as a list, for when there are more than its strip can show. */
export function TabsSheet({ side, onClose }: SheetProps & { side: Side }): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const [query, setQuery] = useState('');
  const shownId = useAppSelector((state) => paneOf(selectView(state), side).materialId);
  const documents = useAppSelector(selectDocuments).filter(({ name }) => matchesQuery(name, query));
  const show = (materialId: string): void => {
    if (materialId !== shownId) views.change({ materialId }, side);
    onClose();
  };
  return (
    <Sheet title={t('papers.allTabs')} onClose={onClose} scrolls={false}>
      <SearchField label={t('library.search')} value={query} onChangeText={setQuery} />
      {documents.length === 0 && <Text color="muted">{t('library.noMatch')}</Text>}
      <RowList
        items={documents}
        renderRow={({ id, name, kind }) => (
          <Row
            testID="tab-row"
            icon={TAB_ICONS[kind]}
            title={name}
            selected={id === shownId}
            trailing={<PaperMark materialId={id} />}
            onPress={() => show(id)}
          />
        )}
      />
    </Sheet>
  );
}
