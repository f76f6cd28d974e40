import Search from 'lucide-react-native/icons/search';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { onDemand } from '../../../navigation/onDemand';
import { RailButton } from '../RailButton';
import type { OpensSheets } from '../sheets';

export const FindOnDemand = onDemand(async () => (await import('./FindSheet')).FindSheet, null);

export function FindButton({ onOpen }: OpensSheets): ReactElement {
  const { t } = useTranslation();
  // While there is a connection: Find has to work without one.
  useEffect(FindOnDemand.preload, []);
  return <RailButton label={t('find.title')} icon={Search} onPress={() => onOpen('find')} />;
}
