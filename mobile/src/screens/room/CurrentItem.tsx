import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { numbered } from '../../i18n/agenda';
import { selectAgenda } from './chairSelectors';

export function CurrentItem(): ReactElement | null {
  const { t } = useTranslation();
  const index = useAppSelector(({ room }) => room.agendaItem);
  const item = numbered(useAppSelector(selectAgenda))[index ?? -1];
  useAnnouncement(item && t('tools.agenda.now', { item }));
  if (item === undefined) return null;
  return (
    <Text testID="current-item" size="caption" weight="medium" color="accentText" numberOfLines={1}>
      {item}
    </Text>
  );
}
