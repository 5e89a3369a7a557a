import type { EndReason } from '../../shared/types/drive';
import {
  getDeliveryTimeMs,
  type Detection,
  type DetectionState,
} from './detectionState';
import { findInterruptionReason } from './deviceStateRules';
import { endMovement } from './driveTransitions';
import { hasNoFixFor, hasVehicleArrived, wasVehicleMoving } from './outages';
import { hasElapsed } from './speedRuns';
import {
  AUTO_STATIONARY_TIMEOUT_MS,
  INTERRUPTION_TIMEOUT_MS,
  MANUAL_STATIONARY_TIMEOUT_MS,
  NO_FIX_TIMEOUT_MS,
  SPEED_CONFIRMATION_MS,
  WALKING_CONFIRMATION_MS,
} from './thresholds';

/** A manual drive has no timeout unless auto-detect could record what follows it. */
export function getStationaryTimeoutMs(state: DetectionState): number {
  if (state.drive?.startMode !== 'manual') {
    return AUTO_STATIONARY_TIMEOUT_MS;
  }
  return state.isAutoDetectEnabled && state.hasDetectionPermissions
    ? MANUAL_STATIONARY_TIMEOUT_MS
    : Infinity;
}

/** Returns the time up to which all fixes have been delivered. */
function getFixTimeMs(state: DetectionState): number {
  return Math.min(state.timeMs, getDeliveryTimeMs(state) - state.fixLatencyMs);
}

function isWalkingConfirmed(state: DetectionState): boolean {
  const { movement } = state;
  const timeMs = getFixTimeMs(state);
  const isSpeedPending =
    movement.drivingSinceMs !== null &&
    timeMs - movement.drivingSinceMs <= SPEED_CONFIRMATION_MS;
  return (
    hasElapsed(movement.walkingSinceMs, timeMs, WALKING_CONFIRMATION_MS) &&
    !isSpeedPending
  );
}

/** Assumes that a car which did not move at the last fix has not moved since. */
function hasStationaryTimeoutElapsed(state: DetectionState): boolean {
  const { lastPoint, rideEndedAtMs, stopPoint } = state.movement;
  const stoppedAtMs = wasVehicleMoving(state)
    ? rideEndedAtMs
    : ((stopPoint ?? lastPoint)?.timestampMs ?? state.captureStartedAtMs);
  return hasElapsed(
    stoppedAtMs,
    getFixTimeMs(state),
    getStationaryTimeoutMs(state),
  );
}

function findOutageEndReason(state: DetectionState): EndReason | null {
  const interruptionReason = findInterruptionReason(state);
  if (interruptionReason && !hasVehicleArrived(state)) {
    return interruptionReason;
  }
  const isManual = state.drive?.startMode === 'manual';
  // Without an interruption, an automatic drive may be in a queue at the entrance of a tunnel.
  if ((isManual || interruptionReason) && hasStationaryTimeoutElapsed(state)) {
    return 'parked';
  }
  const canTimeOut =
    !isManual ||
    (state.deviceState?.isBatterySaverOn && wasVehicleMoving(state));
  return canTimeOut && hasNoFixFor(state, NO_FIX_TIMEOUT_MS)
    ? 'signal_lost'
    : null;
}

function findTimeoutEndReason(state: DetectionState): EndReason | null {
  if (state.drive?.startMode !== 'manual' && isWalkingConfirmed(state)) {
    return 'walking';
  }
  return hasNoFixFor(state, INTERRUPTION_TIMEOUT_MS)
    ? findOutageEndReason(state)
    : null;
}

/** Applies the rules that need no fix, only elapsed time. */
export function advanceTime(detection: Detection, timeMs: number): void {
  detection.timeMs = Math.max(detection.timeMs, timeMs);
  const endReason = findTimeoutEndReason(detection);
  if (endReason) {
    endMovement(detection, endReason);
  }
}
