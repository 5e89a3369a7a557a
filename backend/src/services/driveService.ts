import type { DriveUpload, DriveUploadResult } from '../../../common/api';
import { getSeasonId } from '../../../common/seasons';
import { ApiError } from '../ApiError';
import { findCitySummary, requireCitySummary } from '../catalog/cityCatalog';
import type { Queryable } from '../database/connection';
import type { DriveRow, ProfileRow } from '../database/schema';
import { runUserTransaction } from '../database/transactions';
import { upsertCellHistory } from '../repositories/cellHistoryRepository';
import { upsertClaims, type Claim } from '../repositories/claimRepository';
import {
  insertDrive,
  readUploadState,
  type UploadState,
} from '../repositories/driveRepository';
import { findProfile, upsertProfile } from '../repositories/profileRepository';
import { upsertUserScores } from '../repositories/scoreRepository';
import { adjustRollups } from '../repositories/viewportRepository';
import { createClaim } from './createClaim';
import { computeDriveChanges } from './scoreChanges';
import type { ServiceContext } from './serviceContext';

function assertSeasonIsOpen(
  seasonId: string,
  lastClosedSeasonId: string | null,
  nowMs: number,
): void {
  // An instance whose clock is ahead of this one's may have closed the season already.
  const isClosed =
    lastClosedSeasonId !== null && seasonId <= lastClosedSeasonId;
  if (isClosed || seasonId !== getSeasonId(nowMs)) {
    throw new ApiError('season_ended', 'Season ended before sync', {
      field: 'claimedAt',
    });
  }
}

/** Writes the claim, its history, the uploader's scores and the rollups. */
async function applyClaim(
  transaction: Queryable,
  claim: Claim,
  {
    uploader,
    ...values
  }: { uploader: ProfileRow; distanceM: number; trophyCount: number },
  nowMs: number,
): Promise<Pick<DriveRow, 'claimedCellCount' | 'takenOverCellCount'>> {
  const distinctCellCount = await upsertCellHistory(transaction, claim);
  const { claimedCellCount, takenOverCellCount, ownLosses, newCellIds } =
    await upsertClaims(transaction, claim);
  const effects = { ...values, ownLosses, claimedCellCount, distinctCellCount };
  await upsertUserScores(
    transaction,
    uploader,
    computeDriveChanges(claim, effects, nowMs),
  );
  if (newCellIds.length > 0) {
    await adjustRollups(transaction, claim.seasonId, newCellIds, 1);
  }
  return { claimedCellCount, takenOverCellCount };
}

async function recordDrive(
  transaction: Queryable,
  { profile, trophyCount, lastClosedSeasonId }: UploadState,
  upload: DriveUpload,
  nowMs: number,
): Promise<DriveRow> {
  const { userId } = profile;
  const claim = createClaim(userId, upload, nowMs);
  assertSeasonIsOpen(claim.seasonId, lastClosedSeasonId, nowMs);
  // The app's city table can be of another version, so an unknown cityId does not fail the drive.
  const city = await findCitySummary(upload.cityId);
  const distanceM = Math.round(upload.distanceM);
  const cellCounts = await applyClaim(
    transaction,
    claim,
    { uploader: profile, distanceM, trophyCount },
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
  const { profile, drive } = await runUserTransaction(
    context.database,
    userId,
    async transaction => {
      const state = await readUploadState(transaction, userId, upload.id);
      const nowMs = context.getCurrentTime().getTime();
      return {
        profile: state.profile,
        drive:
          state.drive ?? (await recordDrive(transaction, state, upload, nowMs)),
      };
    },
  );
  if (profile.cityId === null && drive.cityId !== null) {
    await assignHomeCity(context, userId, drive.cityId);
  }
  const { seasonId, claimedCellCount, takenOverCellCount } = drive;
  return { seasonId, claimedCellCount, takenOverCellCount };
}
