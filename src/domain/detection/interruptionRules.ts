import type {
  EndReason,
  InterruptionReason,
  TrackPoint,
} from '../../shared/types/drive';
import { isInterruption } from '../drives/driveEnd';
import type { Detection, DetectionState, Movement } from './detectionState';
import { findInterruptionReason } from './deviceStateRules';
import { computeImpliedSpeedMps } from './fixGeometry';
import {
  hasNoFixFor,
  hasRideLastedFor,
  hasVehicleArrived,
  wasVehicleMoving,
} from './outages';
import { hasElapsed } from './speedRuns';
import {
  INTERRUPTION_TIMEOUT_MS,
  MAX_EXIT_DELAY_MS,
  MAX_GARAGE_DURATION_MS,
  MAX_TRAFFIC_STOP_MS,
  MAX_WALKING_SPEED_MPS,
} from './thresholds';

/** Returns a cause that can stop the fixes, but can also coincide with a tunnel. */
function findPossibleCause({
  deviceState,
  movement,
}: DetectionState): InterruptionReason | null {
  if (movement.hasCaptureRecovered) {
    return 'process_death';
  }
  return deviceState?.isBatterySaverOn ? 'battery_saver' : null;
}

/** Returns true unless the fixes show a longer pause of the car than a red light explains. */
function mayBeInTraffic({ lastPoint, vehicleMovedAtMs }: Movement): boolean {
  return !hasElapsed(
    vehicleMovedAtMs,
    lastPoint?.timestampMs ?? 0,
    MAX_TRAFFIC_STOP_MS,
  );
}

/** Returns why the ride has continued without fixes, or null if it has not. */
function findOutageReason(state: DetectionState): InterruptionReason | null {
  if (!hasNoFixFor(state, INTERRUPTION_TIMEOUT_MS)) {
    return null;
  }
  const certainCause = findInterruptionReason(state);
  if (certainCause) {
    return hasVehicleArrived(state) ? null : certainCause;
  }
  const possibleCause = findPossibleCause(state);
  if (!state.movement.lastPoint) {
    return possibleCause ?? 'signal_lost';
  }
  if (possibleCause === 'battery_saver') {
    // It stops the fixes whenever the screen turns off, so a stop at the last fix proves nothing.
    return mayBeInTraffic(state.movement) &&
      hasRideLastedFor(state, MAX_EXIT_DELAY_MS)
      ? possibleCause
      : null;
  }
  if (hasVehicleArrived(state)) {
    return null;
  }
  const hasLostSignal =
    wasVehicleMoving(state) && hasRideLastedFor(state, MAX_GARAGE_DURATION_MS);
  return possibleCause ?? (hasLostSignal ? 'signal_lost' : null);
}

/** Records the cause of the outage that `point` ends, if the car travelled during it. */
export function endOutage(detection: Detection, point: TrackPoint): void {
  const { movement } = detection;
  const { lastPoint } = movement;
  const reason = findPossibleCause(detection);
  if (
    reason &&
    lastPoint &&
    hasElapsed(lastPoint.timestampMs, point.timestampMs, MAX_EXIT_DELAY_MS) &&
    computeImpliedSpeedMps(lastPoint, point) > MAX_WALKING_SPEED_MPS
  ) {
    movement.lastOutage = { reason, endedAtMs: point.timestampMs };
  }
  movement.hasCaptureRecovered = false;
}

/** Fixes resume on arrival if the user turns the screen on or opens the app there. */
function findFinalOutageReason({
  lastOutage,
  vehicleMovedAtMs,
}: Movement): InterruptionReason | null {
  return lastOutage &&
    (vehicleMovedAtMs ?? 0) - lastOutage.endedAtMs < INTERRUPTION_TIMEOUT_MS
    ? lastOutage.reason
    : null;
}

/** Returns the reason to store for a drive that ends on `trigger`. */
export function resolveEndReason(
  state: DetectionState,
  trigger: EndReason,
): EndReason {
  const mayHaveParked = trigger === 'signal_lost' || hasVehicleArrived(state);
  if (isInterruption(trigger) && !mayHaveParked) {
    return trigger;
  }
  return (
    findOutageReason(state) ??
    findFinalOutageReason(state.movement) ??
    (isInterruption(trigger) ? 'parked' : trigger)
  );
}
