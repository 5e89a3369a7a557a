import { useState } from 'react';
import { MINUTE_MS } from '../../../../common/units';
import {
  addDays,
  clampDay,
  getCalendarPeriod,
  includesDay,
} from '../../../domain/periods/calendarPeriods';
import { getComparisonRange } from '../../../domain/periods/getComparisonRange';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';
import { useServices } from '../../../shared/hooks/useServices';
import type { DayRange } from '../../../shared/types/history';
import type {
  Period,
  PeriodUnit,
} from '../../../shared/types/periodStatistics';
import { getLocalDay } from '../../../shared/utils/localDay';

/** Holds the shown period, which starts as the current month and stays within the history. */
export function usePeriodSelection(drivenRange: DayRange) {
  const { clock } = useServices();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [selectedDay, setSelectedDay] = useState<string | null>(null);

  const utcOffsetMinutes = clock.getUtcOffsetMinutes(timeMs);
  const today = getLocalDay(timeMs, utcOffsetMinutes);
  // After a flight to the west, a drive's local day can be later than today.
  const historyRange = {
    firstDay: drivenRange.firstDay,
    lastDay: today > drivenRange.lastDay ? today : drivenRange.lastDay,
  };
  const period: Period =
    unit === 'allTime'
      ? { unit, ...historyRange }
      : getCalendarPeriod(unit, clampDay(selectedDay ?? today, historyRange));

  /** Returns undefined if `day` is outside the history. */
  function createDaySelector(day: string) {
    return includesDay(historyRange, day)
      ? () => setSelectedDay(day)
      : undefined;
  }

  return {
    period,
    comparisonRange: getComparisonRange(
      period,
      timeMs + utcOffsetMinutes * MINUTE_MS,
      drivenRange.firstDay,
    ),
    selectPrevious: createDaySelector(addDays(period.firstDay, -1)),
    selectNext: createDaySelector(addDays(period.lastDay, 1)),
    /** Selects the period of `nextUnit` that contains `day`, or else the current one. */
    selectPeriod(nextUnit: PeriodUnit, day: string | null = null) {
      setUnit(nextUnit);
      setSelectedDay(day);
    },
  };
}
