import type { ListedMeeting } from '@paperless/shared';
import { useCallback, useEffect, useState } from 'react';
import { meetingsApi } from '../../api/meetings';
import { notify } from '../../components/notify';
import { useMeetings } from '../../hooks/useMeetings';
import { i18n } from '../../i18n';
import { describeFailure } from '../../i18n/failures';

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

export function useMeetingList(serverUrl: string | null): MeetingList {
  const seats = useMeetings();
  const [listing, setListing] = useState<Listing>({ ownIds: [] });
  const [refreshing, setRefreshing] = useState(false);
  const [refreshes, setRefreshes] = useState(0);

  useEffect(() => {
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function poll(asked: boolean): Promise<void> {
      if (serverUrl === null)
        return setListing({ ownIds: [], failure: i18n.t('home.server.none') });
      const news = await Promise.all([meetingsApi.list(serverUrl), seats.ownMeetingIds()]).then(
        ([meetings, ownIds]) => ({ meetings, ownIds, failure: undefined }),
        (error: unknown) => ({ failure: describeFailure(error) }),
      );
      if (!current) return;
      setListing((old) => {
        const next = { ...old, ...news };
        return JSON.stringify(next) === JSON.stringify(old) ? old : next;
      });
      setRefreshing(false);
      if (asked && news.failure) notify(news.failure, 'danger');
      timer = setTimeout(() => void poll(false), POLL_MS);
    }
    void poll(refreshes > 0);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [serverUrl, seats, refreshes]);

  const refresh = useCallback(() => {
    setRefreshing(true);
    setRefreshes((count) => count + 1);
  }, []);
  return { ...listing, refreshing, refresh };
}
