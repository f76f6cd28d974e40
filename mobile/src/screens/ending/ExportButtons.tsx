import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { notify } from '../../components/notify';
import { printPage } from '../../platform/files/print';
import { shareText } from '../../platform/files/share';
import type { Summary } from '../../store/summariesSlice';
import { summaryAsPage, summaryAsText } from './record';

export function ExportButtons({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation();
  const failed = (): void => notify(t('ending.summary.shareFailed'), 'danger');
  return (
    <>
      <Button
        label={t('clerk.record.print')}
        icon={Printer}
        onPress={() => void printPage(summaryAsPage(summary)).catch(failed)}
      />
      <Button
        label={t('ending.summary.share')}
        icon={Share}
        onPress={() => void shareText(summary.title, summaryAsText(summary)).catch(failed)}
      />
    </>
  );
}
