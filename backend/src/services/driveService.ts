import {
  MAX_DAILY_CELL_COUNT,
  MAX_DAILY_DISTANCE_M,
  type DriveUpload,
  type DriveUploadResult,
} from '../../../common/api';
import { getSeasonId } from '../../../common/seasons';
import { ApiError } from '../ApiError';
import { findCitySummary, requireCitySummary } from '../catalog/cityCatalog';
import type { Queryable } from '../database/connection';
import type { DriveRow, ProfileRow } from '../database/schema';
import { runUserTransaction } from '../database/transactions';
import type { Claim } from '../repositories/claimRepository';
import {
  findDrive,
  getDriveTotals,
  insertDrive,
} from '../repositories/driveRepository';
import { findProfile, upsertProfile } from '../repositories/profileRepository';
import { findLastClosedSeasonId } from '../repositories/seasonRepository';
import { applyDrive } from './applyDrive';
import { createClaim } from './createClaim';
import { assertCellsFormOneRoute } from './routeShape';
import type { ServiceContext } from './serviceContext';

async function assertSeasonIsOpen(
  transaction: Queryable,
  seasonId: string,
  nowMs: number,
): Promise<void> {
  // An instance whose clock is ahead of this one's may have closed the season already.
  const lastClosedSeasonId = await findLastClosedSeasonId(transaction);
  const isClosed =
    lastClosedSeasonId !== null && seasonId <= lastClosedSeasonId;
  if (isClosed || seasonId !== getSeasonId(nowMs)) {
    throw new ApiError('season_ended', 'Season ended before sync', {
      field: 'claimedAt',
    });
  }
}

/** Requires the user's row lock, so that simultaneous uploads cannot exceed a limit together. */
async function assertWithinDailyLimits(
  transaction: Queryable,
  { userId, day, seasonId, cellIds }: Claim,
  distanceM: number,
): Promise<void> {
  const totals = await getDriveTotals(transaction, userId, {
    period: 'today',
    day,
    seasonId,
  });
  const limits = [
    {
      field: 'distanceM',
      total: totals.distanceM + distanceM,
      maximum: MAX_DAILY_DISTANCE_M,
    },
    {
      field: 'cellIds',
      total: totals.claimedCellCount + cellIds.length,
      maximum: MAX_DAILY_CELL_COUNT,
    },
  ];
  for (const { field, total, maximum } of limits) {
    if (total > maximum) {
      throw new ApiError(
        'daily_limit_reached',
        `${field} would bring the total of day ${day} to ${total}; the maximum is ${maximum}`,
        { field },
      );
    }
  }
}

async function recordDrive(
  transaction: Queryable,
  uploader: ProfileRow,
  upload: DriveUpload,
  nowMs: number,
): Promise<DriveRow> {
  const { userId } = uploader;
  const claim = createClaim(userId, upload, nowMs);
  await assertSeasonIsOpen(transaction, claim.seasonId, nowMs);
  // The app's city table can be of another version, so an unknown cityId does not fail the drive.
  const city = await findCitySummary(upload.cityId);
  const distanceM = Math.round(upload.distanceM);
  await assertWithinDailyLimits(transaction, claim, distanceM);
  const cellCounts = await applyDrive(
    transaction,
    { uploader, claim, distanceM },
    nowMs,
  );
  const drive = {
    userId,
    id: upload.id,
    seasonId: claim.seasonId,
    day: claim.day,
    claimedAt: claim.claimedAt,
    distanceM,
    durationS: Math.round(upload.durationS),
    cityId: city?.id ?? null,
    cellCount: claim.cellIds.length,
    ...cellCounts,
  };
  await insertDrive(transaction, drive);
  return drive;
}

/**
 * Sets the profile's city unless it has one. It needs its own transaction, because it locks the
 * user's area scores outside the lock order of an upload. If it fails, repeating the upload retries it.
 */
async function assignHomeCity(
  context: ServiceContext,
  userId: string,
  cityId: string,
): Promise<void> {
  const { countryCode } = await requireCitySummary(cityId);
  await runUserTransaction(context.database, userId, async transaction => {
    const profile = await findProfile(transaction, userId);
    if (profile?.cityId === null) {
      await upsertProfile(transaction, { ...profile, cityId, countryCode });
    }
  });
}

/** Repeating `upload.id` returns the first result and changes nothing. */
export async function uploadDrive(
  context: ServiceContext,
  userId: string,
  upload: DriveUpload,
): Promise<DriveUploadResult> {
  assertCellsFormOneRoute(upload.cellIds);
  const { profile, drive } = await runUserTransaction(
    context.database,
    userId,
    async transaction => {
      const uploader = (await findProfile(transaction, userId))!;
      const storedDrive = await findDrive(transaction, userId, upload.id);
      const nowMs = context.getCurrentTime().getTime();
      return {
        profile: uploader,
        drive:
          storedDrive ??
          (await recordDrive(transaction, uploader, upload, nowMs)),
      };
    },
  );
  if (profile.cityId === null && drive.cityId !== null) {
    await assignHomeCity(context, userId, drive.cityId);
  }
  const { seasonId, claimedCellCount, takenOverCellCount } = drive;
  return { seasonId, claimedCellCount, takenOverCellCount };
}
