import type { ListedMeeting } from '@paperless/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { meetingsApi } from '../../api/meetings';
import { notify } from '../../components/notify';
import { useMeetings } from '../../hooks/useMeetings';
import { usePolling } from '../../hooks/usePolling';
import { describeFailure } from '../../i18n/failures';

const POLL_MS = 1_000;

interface MeetingList {
  /** The last list that arrived. It stays while the server is away. */
  meetings?: ListedMeeting[];
  ownIds: string[];
  failure?: string;
  refreshing: boolean;
  /** Asks now, and says so if the server is away. */
  refresh: () => void;
}

export function useMeetingList(serverUrl: string | null): MeetingList {
  const { t } = useTranslation();
  const seats = useMeetings();
  const [refreshing, setRefreshing] = useState(false);
  const { data, error, isPending, refetch } = usePolling({
    queryKey: ['meetings', serverUrl],
    queryFn: () => Promise.all([meetingsApi.list(serverUrl ?? ''), seats.ownMeetingIds()]),
    enabled: serverUrl !== null,
    refetchInterval: POLL_MS,
  });
  const refresh = async (): Promise<void> => {
    if (serverUrl === null) return;
    setRefreshing(true);
    const answer = await refetch();
    setRefreshing(false);
    if (answer.error) notify(describeFailure(answer.error), 'danger');
  };
  // Until there is a list, each new try clears the error, and the screen would flicker.
  const [lastError, setLastError] = useState(error);
  if (!isPending && error !== lastError) setLastError(error);
  const failure =
    serverUrl === null ? t('home.server.none') : lastError && describeFailure(lastError);
  const [meetings, ownIds = []] = data ?? [];
  return {
    meetings,
    ownIds,
    failure: failure ?? undefined,
    refreshing,
    refresh: () => void refresh(),
  };
}
