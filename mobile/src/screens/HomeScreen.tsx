import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import type { ScreenProps } from '../navigation/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text size="title">{t('common.appName')}</Text>
      <Button label={t('home.host')} onPress={() => navigation.navigate('Library')} />
    </Screen>
  );
}
