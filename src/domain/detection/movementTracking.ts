import type { TrackPoint } from '../../shared/types/drive';
import type { Movement } from './detectionState';
import { exceedsPositionError, isWithinParkingRadius } from './fixGeometry';
import { hasElapsed, isRunConfirmed, updateSpeedRuns } from './speedRuns';
import {
  MAX_MANEUVER_PAUSE_MS,
  MIN_EXIT_DELAY_MS,
  MIN_MOVEMENT_DURATION_MS,
} from './thresholds';

function isMovementSustained(movement: Movement, point: TrackPoint): boolean {
  return hasElapsed(
    movement.movingSinceMs,
    point.timestampMs,
    MIN_MOVEMENT_DURATION_MS,
  );
}

/** Drift raises the speed or moves the position, but rarely both for long. */
function updateStop(
  movement: Movement,
  point: TrackPoint,
  isInVehicle: boolean,
): void {
  const { stopPoint } = movement;
  if (
    stopPoint &&
    (!isWithinParkingRadius(stopPoint, point) ||
      (isMovementSustained(movement, point) &&
        exceedsPositionError(stopPoint, point)))
  ) {
    movement.stopPoint = null;
  }
  if (movement.movingSinceMs === null && !movement.stopPoint) {
    movement.stopPoint = point;
    movement.hasStoppedInVehicle = isInVehicle;
  }
}

/** Until a vehicle has moved, each standstill excludes the walk that preceded it. */
function updateStartTime(movement: Movement, point: TrackPoint): void {
  const { lastPoint } = movement;
  const isInitialStandstill =
    movement.vehicleMovedAtMs === null &&
    movement.movingSinceMs === null &&
    !(lastPoint && exceedsPositionError(lastPoint, point));
  if (movement.startedAtMs === null || isInitialStandstill) {
    movement.startedAtMs = point.timestampMs;
    movement.startPoint = point;
  }
}

/** A brisk walk briefly exceeds MAX_WALKING_SPEED_MPS, so after a pause it takes driving speed. */
function isVehicleMoving(
  movement: Movement,
  point: TrackPoint,
  isInVehicle: boolean,
): boolean {
  const mayBeOnFoot =
    !isInVehicle &&
    hasElapsed(
      movement.vehicleMovedAtMs,
      point.timestampMs,
      MAX_MANEUVER_PAUSE_MS,
    );
  const runStartMs = mayBeOnFoot
    ? movement.drivingSinceMs
    : movement.aboveWalkingSpeedSinceMs;
  return (
    !movement.stopPoint && isRunConfirmed(runStartMs, movement.lastPoint, point)
  );
}

function hasVehicleStopped(
  movement: Movement,
  point: TrackPoint,
  wasMoving: boolean,
): boolean {
  const isNewStop = movement.stopPoint === point;
  const endsManeuver =
    wasMoving &&
    movement.movingSinceMs === null &&
    !hasElapsed(
      movement.vehicleMovedAtMs,
      point.timestampMs,
      MIN_EXIT_DELAY_MS,
    );
  return endsManeuver || (isNewStop && movement.vehicleStoppedAtMs === null);
}

/**
 * Attributes a stop after slow movement to the car. The `in_vehicle` sample persists into the walk,
 * whose speed dips briefly, so the stop must last long enough to leave the car.
 */
function confirmVehicleStop(movement: Movement, point: TrackPoint): void {
  const { stopPoint, hasStoppedInVehicle, vehicleStoppedAtMs } = movement;
  if (
    stopPoint &&
    hasStoppedInVehicle &&
    hasElapsed(stopPoint.timestampMs, point.timestampMs, MIN_EXIT_DELAY_MS)
  ) {
    movement.vehicleStoppedAtMs = Math.max(
      vehicleStoppedAtMs ?? 0,
      stopPoint.timestampMs,
    );
  }
}

export function addPointToMovement(
  movement: Movement,
  point: TrackPoint,
  isInVehicle: boolean,
): void {
  const { lastPoint } = movement;
  const wasMoving =
    lastPoint !== null && isMovementSustained(movement, lastPoint);
  updateSpeedRuns(movement, point);
  updateStop(movement, point, isInVehicle);
  updateStartTime(movement, point);
  if (point.timestampMs > (movement.walkingSinceMs ?? Infinity)) {
    if (isRunConfirmed(movement.drivingSinceMs, lastPoint, point)) {
      movement.walkingSinceMs = null;
    }
  } else if (isVehicleMoving(movement, point, isInVehicle)) {
    movement.vehicleMovedAtMs = point.timestampMs;
    movement.vehicleStoppedAtMs = null;
    if (point.timestampMs > (movement.rideEndedAtMs ?? Infinity)) {
      movement.rideEndedAtMs = null;
    }
  } else if (hasVehicleStopped(movement, point, wasMoving)) {
    movement.vehicleStoppedAtMs = point.timestampMs;
  }
  confirmVehicleStop(movement, point);
  movement.lastPoint = point;
}
