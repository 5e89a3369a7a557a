import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { confirmDrive } from '../../../database/driveCompletion';
import {
  getDrive,
  getDriveRoute,
  listDrives,
  type DriveCursor,
} from '../../../database/driveQueries';
import { deleteDrive, renameDrive } from '../../../database/driveRepository';
import { getLifetimeTotals } from '../../../database/totalsRepository';
import { useServices } from '../../../shared/hooks/useServices';
import type { DriveRoute } from '../../../shared/types/drive';
import {
  invalidateLocalQueries,
  LOCAL_QUERY_KEY,
} from '../../../shared/utils/queryClient';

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

/**
 * Loads a drive and derives `content` from its route, once for all mounted screens that use the
 * same `contentKey`. `drive` is null if it no longer exists. `content` stays undefined while the
 * drive is finalizing.
 */
export function useDriveContent<Content>(
  driveId: string,
  contentKey: string,
  buildContent: (route: DriveRoute) => Promise<Content>,
) {
  const driveQuery = useDrive(driveId);
  const routeQuery = useDriveRoute(driveId);
  const route = routeQuery.data;
  const contentQuery = useQuery({
    queryKey: [LOCAL_QUERY_KEY, contentKey, driveId],
    queryFn: route ? () => buildContent(route) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
  const failedQueries = [driveQuery, routeQuery, contentQuery].filter(
    query => query.isError,
  );

  return {
    drive: driveQuery.data?.status === 'discarded' ? null : driveQuery.data,
    content: contentQuery.data,
    isError: failedQueries.length > 0,
    retryLoad: () => failedQueries.forEach(query => query.refetch()),
  };
}

/** Each function resolves once the screens show the change. */
export function useDriveMutations(driveId: string) {
  const { database, queryClient, recorder, syncQueue } = useServices();
  return {
    async renameDrive(name: string | null) {
      await renameDrive(database, driveId, name);
      await invalidateLocalQueries(queryClient);
    },
    async confirmDrive() {
      await confirmDrive(database, driveId);
      await invalidateLocalQueries(queryClient);
      await syncQueue.uploadPendingDrives();
    },
    retryFinalization: () => recorder.retryFinalization(driveId),
    /** `onDeleted` runs while the screens still show the drive. */
    async deleteDrive(onDeleted: () => void) {
      await deleteDrive(database, driveId);
      onDeleted();
      await invalidateLocalQueries(queryClient);
    },
  };
}
