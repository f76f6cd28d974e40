import Leaf from 'lucide-react-native/icons/leaf';
import Presentation from 'lucide-react-native/icons/presentation';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { ICON, SPACE, useColors } from '../theme';
import { PastMeetings } from './ending/PastMeetings';
import { DeviceNameField } from './home/DeviceNameField';
import { HomeButton } from './home/HomeButton';
import { PreparedMeetings } from './home/PreparedMeetings';
import { ServerDialog } from './home/ServerDialog';
import { ServerLine } from './home/ServerLine';

type Destination = 'Home' | 'Library' | 'Join';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const hasServer = useAppSelector(({ device }) => device.serverUrl !== null);
  /** Where to go once a server is chosen. */
  const [asking, setAsking] = useState<Destination>();
  const open = (destination: Destination): void =>
    hasServer ? navigation.navigate(destination) : setAsking(destination);
  const dialog = asking && (
    <ServerDialog
      onCancel={() => setAsking(undefined)}
      onChosen={() => {
        setAsking(undefined);
        navigation.navigate(asking);
      }}
    />
  );
  return (
    <Screen overlays={dialog}>
      <View style={styles.page}>
        <View style={styles.heading}>
          <Text size="title">{t('common.appName')}</Text>
          <Text color="muted">{t('home.tagline')}</Text>
        </View>
        <View style={styles.buttons}>
          <HomeButton
            label={t('home.host')}
            hint={t('home.hostHint')}
            icon={Presentation}
            onPress={() => open('Library')}
          />
          <HomeButton
            filled
            label={t('home.join')}
            hint={t('home.joinHint')}
            icon={Users}
            onPress={() => open('Join')}
          />
        </View>
        <Card>
          <DeviceNameField />
          <ServerLine onChange={() => setAsking('Home')} />
        </Card>
        <PreparedMeetings />
        <PastMeetings />
        <View style={styles.paper}>
          <Leaf size={ICON.small} color={colors.success} />
          <Text size="small" color="success" style={styles.shrinks}>
            {t('home.paper')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  heading: { gap: SPACE.xs, marginBottom: SPACE.sm },
  paper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  shrinks: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg },
});
