import { updateDriveSync } from '../../database/driveRepository';
import type { RequestOptions } from '../../shared/types/accountServices';
import type { Drive, DriveSync } from '../../shared/types/drive';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import { ApiError, isPermanentRejection } from '../api/ApiError';
import type { AccountDependencies, AccountServices } from '../appServices';
import { prepareDriveUpload } from './prepareDriveUpload';

export type SyncDependencies = AccountDependencies &
  Omit<AccountServices, 'syncQueue'>;

export async function storeDriveSync(
  { database, queryClient }: SyncDependencies,
  driveId: string,
  changes: Partial<DriveSync>,
): Promise<void> {
  await updateDriveSync(database, driveId, { syncError: null, ...changes });
  await invalidateLocalQueries(queryClient);
}

/**
 * Uploads `drive` and stores it as sent or failed. A transient error rejects and leaves the drive
 * unchanged. The server ignores a repeated ID, so a retry after a lost response counts once.
 */
export async function uploadDrive(
  dependencies: SyncDependencies,
  drive: Drive,
  options?: RequestOptions,
): Promise<void> {
  const { apiClient, database, session, settingsStore } = dependencies;
  const syncAccountId = session.getAccountId();
  const upload = await prepareDriveUpload(
    database,
    drive,
    settingsStore.getState(),
  );
  if (!upload) {
    return;
  }
  try {
    const { takenOverCellCount } = await apiClient.sendRequest(
      'uploadDrive',
      { body: upload.body },
      options,
    );
    await storeDriveSync(dependencies, drive.id, {
      syncState: 'sent',
      syncAccountId,
      takenOverCellCount,
      privateCellCount: upload.privateCellCount,
    });
  } catch (error) {
    if (!(error instanceof ApiError && isPermanentRejection(error))) {
      throw error;
    }
    await storeDriveSync(dependencies, drive.id, {
      syncState: 'failed',
      syncAccountId,
      syncError: { code: error.code, message: error.message },
    });
  }
}
