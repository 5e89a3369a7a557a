import { skipToken, useQuery } from '@tanstack/react-query';
import type { DriveRoute } from '../../../shared/types/drive';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';
import { useDrive, useDriveRoute } from '../../drives/hooks/useDriveQueries';

/**
 * Loads a drive and derives `content` from its route, once for all mounted screens that use the
 * same `contentKey`. `drive` is null if it no longer exists. `content` stays undefined while the
 * drive is finalizing.
 */
export function useDriveContent<Content>(
  driveId: string,
  contentKey: string,
  buildContent: (route: DriveRoute, driveId: string) => Promise<Content>,
) {
  const driveQuery = useDrive(driveId);
  const routeQuery = useDriveRoute(driveId);
  const route = routeQuery.data;
  const contentQuery = useQuery({
    queryKey: [LOCAL_QUERY_KEY, contentKey, driveId],
    queryFn: route ? () => buildContent(route, driveId) : skipToken,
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
