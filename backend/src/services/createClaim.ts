import type { DriveUpload } from '../../../common/api';
import { getSeasonId, getUtcDay } from '../../../common/seasons';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../common/units';
import { createFieldError } from '../ApiError';
import type { Claim } from '../repositories/claimRepository';

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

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
  const dayStartMs = Date.parse(upload.day);
  const isDayPossible =
    dayStartMs + DAY_MS > startMs + MIN_UTC_OFFSET_MS &&
    dayStartMs <= reportedEndMs + MAX_UTC_OFFSET_MS;
  if (!isDayPossible) {
    throw createFieldError(
      'day',
      `${upload.day} is not a local date of a drive that ended at claimedAt`,
    );
  }
  return {
    userId,
    seasonId: getSeasonId(endMs),
    day: dayStartMs > nowMs + MAX_UTC_OFFSET_MS ? getUtcDay(nowMs) : upload.day,
    claimedAt: new Date(endMs),
    cellIds: [...new Set(upload.cellIds)],
  };
}
