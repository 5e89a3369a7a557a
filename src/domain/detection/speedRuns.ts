import type { TrackPoint } from '../../shared/types/drive';
import { isGap } from '../geometry/splitTrack';
import type { Movement } from './detectionState';
import { computeImpliedSpeedMps, matchesDisplacement } from './fixGeometry';
import {
  DRIVING_SPEED_MPS,
  MAX_RELIABLE_ACCURACY_M,
  MAX_WALKING_SPEED_MPS,
  SPEED_CONFIRMATION_MS,
  START_SPEED_DURATION_MS,
  STATIONARY_SPEED_MPS,
} from './thresholds';

/** Returns false if `sinceMs` is null. */
export function hasElapsed(
  sinceMs: number | null,
  timeMs: number,
  durationMs: number,
): boolean {
  return sinceMs !== null && timeMs - sinceMs >= durationMs;
}

function isSpeedReliable(previous: TrackPoint, point: TrackPoint): boolean {
  return (
    !point.isSpeedDerived &&
    (point.accuracyM ?? 0) <= MAX_RELIABLE_ACCURACY_M &&
    matchesDisplacement(point.speedMps, previous, point)
  );
}

/** A run needs one reliable speed or a minimum duration: indoors, drift briefly reaches 30 km/h. */
export function isRunConfirmed(
  sinceMs: number | null,
  previous: TrackPoint | null,
  point: TrackPoint,
): boolean {
  return (
    sinceMs !== null &&
    (point.timestampMs - sinceMs >= SPEED_CONFIRMATION_MS ||
      (previous !== null && isSpeedReliable(previous, point)))
  );
}

/** Starts, extends or ends the run of points above each speed threshold. */
export function updateSpeedRuns(movement: Movement, point: TrackPoint): void {
  const { lastPoint } = movement;
  const { speedMps, timestampMs } = point;
  const isContinuous =
    lastPoint !== null &&
    (!isGap(lastPoint, point) ||
      computeImpliedSpeedMps(lastPoint, point) > DRIVING_SPEED_MPS);
  const extendRun = (sinceMs: number | null) =>
    isContinuous ? (sinceMs ?? timestampMs) : timestampMs;
  const isDriving = speedMps > DRIVING_SPEED_MPS;
  if (isDriving && isContinuous && movement.drivingSinceMs !== null) {
    movement.drivingDurationMs += timestampMs - lastPoint.timestampMs;
  }
  movement.drivingSinceMs = isDriving
    ? extendRun(movement.drivingSinceMs)
    : null;
  movement.aboveWalkingSpeedSinceMs =
    speedMps > MAX_WALKING_SPEED_MPS
      ? extendRun(movement.aboveWalkingSpeedSinceMs)
      : null;
  movement.movingSinceMs =
    speedMps >= STATIONARY_SPEED_MPS ? extendRun(movement.movingSinceMs) : null;
  movement.hasSustainedSpeed ||= hasElapsed(
    movement.drivingSinceMs,
    timestampMs,
    START_SPEED_DURATION_MS,
  );
}
