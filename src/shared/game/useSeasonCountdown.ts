import { SECOND_MS } from '../../../common/units';
import { useCurrentTimeMs } from '../hooks/useCurrentTimeMs';

export const ROLLOVER_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the time until `endsAt`. */
export function useSeasonCountdown(endsAt: string): number {
  return Date.parse(endsAt) - useCurrentTimeMs(ROLLOVER_CHECK_INTERVAL_MS);
}
