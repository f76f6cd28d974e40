import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { notify } from '../../components/notify';
import { shareText } from '../../platform/files/share';
import type { Summary } from '../../store/summariesSlice';
import { summaryAsText } from './summaryText';

export function ShareButton({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation();
  function share(): void {
    shareText(summary.title, summaryAsText(summary)).catch(() =>
      notify(t('ending.summary.shareFailed'), 'danger'),
    );
  }
  return <Button label={t('ending.summary.share')} icon={Share} onPress={share} />;
}
