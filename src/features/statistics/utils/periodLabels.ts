import { t } from 'i18next';
import type { Formatters } from '../../../shared/hooks/useFormatters';
import type { DayRange } from '../../../shared/types/history';
import type {
  CalendarUnit,
  Period,
  PeriodUnit,
} from '../../../shared/types/periodStatistics';
import { getYear } from '../../../shared/utils/localDay';

export function getDayOfMonth(day: string): number {
  return new Date(day).getUTCDate();
}

function formatQuarter(day: string): string {
  const number = Math.floor(new Date(day).getUTCMonth() / 3) + 1;
  return t('statistics:period.quarter', { number });
}

export function formatPeriodTitle(
  period: Period<CalendarUnit | PeriodUnit>,
  formatters: Formatters,
): string {
  const { firstDay } = period;
  switch (period.unit) {
    case 'day':
      return formatters.formatDay(firstDay);
    case 'week':
      return formatters.formatDayRange(period);
    case 'month':
      return formatters.formatMonthAndYear(firstDay);
    case 'quarter':
      return `${formatQuarter(firstDay)} ${getYear(firstDay)}`;
    case 'year':
      return getYear(firstDay);
    case 'allTime':
      return t('statistics:period.since', {
        day: formatters.formatDay(firstDay, 'shortWithYear'),
      });
  }
}

function formatDayNumbers({ firstDay, lastDay }: DayRange): string {
  return [...new Set([firstDay, lastDay])].map(getDayOfMonth).join('–');
}

/** Returns a label that fits under a bar. It omits the year unless the bar is one. */
export function formatBarLabel(
  bar: Period<CalendarUnit>,
  formatters: Formatters,
): string {
  switch (bar.unit) {
    case 'day':
      return formatters.formatWeekday(bar.firstDay);
    case 'week':
      return formatDayNumbers(bar);
    case 'month':
      return formatters.formatShortMonth(bar.firstDay);
    case 'quarter':
      return formatQuarter(bar.firstDay);
    case 'year':
      return getYear(bar.firstDay);
  }
}
