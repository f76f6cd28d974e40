import type { Attendee } from '@paperless/shared';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { searchForm } from '../../library/names';
import { RowList } from './RowList';

interface Props {
  attendees: Attendee[];
  header?: ReactNode;
  renderRow: (attendee: Attendee) => ReactElement;
}

const FEWEST_TO_SEARCH = 12;

/** For a sheet that does not scroll by itself. A long list gets a search field. */
export function AttendeeList({ attendees, header, renderRow }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = searchForm(query.trim());
  const found = attendees
    .filter(({ displayName }) => wanted === '' || searchForm(displayName).includes(wanted))
    .map((attendee) => ({ id: attendee.deviceId, attendee }));
  return (
    <>
      {(attendees.length >= FEWEST_TO_SEARCH || query !== '') && (
        <TextField
          label={t('door.search')}
          icon={Search}
          role="searchbox"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {found.length === 0 && wanted !== '' && <Text color="muted">{t('door.noMatch')}</Text>}
      <RowList
        items={found}
        header={header && wanted === '' ? <>{header}</> : undefined}
        renderRow={({ attendee }) => renderRow(attendee)}
      />
    </>
  );
}
