import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { listUnindexedDriveIds } from '../../../database/driveIndexing';
import {
  listHistoryPage,
  type HistoryCursor,
  type HistoryPage,
} from '../../../database/historyQueries';
import { listPlaces } from '../../../database/placeRepository';
import {
  searchHistory,
  type SearchPage,
} from '../../../database/searchHistory';
import { listPeriodTotals } from '../../../database/totalsRepository';
import { findTripSuggestions } from '../../../domain/trips/findTripSuggestions';
import { useServices } from '../../../shared/hooks/useServices';
import type { SearchCriteria } from '../../../shared/types/history';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';
import { buildEntryItem, buildHistoryItems } from '../utils/buildHistoryItems';

export const HISTORY_PAGE_SIZE = 30;
const MAX_FILTER_PLACE_COUNT = 20;

function selectHistoryItems({ pages }: InfiniteData<HistoryPage>) {
  const entries = pages.flatMap(page => page.entries);
  return buildHistoryItems(
    entries,
    pages.flatMap(page => page.totals),
    findTripSuggestions(entries, pages.at(-1)!.nextCursor !== null),
  );
}

/** Pages through all drives and trips, newest first. */
export function useHistoryItems() {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'historyPages'],
    queryFn: ({ pageParam }) =>
      listHistoryPage(database, pageParam, HISTORY_PAGE_SIZE),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: selectHistoryItems,
  });
}

function selectSearchResults({
  pages,
}: InfiniteData<SearchPage & { criteria: SearchCriteria }>) {
  const { criteria, driveCount, distanceM } = pages[0]!;
  const entries = pages.flatMap(page => page.entries);
  const variant = criteria.sortOrder === 'mostClimb' ? 'climb' : 'date';
  const items =
    criteria.sortOrder === 'newest'
      ? buildHistoryItems(entries).filter(item => item.type !== 'month')
      : entries.map(entry => buildEntryItem(entry, variant));
  return { criteria, items, total: { driveCount, distanceM } };
}

/** Keeps the previous results, with their `criteria`, until the new ones arrive. */
export function useSearchResults(criteria: SearchCriteria) {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'search', criteria],
    queryFn: async ({ pageParam: offset }) => ({
      ...(await searchHistory(database, criteria, {
        offset,
        limit: HISTORY_PAGE_SIZE,
      })),
      criteria,
    }),
    initialPageParam: 0,
    getNextPageParam: ({ entries }, _pages, offset) =>
      entries.length === HISTORY_PAGE_SIZE ? offset + HISTORY_PAGE_SIZE : null,
    select: selectSearchResults,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Returns the number of stored drives that a search cannot find yet. */
export function useUnindexedDriveCount(): number {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'unindexedDriveCount'],
    queryFn: async () => (await listUnindexedDriveIds(database)).length,
    gcTime: 0,
  });
  return data ?? 0;
}

export function useMonthTotals() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'monthTotals'],
    queryFn: () => listPeriodTotals(database, 'month'),
  });
}

export function useFilterPlaces() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'filterPlaces'],
    queryFn: () =>
      listPlaces(database, {
        limit: MAX_FILTER_PLACE_COUNT,
        isNamedFirst: true,
      }),
  });
}
