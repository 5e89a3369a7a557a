import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  getDrive,
  getDriveRoute,
  listDrives,
  type DriveCursor,
} from '../../../database/driveQueries';
import { getLifetimeTotals } from '../../../database/totalsRepository';
import { useServices } from '../../../shared/hooks/useServices';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';

export const DRIVE_PAGE_SIZE = 30;

export function useDrivePages() {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'drivePages'],
    queryFn: ({ pageParam }) =>
      listDrives(database, pageParam, DRIVE_PAGE_SIZE),
    initialPageParam: null as DriveCursor | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useLifetimeTotals() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'lifetimeTotals'],
    queryFn: () => getLifetimeTotals(database),
  });
}

/** `data` is null if the drive was deleted. */
export function useDrive(driveId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'drive', driveId],
    queryFn: () => getDrive(database, driveId),
  });
}

/** `data` is null if the drive was deleted or is still finalizing. */
export function useDriveRoute(driveId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'driveRoute', driveId],
    queryFn: () => getDriveRoute(database, driveId),
    // A stored route is immutable and large: it is read once, and released with its last screen.
    staleTime: query => (query.state.data ? 'static' : Infinity),
    gcTime: 0,
  });
}
