import { useMeetings } from '../../hooks/useMeetings';
import { usePolling } from '../../hooks/usePolling';
import type { Summary } from '../../store/summariesSlice';
import { allErased } from './summaryText';

/** Most receipts arrive within moments of the end; the rest when a device is next opened. */
const FIRST_DELAY_MS = 50;
const LONGEST_DELAY_MS = 3_000;
const SLOWING = 1.4;

/** Keeps a summary up to date for as long as its server may have more to tell. */
export function useReceipts(summary: Summary): 'asking' | 'unreachable' | 'over' {
  const { summaries } = useMeetings();
  // A summary without papers is from a release whose server did not say when it had deleted them.
  const awaitsDeletion = summary.papers !== undefined && summary.deletedAt === undefined;
  const { data: mayTellMore, isError } = usePolling({
    queryKey: ['receipts', summary.meetingId],
    queryFn: () => summaries.refresh(summary.meetingId),
    initialData: true,
    enabled: !allErased(summary) || awaitsDeletion,
    refetchInterval: ({ state: { data, dataUpdateCount, errorUpdateCount } }) =>
      !!data &&
      Math.min(FIRST_DELAY_MS * SLOWING ** (dataUpdateCount + errorUpdateCount), LONGEST_DELAY_MS),
  });
  if (isError) return 'unreachable';
  return mayTellMore ? 'asking' : 'over';
}
