import type { Attendee } from '@paperless/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { matchesQuery } from '../../library/names';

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
  const wanted = query.trim();
  const found = attendees
    .filter(({ displayName }) => wanted === '' || matchesQuery(displayName, wanted))
    .map((attendee) => ({ id: attendee.deviceId, attendee }));
  return (
    <>
      {(attendees.length >= FEWEST_TO_SEARCH || query !== '') && (
        <SearchField label={t('door.search')} value={query} onChangeText={setQuery} />
      )}
      {found.length === 0 && wanted !== '' && <Text color="muted">{t('door.noMatch')}</Text>}
      <RowList
        items={found}
        header={wanted === '' && header}
        renderRow={({ attendee }) => renderRow(attendee)}
      />
    </>
  );
}
