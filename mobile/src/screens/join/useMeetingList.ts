import type { ListedMeeting } from '@paperless/shared';
import { useEffect, useState } from 'react';
import { meetingsApi } from '../../api/meetings';
import { notify } from '../../components/notify';
import { useAppInFront } from '../../hooks/useAppInFront';
import { useMeetings } from '../../hooks/useMeetings';
import { i18n } from '../../i18n';
import { describeFailure } from '../../i18n/failures';
import type { Meetings } from '../../meeting/Meetings';

const POLL_MS = 1_000;

interface Listing {
  /** The last list that arrived. It stays while the server is away. */
  meetings?: ListedMeeting[];
  ownIds: string[];
  failure?: string;
}

interface MeetingList extends Listing {
  refreshing: boolean;
  /** Asks now, and says so if the server is away. */
  refresh: () => void;
}

async function askForNews(serverUrl: string | null, seats: Meetings): Promise<Partial<Listing>> {
  if (serverUrl === null) return { failure: i18n.t('home.server.none') };
  return Promise.all([meetingsApi.list(serverUrl), seats.ownMeetingIds()]).then(
    ([meetings, ownIds]) => ({ meetings, ownIds, failure: undefined }),
    (error: unknown) => ({ failure: describeFailure(error) }),
  );
}

export function useMeetingList(serverUrl: string | null): MeetingList {
  const seats = useMeetings();
  const [listing, setListing] = useState<Listing>({ ownIds: [] });
  const [refreshing, setRefreshing] = useState(false);
  const inFront = useAppInFront();

  useEffect(() => {
    if (!inFront) return;
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function poll(): Promise<void> {
      const news = await askForNews(serverUrl, seats);
      if (!current) return;
      setListing((old) => {
        const next = { ...old, ...news };
        return JSON.stringify(next) === JSON.stringify(old) ? old : next;
      });
      setRefreshing(false);
      if (refreshing && news.failure) notify(news.failure, 'danger');
      timer = setTimeout(() => void poll(), POLL_MS);
    }
    void poll();
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [serverUrl, seats, refreshing, inFront]);

  return { ...listing, refreshing, refresh: () => setRefreshing(true) };
}
