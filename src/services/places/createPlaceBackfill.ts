import {
  listDriveIdsWithoutPlaces,
  resolveDrivePlaces,
} from '../../database/placeAssignment';
import { logError } from '../../shared/utils/logError';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import { yieldToEventLoop } from '../../shared/utils/yieldToEventLoop';
import type { CoreServices, ServiceLifecycle } from '../appServices';

/**
 * Assigns places to the drives that a release without places stored. `start` does not wait for it.
 * Each drive has its own transaction, so one route is in memory and the next launch resumes.
 */
export function createPlaceBackfill({
  database,
  queryClient,
}: Pick<CoreServices, 'database' | 'queryClient'>): ServiceLifecycle {
  let isDisposed = false;
  let backfillPromise = Promise.resolve();

  async function assignMissingPlaces() {
    const driveIds = await listDriveIdsWithoutPlaces(database);
    for (const driveId of driveIds) {
      await yieldToEventLoop();
      if (isDisposed) {
        return;
      }
      await resolveDrivePlaces(database, driveId).catch(error =>
        logError(`Assigning the places of drive ${driveId}`, error),
      );
    }
    if (driveIds.length > 0) {
      await invalidateLocalQueries(queryClient);
    }
  }

  return {
    async start() {
      backfillPromise = assignMissingPlaces().catch(error =>
        logError('Listing the drives without places', error),
      );
    },
    dispose() {
      isDisposed = true;
      return backfillPromise;
    },
  };
}
