import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../../common/units';
import {
  countCellsFirstHeldSince,
  countLocalCells,
} from '../../../database/cellQueries';
import type { Queryable } from '../../../database/createDatabase';
import {
  readDefaultTarget,
  readTerritoryTarget,
  type FitMode,
} from '../../../services/territory/cameraTargets';
import { readCellHistory } from '../../../services/territory/readCellHistory';
import { readVisibleCells } from '../../../services/territory/readVisibleCells';
import {
  markCellsSeen,
  readUnseenCells,
} from '../../../services/territory/unseenCells';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';
import { useServices } from '../../../shared/hooks/useServices';
import { useProfile } from '../../../shared/hooks/useSession';
import type { MapViewport } from '../../../shared/types/map';
import { getMonthStartMs } from '../../../shared/utils/localDay';
import { logRejection } from '../../../shared/utils/logError';
import {
  invalidateLocalQueries,
  LOCAL_QUERY_KEY,
} from '../../../shared/utils/queryClient';
import { getCoverageStyle, getDriveCountStyle } from '../utils/cellStyles';
import { SOURCE_QUERY_OPTIONS } from '../utils/sourceQueryOptions';
import {
  buildTerritorySource,
  type TerritorySource,
} from '../utils/territorySources';

export async function readLocalSource(
  database: Queryable,
  viewport: MapViewport,
): Promise<TerritorySource> {
  const { cells, resolution } = await readVisibleCells(database, viewport);
  const styledCells = cells.map(cell => ({
    cellId: cell.cellId,
    ...('driveCount' in cell
      ? getDriveCountStyle(cell.driveCount)
      : getCoverageStyle(cell.cellCount, resolution)),
  }));
  return buildTerritorySource(styledCells, resolution, viewport);
}

export function useLocalCellCount() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'cellCount'],
    queryFn: () => countLocalCells(database),
  });
}

/** A null `viewport` disables the query. */
export function useLocalSource(viewport: MapViewport | null) {
  const { database } = useServices();
  return useQuery({
    ...SOURCE_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, 'territorySource', viewport],
    queryFn: viewport ? () => readLocalSource(database, viewport) : skipToken,
  });
}

export function useLocalTotals() {
  const { clock, database } = useServices();
  const monthStartMs = getMonthStartMs(useCurrentTimeMs(MINUTE_MS), clock);
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'territoryTotals', monthStartMs],
    queryFn: async () => ({
      cellCount: await countLocalCells(database),
      newCellCount: await countCellsFirstHeldSince(database, monthStartMs),
    }),
  });
}

/** `data` is null if the cell was never held. */
export function useLocalCell(cellId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'cell', cellId],
    queryFn: () => readCellHistory(database, cellId),
    placeholderData: keepPreviousData,
  });
}

export function useDefaultTarget(fitMode: FitMode) {
  const { database } = useServices();
  const homeCityId = useProfile()?.cityId ?? null;
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'territoryTarget', fitMode, homeCityId],
    queryFn: () => readDefaultTarget(database, fitMode, homeCityId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Returns a function that reads the target that shows the whole all-time map. */
export function useTerritoryTargetReader() {
  const { database } = useServices();
  return () => readTerritoryTarget(database);
}

export function useUnseenCells() {
  const { database, keyValueStore } = useServices();
  const { data: unseenCells, refetch } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'unseenCells'],
    queryFn: () => readUnseenCells(database, keyValueStore),
  });
  function markAllSeen() {
    if (unseenCells) {
      logRejection(
        'Marking the new cells as seen',
        markCellsSeen(keyValueStore, unseenCells).then(() => refetch()),
      );
    }
  }
  return { unseenCells, markAllSeen };
}

/** Returns a function that reads the stored cells again. It never rejects. */
export function useCellRefetch(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => invalidateLocalQueries(queryClient);
}
