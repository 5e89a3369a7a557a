import {
  skipToken,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { computeSeasonRegion } from '../../../domain/geometry/cellRegion';
import type { SeasonTile } from '../../../domain/geometry/seasonTiles';
import { getServerQueryKey } from '../../../services/api/serverQueries';
import { createTileLoader } from '../../../services/territory/createTileLoader';
import {
  useApiQuery,
  useServerQueryOptions,
} from '../../../shared/hooks/useApiQuery';
import { useServices } from '../../../shared/hooks/useServices';
import type { MapViewport } from '../../../shared/types/map';
import { buildSeasonSource } from '../utils/buildSeasonSource';
import { SOURCE_QUERY_OPTIONS } from '../utils/sourceQueryOptions';

export function useSeason(options?: { enabled: boolean }) {
  return useApiQuery('getSeason', {}, options);
}

export function useCellHolder(cellId: string) {
  return useApiQuery(
    'getCellHolders',
    { query: { ids: cellId } },
    { isPersisted: false },
  );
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
function useSeasonTiles(
  seasonId: string | undefined,
  parentIds: readonly string[],
) {
  const { apiClient } = useServices();
  const tileLoader = useMemo(() => createTileLoader(apiClient), [apiClient]);
  const options = useServerQueryOptions('getTerritory', {
    enabled: seasonId !== undefined,
    isPersisted: false,
  });
  return useQueries({
    queries: parentIds.map(parentId => ({
      ...options,
      queryKey: [
        ...getServerQueryKey('getTerritory', {
          query: { parentIds: parentId },
        }),
        seasonId,
      ],
      queryFn: () => tileLoader.load(parentId),
    })),
    combine: combineTileQueries,
  });
}

export type SeasonTerritory = ReturnType<typeof useSeasonTerritory>;

/** Loads the current season and its cells. A null `viewport` disables all requests. */
export function useSeasonTerritory(viewport: MapViewport | null) {
  const seasonQuery = useSeason({ enabled: viewport !== null });
  const region = useMemo(
    () => viewport && computeSeasonRegion(viewport),
    [viewport],
  );
  const { tiles, updateTimesMs, ...tileQuery } = useSeasonTiles(
    seasonQuery.data?.seasonId,
    region?.ancestorIds ?? [],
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
