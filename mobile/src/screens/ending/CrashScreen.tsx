import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Screen } from '../../components/Screen';

interface Props {
  onRetry: () => void;
  /** Offers Leave, for a room that keeps failing. */
  seated?: boolean;
}

/** Stands in for a screen that failed to render, or for a launch that failed. */
export function CrashScreen({ onRetry, seated }: Props): ReactElement {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen overlays={leaving && <LeaveDialog onCancel={() => setLeaving(false)} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('ending.crash.title')}
        hint={t(seated ? 'ending.crash.seatedHint' : 'ending.crash.hint')}
      >
        {seated && <Button label={t('common.leave')} onPress={() => setLeaving(true)} />}
        <Button
          look="primary"
          label={t(seated ? 'ending.crash.back' : 'common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
