import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import { formatBytes } from '../../i18n/format';
import { selectLimits, selectListedFiles } from '../../store/librarySlice';
import { AddingSteps } from './AddingSteps';

/** Stands in for a list of files that has no rows. */
export function LibraryPlaceholder({ withSteps }: { withSteps?: boolean }): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const phase = useAppSelector((state) => state.library.phase);
  const hasFiles = useAppSelector((state) => selectListedFiles(state).length > 0);
  const { files, fileBytes } = useAppSelector(selectLimits);

  if (hasFiles) {
    return (
      <EmptyState icon={SearchX} title={t('library.noMatch')} hint={t('library.noMatchHint')} />
    );
  }
  if (phase === 'loading') return <SkeletonRows />;
  if (phase === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('library.failed')}
        hint={t('library.failedHint')}
      >
        <Button label={t('common.retry')} onPress={() => void library.refresh()} />
      </EmptyState>
    );
  }
  if (!withSteps) return <Text color="muted">{t('library.empty')}</Text>;
  return (
    <View style={styles.centered}>
      <View>
        <EmptyState
          icon={FolderOpen}
          tone="accent"
          title={t('library.empty')}
          hint={t('library.emptyHint', { files, max: formatBytes(fileBytes) })}
        />
      </View>
      <Card>
        <Text weight="semibold">{t('library.steps.title')}</Text>
        <AddingSteps />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
