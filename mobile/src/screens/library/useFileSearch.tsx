import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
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
  const field = (
    <TextField
      label={t('library.search')}
      icon={Search}
      role="searchbox"
      value={query}
      onChangeText={setQuery}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
  return { files, field: listed.length >= fewest || query !== '' ? field : null };
}
