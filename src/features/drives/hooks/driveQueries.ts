import { skipToken, useQuery } from '@tanstack/react-query';
import { confirmDrive } from '../../../database/driveCompletion';
import { deleteDrive, renameDrive } from '../../../database/driveRepository';
import { getEntry, getEntryRoute } from '../../../database/historyQueries';
import { getLifetimeTotals } from '../../../database/totalsRepository';
import {
  isFinalizingEntry,
  listEntryDrives,
} from '../../../domain/trips/historyEntries';
import { useServices } from '../../../shared/hooks/useServices';
import type { EntryRoute, HistoryEntry } from '../../../shared/types/history';
import {
  invalidateLocalQueries,
  LOCAL_QUERY_KEY,
} from '../../../shared/utils/queryClient';
import { buildRouteMap } from '../utils/buildRouteMap';

export function useLifetimeTotals() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'lifetimeTotals'],
    queryFn: () => getLifetimeTotals(database),
  });
}

/** `data` is null if the drive or trip no longer exists. */
export function useEntry(entryId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'entry', entryId],
    queryFn: () => getEntry(database, entryId),
  });
}

/**
 * Loads a drive or trip and derives `content` from its route, once for all mounted screens that
 * use the same `contentKey`. `entry` is null if it no longer exists. `content` stays undefined while
 * the drive is finalizing.
 */
export function useEntryContent<Content>(
  entryId: string,
  contentKey: string,
  buildContent: (route: EntryRoute, entry: HistoryEntry) => Promise<Content>,
) {
  const { database } = useServices();
  const entryQuery = useEntry(entryId);
  const entry = entryQuery.data;
  const hasRoute = entry && !isFinalizingEntry(entry);
  const driveIds = hasRoute && listEntryDrives(entry).map(drive => drive.id);
  // A stored route is immutable and large: it is read once, and released with its last screen.
  const options = { staleTime: 'static', gcTime: 0 } as const;
  const routeQuery = useQuery({
    ...options,
    queryKey: [LOCAL_QUERY_KEY, 'entryRoute', driveIds],
    queryFn: hasRoute ? () => getEntryRoute(database, entry) : skipToken,
  });
  const route = routeQuery.data;
  const contentQuery = useQuery({
    ...options,
    queryKey: [LOCAL_QUERY_KEY, contentKey, driveIds],
    queryFn: entry && route ? () => buildContent(route, entry) : skipToken,
  });
  const failedQueries = [entryQuery, routeQuery, contentQuery].filter(
    query => query.isError,
  );

  return {
    entry,
    content: contentQuery.data,
    isError: failedQueries.length > 0,
    retryLoad: () => failedQueries.forEach(query => query.refetch()),
  };
}

export function useRouteMap(entryId: string) {
  return useEntryContent(entryId, 'routeMap', buildRouteMap);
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
