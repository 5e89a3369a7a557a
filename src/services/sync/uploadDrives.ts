import { getDrive } from '../../database/driveQueries';
import { ApiError, hasErrorCode, logUnexpectedError } from '../api/ApiError';
import { uploadDrive, type SyncDependencies } from './uploadDrive';

interface UploadPassResult {
  /** The number of drives that the server accepted or rejected. */
  completedCount: number;
  hasTransientError: boolean;
  /** The delay that the server requested, or 0. */
  retryAfterMs: number;
}

/** Uploads those of `driveIds` that are still pending for the current account, in order. */
export async function uploadDrives(
  dependencies: SyncDependencies,
  driveIds: readonly string[],
): Promise<UploadPassResult> {
  const { database, session } = dependencies;
  const result = {
    completedCount: 0,
    hasTransientError: false,
    retryAfterMs: 0,
  };

  for (const driveId of driveIds) {
    try {
      // During an earlier upload, the user may have deleted or skipped this drive, or signed out.
      const drive = await getDrive(database, driveId);
      const accountId = session.getAccountId();
      if (
        accountId !== null &&
        drive?.syncState === 'pending' &&
        drive.syncAccountId === accountId
      ) {
        await uploadDrive(dependencies, drive, { accountId });
        result.completedCount++;
      }
    } catch (error) {
      logUnexpectedError(`Uploading drive ${driveId}`, error);
      result.hasTransientError = true;
      result.retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
      // Only an internal error can be specific to one drive, which must not block the others.
      if (!hasErrorCode(error, 'internal_error')) {
        break;
      }
    }
  }
  return result;
}
