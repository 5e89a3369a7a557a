import { getPeriodDays } from '../../../common/seasons';
import { MINUTE_MS } from '../../../common/units';
import type { Clock } from '../types/device';

/** Returns the date at `utcOffsetMinutes`, as YYYY-MM-DD. */
export function getLocalDay(
  timestampMs: number,
  utcOffsetMinutes: number,
): string {
  const localTime = new Date(timestampMs + utcOffsetMinutes * MINUTE_MS);
  return localTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the YYYY-MM of a YYYY-MM-DD date. */
export function getMonth(day: string): string {
  return day.slice(0, 'YYYY-MM'.length);
}

export function getYear(isoDate: string): string {
  return isoDate.slice(0, 'YYYY'.length);
}

/** Returns the current date in the phone's time zone, as YYYY-MM-DD. */
export function getToday(clock: Clock): string {
  const timeMs = clock.getTimeMs();
  return getLocalDay(timeMs, clock.getUtcOffsetMinutes(timeMs));
}

/** Returns the start of the month that contains `timeMs`, in the phone's time zone. */
export function getMonthStartMs(timeMs: number, clock: Clock): number {
  const day = getLocalDay(timeMs, clock.getUtcOffsetMinutes(timeMs));
  const utcMidnightMs = Date.parse(getPeriodDays('month', day).firstDay);
  return utcMidnightMs - clock.getUtcOffsetMinutes(utcMidnightMs) * MINUTE_MS;
}
