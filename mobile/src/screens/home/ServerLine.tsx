import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withoutScheme } from '../../api/serverAddress';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { SERVER_IS_FIXED } from '../../platform/network/defaultServer';
import { SPACE } from '../../theme';

export function ServerLine({ onChange }: { onChange: () => void }): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(({ device }) => device.serverUrl);
  return (
    <View style={styles.line}>
      <View style={styles.address}>
        <Text size="small" weight="medium">
          {t('home.server.label')}
        </Text>
        <Text color="muted">{serverUrl ? withoutScheme(serverUrl) : t('home.server.none')}</Text>
      </View>
      {!SERVER_IS_FIXED && (
        <Button
          label={t(serverUrl ? 'home.server.change' : 'home.server.choose')}
          onPress={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  address: { flexGrow: 1, flexShrink: 1 },
});
