import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import {
  INTERRUPTION_REASONS,
  type Drive,
  type EndReason,
  type InterruptionReason,
} from '../../shared/types/drive';
import { NO_FIX_TIMEOUT_MS } from '../detection/thresholds';

export function isInterruption(
  endReason: EndReason | null,
): endReason is InterruptionReason {
  return INTERRUPTION_REASONS.some(reason => reason === endReason);
}

/**
 * Returns the start of the next season if it began during the wait that ended the drive, else null.
 * No wait exceeds NO_FIX_TIMEOUT_MS, so a drive that is noticed days later keeps its season.
 */
export function findDeferredClaimTimeMs(
  endedAtMs: number,
  detectedAtMs: number,
): number | null {
  const { endsAtMs } = getSeasonBounds(getSeasonId(endedAtMs));
  return endsAtMs <= Math.min(detectedAtMs, endedAtMs + NO_FIX_TIMEOUT_MS)
    ? endsAtMs
    : null;
}

export function getClaimTimeMs(
  drive: Pick<Drive, 'claimedAtMs' | 'endedAtMs'>,
): number {
  return drive.claimedAtMs ?? drive.endedAtMs;
}
