import { computeDistanceM } from '../../../../../common/geo';
import type { TrackPoint } from '../../../../shared/types/drive';
import { isGap } from '../../../statistics/utils/route/splitTrack';
import { exceedsPositionError } from '../resolveSpeed';
import {
  DRIVING_SPEED_MPS,
  MAX_RELIABLE_ACCURACY_M,
  MAX_WALKING_SPEED_MPS,
  MIN_MOVEMENT_DURATION_MS,
  PARKING_RADIUS_M,
  SPEED_CONFIRMATION_MS,
  START_SPEED_DURATION_MS,
  STATIONARY_SPEED_MPS,
} from '../thresholds';
import type { Movement } from './detectionState';

export function isWithinParkingRadius(
  from: TrackPoint,
  to: TrackPoint,
): boolean {
  return computeDistanceM(from, to) <= PARKING_RADIUS_M;
}

export function hasElapsed(
  sinceMs: number | null,
  timeMs: number,
  durationMs: number,
): boolean {
  return sinceMs !== null && timeMs - sinceMs >= durationMs;
}

/** Indoors, derived speeds and the speeds of inaccurate fixes reach 30 km/h for a few seconds. */
function isSpeedConfirmed(sinceMs: number | null, point: TrackPoint): boolean {
  const isReliable =
    !point.isSpeedDerived && (point.accuracyM ?? 0) <= MAX_RELIABLE_ACCURACY_M;
  return hasElapsed(
    sinceMs,
    point.timestampMs,
    isReliable ? 0 : SPEED_CONFIRMATION_MS,
  );
}

function updateSpeedRuns(movement: Movement, point: TrackPoint): void {
  const { lastPoint } = movement;
  const isContinuous = lastPoint !== null && !isGap(lastPoint, point);
  const extendRun = (sinceMs: number | null, isInRun: boolean) => {
    if (!isInRun) {
      return null;
    }
    return isContinuous && sinceMs !== null ? sinceMs : point.timestampMs;
  };
  const isDriving = point.speedMps > DRIVING_SPEED_MPS;
  if (isDriving && isContinuous && movement.drivingSinceMs !== null) {
    movement.drivingDurationMs += point.timestampMs - lastPoint.timestampMs;
  }
  movement.drivingSinceMs = extendRun(movement.drivingSinceMs, isDriving);
  movement.aboveWalkingSpeedSinceMs = extendRun(
    movement.aboveWalkingSpeedSinceMs,
    point.speedMps > MAX_WALKING_SPEED_MPS,
  );
  movement.movingSinceMs = extendRun(
    movement.movingSinceMs,
    point.speedMps >= STATIONARY_SPEED_MPS,
  );
  movement.hasSustainedSpeed ||= hasElapsed(
    movement.drivingSinceMs,
    point.timestampMs,
    START_SPEED_DURATION_MS,
  );
}

function hasLeftStop(
  movement: Movement,
  stopPoint: TrackPoint,
  point: TrackPoint,
): boolean {
  return (
    !isWithinParkingRadius(stopPoint, point) ||
    (hasElapsed(
      movement.movingSinceMs,
      point.timestampMs,
      MIN_MOVEMENT_DURATION_MS,
    ) &&
      exceedsPositionError(stopPoint, point))
  );
}

function updateStop(movement: Movement, point: TrackPoint): void {
  if (movement.stopPoint && hasLeftStop(movement, movement.stopPoint, point)) {
    movement.stopPoint = null;
  }
  if (movement.movingSinceMs === null) {
    movement.stopPoint ??= point;
  }
}

/** Until a vehicle has moved, each standstill excludes the walk that preceded it. */
function updateStartTime(movement: Movement, point: TrackPoint): void {
  const { lastPoint } = movement;
  const isAtStandstill =
    movement.movingSinceMs === null &&
    !(lastPoint && exceedsPositionError(lastPoint, point));
  if (
    movement.startedAtMs === null ||
    (isAtStandstill && movement.vehicleMovedAtMs === null)
  ) {
    movement.startedAtMs = point.timestampMs;
  }
}

function updateVehicleTimes(
  movement: Movement,
  point: TrackPoint,
  isInVehicle: boolean,
): void {
  if (
    !movement.stopPoint &&
    isSpeedConfirmed(movement.aboveWalkingSpeedSinceMs, point)
  ) {
    movement.vehicleMovedAtMs = point.timestampMs;
    movement.vehicleStoppedAtMs = null;
  }
  const isNewStop = movement.stopPoint === point;
  if (isNewStop && (movement.vehicleStoppedAtMs === null || isInVehicle)) {
    movement.vehicleStoppedAtMs = point.timestampMs;
  }
}

export function addPointToMovement(
  movement: Movement,
  point: TrackPoint,
  isInVehicle: boolean,
): void {
  updateSpeedRuns(movement, point);
  updateStop(movement, point);
  updateStartTime(movement, point);
  if (isSpeedConfirmed(movement.drivingSinceMs, point)) {
    movement.walkingSinceMs = null;
  }
  if (
    movement.walkingSinceMs === null ||
    point.timestampMs <= movement.walkingSinceMs
  ) {
    updateVehicleTimes(movement, point, isInVehicle);
  }
  movement.lastPoint = point;
}
