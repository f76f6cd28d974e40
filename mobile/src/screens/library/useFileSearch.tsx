import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/SearchField';
import { useAppSelector } from '../../hooks/useStore';
import type { LibraryFile } from '../../library/libraryFile';
import { searchFiles } from '../../library/listing';
import { selectListedFiles } from '../../store/librarySlice';

/** Fewer rows than this fit on the screen. */
export const SEARCHABLE_FROM = 8;

/** The Library's rows, and a field that narrows them down once there are `fewest` of them. */
export function useFileSearch(fewest: number): {
  files: LibraryFile[];
  field: ReactElement | null;
} {
  const { t } = useTranslation();
  const listed = useAppSelector(selectListedFiles);
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const files = useMemo(() => searchFiles(listed, settledQuery), [listed, settledQuery]);
  const field = <SearchField label={t('library.search')} value={query} onChangeText={setQuery} />;
  return { files, field: listed.length >= fewest || query !== '' ? field : null };
}
