import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Actions } from '../../components/Actions';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import { SPACE } from '../../theme';
import { useChooseFolder } from './useChooseFolder';

const STEPS = {
  ios: ['cable', 'finder', 'dropOnApp'],
  android: ['grant', 'fileTransfer', 'copyToFolder'],
  browser: ['dropOnPage'],
  browserWithFolder: ['dropOnPage', 'watchFolder'],
} as const;

/** How files get from a computer into the Library on this platform. */
export function AddingSteps(): ReactElement {
  const { t } = useTranslation();
  const choosable = useLibrary().folderOffer === 'choosable';
  const chooseFolder = useChooseFolder();
  const { folder, folderName } = useAppSelector(({ library }) => library);
  const browser = choosable ? 'browserWithFolder' : 'browser';
  const steps =
    STEPS[Platform.select({ ios: 'ios', android: 'android', default: browser } as const)];
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          {Platform.OS !== 'web' && <Badge label={String(index + 1)} tone="accent" />}
          <Text color="muted" style={styles.fill}>
            {t(`library.steps.${step}`)}
          </Text>
        </View>
      ))}
      {choosable && folder !== 'lost' && (
        <Actions>
          <Text size="small" weight="medium" style={styles.fill}>
            {folder === 'open'
              ? t('library.folder.watching', { name: folderName.normalize() })
              : ''}
          </Text>
          <Button
            label={t(folder === 'open' ? 'library.folder.change' : 'library.folder.choose')}
            icon={FolderOpen}
            onPress={chooseFolder}
          />
        </Actions>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACE.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  fill: { flex: 1 },
});
