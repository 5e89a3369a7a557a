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

/** Returns the current date in the phone's time zone, as YYYY-MM-DD. */
export function getToday(clock: Clock): string {
  const timeMs = clock.getTimeMs();
  return getLocalDay(timeMs, clock.getUtcOffsetMinutes(timeMs));
}
