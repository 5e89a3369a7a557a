import type { EndReason } from '../../shared/types/drive';
import {
  getDeliveryTimeMs,
  type Detection,
  type DetectionState,
} from './detectionState';
import { findInterruptionReason } from './deviceStateRules';
import { endMovement } from './driveTransitions';
import { hasElapsed } from './speedRuns';
import {
  INTERRUPTION_TIMEOUT_MS,
  NO_FIX_TIMEOUT_MS,
  SPEED_CONFIRMATION_MS,
  WALKING_CONFIRMATION_MS,
} from './thresholds';

function hasNoFixFor(
  { movement, drive, timeMs }: DetectionState,
  durationMs: number,
): boolean {
  const sinceMs = movement.lastPoint?.timestampMs ?? drive?.startedAtMs ?? null;
  return hasElapsed(sinceMs, timeMs, durationMs);
}

function isWalkingConfirmed(state: DetectionState): boolean {
  const { movement } = state;
  // Fixes that have not been delivered yet can still contradict the activity sample.
  const timeMs = Math.min(
    state.timeMs,
    getDeliveryTimeMs(state) - state.fixLatencyMs,
  );
  const isSpeedPending =
    movement.drivingSinceMs !== null &&
    timeMs - movement.drivingSinceMs <= SPEED_CONFIRMATION_MS;
  return (
    hasElapsed(movement.walkingSinceMs, timeMs, WALKING_CONFIRMATION_MS) &&
    !isSpeedPending
  );
}

function findAutomaticEndReason(state: DetectionState): EndReason | null {
  if (state.drive?.startMode === 'manual') {
    return null;
  }
  if (isWalkingConfirmed(state)) {
    return 'walking';
  }
  return hasNoFixFor(state, NO_FIX_TIMEOUT_MS) ? 'signal_lost' : null;
}

/**
 * If fixes have arrived with battery saver on, their absence may be a tunnel or a garage. Battery
 * saver is the cause only if they stopped at driving speed and never resumed.
 */
function hasLostFixesToBatterySaver(
  state: DetectionState,
  endReason: EndReason | null,
): boolean {
  return (
    state.deviceState?.isBatterySaverOn === true &&
    state.movement.drivingSinceMs !== null &&
    (endReason !== null || hasNoFixFor(state, NO_FIX_TIMEOUT_MS))
  );
}

function findTimeoutEndReason(state: DetectionState): EndReason | null {
  const endReason = findAutomaticEndReason(state);
  if (!hasNoFixFor(state, INTERRUPTION_TIMEOUT_MS)) {
    return endReason;
  }
  return (
    findInterruptionReason(state) ??
    (hasLostFixesToBatterySaver(state, endReason) ? 'battery_saver' : endReason)
  );
}

/** Applies the rules that need no fix, only elapsed time. */
export function advanceTime(detection: Detection, timeMs: number): void {
  detection.timeMs = Math.max(detection.timeMs, timeMs);
  const endReason = findTimeoutEndReason(detection);
  if (endReason) {
    endMovement(detection, endReason);
  }
}
