import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

export const PERIODS = ['today', 'week', 'month', 'season'] as const;
export type Period = (typeof PERIODS)[number];

interface SeasonBounds {
  startsAtMs: number;
  /** Exclusive: the start of the next season. */
  endsAtMs: number;
}

/** Returns the UTC month that contains `timestampMs`, as YYYY-MM. */
export function getSeasonId(timestampMs: number): string {
  return dayjs.utc(timestampMs).format(MONTH_FORMAT);
}

export function getSeasonBounds(seasonId: string): SeasonBounds {
  const start = dayjs.utc(`${seasonId}-01`);
  return {
    startsAtMs: start.valueOf(),
    endsAtMs: start.add(1, 'month').valueOf(),
  };
}

export function getPreviousSeasonId(seasonId: string): string {
  return getSeasonId(getSeasonBounds(seasonId).startsAtMs - 1);
}

/** Returns the UTC date of `timestampMs`, as YYYY-MM-DD. */
export function getUtcDay(timestampMs: number): string {
  return dayjs.utc(timestampMs).format(DAY_FORMAT);
}

/** Returns the first and last date of the period that contains `day`. Weeks start on Monday. */
export function getPeriodDays(
  period: Exclude<Period, 'season'>,
  day: string,
): { firstDay: string; lastDay: string } {
  if (period === 'today') {
    return { firstDay: day, lastDay: day };
  }
  const date = dayjs.utc(day);
  const start =
    period === 'week'
      ? date.subtract((date.day() + 6) % 7, 'day')
      : date.startOf('month');
  return {
    firstDay: start.format(DAY_FORMAT),
    lastDay: start.add(1, period).subtract(1, 'day').format(DAY_FORMAT),
  };
}

/** Returns the last date of the period that contains a drive with the local date `day` and `seasonId`. */
export function getPeriodLastDay(
  period: Period,
  day: string,
  seasonId: string,
): string {
  const { lastDay } =
    period === 'season'
      ? getPeriodDays('month', `${seasonId}-01`)
      : getPeriodDays(period, day);
  return lastDay;
}
