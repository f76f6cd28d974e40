import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { notify } from '../../components/notify';
import { Screen } from '../../components/Screen';
import { useMeetings } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButtons } from './ExportButtons';
import { SummaryView } from './SummaryView';
import { UseAgainButton } from './UseAgainButton';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement | null {
  const { meetingId } = route.params;
  const { t } = useTranslation();
  const meetings = useMeetings();
  const summary = useAppSelector(({ summaries }) => summaries[meetingId]);
  const [asking, setAsking] = useState(false);
  if (!summary) return null;

  function remove(): void {
    setAsking(false);
    meetings.summaries.remove(meetingId).then(
      () => navigation.goBack(),
      () => notify(t('ending.summary.deleteFailed'), 'danger'),
    );
  }

  return (
    <Screen
      title={t('ending.summary.title')}
      width="wide"
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Button label={t('ending.summary.delete')} icon={Trash} onPress={() => setAsking(true)} />
          <ExportButtons summary={summary} />
          <UseAgainButton summary={summary} />
        </>
      }
      overlays={
        asking && (
          <Dialog
            title={t('ending.summary.deleteTitle')}
            message={t('ending.summary.deleteMessage')}
            confirm={{ label: t('common.delete'), look: 'danger', onPress: remove }}
            onCancel={() => setAsking(false)}
          />
        )
      }
    >
      <SummaryView summary={summary} />
    </Screen>
  );
}
