import type { Material } from '@paperless/shared';
import { sumBy } from 'es-toolkit/math/sumBy';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { Later } from '../../components/Later';
import { EmptyState } from '../../components/EmptyState';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useBack } from '../../hooks/useBack';
import { useMeetings } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import type { AppState } from '../../store';
import { selectLeavingCosts, selectSeat } from '../../store/selectors';
import { selectPaper, type TransferFailure } from '../../store/transfersSlice';
import { SPACE } from '../../theme';

function amountText(received: number, total: number): string {
  return i18n.t('join.downloading.amount', {
    received: formatBytes(received),
    total: formatBytes(total),
  });
}

const BADGES = {
  ready: { label: 'join.downloading.done', tone: 'success', icon: Check },
  failed: { label: 'join.downloading.failed', tone: 'danger', icon: CircleAlert },
} as const;

function FileProgress({ id, name: openedName, kind, bytes, order }: Material): ReactElement {
  const { t } = useTranslation();
  const paper = useAppSelector((state) => selectPaper(state, id), shallowEqual);
  // A name is sealed until the key comes.
  const name = openedName || t('transfers.unnamed', { number: order + 1 });
  const badge = paper.status === 'ready' || paper.status === 'failed' ? BADGES[paper.status] : null;
  return (
    <Row
      testID="download-row"
      icon={kind === 'pdf' ? FileText : Film}
      title={name}
      subtitle={paper.stalled ? t('transfers.stalled') : amountText(paper.receivedBytes, bytes)}
      trailing={badge ? <Badge {...badge} label={t(badge.label)} /> : undefined}
    >
      <ProgressBar label={name} fraction={paper.fraction} />
    </Row>
  );
}

function selectTotal(state: AppState): number {
  return sumBy(state.room.meeting?.materials ?? [], ({ bytes }) => bytes);
}

function selectReceived(state: AppState): number {
  return sumBy(
    state.room.meeting?.materials ?? [],
    ({ id }) => selectPaper(state, id).receivedBytes,
  );
}

/** Too little space is named first, since no retry helps until it is mended. */
function selectFailure({ transfers }: AppState): TransferFailure | undefined {
  const failures = Object.values(transfers.downloads).map(({ failure }) => failure);
  return (['space', 'network'] as const).find((failure) => failures.includes(failure));
}

function TotalProgress(): ReactElement {
  const { t } = useTranslation();
  const [received, total] = [useAppSelector(selectReceived), useAppSelector(selectTotal)];
  return (
    <>
      <ProgressBar label={t('join.downloading.total')} fraction={received / total} />
      <Text size="small">{amountText(received, total)}</Text>
    </>
  );
}

/** Arriving bytes render only the bars, which leaves the thread to the first page. */
export const DownloadingScreen = memo(function DownloadingScreen(): ReactElement {
  const { t } = useTranslation();
  const meetings = useMeetings();
  const meeting = useAppSelector(({ room }) => room.meeting);
  const seat = useAppSelector(selectSeat);
  const failure = useAppSelector(selectFailure);
  const awaitsKey = useAppSelector(({ transfers }) => transfers.awaitsKey);
  const mayEnter = useAppSelector(({ transfers }) => transfers.entry === 'offered');
  const needed = useAppSelector((state) =>
    failure ? selectTotal(state) - selectReceived(state) : 0,
  );
  const leavingCosts = useAppSelector(selectLeavingCosts);
  const [asking, setAsking] = useState(false);
  const leave = (): void => (leavingCosts ? setAsking(true) : void meetings.leave());
  useBack(leave);
  const waiting = seat?.expired ? (
    <EmptyState
      icon={ShieldCheck}
      title={t('join.downloading.expiredTitle')}
      hint={t('join.downloading.expired')}
    />
  ) : (
    <SkeletonRows />
  );
  return (
    <Screen
      title={t('join.downloading.title')}
      strips={<ConnectionStrip />}
      overlays={asking && <LeaveDialog onCancel={() => setAsking(false)} />}
      footer={
        <>
          <Button
            label={t(failure || !meeting ? 'common.leave' : 'common.cancel')}
            onPress={leave}
          />
          {failure && (
            <Button
              look="primary"
              label={t('common.retry')}
              onPress={() => meetings.attendance?.downloads.retry()}
            />
          )}
          {mayEnter && (
            <Button
              look={failure ? undefined : 'primary'}
              label={t('transfers.enter')}
              onPress={() => meetings.attendance?.downloads.enter()}
            />
          )}
        </>
      }
    >
      {meeting && seat?.expired && <Notice text={t('join.downloading.expired')} />}
      {awaitsKey && meeting?.keyCheck && <Notice icon={KeyRound} text={t('transfers.awaitsKey')} />}
      {failure && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          text={t(`join.downloading.${failure}`, { needed: formatBytes(needed) })}
        />
      )}
      <Later>
        {meeting ? (
          <Card>
            <Text size="heading">{meeting.title}</Text>
            <Text color="muted">
              {t(mayEnter ? 'transfers.enterHint' : 'join.downloading.hint')}
            </Text>
            <TotalProgress />
          </Card>
        ) : (
          waiting
        )}
        <View style={{ gap: SPACE.sm }}>
          {meeting?.materials.map((material) => (
            <FileProgress key={material.id} {...material} />
          ))}
        </View>
      </Later>
    </Screen>
  );
});
