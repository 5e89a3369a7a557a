import { useEffect, useMemo, useState } from 'react';
import type { MapViewport } from '../../../shared/types/map';
import { logRejection } from '../../../shared/utils/logError';
import { useApiQuery } from '../../account/hooks/useApiQuery';
import { computeSeasonRegion } from '../utils/cellRegion';
import { buildSeasonSource } from '../utils/seasonTiles';
import type { TerritorySource } from '../utils/territorySources';
import { useSeasonTiles } from './useSeasonTiles';

export type SeasonTerritory = ReturnType<typeof useSeasonTerritory>;

/**
 * Loads the current season and its cells. `source` keeps the cells of the previous viewport while
 * loading. A null `viewport` disables all requests.
 */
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
  const { tiles, ...tileQuery } = useSeasonTiles(
    seasonQuery.data?.seasonId,
    region?.ancestorIds ?? [],
  );
  const [source, setSource] = useState<TerritorySource>();

  useEffect(() => {
    if (!viewport || !region) {
      setSource(undefined);
    } else if (!tileQuery.isLoading) {
      let isCurrent = true;
      logRejection(
        'Building the season map',
        buildSeasonSource(tiles, region, viewport).then(
          nextSource => isCurrent && setSource(nextSource),
        ),
      );
      return () => {
        isCurrent = false;
      };
    }
  }, [region, tileQuery.isLoading, tiles, viewport]);

  return { seasonQuery, tileQuery, source };
}
