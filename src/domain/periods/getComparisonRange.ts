import dayjs from 'dayjs';
import { getUtcDay } from '../../../common/seasons';
import type {
  ComparisonRange,
  Period,
} from '../../shared/types/periodStatistics';
import { addDays, getCalendarPeriod, includesDay } from './calendarPeriods';

/** Returns the same point of the previous period, or the end of its month if that lacks the date. */
function subtractPeriod(
  localTimeMs: number,
  unit: 'week' | 'month' | 'year',
): number {
  const time = dayjs.utc(localTimeMs);
  const earlierTime = time.subtract(1, unit);
  const isDateMissing = unit !== 'week' && earlierTime.date() !== time.date();
  return (isDateMissing ? earlierTime.endOf('month') : earlierTime).valueOf();
}

/**
 * Returns the period before `period`, cut at the same point if `period` is still running at
 * `localTimeMs`. Returns null if that range ends before `firstDriveDay`.
 */
export function getComparisonRange(
  period: Period,
  localTimeMs: number,
  firstDriveDay: string,
): ComparisonRange | null {
  if (period.unit === 'allTime') {
    return null;
  }
  const previous = getCalendarPeriod(period.unit, addDays(period.firstDay, -1));
  const maxLocalStartMs = includesDay(period, getUtcDay(localTimeMs))
    ? subtractPeriod(localTimeMs, period.unit)
    : null;
  const lastDay =
    maxLocalStartMs === null ? previous.lastDay : getUtcDay(maxLocalStartMs);
  return lastDay < firstDriveDay
    ? null
    : { firstDay: previous.firstDay, lastDay, maxLocalStartMs };
}
