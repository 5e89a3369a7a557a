import { PERIODS } from '../../../common/seasons';
import {
  getBoardKey,
  getDistinctCellsBoardKey,
  type ScoreMetric,
} from '../repositories/boardKeys';
import type { CellTransfer, Claim } from '../repositories/claimRepository';
import type { ScoreChange } from '../repositories/scoreRepository';

interface DriveEffects {
  distanceM: number;
  transfers: CellTransfer[];
  /** The cells that the driver had not yet claimed in this season. */
  distinctCellCount: number;
}

export function countTransferredCells(transfers: CellTransfer[]): number {
  return transfers.reduce((sum, transfer) => sum + transfer.cellIds.length, 0);
}

/** Returns what one drive changes on every board, for its driver and for the previous holders. */
export function computeScoreChanges(
  claim: Claim,
  { distanceM, transfers, distinctCellCount }: DriveEffects,
): ScoreChange[] {
  const { seasonId } = claim;
  const changeAllPeriods = (
    metric: ScoreMetric,
    { userId, day }: { userId: string; day: string },
    value: number,
  ) =>
    PERIODS.map(period => ({
      userId,
      boardKey: getBoardKey(metric, { period, day, seasonId }),
      value,
    }));

  return [
    ...changeAllPeriods('distance', claim, distanceM),
    ...changeAllPeriods('longest_ride', claim, distanceM),
    ...changeAllPeriods('area', claim, countTransferredCells(transfers)),
    ...transfers.flatMap(({ source, cellIds }) =>
      source ? changeAllPeriods('area', source, -cellIds.length) : [],
    ),
    {
      userId: claim.userId,
      boardKey: getDistinctCellsBoardKey(seasonId),
      value: distinctCellCount,
    },
  ];
}
