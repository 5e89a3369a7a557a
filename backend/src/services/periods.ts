import {
  getPeriodDays,
  getSeasonId,
  getUtcDay,
  type Period,
} from '../../../common/seasons';
import { DAY_MS, HOUR_MS } from '../../../common/units';
import type { PeriodSelection } from '../repositories/boards';
import type { ServiceContext } from './serviceContext';

export interface PeriodQuery {
  period: Period;
  day?: string;
}

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns whether the local dates overlap the time from `startMs` to `endMs` in some time zone. */
export function overlapsInAnyTimeZone(
  { firstDay, lastDay }: { firstDay: string; lastDay: string },
  startMs: number,
  endMs: number,
): boolean {
  return (
    Date.parse(lastDay) + DAY_MS > startMs + MIN_UTC_OFFSET_MS &&
    Date.parse(firstDay) <= endMs + MAX_UTC_OFFSET_MS
  );
}

/** Falls back to the UTC date if the period that contains `day` is not current in any time zone. */
export function selectPeriod(
  context: ServiceContext,
  { period, day }: PeriodQuery,
): PeriodSelection {
  const nowMs = context.getCurrentTime().getTime();
  const isDayUsable =
    day !== undefined &&
    period !== 'season' &&
    overlapsInAnyTimeZone(getPeriodDays(period, day), nowMs, nowMs);
  return {
    period,
    day: isDayUsable ? day : getUtcDay(nowMs),
    seasonId: getSeasonId(nowMs),
  };
}
