import type { DayRange } from '../../shared/types/history';
import type {
  CalendarUnit,
  ChartBar,
  DistancesByDay,
  Period,
} from '../../shared/types/periodStatistics';
import {
  clampDay,
  countCalendarPeriods,
  includesDay,
  listCalendarPeriods,
} from './calendarPeriods';

/** On a phone that is 360 points wide, each of this many bars is still a full touch target. */
export const MAX_BARS_PER_ROW = 7;

const BAR_UNITS = { week: 'day', month: 'week', year: 'month' } as const;

/** For all time, returns the shortest unit whose bars fit in one row, or else `year`. */
export function selectBarUnit(period: Period): CalendarUnit {
  if (period.unit !== 'allTime') {
    return BAR_UNITS[period.unit];
  }
  const fittingUnit = (['month', 'quarter'] as const).find(
    unit => countCalendarPeriods(unit, period) <= MAX_BARS_PER_ROW,
  );
  return fittingUnit ?? 'year';
}

/** Divides `range` into bars of `unit`. The first and the last bar end where `range` does. */
export function buildChartBars(
  range: DayRange,
  unit: CalendarUnit,
  distancesByDay: DistancesByDay,
): ChartBar[] {
  const bars = listCalendarPeriods(unit, range).map(
    ({ firstDay, lastDay }): ChartBar => ({
      unit,
      firstDay: clampDay(firstDay, range),
      lastDay: clampDay(lastDay, range),
      distanceM: null,
    }),
  );
  distancesByDay.forEach((distanceM, day) => {
    const bar = bars.find(candidate => includesDay(candidate, day));
    if (bar) {
      bar.distanceM = (bar.distanceM ?? 0) + distanceM;
    }
  });
  return bars;
}

/** Scales `bar` so that the longest of `bars` has `maxHeight`. Returns null if it has no drive. */
export function computeBarHeight(
  { distanceM }: ChartBar,
  bars: readonly ChartBar[],
  maxHeight: number,
): number | null {
  const maxDistanceM = Math.max(1, ...bars.map(bar => bar.distanceM ?? 0));
  return distanceM === null ? null : (maxHeight * distanceM) / maxDistanceM;
}
