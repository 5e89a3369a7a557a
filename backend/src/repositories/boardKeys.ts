import { sql, type SQL } from 'drizzle-orm';
import type { LeaderboardMetric } from '../../../common/api';
import {
  getPeriodLastDay,
  getUtcDay,
  type Period,
} from '../../../common/seasons';
import { DAY_MS } from '../../../common/units';
import { areaScores, scores } from '../database/schema';

export type ScoreMetric = LeaderboardMetric | 'distinct_cells';

/** Selects the period that contains the local date `day`, or the season `seasonId`. */
export interface PeriodSelection {
  period: Period;
  day: string;
  seasonId: string;
}

/** A local date is current somewhere until 12 hours after it ends in UTC. */
const BOARD_RETENTION_MS = DAY_MS;

// These codes are stored in board keys, so changing one requires a migration.
const PERIOD_CODES: Record<Period, number> = {
  today: 1,
  week: 2,
  month: 3,
  season: 4,
};
const METRIC_CODES: Record<ScoreMetric, number> = {
  distance: 1,
  area: 2,
  longest_ride: 3,
  trophies: 4,
  distinct_cells: 5,
};

/** Converts YYYY-MM-DD to the integer YYYYMMDD0000. */
function encodeDay(day: string): number {
  return Number(day.replaceAll('-', '')) * 10_000;
}

/** A batch of cell losses needs thousands of keys. Only recent days occur, so this grows slowly. */
const lastDayCache = new Map<string, number>();

function encodeLastDay({ period, day, seasonId }: PeriodSelection): number {
  const cacheKey = `${period} ${day} ${seasonId}`;
  const encodedDay =
    lastDayCache.get(cacheKey) ??
    encodeDay(getPeriodLastDay(period, day, seasonId));
  lastDayCache.set(cacheKey, encodedDay);
  return encodedDay;
}

/** Returns the lower bound of the keys of unexpired boards. */
export function getMinBoardKey(nowMs: number): number {
  return encodeDay(getUtcDay(nowMs - BOARD_RETENTION_MS));
}

/**
 * Returns an integer with the digits YYYYMMDDSSPM: the last day of the period, the month of the
 * season (00 unless `metric` is `area`), the period code and the metric code.
 */
export function getBoardKey(
  metric: ScoreMetric,
  selection: PeriodSelection,
): number {
  // Holdings reset with the season, even during a day, week or month that spans the rollover.
  const seasonMonth =
    metric === 'area' ? Number(selection.seasonId.slice(-2)) : 0;
  return (
    encodeLastDay(selection) +
    seasonMonth * 100 +
    PERIOD_CODES[selection.period] * 10 +
    METRIC_CODES[metric]
  );
}

export const SCORE_TABLES = [scores, areaScores];

export function getScoreTable(boardKey: number) {
  return boardKey % 10 === METRIC_CODES.area ? areaScores : scores;
}

/** Tests whether a row of `scores` belongs to a board of `metric`. */
export function hasMetric(metric: ScoreMetric): SQL {
  return sql`scores.board_key % 10 = ${METRIC_CODES[metric]}`;
}

/** Selects the board key of a row of `scores`, with the metric code replaced. */
export function replaceMetric(metric: Exclude<ScoreMetric, 'area'>): SQL {
  return sql`scores.board_key / 10 * 10 + ${METRIC_CODES[metric]}`;
}

export function selectSeason(seasonId: string): PeriodSelection {
  return { period: 'season', day: `${seasonId}-01`, seasonId };
}

/** Returns the key of the board of cells held in the season. */
export function getHoldingsBoardKey(seasonId: string): number {
  return getBoardKey('area', selectSeason(seasonId));
}

/** Returns the key of the board of distinct cells claimed in the season, whether still held or not. */
export function getDistinctCellsBoardKey(seasonId: string): number {
  return getBoardKey('distinct_cells', selectSeason(seasonId));
}
