// An outage is the time since the last usable fix. These functions infer what the car did in it.
import type { DetectionState } from './detectionState';
import { hasElapsed } from './speedRuns';
import {
  MAX_ACTIVITY_LATENCY_MS,
  MAX_EXIT_DELAY_MS,
  MIN_EXIT_DELAY_MS,
} from './thresholds';

function getOutageStartMs({ movement, drive }: DetectionState): number | null {
  return movement.lastPoint?.timestampMs ?? drive?.startedAtMs ?? null;
}

export function hasNoFixFor(
  state: DetectionState,
  durationMs: number,
): boolean {
  return hasElapsed(getOutageStartMs(state), state.timeMs, durationMs);
}

/** Returns true if no activity sample shows that the ride ended within `durationMs` of the last fix. */
export function hasRideLastedFor(
  state: DetectionState,
  durationMs: number,
): boolean {
  const rideEndMs = state.movement.rideEndedAtMs ?? state.timeMs;
  return hasElapsed(getOutageStartMs(state), rideEndMs, durationMs);
}

/** Returns true if the car moved at the last fix, or the phone reported `in_vehicle` well after it. */
export function wasVehicleMoving(state: DetectionState): boolean {
  const { stopPoint, vehicleMovedAtMs, vehicleStoppedAtMs } = state.movement;
  const startMs = getOutageStartMs(state);
  const wasMovingAtLastFix =
    stopPoint === null &&
    vehicleStoppedAtMs === null &&
    vehicleMovedAtMs !== null &&
    !hasElapsed(vehicleMovedAtMs, startMs ?? 0, MIN_EXIT_DELAY_MS);
  return (
    wasMovingAtLastFix ||
    hasElapsed(startMs, state.lastVehicleActivityAtMs, MAX_ACTIVITY_LATENCY_MS)
  );
}

/** Returns true if the car has driven, and stopped before the last fix or soon after it. */
export function hasVehicleArrived(state: DetectionState): boolean {
  const { rideEndedAtMs, vehicleMovedAtMs } = state.movement;
  return (
    vehicleMovedAtMs !== null &&
    (!wasVehicleMoving(state) ||
      (rideEndedAtMs !== null && !hasRideLastedFor(state, MAX_EXIT_DELAY_MS)))
  );
}
