import {
  QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAppInFront } from './useAppInFront';

const client = new QueryClient({
  // The server may be in reach where the internet is not, and the next poll is the retry.
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
});

/** Asks the server again and again, and rests while the app is in the background. */
export function usePolling<Data>({
  enabled = true,
  ...options
}: UseQueryOptions<Data> & { enabled?: boolean }): UseQueryResult<Data> {
  return useQuery({ ...options, enabled: useAppInFront() && enabled }, client);
}
