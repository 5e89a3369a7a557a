import {
  backfillDriveIndex,
  listUnindexedDriveIds,
} from '../../database/driveIndexing';
import { logError } from '../../shared/utils/logError';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import { yieldToEventLoop } from '../../shared/utils/yieldToEventLoop';
import type { CoreServices, ServiceLifecycle } from '../appServices';

/**
 * Indexes the drives that an earlier release stored. `start` does not wait for it.
 * Each drive has its own transaction, so one route is in memory and the next launch resumes.
 */
export function createIndexBackfill({
  database,
  queryClient,
}: Pick<CoreServices, 'database' | 'queryClient'>): ServiceLifecycle {
  let isDisposed = false;
  let backfillPromise = Promise.resolve();

  async function indexStoredDrives() {
    const driveIds = await listUnindexedDriveIds(database);
    for (const driveId of driveIds) {
      await yieldToEventLoop();
      if (isDisposed) {
        return;
      }
      await backfillDriveIndex(database, driveId).catch(error =>
        logError(`Indexing drive ${driveId}`, error),
      );
    }
    if (driveIds.length > 0) {
      await invalidateLocalQueries(queryClient);
    }
  }

  return {
    async start() {
      backfillPromise = indexStoredDrives().catch(error =>
        logError('Listing the unindexed drives', error),
      );
    },
    dispose() {
      isDisposed = true;
      return backfillPromise;
    },
  };
}
