import { useEffect } from 'react';
import { SECOND_MS } from '../../../common/units';
import {
  invalidateServerQueries,
  SERVER_QUERY_KEY,
} from '../../services/api/serverQueries';
import { useCurrentTimeMs } from '../hooks/useCurrentTimeMs';
import { useServices } from '../hooks/useServices';

export const ROLLOVER_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Returns the time until `endsAt`. From then on it refetches the server's data at each interval until
 * `endsAt` changes, because the phone's clock may be ahead of the server's.
 */
export function useSeasonCountdown(endsAt: string): number {
  const { queryClient } = useServices();
  const remainingMs =
    Date.parse(endsAt) - useCurrentTimeMs(ROLLOVER_CHECK_INTERVAL_MS);

  useEffect(() => {
    if (
      remainingMs <= 0 &&
      !queryClient.isFetching({ queryKey: [SERVER_QUERY_KEY] })
    ) {
      invalidateServerQueries(queryClient);
    }
  }, [queryClient, remainingMs]);

  return remainingMs;
}
