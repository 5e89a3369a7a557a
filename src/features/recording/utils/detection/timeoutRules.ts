import type { EndReason } from '../../../../shared/types/drive';
import {
  BATTERY_SAVER_ONSET_MS,
  INTERRUPTION_TIMEOUT_MS,
  NO_FIX_TIMEOUT_MS,
  SPEED_CONFIRMATION_MS,
  WALKING_CONFIRMATION_MS,
} from '../thresholds';
import type { Detection, DetectionState } from './detectionState';
import { endMovement } from './driveTransitions';
import { hasElapsed } from './movementTracking';

function getLastFixTimeMs({ movement, drive }: DetectionState): number | null {
  return movement.lastPoint?.timestampMs ?? drive?.startedAtMs ?? null;
}

function hasNoFixFor(state: DetectionState, durationMs: number): boolean {
  return hasElapsed(getLastFixTimeMs(state), state.timeMs, durationMs);
}

function isWalkingConfirmed({ movement, timeMs }: DetectionState): boolean {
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

function findTimeoutEndReason(state: DetectionState): EndReason | null {
  const { deviceRestriction, movement } = state;
  const endReason = findAutomaticEndReason(state);
  if (!deviceRestriction || !hasNoFixFor(state, INTERRUPTION_TIMEOUT_MS)) {
    return endReason;
  }
  if (
    deviceRestriction.reason !== 'battery_saver' ||
    Math.abs(deviceRestriction.sinceMs - getLastFixTimeMs(state)!) <=
      BATTERY_SAVER_ONSET_MS
  ) {
    return deviceRestriction.reason;
  }
  // Fixes have arrived with battery saver on, so this may be a tunnel or a garage. Battery saver
  // is the cause only if they stopped at driving speed and never resumed.
  const isEnding = endReason !== null || hasNoFixFor(state, NO_FIX_TIMEOUT_MS);
  return isEnding && movement.drivingSinceMs !== null
    ? 'battery_saver'
    : endReason;
}

/** Applies the rules that need no fix, only elapsed time. */
export function advanceTime(detection: Detection, timeMs: number): void {
  detection.timeMs = Math.max(detection.timeMs, timeMs);
  const endReason = findTimeoutEndReason(detection);
  if (endReason) {
    endMovement(detection, endReason);
  }
}
