// Days are local dates without a time zone, so their arithmetic runs in UTC, where each has 24 hours.
import dayjs from 'dayjs';
import quarterOfYear from 'dayjs/plugin/quarterOfYear';
import utc from 'dayjs/plugin/utc';
import { getPeriodDays, getUtcDay } from '../../../common/seasons';
import { DAY_MS } from '../../../common/units';
import type { DayRange } from '../../shared/types/history';
import type { CalendarUnit, Period } from '../../shared/types/periodStatistics';
import { getLocalDay } from '../../shared/utils/localDay';

dayjs.extend(utc);
dayjs.extend(quarterOfYear);

export const DAYS_PER_WEEK = 7;

export function addDays(day: string, dayCount: number): string {
  return getLocalDay(Date.parse(day) + dayCount * DAY_MS, 0);
}

/** Returns 0 for a Monday and 6 for a Sunday. */
function getWeekdayIndex(day: string): number {
  return (new Date(day).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function includesDay(
  { firstDay, lastDay }: DayRange,
  day: string,
): boolean {
  return firstDay <= day && day <= lastDay;
}

export function clampDay(day: string, { firstDay, lastDay }: DayRange): string {
  if (day < firstDay) {
    return firstDay;
  }
  return day > lastDay ? lastDay : day;
}

/** Returns the period that contains `day`. */
export function getCalendarPeriod<Unit extends CalendarUnit>(
  unit: Unit,
  day: string,
): Period<Unit> {
  if (unit === 'day') {
    return { unit, firstDay: day, lastDay: day };
  }
  if (unit === 'week') {
    return { unit, ...getPeriodDays('week', day) };
  }
  const date = dayjs.utc(day);
  return {
    unit,
    firstDay: getUtcDay(date.startOf(unit).valueOf()),
    lastDay: getUtcDay(date.endOf(unit).valueOf()),
  };
}

/** Counts the periods that overlap `range`. */
export function countCalendarPeriods(
  unit: 'month' | 'quarter',
  { firstDay, lastDay }: DayRange,
): number {
  return dayjs.utc(lastDay).diff(dayjs.utc(firstDay).startOf(unit), unit) + 1;
}

/** Returns the whole periods that overlap `range`, oldest first. */
export function listCalendarPeriods<Unit extends CalendarUnit>(
  unit: Unit,
  range: DayRange,
): Period<Unit>[] {
  const periods: Period<Unit>[] = [];
  let day = range.firstDay;
  while (includesDay(range, day)) {
    const period = getCalendarPeriod(unit, day);
    periods.push(period);
    day = addDays(period.lastDay, 1);
  }
  return periods;
}

/** Returns the last 12 of the months that overlap `range`, or all if there are fewer. */
export function listLatestMonths(range: DayRange): Period<'month'>[] {
  const earliestMs = dayjs.utc(range.lastDay).subtract(11, 'month').valueOf();
  return listCalendarPeriods('month', {
    ...range,
    firstDay: clampDay(getUtcDay(earliestMs), range),
  });
}

/** Positions the days of `range` in a calendar with one row per week. */
export function layOutCalendar(range: DayRange) {
  const firstIndex = getWeekdayIndex(range.firstDay);
  return listCalendarPeriods('day', range).map(({ firstDay: day }, index) => ({
    day,
    columnIndex: (firstIndex + index) % DAYS_PER_WEEK,
    rowIndex: Math.floor((firstIndex + index) / DAYS_PER_WEEK),
  }));
}
