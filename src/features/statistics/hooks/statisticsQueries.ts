import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  getDrivenDayRange,
  listVisitedTowns,
} from '../../../database/statisticsRepository';
import { readPeriodStatistics } from '../../../services/statistics/readPeriodStatistics';
import { useServices } from '../../../shared/hooks/useServices';
import type {
  ComparisonRange,
  Period,
} from '../../../shared/types/periodStatistics';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';

/** `data` is null if no drive counts. */
export function useDrivenDayRange() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'drivenDayRange'],
    queryFn: () => getDrivenDayRange(database),
  });
}

/** While another period loads, `data` remains that of the previous one. */
export function usePeriodStatistics(
  period: Period,
  comparisonRange: ComparisonRange | null = null,
) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'periodStatistics', period, comparisonRange],
    queryFn: () => readPeriodStatistics(database, period, comparisonRange),
    placeholderData: keepPreviousData,
  });
}

export function useVisitedTowns(period: Period) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'visitedTowns', period],
    queryFn: () => listVisitedTowns(database, period),
  });
}
