import {
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {
  apiRoutes,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '../../../common/api';
import { MINUTE_MS } from '../../../common/units';
import {
  getServerQueryKey,
  invalidateServerQueries,
} from '../../services/api/serverQueries';
import { useServices } from './useServices';
import { useServerAccess } from './useSession';

interface CacheOptions {
  enabled?: boolean;
  /** Set to false for searches and map tiles, which would displace the other stored results. */
  isPersisted?: boolean;
}

type PagedRouteName =
  | 'getLeaderboard'
  | 'getCityStandings'
  | 'getClubLeaderboard'
  | 'getClubStandings'
  | 'listFriendRequests'
  | 'listBlockedDrivers';

const UNPERSISTED_GC_TIME_MS = 5 * MINUTE_MS;

/** Returns the options that every query of route `name` shares. */
export function useServerQueryOptions(
  name: RouteName,
  { enabled = true, isPersisted = true }: CacheOptions = {},
) {
  const access = useServerAccess();
  const isPermitted =
    access === 'ready' ||
    (access === 'profileMissing' && apiRoutes[name].auth !== 'profile');
  return {
    enabled: enabled && isPermitted,
    meta: { isPersisted },
    gcTime: isPersisted ? Infinity : UNPERSISTED_GC_TIME_MS,
  };
}

/** Reads one route. The query is disabled without a valid session and in device-only mode. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  {
    enabled,
    isPersisted,
    ...queryOptions
  }: CacheOptions &
    Pick<
      UseQueryOptions<RouteResponse<Name>>,
      'gcTime' | 'placeholderData' | 'refetchInterval' | 'staleTime'
    > = {},
) {
  const { apiClient } = useServices();
  return useQuery<RouteResponse<Name>>({
    ...useServerQueryOptions(name, { enabled, isPersisted }),
    ...queryOptions,
    queryKey: getServerQueryKey(name, request),
    queryFn: ({ signal }) => apiClient.sendRequest(name, request, { signal }),
  });
}

/** Like `useApiQuery`, for a route that is paged by `offset`. */
export function useApiPages<Name extends PagedRouteName>(
  name: Name,
  request: RouteRequest<Name> & { query: { offset?: number } },
  options?: CacheOptions,
) {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    ...useServerQueryOptions(name, options),
    queryKey: [...getServerQueryKey(name, request), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      apiClient.sendRequest(
        name,
        { ...request, query: { ...request.query, offset: pageParam } },
        { signal },
      ),
    initialPageParam: request.query.offset ?? 0,
    getNextPageParam: page =>
      (page as RouteResponse<PagedRouteName>).nextOffset,
  });
}

/** Returns a function that refetches every mounted server query. It never rejects. */
export function useServerRefetch(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => invalidateServerQueries(queryClient);
}
