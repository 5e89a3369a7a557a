import type { SeasonSummary } from '../../../common/api';
import type { SeasonSnapshot } from '../../shared/types/seasonSnapshot';

export interface SeasonChanges {
  wonCellCount: number;
  lostCellCount: number;
  /** Empty if either snapshot lacks the IDs. */
  lostCellIds: string[];
  rankChange: { previousRank: number; rank: number } | null;
}

const SEASON_START: Omit<SeasonSnapshot, 'seasonId'> = {
  cellCount: 0,
  cityId: null,
  cityRank: null,
  lostCellCount: 0,
  lostCellIds: [],
};

/** Returns null if `lostCells` is absent. */
export function createSeasonSnapshot({
  seasonId,
  cellCount,
  cityRanking,
  lostCells,
}: SeasonSummary): SeasonSnapshot | null {
  if (!lostCells) {
    return null;
  }
  return {
    seasonId,
    cellCount,
    cityId: cityRanking?.city.id ?? null,
    cityRank: cityRanking?.rank ?? null,
    lostCellCount: lostCells.cellCount,
    lostCellIds: lostCells.cellIds,
  };
}

/** Compares the IDs where it can: in the counts, retaken cells cancel new losses. */
function findNewLosses(previous: typeof SEASON_START, current: SeasonSnapshot) {
  if (!previous.lostCellIds || !current.lostCellIds) {
    const increase = current.lostCellCount - previous.lostCellCount;
    return { lostCellCount: Math.max(0, increase), lostCellIds: [] };
  }
  const previousIds = new Set(previous.lostCellIds);
  const lostCellIds = current.lostCellIds.filter(id => !previousIds.has(id));
  return { lostCellCount: lostCellIds.length, lostCellIds };
}

/** Returns null if nothing has changed. A new season is compared with its own empty start. */
export function computeSeasonChanges(
  seen: SeasonSnapshot,
  current: SeasonSnapshot,
): SeasonChanges | null {
  const previous = seen.seasonId === current.seasonId ? seen : SEASON_START;
  const losses = findNewLosses(previous, current);
  const wonCellCount =
    current.cellCount - previous.cellCount + losses.lostCellCount;
  const { cityRank: previousRank } = previous;
  const { cityRank: rank } = current;
  const isSameCity = previous.cityId === current.cityId;
  const rankChange =
    isSameCity && previousRank && rank && previousRank !== rank
      ? { previousRank, rank }
      : null;

  return wonCellCount > 0 || losses.lostCellCount > 0 || rankChange
    ? { ...losses, wonCellCount, rankChange }
    : null;
}
