import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { formatBytes } from '../../i18n/format';
import { selectOnline } from '../../store/selectors';
import { selectPaper } from '../../store/transfersSlice';
import { WIDTH } from '../../theme';

/** Stands in a pane for a paper that this device cannot show, and says why. */
export function PaperOnItsWay({ materialId }: { materialId: string }): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useAttendance();
  const online = useAppSelector(selectOnline);
  const paper = useAppSelector((state) => selectPaper(state, materialId), shallowEqual);
  const material = useAppSelector(({ room }) =>
    room.meeting?.materials.find(({ id }) => id === materialId),
  );
  if (!material) {
    const isWithheld = paper.status === 'withheld';
    return (
      <EmptyState
        icon={isWithheld ? EyeOff : FileX}
        title={t(isWithheld ? 'transfers.withheld' : 'transfers.withdrawn')}
        hint={t('transfers.readAnother')}
      />
    );
  }
  const { name, bytes, version } = material;
  if (paper.failure === 'space' || (paper.failure && online)) {
    const needed = formatBytes(bytes - paper.receivedBytes);
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('transfers.failed', { name })}
        hint={t(paper.failure === 'space' ? 'join.downloading.space' : 'transfers.checkWifi', {
          needed,
        })}
      >
        <Button look="primary" label={t('common.retry')} onPress={() => downloads.retry()} />
      </EmptyState>
    );
  }
  const amount = t('join.downloading.amount', {
    received: formatBytes(paper.receivedBytes),
    total: formatBytes(bytes),
  });
  return (
    <EmptyState
      icon={Download}
      title={t(version > 1 ? 'transfers.updating' : 'transfers.arriving', { name })}
      hint={paper.stalled || !online ? t('transfers.stalled') : amount}
    >
      <View style={styles.bar}>
        <ProgressBar label={name} fraction={paper.fraction} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, maxWidth: WIDTH.sheet } });
