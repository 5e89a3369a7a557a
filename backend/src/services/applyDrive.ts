import type { Queryable } from '../database/connection';
import type { DriveRow, ProfileRow } from '../database/schema';
import { listUnexpiredPeriods } from '../repositories/boards';
import { upsertCellHistory } from '../repositories/cellHistoryRepository';
import { upsertClaims, type Claim } from '../repositories/claimRepository';
import {
  upsertAreaScores,
  upsertUserScores,
  type ScoreChange,
} from '../repositories/scoreRepository';
import { countUserTrophies } from '../repositories/seasonRepository';
import { adjustRollups } from '../repositories/viewportRepository';

interface AcceptedDrive {
  uploader: ProfileRow;
  claim: Claim;
  distanceM: number;
}

type CellCounts = Pick<DriveRow, 'claimedCellCount' | 'takenOverCellCount'>;

/** Writes the rows that no other driver changes: the history, and every score except the area. */
async function updateUploaderRows(
  transaction: Queryable,
  { uploader, claim, distanceM }: AcceptedDrive,
  nowMs: number,
): Promise<void> {
  const newCellCount = await upsertCellHistory(transaction, claim);
  const trophyCount = await countUserTrophies(transaction, claim.userId);
  const changes: ScoreChange[] = [];
  for (const board of listUnexpiredPeriods(claim.day, claim.seasonId, nowMs)) {
    changes.push(
      { ...board, metric: 'distance', value: distanceM },
      { ...board, metric: 'longest_ride', value: distanceM },
    );
    if (trophyCount > 0) {
      changes.push({ ...board, metric: 'trophies', value: trophyCount });
    }
    if (board.period === 'season' && newCellCount > 0) {
      changes.push({ ...board, metric: 'distinct_cells', value: newCellCount });
    }
  }
  await upsertUserScores(transaction, uploader, changes);
}

/** Writes the claims, the area scores of the claimant and the previous holders, and the rollups. */
async function updateTerritory(
  transaction: Queryable,
  claim: Claim,
  nowMs: number,
): Promise<CellCounts> {
  const { userId, seasonId, day } = claim;
  const { losses, unheldCellIds, ...cellCounts } = await upsertClaims(
    transaction,
    claim,
  );
  const gain = { userId, day, increment: cellCounts.claimedCellCount };
  await upsertAreaScores(transaction, seasonId, [gain, ...losses], nowMs);
  if (unheldCellIds.length > 0) {
    await adjustRollups(transaction, seasonId, unheldCellIds, 1);
  }
  return cellCounts;
}

/** Writes a drive's claims and every counter that it changes. It must run in runUserTransaction. */
export async function applyDrive(
  transaction: Queryable,
  drive: AcceptedDrive,
  nowMs: number,
): Promise<CellCounts> {
  await updateUploaderRows(transaction, drive, nowMs);
  // The territory is last, because other uploads wait for its row locks until the commit.
  return updateTerritory(transaction, drive.claim, nowMs);
}
