import { DAY_MS, HOUR_MS } from '../../../common/units';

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
