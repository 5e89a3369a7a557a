import { Mutex } from 'async-mutex';
import { getDrive, listPendingDrives } from '../../database/driveQueries';
import type { SyncQueue } from '../../shared/types/accountServices';
import { logError } from '../../shared/utils/logError';
import { getSessionStatus } from '../../store/sessionStore';
import {
  createSyncRetryStore,
  INITIAL_RETRY_STATE,
} from '../../store/syncRetryStore';
import type { ServiceLifecycle } from '../appServices';
import { computeRetryDelayMs, getRemainingDelayMs } from './retryBackoff';
import {
  storeDriveSync,
  uploadDrive,
  type SyncDependencies,
} from './uploadDrive';
import { uploadDrives } from './uploadDrives';

/** Decides when pending drives are uploaded. `onUploaded` runs after a pass that sent any. */
export function createSyncQueue(
  dependencies: SyncDependencies,
  onUploaded: () => void,
): SyncQueue & ServiceLifecycle {
  const {
    clock,
    database,
    keyValueStore,
    session,
    sessionStore,
    settingsStore,
  } = dependencies;
  const retryStore = createSyncRetryStore(keyValueStore);
  const passMutex = new Mutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function listPendingDriveIds(): Promise<string[]> {
    const accountId = session.getAccountId();
    if (
      accountId === null ||
      getSessionStatus(sessionStore.getState()) !== 'ready'
    ) {
      return [];
    }
    const drives = await listPendingDrives(database, accountId);
    return drives.map(drive => drive.id);
  }

  async function scheduleRetry(
    deferredDriveIds: string[],
    retryAfterMs: number,
  ) {
    const failureCount = retryStore.getState().failureCount + 1;
    const delayMs = computeRetryDelayMs(
      failureCount,
      retryAfterMs,
      Math.random(),
    );
    retryTimer = setTimeout(retryPendingDrives, delayMs);
    await retryStore.saveState({
      failureCount,
      retryAtMs: clock.getTimeMs() + delayMs,
      deferredDriveIds,
    });
  }

  async function runUploadPass(isBackoffIgnored: boolean) {
    const driveIds = await listPendingDriveIds();
    clearTimeout(retryTimer);
    const delayMs = getRemainingDelayMs(
      retryStore.getState(),
      driveIds,
      clock.getTimeMs(),
    );
    if (delayMs > 0 && !isBackoffIgnored) {
      retryTimer = setTimeout(retryPendingDrives, delayMs);
      return;
    }

    const result = await uploadDrives(dependencies, driveIds);
    if (result.completedCount > 0) {
      onUploaded();
    }
    if (result.hasTransientError) {
      await scheduleRetry(driveIds, result.retryAfterMs);
    } else if (retryStore.getState().failureCount > 0) {
      await retryStore.saveState(INITIAL_RETRY_STATE);
    }
  }

  function enqueueUploadPass(isBackoffIgnored: boolean): Promise<void> {
    return passMutex
      .runExclusive(() => runUploadPass(isBackoffIgnored))
      .catch(error => logError('Uploading the pending drives', error));
  }

  function retryPendingDrives(): Promise<void> {
    return enqueueUploadPass(true);
  }

  return {
    uploadPendingDrives: () => enqueueUploadPass(false),
    retryPendingDrives,

    async sendDrive(driveId) {
      const drive = await getDrive(database, driveId);
      const syncAccountId = session.getAccountId();
      if (
        !drive ||
        drive.isImported ||
        drive.needsConfirmation ||
        syncAccountId === null
      ) {
        throw new Error(
          `Sending drive ${driveId} requires an account and a confirmed, recorded drive`,
        );
      }
      if (drive.syncAccountId && drive.syncAccountId !== syncAccountId) {
        throw new Error(
          `Drive ${driveId} belongs to account ${drive.syncAccountId}, not ${syncAccountId}`,
        );
      }
      if (settingsStore.getState().deviceOnly) {
        await uploadDrive(dependencies, drive, {
          accountId: syncAccountId,
          isDeviceOnlyOptIn: true,
        });
        return;
      }
      await storeDriveSync(dependencies, driveId, {
        syncState: 'pending',
        syncAccountId,
      });
      await retryPendingDrives();
    },

    start: retryStore.loadState,
    dispose: () => passMutex.runExclusive(() => clearTimeout(retryTimer)),
  };
}
