import type { LeaderboardMetric } from '../../../common/api';
import { PERIODS } from '../../../common/seasons';
import {
  getBoardKey,
  getDistinctCellsBoardKey,
  getMinBoardKey,
} from '../repositories/boardKeys';
import type { CellTransfer, Claim } from '../repositories/claimRepository';
import type { ScoreChange } from '../repositories/scoreRepository';

interface DriveEffects {
  distanceM: number;
  transfers: CellTransfer[];
  claimedCellCount: number;
  /** The cells that the driver had not yet claimed in this season. */
  distinctCellCount: number;
  trophyCount: number;
}

/** Returns the keys of the unexpired boards on which a drive of `day` counts. */
function listBoardKeys(
  metric: LeaderboardMetric,
  { day, seasonId }: Pick<Claim, 'day' | 'seasonId'>,
  minBoardKey: number,
): number[] {
  return PERIODS.map(period =>
    getBoardKey(metric, { period, day, seasonId }),
  ).filter(boardKey => boardKey >= minBoardKey);
}

function computeDriverChanges(
  claim: Claim,
  effects: DriveEffects,
  minBoardKey: number,
): ScoreChange[] {
  const { userId, seasonId } = claim;
  const { distanceM, claimedCellCount, distinctCellCount, trophyCount } =
    effects;
  const createChanges = (metric: LeaderboardMetric, value: number) =>
    listBoardKeys(metric, claim, minBoardKey).map(boardKey => ({
      userId,
      boardKey,
      value,
    }));
  return [
    ...createChanges('distance', distanceM),
    ...createChanges('longest_ride', distanceM),
    ...createChanges('area', claimedCellCount),
    ...(trophyCount > 0 ? createChanges('trophies', trophyCount) : []),
    {
      userId,
      boardKey: getDistinctCellsBoardKey(seasonId),
      value: distinctCellCount,
    },
  ];
}

function computePreviousHolderChanges(
  { seasonId }: Claim,
  { transfers }: DriveEffects,
  minBoardKey: number,
): ScoreChange[] {
  return transfers.flatMap(({ holderId, day, cellCount }) =>
    listBoardKeys('area', { day, seasonId }, minBoardKey).map(boardKey => ({
      userId: holderId,
      boardKey,
      value: -cellCount,
    })),
  );
}

/** Returns what one drive of the current season changes on all boards. */
export function computeScoreChanges(
  claim: Claim,
  effects: DriveEffects,
  nowMs: number,
): ScoreChange[] {
  const minBoardKey = getMinBoardKey(nowMs);
  return [
    ...computeDriverChanges(claim, effects, minBoardKey),
    ...computePreviousHolderChanges(claim, effects, minBoardKey),
  ];
}
