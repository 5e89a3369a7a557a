import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  markRecapSeen,
  readLastSeenSeasonId,
} from '../../../services/session/seenRecaps';
import { useApiQuery } from '../../../shared/hooks/useApiQuery';
import { useServices } from '../../../shared/hooks/useServices';
import { useAccount } from '../../../shared/hooks/useSession';
import { logRejection } from '../../../shared/utils/logError';

export function useTrophies() {
  return useApiQuery('listTrophies', {});
}

export function useSeasonRecap() {
  return useApiQuery('getSeasonRecap', {});
}

const QUERY_KEY = 'lastSeenRecap';

/** `lastSeenSeasonId` is undefined until it has been read, and null before the first recap. */
export function useLastSeenRecap() {
  const { keyValueStore, queryClient } = useServices();
  const accountId = useAccount()?.id;
  const { data: lastSeenSeasonId } = useQuery({
    queryKey: [QUERY_KEY, accountId],
    queryFn: accountId
      ? () => readLastSeenSeasonId(keyValueStore, accountId)
      : skipToken,
    staleTime: 'static',
    gcTime: Infinity,
  });

  const markSeasonSeen = useCallback(
    (seasonId: string) => {
      if (accountId) {
        // The cache changes even if the write fails, or the recap would reopen whenever it closes.
        queryClient.setQueryData([QUERY_KEY, accountId], seasonId);
        logRejection(
          'Marking the season recap as seen',
          markRecapSeen(keyValueStore, accountId, seasonId),
        );
      }
    },
    [accountId, keyValueStore, queryClient],
  );

  return { lastSeenSeasonId, markSeasonSeen };
}
