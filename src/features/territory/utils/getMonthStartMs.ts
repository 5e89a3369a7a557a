import { getPeriodDays } from '../../../../common/seasons';
import { MINUTE_MS } from '../../../../common/units';
import type { Clock } from '../../../shared/types/device';
import { getLocalDay } from '../../../shared/utils/localDay';

/** Returns the start of the month that contains `timeMs`, in the phone's time zone. */
export function getMonthStartMs(timeMs: number, clock: Clock): number {
  const day = getLocalDay(timeMs, clock.getUtcOffsetMinutes(timeMs));
  const utcMidnightMs = Date.parse(getPeriodDays('month', day).firstDay);
  return utcMidnightMs - clock.getUtcOffsetMinutes(utcMidnightMs) * MINUTE_MS;
}
