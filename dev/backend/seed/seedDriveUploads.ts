import { uploadDrive } from '../../../backend/src/services/driveService';
import type { ServiceContext } from '../../../backend/src/services/serviceContext';
import {
  apiRoutes,
  type DriveUpload,
  type DriveUploadResult,
} from '../../../common/api';
import { catchApiError } from './catchApiError';

/** Returns one result per upload, or null for an upload whose season has ended. */
export async function seedDriveUploads(
  context: ServiceContext,
  userId: string,
  uploads: DriveUpload[],
): Promise<(DriveUploadResult | null)[]> {
  const results = [];
  for (const upload of uploads) {
    const result = uploadDrive(
      context,
      userId,
      apiRoutes.uploadDrive.body.parse(upload),
    );
    results.push(await catchApiError(result, 'season_ended'));
  }
  return results;
}
