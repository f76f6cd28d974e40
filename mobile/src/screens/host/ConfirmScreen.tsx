import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDocuments } from '../../hooks/useDocuments';
import { useWatchedLibrary } from '../../hooks/useLibrary';
import type { ScreenProps } from '../../navigation/routes';
import { keepAwake } from '../../platform/system/keepAwake';
import { SPACE } from '../../theme';
import { HostingKeyDialog } from './HostingKeyDialog';
import { ReadyDialog } from './ReadyDialog';
import { RegistrationSummary } from './RegistrationSummary';
import { useHosting } from './useHosting';

function UploadProgress({
  fraction,
  stalled,
}: {
  fraction: number;
  stalled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <Text size="small" color="muted">
        {stalled
          ? t('transfers.stalled')
          : t('host.uploadingPercent', { percent: Math.round(100 * fraction) })}
      </Text>
      <ProgressBar label={t('host.uploading')} fraction={fraction} />
    </View>
  );
}

export function ConfirmScreen({ navigation, route }: ScreenProps<'Confirm'>): ReactElement {
  const { t } = useTranslation();
  useWatchedLibrary();
  const { step, start, begin, cancel } = useHosting(route.params);
  const uploading = step.name === 'uploading';
  // Through the upload. It also lets Safari start inside the tap on Begin, the last one for an hour.
  useEffect(keepAwake, []);
  const documents = useDocuments();
  useEffect(() => documents.warm(), [documents]);

  return (
    <Screen
      title={t('host.confirm')}
      strips={
        step.name === 'review' &&
        step.failure !== undefined && (
          <Notice strip tone="danger" icon={CircleAlert} text={step.failure} />
        )
      }
      footer={
        <>
          {uploading && <UploadProgress {...step} />}
          <Button
            label={t(uploading ? 'common.cancel' : 'common.back')}
            onPress={uploading ? cancel : () => navigation.goBack()}
          />
          <Button label={t('host.start')} look="primary" busy={uploading} onPress={start} />
        </>
      }
      overlays={
        <>
          {step.name === 'needsKey' && (
            <HostingKeyDialog refused={step.refused} onSubmit={start} onCancel={cancel} />
          )}
          {step.name === 'ready' && (
            <ReadyDialog
              beginning={step.beginning}
              failure={step.failure}
              hasPassword={route.params.password !== null}
              onBegin={begin}
              onCancel={cancel}
            />
          )}
        </>
      }
    >
      <RegistrationSummary {...route.params} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: SPACE.xs, marginEnd: SPACE.lg },
});
