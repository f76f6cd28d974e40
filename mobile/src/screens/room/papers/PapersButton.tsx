import Files from 'lucide-react-native/icons/files';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppInFront } from '../../../hooks/useAppInFront';
import { useLibrary } from '../../../hooks/useLibrary';
import { useAppSelector } from '../../../hooks/useStore';
import type { AppState } from '../../../store';
import { selectLateFiles } from '../../../store/handedOutSlice';
import { selectPresents } from '../../../store/selectors';
import { RailButton } from '../RailButton';
import { selectHosts } from '../roomSelectors';
import type { OpensSheets } from '../sheets';

/** Slower than in the Library, since a tablet scans on the thread that turns its pages. */
const SCAN_PAUSE_MS = 2_000;

function selectWaitingCount(state: AppState): number {
  if (!selectHosts(state)) return 0;
  const offers = state.room.meeting?.incoming.filter(({ accepted }) => !accepted) ?? [];
  return offers.length + selectLateFiles(state).length;
}

/** For the organiser, whose shared folder it watches, and for a guest who presents. */
export function PapersButton({ onOpen }: OpensSheets): ReactElement | null {
  const { t } = useTranslation();
  const library = useLibrary();
  const hosts = useAppSelector(selectHosts);
  const presents = useAppSelector(selectPresents);
  const watches = useAppInFront() && hosts;
  useEffect(() => (watches ? library.watch(SCAN_PAUSE_MS) : undefined), [library, watches]);
  const count = useAppSelector(selectWaitingCount);
  const waiting = count > 0 ? t('papers.waiting', { count }) : undefined;
  useAnnouncement(waiting);
  if (!hosts && !presents) return null;
  return (
    <RailButton
      testID="papers"
      label={t('papers.title')}
      icon={Files}
      count={count}
      accessibilityValue={{ text: waiting }}
      onPress={() => onOpen('papers')}
    />
  );
}
