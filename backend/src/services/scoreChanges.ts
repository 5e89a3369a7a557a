import type { LeaderboardMetric } from '../../../common/api';
import { getSeasonId, PERIODS } from '../../../common/seasons';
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

/** Returns the keys of the unexpired boards on which a drive of `day` counts. */
function listBoardKeys(
  metric: LeaderboardMetric,
  day: string,
  nowMs: number,
): string[] {
  const seasonId = getSeasonId(nowMs);
  const oldestBoardDay = getOldestBoardDay(nowMs);
  const boardKeys = PERIODS.map(period =>
    getBoardKey(metric, { period, day, seasonId }),
  );
  return boardKeys.filter(boardKey => boardKey >= oldestBoardDay);
}

function computeDriverChanges(
  { userId, seasonId, day }: Claim,
  effects: DriveEffects,
  nowMs: number,
): ScoreChange[] {
  const { distanceM, transfers, distinctCellCount, trophyCount } = effects;
  const createChanges = (metric: LeaderboardMetric, value: number) =>
    listBoardKeys(metric, day, nowMs).map(boardKey => ({
      userId,
      boardKey,
      value,
    }));
  return [
    ...createChanges('distance', distanceM),
    ...createChanges('longest_ride', distanceM),
    ...createChanges('area', countTransferredCells(transfers)),
    ...(trophyCount > 0 ? createChanges('trophies', trophyCount) : []),
    {
      userId,
      boardKey: getDistinctCellsBoardKey(seasonId),
      value: distinctCellCount,
    },
  ];
}

function computePreviousHolderChanges(
  transfers: CellTransfer[],
  nowMs: number,
): ScoreChange[] {
  const boardKeysByDay: Record<string, string[]> = {};
  return transfers.flatMap(({ source, cellIds }) => {
    if (!source) {
      return [];
    }
    const { userId, day } = source;
    boardKeysByDay[day] ??= listBoardKeys('area', day, nowMs);
    return boardKeysByDay[day].map(boardKey => ({
      userId,
      boardKey,
      value: -cellIds.length,
    }));
  });
}

/** Returns what one drive of the current season changes on all boards. */
export function computeScoreChanges(
  claim: Claim,
  effects: DriveEffects,
  nowMs: number,
): ScoreChange[] {
  return [
    ...computeDriverChanges(claim, effects, nowMs),
    ...computePreviousHolderChanges(effects.transfers, nowMs),
  ];
}
