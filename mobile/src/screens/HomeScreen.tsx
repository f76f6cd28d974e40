import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text size="title">{t('common.appName')}</Text>
    </Screen>
  );
}
