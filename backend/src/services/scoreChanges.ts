import type { LeaderboardMetric } from '../../../common/api';
import { PERIODS } from '../../../common/seasons';
import type { CellLoss } from '../database/schema';
import {
  getBoardKey,
  getDistinctCellsBoardKey,
  getMinBoardKey,
} from '../repositories/boardKeys';
import type { Claim } from '../repositories/claimRepository';
import type { ScoreChange } from '../repositories/scoreRepository';

interface DriveEffects {
  distanceM: number;
  claimedCellCount: number;
  ownLosses: CellLoss[];
  /** The cells that the driver had not yet claimed in this season. */
  distinctCellCount: number;
  trophyCount: number;
}

/** Returns one change for each board of `metric` on which a drive of `day` counts. */
function createChanges(
  metric: LeaderboardMetric,
  { userId, day, seasonId }: Pick<Claim, 'userId' | 'day' | 'seasonId'>,
  value: number,
): ScoreChange[] {
  return PERIODS.map(period => ({
    userId,
    boardKey: getBoardKey(metric, { period, day, seasonId }),
    value,
  }));
}

export function computeLossChanges(losses: CellLoss[]): ScoreChange[] {
  return losses.flatMap(loss => createChanges('area', loss, -loss.cellCount));
}

/** Returns what one drive of the current season changes in its driver's scores on unexpired boards. */
export function computeDriveChanges(
  claim: Claim,
  {
    distanceM,
    claimedCellCount,
    ownLosses,
    distinctCellCount,
    trophyCount,
  }: DriveEffects,
  nowMs: number,
): ScoreChange[] {
  const minBoardKey = getMinBoardKey(nowMs);
  return [
    ...createChanges('distance', claim, distanceM),
    ...createChanges('longest_ride', claim, distanceM),
    ...createChanges('area', claim, claimedCellCount),
    ...computeLossChanges(ownLosses),
    ...(trophyCount > 0 ? createChanges('trophies', claim, trophyCount) : []),
    {
      userId: claim.userId,
      boardKey: getDistinctCellsBoardKey(claim.seasonId),
      value: distinctCellCount,
    },
  ].filter(change => change.boardKey >= minBoardKey);
}
