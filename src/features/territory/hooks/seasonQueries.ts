import {
  skipToken,
  useQueries,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cellToParent } from 'h3-js';
import { useEffect, useMemo } from 'react';
import type { HeldCell } from '../../../../common/api';
import { MAX_PARENT_RESOLUTION } from '../../../../common/cells';
import { MINUTE_MS } from '../../../../common/units';
import { computeSeasonRegion } from '../../../domain/geometry/cellRegion';
import type { SeasonTile } from '../../../domain/geometry/seasonTiles';
import { resetSeasonalQueries } from '../../../services/api/seasonalQueries';
import {
  getServerQueryKey,
  invalidateServerQueries,
} from '../../../services/api/serverQueries';
import { createTileLoader } from '../../../services/territory/createTileLoader';
import {
  useApiQuery,
  useServerQueryOptions,
} from '../../../shared/hooks/useApiQuery';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useServices } from '../../../shared/hooks/useServices';
import type { MapViewport } from '../../../shared/types/map';
import { buildSeasonSource } from '../utils/buildSeasonSource';
import { getOwnership } from '../utils/cellStyles';
import { SOURCE_QUERY_OPTIONS } from '../utils/sourceQueryOptions';

export const SEASON_POLL_INTERVAL_MS = MINUTE_MS;

export function useSeason(
  options?: Parameters<typeof useApiQuery<'getSeason'>>[2],
) {
  return useApiQuery('getSeason', {}, options);
}

/** Keeps the summary current while `isShown`, because other drivers change it at any time. */
export function usePolledSeason(isShown: boolean) {
  return useSeason({
    enabled: isShown,
    refetchInterval: SEASON_POLL_INTERVAL_MS,
  });
}

/** Returns a function that discards the data of an ended season. */
export function useSeasonReset(): () => void {
  const { queryClient } = useServices();
  return () => resetSeasonalQueries(queryClient);
}

function getTileQueryKey(parentId: string) {
  return getServerQueryKey('getTerritory', { query: { parentIds: parentId } });
}

/** `ownership` is undefined for an unclaimed cell. */
function contradictsTile(
  queryClient: QueryClient,
  cellId: string,
  ownership: HeldCell['ownership'] | undefined,
): boolean {
  const tile = queryClient.getQueryData<SeasonTile>(
    getTileQueryKey(cellToParent(cellId, MAX_PARENT_RESOLUTION)),
  );
  const tileCell = tile?.cells.find(cell => cell.cellId === cellId);
  return (
    tile !== undefined && ownership !== (tileCell && getOwnership(tileCell))
  );
}

/** A tile has too many cells to list as response facts, so each lookup is compared with it here. */
export function useCellHolder(cellId: string) {
  const { queryClient } = useServices();
  const query = useApiQuery(
    'getCellHolders',
    { query: { ids: cellId } },
    { isPersisted: false, gcTime: 0 },
  );
  const cells = query.data?.cells;

  useEffect(() => {
    if (cells && contradictsTile(queryClient, cellId, cells[0]?.ownership)) {
      invalidateServerQueries(queryClient);
    }
  }, [cellId, cells, queryClient]);

  return query;
}

function combineTileQueries(queries: UseQueryResult<SeasonTile>[]) {
  const updateTimesMs = queries
    .filter(query => query.data)
    .map(query => query.dataUpdatedAt);
  return {
    tiles: queries.flatMap(query => query.data ?? []),
    updateTimesMs,
    /** True while a tile without cached data is being fetched. */
    isLoading: queries.some(query => query.isLoading),
    /** True if a tile without cached data has failed. */
    isLoadingError: queries.some(query => query.isLoadingError),
    error: queries.find(query => query.error)?.error ?? null,
    /** That of the oldest tile, or 0 if there is none. */
    dataUpdatedAt: updateTimesMs.length > 0 ? Math.min(...updateTimesMs) : 0,
  };
}

/** Caches each parent cell separately, so that a pan requests only the missing and stale ones. */
function useSeasonTiles(parentIds: readonly string[], enabled: boolean) {
  const { apiClient } = useServices();
  const tileLoader = useMemo(() => createTileLoader(apiClient), [apiClient]);
  const options = useServerQueryOptions('getTerritory', {
    enabled,
    isPersisted: false,
  });
  return useQueries({
    queries: parentIds.map(parentId => ({
      ...options,
      queryKey: getTileQueryKey(parentId),
      structuralSharing: false,
      queryFn: () => tileLoader.load(parentId),
    })),
    combine: combineTileQueries,
  });
}

export type SeasonTerritory = ReturnType<typeof useSeasonTerritory>;

/** Loads the current season and its cells. A null `viewport` disables all requests. */
export function useSeasonTerritory(viewport: MapViewport | null) {
  const seasonQuery = usePolledSeason(
    useIsScreenVisible() && viewport !== null,
  );
  const region = useMemo(
    () => viewport && computeSeasonRegion(viewport),
    [viewport],
  );
  const { tiles, updateTimesMs, ...tileQuery } = useSeasonTiles(
    region?.ancestorIds ?? [],
    seasonQuery.data !== undefined,
  );
  const { data: source } = useQuery({
    ...SOURCE_QUERY_OPTIONS,
    // `updateTimesMs` identifies `tiles`, which are too large for a key.
    queryKey: ['seasonSource', viewport, updateTimesMs],
    queryFn:
      viewport && region && !tileQuery.isLoading
        ? () => buildSeasonSource(tiles, region, viewport)
        : skipToken,
    // The function does no I/O, so a rejection is a defect for the error boundary.
    throwOnError: true,
  });

  return { seasonQuery, tileQuery, source };
}
