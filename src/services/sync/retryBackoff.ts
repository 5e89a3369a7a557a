import { MINUTE_MS, SECOND_MS } from '../../../common/units';
import type { SyncRetryState } from '../../store/syncRetryStore';

const INITIAL_RETRY_DELAY_MS = 10 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/**
 * Doubles with each failure, and is at least the server's `retryAfterMs`. `jitter`, in [0, 1],
 * selects between half and all of the backoff, so that phones do not retry together after an outage.
 */
export function computeRetryDelayMs(
  failureCount: number,
  retryAfterMs: number,
  jitter: number,
): number {
  const backoffMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return Math.max(
    (backoffMs * (1 + jitter)) / 2,
    Math.min(retryAfterMs, MAX_RETRY_DELAY_MS),
  );
}

/** Returns 0 if any of `pendingDriveIds` is due. */
export function getRemainingDelayMs(
  { retryAtMs, deferredDriveIds }: SyncRetryState,
  pendingDriveIds: readonly string[],
  timeMs: number,
): number {
  const delayMs = retryAtMs - timeMs;
  const hasNewDrive = pendingDriveIds.some(
    id => !deferredDriveIds.includes(id),
  );
  // A delay above the maximum means that the clock was set back.
  return hasNewDrive || delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(delayMs, 0);
}
