import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import { getServerQueryKey } from '../../account/api/serverQueries';
import { useServerQueryOptions } from '../../account/hooks/useApiQuery';
import { createTileLoader } from '../api/createTileLoader';
import type { SeasonTile } from '../utils/seasonTiles';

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
export function useSeasonTiles(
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
