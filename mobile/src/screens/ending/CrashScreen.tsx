import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface Props {
  onRetry: () => void;
  /** Given while the device has a seat, so that a room that keeps failing can be left. */
  seat?: { hosts: boolean; leave: () => void };
}

/** Stands in for a screen that failed to render, or for a launch that failed. */
export function CrashScreen({ onRetry, seat }: Props): ReactElement {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen
      overlays={
        seat &&
        leaving && (
          <Dialog
            title={t('ending.crash.leaveTitle')}
            message={t(seat.hosts ? 'ending.crash.hostLeaveMessage' : 'ending.crash.leaveMessage')}
            confirm={{ label: t('common.leave'), look: 'danger', onPress: seat.leave }}
            onCancel={() => setLeaving(false)}
          />
        )
      }
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('ending.crash.title')}
        hint={t(seat ? 'ending.crash.seatedHint' : 'ending.crash.hint')}
      >
        {seat && <Button label={t('common.leave')} onPress={() => setLeaving(true)} />}
        <Button
          look="primary"
          label={t(seat ? 'ending.crash.back' : 'common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
