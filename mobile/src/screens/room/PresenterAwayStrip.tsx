import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import type { AppState } from '../../store';
import { selectOnline } from '../../store/selectors';

/** A reload or a change of access point is over sooner, and no news. */
const GRACE_MS = 3_000;

function selectAbsentPresenter(state: AppState): string | undefined {
  const { attendees, presenterDeviceId, countdown, break: pause } = state.room;
  if (!selectOnline(state) || pause || countdown?.cause === 'hostAbsent') return undefined;
  const presenter = attendees.find(({ deviceId }) => deviceId === presenterDeviceId);
  return presenter?.online === false ? presenter.displayName : undefined;
}

function Strip({ name }: { name: string }): ReactElement | null {
  const { t } = useTranslation();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  const text = t('offline.presenterAway', { name });
  useAnnouncement(due && text);
  return due ? <Notice strip icon={UserX} text={text} /> : null;
}

export function PresenterAwayStrip(): ReactElement | null {
  const name = useAppSelector(selectAbsentPresenter);
  return name === undefined ? null : <Strip name={name} />;
}
