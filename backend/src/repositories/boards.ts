import { sql, type SQL } from 'drizzle-orm';
import type { LeaderboardMetric } from '../../../common/api';
import {
  getPeriodLastDay,
  getUtcDay,
  PERIODS,
  type Period,
} from '../../../common/seasons';
import { DAY_MS } from '../../../common/units';
import { areaScores, scores } from '../database/schema';

/** `distinct_cells` counts the cells claimed in a season, whether or not they are still held. */
export type ScoreMetric = LeaderboardMetric | 'distinct_cells';

/** Selects the period that contains the local date `day`, or the season `seasonId`. */
export interface PeriodSelection {
  period: Period;
  day: string;
  seasonId: string;
}

interface BoardPeriod {
  period: Period;
  lastDay: string;
}

/** A metric in a period. */
export interface Board extends BoardPeriod {
  metric: ScoreMetric;
  /** Distinguishes only `area` boards, which restart when the season does. */
  seasonId: string;
}

/** A local date is current somewhere until 12 hours after it ends in UTC. */
const BOARD_RETENTION_MS = DAY_MS;

/** Returns the earliest `lastDay` of an unexpired board. */
export function getMinLastDay(nowMs: number): string {
  return getUtcDay(nowMs - BOARD_RETENTION_MS);
}

/** Returns the unexpired periods in which a drive of `day` and `seasonId` counts. */
export function listUnexpiredPeriods(
  day: string,
  seasonId: string,
  nowMs: number,
): BoardPeriod[] {
  const minLastDay = getMinLastDay(nowMs);
  return PERIODS.map(period => ({
    period,
    lastDay: getPeriodLastDay(period, day, seasonId),
  })).filter(({ lastDay }) => lastDay >= minLastDay);
}

export function getBoard(
  metric: ScoreMetric,
  { period, day, seasonId }: PeriodSelection,
): Board {
  const lastDay = getPeriodLastDay(period, day, seasonId);
  return { metric, period, lastDay, seasonId };
}

export function selectSeason(seasonId: string): PeriodSelection {
  return { period: 'season', day: `${seasonId}-01`, seasonId };
}

/** Returns the board of the cells held in the season. */
export function getHoldingsBoard(seasonId: string): Board {
  return getBoard('area', selectSeason(seasonId));
}

export function getScoreTable({ metric }: Board) {
  return metric === 'area' ? areaScores : scores;
}

/** Tests whether a row of the board's score table belongs to the board. */
export function isOnBoard({ metric, period, lastDay, seasonId }: Board): SQL {
  const isInPeriod = sql`period = ${period} AND last_day = ${lastDay}`;
  return metric === 'area'
    ? sql`season_id = ${seasonId} AND ${isInPeriod}`
    : sql`metric = ${metric} AND ${isInPeriod}`;
}

/** Returns a FROM item with the columns `day`, `period` and `last_day`: the unexpired periods of `days`. */
export function bindDayPeriods(
  days: string[],
  seasonId: string,
  nowMs: number,
): SQL {
  const rows = [...new Set(days)].flatMap(day =>
    listUnexpiredPeriods(day, seasonId, nowMs).map(({ period, lastDay }) => ({
      day,
      period,
      last_day: lastDay,
    })),
  );
  return sql`json_to_recordset(${JSON.stringify(rows)})
    AS day_periods (day date, period score_period, last_day date)`;
}
