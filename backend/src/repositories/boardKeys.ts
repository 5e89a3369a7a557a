import type { LeaderboardMetric } from '../../../common/api';
import { getPeriodKey, getUtcDay, type Period } from '../../../common/seasons';
import { DAY_MS } from '../../../common/units';

export type ScoreMetric = LeaderboardMetric | 'distinct_cells';

/** Selects the period that contains the local date `day`, or the season `seasonId`. */
export interface PeriodSelection {
  period: Period;
  day: string;
  seasonId: string;
}

/** A local date is current somewhere until 12 hours after it ends in UTC. */
const BOARD_RETENTION_MS = DAY_MS;

/**
 * Returns the earliest day whose boards are still maintained. A board key starts with the last day
 * of its period, so the keys that sort before this day belong to expired boards.
 */
export function getOldestBoardDay(nowMs: number): string {
  return getUtcDay(nowMs - BOARD_RETENTION_MS);
}

export function getBoardKey(
  metric: ScoreMetric,
  { period, day, seasonId }: PeriodSelection,
): string {
  const boardKey = `${getPeriodKey(period, day, seasonId)}/${metric}`;
  // Holdings reset with the season, even during a day, week or month that spans the rollover.
  return metric === 'area' ? `${boardKey}/${seasonId}` : boardKey;
}

export function selectSeason(seasonId: string): PeriodSelection {
  return { period: 'season', day: `${seasonId}-01`, seasonId };
}

/** Returns the key of the board of cells held in the season. */
export function getHoldingsBoardKey(seasonId: string): string {
  return getBoardKey('area', selectSeason(seasonId));
}

/** Returns the key of the board of distinct cells claimed in the season, whether still held or not. */
export function getDistinctCellsBoardKey(seasonId: string): string {
  return getBoardKey('distinct_cells', selectSeason(seasonId));
}
