import { useQuery } from '@tanstack/react-query';
import type { RouteName } from '../../../../common/api';
import {
  getServerQueryKey,
  SERVER_QUERY_KEY,
} from '../../../services/api/serverQueries';
import { useApiMutation } from '../../../shared/hooks/useApiMutation';
import {
  useApiPages,
  useServerQueryOptions,
} from '../../../shared/hooks/useApiQuery';
import { useServices } from '../../../shared/hooks/useServices';
import { useServerAccess } from '../../../shared/hooks/useSession';

/** The routes whose responses can name a driver who is then blocked. */
const DRIVER_ROUTE_NAMES: RouteName[] = [
  'getCellHolders',
  'getClub',
  'getClubLeaderboard',
  'getHeadToHead',
  'getLeaderboard',
  'getSeason',
  'listFriendRequests',
  'listFriends',
  'searchDrivers',
];

export function useBlockedDrivers() {
  return useApiPages('listBlockedDrivers', { query: {} });
}

export function useBlockMutation(onSuccess: () => void) {
  const { queryClient } = useServices();
  return useApiMutation('blockDriver', {
    onSuccess() {
      // A closed screen would show its cached names until it has refetched, or for good while offline.
      for (const name of DRIVER_ROUTE_NAMES) {
        queryClient.resetQueries({
          queryKey: [SERVER_QUERY_KEY, name],
          type: 'inactive',
        });
      }
      onSuccess();
    },
  });
}

export function useUnblockMutation(onSuccess: () => void) {
  return useApiMutation('unblockDriver', { onSuccess });
}

export function useReportMutation(onSuccess: () => void) {
  return useApiMutation('createReport', { onSuccess });
}

/** Needs no session. Returns undefined in device-only mode, and until the address has loaded. */
export function useSupportEmail(): string | undefined {
  const { apiClient } = useServices();
  return useQuery({
    ...useServerQueryOptions('getSupportContact'),
    enabled: useServerAccess() !== 'deviceOnly',
    queryKey: getServerQueryKey('getSupportContact', {}),
    queryFn: ({ signal }) =>
      apiClient.sendRequest('getSupportContact', {}, { signal }),
  }).data?.email;
}
