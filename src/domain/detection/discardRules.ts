import type { DiscardReason } from '../../shared/types/drive';
import type { DriveStatistics } from '../../shared/types/driveStatistics';
import { MIN_DRIVE_DISTANCE_M, MIN_DRIVE_DURATION_S } from './thresholds';

/** Returns null if the drive is long enough to keep. */
export function findDiscardReason({
  distanceM,
  durationS,
}: Pick<DriveStatistics, 'distanceM' | 'durationS'>): DiscardReason | null {
  if (distanceM < MIN_DRIVE_DISTANCE_M) {
    return 'distance_too_short';
  }
  return durationS < MIN_DRIVE_DURATION_S ? 'duration_too_short' : null;
}
