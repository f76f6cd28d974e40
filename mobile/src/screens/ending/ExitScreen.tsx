import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { clearMessages } from '../../components/notify';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBack } from '../../hooks/useBack';
import { useMeetings } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { selectExit, type Exit } from '../../store/selectors';
import { ErasedReport } from './ErasedReport';
import { ErasingState } from './ErasingState';
import { exitTitle, obstacleText } from './exitText';
import { ExportButtons } from './ExportButtons';
import { SummaryView } from './SummaryView';

function Erased({ exit }: { exit: Exit }): ReactElement {
  const { t } = useTranslation();
  const meetings = useMeetings();
  const summary = useAppSelector(({ summaries }) => summaries[exit.meetingId]);
  const title = exitTitle(exit);
  useAnnouncement(`${title}. ${t('ending.erased')}`);
  useBack(() => meetings.dismissExit());
  const pending = obstacleText(exit);
  const strips = pending !== undefined && <Notice strip icon={WifiOff} text={pending} />;
  const home = (
    <Button look="primary" label={t('ending.home')} onPress={() => meetings.dismissExit()} />
  );
  if (!summary) {
    return (
      <Screen width="sheet" strips={strips}>
        <ErasedReport exit={exit}>{home}</ErasedReport>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      width="wide"
      strips={strips}
      footer={
        <>
          <ExportButtons summary={summary} />
          {home}
        </>
      }
    >
      <SummaryView summary={summary} />
    </Screen>
  );
}

/** What follows the room. It says that the meeting has ended only once the erasure is verified. */
export function ExitScreen(): ReactElement | null {
  const exit = useAppSelector(selectExit);
  // A toast or an announcement can quote the meeting.
  useLayoutEffect(clearMessages, []);
  if (!exit) return null;
  if (exit.status === 'erased') return <Erased exit={exit} />;
  return (
    <Screen>
      <ErasingState failed={exit.status === 'failed'} />
    </Screen>
  );
}
