import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { Bounds } from '../../../../common/geo';
import { listUnindexedDriveIds } from '../../../database/driveIndexing';
import { resolveDrivePlaces } from '../../../database/placeAssignment';
import {
  countPlaces,
  getPlace,
  listPlaces,
  updatePlace,
  type PlaceChanges,
} from '../../../database/placeRepository';
import { useServices } from '../../../shared/hooks/useServices';
import {
  invalidateLocalQueries,
  LOCAL_QUERY_KEY,
} from '../../../shared/utils/queryClient';
import { MAX_DRAWN_PLACE_COUNT } from '../utils/placeSources';

const PLACE_PAGE_SIZE = 50;

export function usePlacePages() {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'placePages'],
    queryFn: ({ pageParam: offset }) =>
      listPlaces(database, { offset, limit: PLACE_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PLACE_PAGE_SIZE ? pages.length * PLACE_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
  });
}

export function usePlaceTotals() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'placeTotals'],
    queryFn: async () => ({
      placeCount: await countPlaces(database),
      isBackfillPending: (await listUnindexedDriveIds(database)).length > 0,
    }),
    gcTime: 0,
  });
}

/** Reads the most visited places within `bounds`. Undefined `bounds` disable the query. */
export function usePlacesInBounds(bounds: Bounds | undefined) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'placesInBounds', bounds],
    queryFn: bounds
      ? () => listPlaces(database, { bounds, limit: MAX_DRAWN_PLACE_COUNT })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** An undefined `placeId` disables the query. */
export function usePlace(placeId: string | undefined) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'place', placeId],
    queryFn: placeId ? () => getPlace(database, placeId) : skipToken,
  });
}

/** `data` is null unless the drive is done. */
export function useDrivePlaces(driveId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'drivePlaces', driveId],
    queryFn: () => resolveDrivePlaces(database, driveId),
  });
}

/** Returns a function that saves changes, and resolves once the screens show them. */
export function usePlaceUpdate(placeId: string) {
  const { database, queryClient } = useServices();
  return async (changes: PlaceChanges) => {
    await updatePlace(database, placeId, changes);
    await invalidateLocalQueries(queryClient);
  };
}
