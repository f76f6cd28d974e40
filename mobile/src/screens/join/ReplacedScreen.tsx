import AppWindow from 'lucide-react-native/icons/app-window';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useMeetings } from '../../hooks/useMeetings';

export function ReplacedScreen(): ReactElement {
  const { t } = useTranslation();
  const meetings = useMeetings();
  const [busy, setBusy] = useState(false);
  const resume = (): void => {
    setBusy(true);
    void meetings.resume().finally(() => setBusy(false));
  };
  return (
    <Screen>
      <EmptyState icon={AppWindow} title={t('join.replaced.title')} hint={t('join.replaced.hint')}>
        <Button look="primary" label={t('join.replaced.resume')} busy={busy} onPress={resume} />
      </EmptyState>
    </Screen>
  );
}
