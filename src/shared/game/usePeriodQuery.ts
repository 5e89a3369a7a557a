import { getPeriodDays, type Period } from '../../../common/seasons';
import { MINUTE_MS } from '../../../common/units';
import { useCurrentTimeMs } from '../hooks/useCurrentTimeMs';
import { useServices } from '../hooks/useServices';
import { getToday } from '../utils/localDay';

/**
 * Returns the request parameters that select the current `period`. `day` is its first day, so that
 * the query key, and with it the result that is shown offline, lasts for the whole period.
 */
export function usePeriodQuery(period: Period): {
  period: Period;
  day?: string;
} {
  const { clock } = useServices();
  // Re-renders, so that the next period is requested after midnight.
  useCurrentTimeMs(MINUTE_MS);

  return period === 'season'
    ? { period }
    : { period, day: getPeriodDays(period, getToday(clock)).firstDay };
}
