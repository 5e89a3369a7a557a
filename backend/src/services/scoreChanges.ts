import {
  LEADERBOARD_METRICS,
  type LeaderboardMetric,
} from '../../../common/api';
import { PERIODS } from '../../../common/seasons';
import {
  getBoardKey,
  getDistinctCellsBoardKey,
  getOldestBoardDay,
} from '../repositories/boardKeys';
import type { CellTransfer, Claim } from '../repositories/claimRepository';
import type { ScoreChange } from '../repositories/scoreRepository';

interface DriveEffects {
  distanceM: number;
  transfers: CellTransfer[];
  /** The cells that the driver had not yet claimed in this season. */
  distinctCellCount: number;
  trophyCount: number;
}

export function countTransferredCells(transfers: CellTransfer[]): number {
  return transfers.reduce((sum, transfer) => sum + transfer.cellIds.length, 0);
}

/** Returns what one drive changes on each unexpired board, for its driver and the previous holders. */
export function computeScoreChanges(
  claim: Claim,
  effects: DriveEffects,
  nowMs: number,
): ScoreChange[] {
  const { seasonId } = claim;
  const oldestBoardDay = getOldestBoardDay(nowMs);
  const listBoardKeys = (metric: LeaderboardMetric, day: string) =>
    PERIODS.map(period =>
      getBoardKey(metric, { period, day, seasonId }),
    ).filter(boardKey => boardKey >= oldestBoardDay);

  const ownValues: Record<LeaderboardMetric, number> = {
    distance: effects.distanceM,
    area: countTransferredCells(effects.transfers),
    longest_ride: effects.distanceM,
    trophies: effects.trophyCount,
  };
  const changes = LEADERBOARD_METRICS.filter(
    metric => metric !== 'trophies' || effects.trophyCount > 0,
  ).flatMap(metric =>
    listBoardKeys(metric, claim.day).map(boardKey => ({
      userId: claim.userId,
      boardKey,
      value: ownValues[metric],
    })),
  );
  changes.push({
    userId: claim.userId,
    boardKey: getDistinctCellsBoardKey(seasonId),
    value: effects.distinctCellCount,
  });

  const areaKeysByDay: Record<string, string[]> = {};
  for (const { source, cellIds } of effects.transfers) {
    if (source) {
      const boardKeys = (areaKeysByDay[source.day] ??= listBoardKeys(
        'area',
        source.day,
      ));
      changes.push(
        ...boardKeys.map(boardKey => ({
          userId: source.userId,
          boardKey,
          value: -cellIds.length,
        })),
      );
    }
  }
  return changes;
}
