import { useIsFocused } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLimitsUpdate, useWatchedLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import { stateOf } from '../../library/libraryFile';
import type { ScreenProps } from '../../navigation/routes';
import { selectFitFiles, selectCircumstances, selectListedFiles } from '../../store/librarySlice';
import { AddingSteps } from './AddingSteps';
import { ImportOverlays, ImportStatus } from './ImportStatus';
import { LibraryNotices } from './LibraryNotices';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { LibraryRow } from './LibraryRow';
import { SkippedNotice } from './SkippedNotice';
import { useDeletion } from './useDeletion';
import { useFileSearch } from './useFileSearch';
import { useImport } from './useImport';
import { usePreview } from './usePreview';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const library = useWatchedLibrary();
  const circumstances = useAppSelector(selectCircumstances);
  const total = useAppSelector((state) => selectListedFiles(state).length);
  const fit = useAppSelector((state) => selectFitFiles(state).size);
  const updateLimits = useLimitsUpdate();
  const search = useFileSearch(1);
  const importing = useImport(useIsFocused());
  const deletion = useDeletion();
  const preview = usePreview();
  const [refreshing, setRefreshing] = useState(false);
  const [showsSteps, setShowsSteps] = useState(false);

  const refresh = (): void => {
    setRefreshing(true);
    updateLimits();
    void library.refresh().finally(() => setRefreshing(false));
  };

  return (
    <Screen
      title={t('library.title')}
      onBack={() => navigation.goBack()}
      scrolls={false}
      headerActions={
        <>
          <Button label={t('common.refresh')} icon={RefreshCw} look="plain" onPress={refresh} />
          <Button
            label={t('library.steps.title')}
            icon={FolderOpen}
            look="plain"
            onPress={() => setShowsSteps(true)}
          />
          <Button
            testID="library-import"
            label={t('library.import')}
            icon={Plus}
            look={total === 0 ? 'primary' : 'secondary'}
            onPress={importing.pick}
          />
        </>
      }
      footer={
        <>
          <Text size="small" color="muted" style={styles.fill}>
            {total > 0 ? t('library.tally', { fit, count: total }) : ''}
          </Text>
          <Button
            label={t('host.register')}
            look={total === 0 ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('Register')}
          />
        </>
      }
      overlays={
        <>
          {deletion.dialog}
          {showsSteps && (
            <Sheet title={t('library.steps.title')} onClose={() => setShowsSteps(false)}>
              <AddingSteps />
            </Sheet>
          )}
          <ImportOverlays importing={importing} />
        </>
      }
    >
      <ImportStatus importing={importing} />
      <RowList
        fills
        items={search.files}
        renderRow={(item) => (
          <LibraryRow
            file={item}
            state={stateOf(item, circumstances)}
            onPreview={preview}
            onDelete={deletion.request}
          />
        )}
        header={
          <>
            <LibraryNotices />
            <SkippedNotice />
            {search.field}
          </>
        }
        empty={<LibraryPlaceholder withSteps />}
        refreshing={refreshing}
        onRefresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
