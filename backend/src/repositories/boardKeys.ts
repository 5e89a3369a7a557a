import type { LeaderboardMetric } from '../../../common/api';
import { getPeriodKey, type Period } from '../../../common/seasons';

export type ScoreMetric = Exclude<LeaderboardMetric, 'trophies'>;

/** Selects the period that contains the local date `day`, or the season `seasonId`. */
export interface PeriodSelection {
  period: Period;
  day: string;
  seasonId: string;
}

// Every key starts with a month or date, by which the boards of past seasons are purged.

export function getBoardKey(
  metric: ScoreMetric,
  { period, day, seasonId }: PeriodSelection,
): string {
  const periodKey = getPeriodKey(period, day, seasonId);
  // Holdings reset with the season, even during a day, week or month that spans the rollover.
  return metric === 'area' && period !== 'season'
    ? `${seasonId}/${periodKey}/area`
    : `${periodKey}/${metric}`;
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
  return `${seasonId}/season/distinct_cells`;
}
