import type { DriveUpload } from '../../../common/api';
import { MAX_CELLS_PER_UPLOAD } from '../../../common/cells';
import { getClaimTimeMs } from '../../domain/drives/driveEnd';
import type { Drive } from '../../shared/types/drive';

/** Returns everything that leaves the phone about `drive`. `publicCellIds` are in route order. */
export function buildDriveUpload(
  drive: Drive,
  publicCellIds: readonly string[],
): DriveUpload {
  return {
    id: drive.id,
    day: drive.day,
    claimedAt: new Date(getClaimTimeMs(drive)).toISOString(),
    distanceM: Math.round(drive.distanceM),
    durationS: Math.round(drive.durationS),
    cityId: drive.cityId,
    // Sorting hides the direction of travel.
    cellIds: publicCellIds.slice(0, MAX_CELLS_PER_UPLOAD).sort(),
  };
}
