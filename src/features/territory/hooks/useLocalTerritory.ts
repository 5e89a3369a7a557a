import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../../common/units';
import {
  countCellsFirstHeldSince,
  countLocalCells,
  getLocalCell,
} from '../../../database/cellQueries';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';
import { useServices } from '../../../shared/hooks/useServices';
import type { MapViewport } from '../../../shared/types/map';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';
import { readLocalSource } from '../services/readLocalSource';
import { getMonthStartMs } from '../utils/getMonthStartMs';
import { SOURCE_QUERY_OPTIONS } from '../utils/sourceQueryOptions';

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
    queryFn: () => getLocalCell(database, cellId),
    placeholderData: keepPreviousData,
  });
}
