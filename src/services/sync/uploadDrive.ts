import { updateDriveSync } from '../../database/driveRepository';
import type { RequestOptions } from '../../shared/types/accountServices';
import type { Drive, DriveSync } from '../../shared/types/drive';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import {
  ApiError,
  isOutcomeUnknown,
  isPermanentRejection,
} from '../api/ApiError';
import type { AccountDependencies, AccountServices } from '../appServices';
import { prepareDriveUpload } from './prepareDriveUpload';

export type SyncDependencies = AccountDependencies &
  Omit<AccountServices, 'syncQueue'>;

const UNCONFIRMED_ERROR = {
  code: 'response_lost',
  message: 'The result of the last upload is unknown',
};

export async function storeDriveSync(
  { database, queryClient }: SyncDependencies,
  driveId: string,
  changes: Partial<DriveSync>,
): Promise<void> {
  await updateDriveSync(database, driveId, changes);
  await invalidateLocalQueries(queryClient);
}

/**
 * Uploads `drive` and stores it as sent or failed. A transient error rejects and leaves `syncState`
 * unchanged. The server ignores a repeated ID, so a retry after a lost response counts once.
 */
export async function uploadDrive(
  dependencies: SyncDependencies,
  drive: Drive,
  options: RequestOptions & { accountId: string },
): Promise<void> {
  const { apiClient, database, settingsStore } = dependencies;
  const upload = await prepareDriveUpload(
    database,
    drive,
    settingsStore.getState(),
  );
  if (!upload) {
    return;
  }
  const previousSync = {
    syncAccountId: drive.syncAccountId,
    syncError: drive.syncError,
  };
  const unconfirmedSync = {
    syncAccountId: options.accountId,
    syncError: UNCONFIRMED_ERROR,
  };
  // Stored first, because the process can end before the response arrives.
  await updateDriveSync(database, drive.id, unconfirmedSync);
  try {
    const { takenOverCellCount } = await apiClient.sendRequest(
      'uploadDrive',
      { body: upload.body },
      options,
    );
    await storeDriveSync(dependencies, drive.id, {
      syncState: 'sent',
      syncAccountId: options.accountId,
      syncError: null,
      takenOverCellCount,
      privateCellCount: upload.privateCellCount,
    });
  } catch (error) {
    if (error instanceof ApiError && isPermanentRejection(error)) {
      return storeDriveSync(dependencies, drive.id, {
        syncState: 'failed',
        syncAccountId: options.accountId,
        syncError: { code: error.code, message: error.message },
      });
    }
    const isRefused = error instanceof ApiError && !isOutcomeUnknown(error);
    await storeDriveSync(
      dependencies,
      drive.id,
      isRefused ? previousSync : unconfirmedSync,
    );
    throw error;
  }
}
