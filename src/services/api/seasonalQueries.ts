import type { Query, QueryClient } from '@tanstack/react-query';
import type { RouteName } from '../../../common/api';
import { getSeasonId } from '../../../common/seasons';
import { SERVER_QUERY_KEY } from './serverQueries';

/** The responses of these routes stay true after a season ends. Any other may describe that season. */
const LASTING_ROUTE_NAMES: unknown[] = [
  'getSeasonRecap',
  'getSupportContact',
  'listBlockedDrivers',
  'listCarModels',
  'listTrophies',
  'searchCities',
] satisfies RouteName[];

function isSeasonalQuery({ queryKey }: Query): boolean {
  return (
    queryKey[0] === SERVER_QUERY_KEY &&
    !LASTING_ROUTE_NAMES.includes(queryKey[1])
  );
}

/** Discards the ended season's data, so that it cannot show while offline, and refetches the rest. */
export function resetSeasonalQueries(queryClient: QueryClient): void {
  queryClient.resetQueries({ predicate: isSeasonalQuery });
  queryClient.invalidateQueries(
    { queryKey: [SERVER_QUERY_KEY] },
    { cancelRefetch: false },
  );
}

/** Removes the restored queries that were fetched in an earlier season. */
export function removeEndedSeasonQueries(queryClient: QueryClient): void {
  // TanStack Query takes `dataUpdatedAt` from the system time, not from the injected clock.
  const seasonId = getSeasonId(Date.now());
  queryClient.removeQueries({
    predicate: query =>
      isSeasonalQuery(query) &&
      getSeasonId(query.state.dataUpdatedAt) < seasonId,
  });
}
