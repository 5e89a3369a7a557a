import type { DriveUpload, DriveUploadResult } from '../../../common/api';
import { getSeasonId } from '../../../common/seasons';
import { ApiError } from '../ApiError';
import { findCitySummary } from '../catalog/cityCatalog';
import type { Queryable } from '../database/connection';
import type { DriveRow } from '../database/schema';
import { runUserTransaction } from '../database/transactions';
import { upsertCellHistory } from '../repositories/cellHistoryRepository';
import {
  upsertClaims,
  type CellTransfer,
  type Claim,
} from '../repositories/claimRepository';
import { findDrive, insertDrive } from '../repositories/driveRepository';
import { applyScoreChanges } from '../repositories/scoreRepository';
import {
  countUserTrophies,
  findLastClosedSeasonId,
} from '../repositories/seasonRepository';
import { adjustRollups } from '../repositories/viewportRepository';
import { createClaim } from './createClaim';
import { fillMissingHomeCity } from './profileService';
import { computeScoreChanges, countTransferredCells } from './scoreChanges';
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

/** Writes the claim, its history and every counter that derives from them. */
async function applyClaim(
  transaction: Queryable,
  claim: Claim,
  distanceM: number,
  nowMs: number,
): Promise<CellTransfer[]> {
  const trophyCount = await countUserTrophies(transaction, claim.userId);
  const distinctCellCount = await upsertCellHistory(transaction, claim);
  const transfers = await upsertClaims(transaction, claim);
  const effects = { distanceM, transfers, distinctCellCount, trophyCount };
  await applyScoreChanges(
    transaction,
    computeScoreChanges(claim, effects, nowMs),
  );
  const unclaimedTransfer = transfers.find(({ source }) => source === null);
  if (unclaimedTransfer) {
    await adjustRollups(
      transaction,
      claim.seasonId,
      unclaimedTransfer.cellIds,
      1,
    );
  }
  return transfers;
}

async function recordDrive(
  transaction: Queryable,
  userId: string,
  upload: DriveUpload,
  nowMs: number,
): Promise<DriveRow> {
  const claim = createClaim(userId, upload, nowMs);
  await assertSeasonIsOpen(transaction, claim.seasonId, nowMs);
  // The app's city table can be of another version, so an unknown cityId does not fail the drive.
  const city = await findCitySummary(upload.cityId);
  if (city) {
    await fillMissingHomeCity(transaction, userId, city);
  }
  const distanceM = Math.round(upload.distanceM);
  const transfers = await applyClaim(transaction, claim, distanceM, nowMs);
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
    claimedCellCount: countTransferredCells(transfers),
    takenOverCellCount: countTransferredCells(
      transfers.filter(({ source }) => source && source.userId !== userId),
    ),
  };
  await insertDrive(transaction, drive);
  return drive;
}

/** Repeating `upload.id` returns the first result and changes nothing. */
export async function uploadDrive(
  context: ServiceContext,
  userId: string,
  upload: DriveUpload,
): Promise<DriveUploadResult> {
  const { seasonId, claimedCellCount, takenOverCellCount } =
    await runUserTransaction(
      context.database,
      userId,
      async transaction =>
        (await findDrive(transaction, userId, upload.id)) ??
        recordDrive(
          transaction,
          userId,
          upload,
          context.getCurrentTime().getTime(),
        ),
    );
  return { seasonId, claimedCellCount, takenOverCellCount };
}
