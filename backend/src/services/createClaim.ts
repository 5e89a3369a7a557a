import type { DriveUpload } from '../../../common/api';
import { getSeasonId, getUtcDay } from '../../../common/seasons';
import { SECOND_MS } from '../../../common/units';
import { createFieldError } from '../ApiError';
import type { Claim } from '../repositories/claimRepository';
import { overlapsInAnyTimeZone } from './periods';

/**
 * Converts an upload to a claim. A `claimedAt` or `day` in the future is clamped to `nowMs`. Throws
 * if `day` was not the local date in any time zone at any time of the drive.
 */
export function createClaim(
  userId: string,
  upload: DriveUpload,
  nowMs: number,
): Claim {
  const reportedEndMs = Date.parse(upload.claimedAt);
  const endMs = Math.min(reportedEndMs, nowMs);
  const startMs = endMs - upload.durationS * SECOND_MS;
  const days = { firstDay: upload.day, lastDay: upload.day };
  if (!overlapsInAnyTimeZone(days, startMs, reportedEndMs)) {
    throw createFieldError(
      'day',
      `${upload.day} is not a local date of a drive that ended at claimedAt ${upload.claimedAt}`,
    );
  }
  return {
    userId,
    seasonId: getSeasonId(endMs),
    day: overlapsInAnyTimeZone(days, startMs, endMs)
      ? upload.day
      : getUtcDay(endMs),
    claimedAt: new Date(endMs),
    cellIds: [...new Set(upload.cellIds)],
  };
}
