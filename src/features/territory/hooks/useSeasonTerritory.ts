import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { MapViewport } from '../../../shared/types/map';
import { useApiQuery } from '../../account/hooks/useApiQuery';
import { computeSeasonRegion } from '../utils/cellRegion';
import { buildSeasonSource } from '../utils/seasonTiles';
import { SOURCE_QUERY_OPTIONS } from '../utils/sourceQueryOptions';
import { useSeasonTiles } from './useSeasonTiles';

export type SeasonTerritory = ReturnType<typeof useSeasonTerritory>;

/** Loads the current season and its cells. A null `viewport` disables all requests. */
export function useSeasonTerritory(viewport: MapViewport | null) {
  const seasonQuery = useApiQuery(
    'getSeason',
    {},
    { enabled: viewport !== null },
  );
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
