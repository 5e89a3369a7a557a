import { QueryClient } from '@tanstack/react-query';

/** The first key segment of every query that reads SQLite. */
export const LOCAL_QUERY_KEY = 'local';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // An offline request fails at once and shows its error, and is never paused.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Local data changes only through this app, which then invalidates it.
  queryClient.setQueryDefaults([LOCAL_QUERY_KEY], { staleTime: Infinity });
  return queryClient;
}

/** Call after each write to SQLite. It never rejects. */
export async function invalidateLocalQueries(
  queryClient: QueryClient,
): Promise<void> {
  const queryKey = [LOCAL_QUERY_KEY];
  // invalidateQueries restarts a running refetch, but accepts the result of a running first read.
  await queryClient.cancelQueries({
    queryKey,
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
}
