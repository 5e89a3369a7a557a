// A phone turns GPS on only after the car has left, so the first fixes are already on the road.
import { computeDistanceM } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { EstimatedStart, TrackPoint } from '../../shared/types/drive';
import type { Detection, Movement, Position } from './detectionState';
import {
  ESTIMATED_START_SPEED_MPS,
  MAX_ACCURACY_M,
  MAX_ESTIMATED_START_DISTANCE_M,
  MAX_ESTIMATED_START_SPEED_MPS,
  MIN_PAUSE_MS,
} from './thresholds';

/** Updates the last known position, and the departure if `point` is the first after a pause. */
export function trackPosition(detection: Detection, point: TrackPoint): void {
  const { lastPosition, movement, captureStartedAtMs } = detection;
  const { latitude, longitude, timestampMs } = point;
  const position: Position = { latitude, longitude, timestampMs };
  const followsPause =
    lastPosition !== null &&
    (lastPosition.timestampMs < captureStartedAtMs ||
      timestampMs - lastPosition.timestampMs > MIN_PAUSE_MS);
  if (followsPause && movement.vehicleMovedAtMs === null) {
    movement.departure = {
      origin: movement.departure?.origin ?? lastPosition,
      firstPosition: position,
    };
    movement.startedAtMs = null;
  }
  detection.lastPosition = position;
}

/** Returns the line to the start of `movement`, or null unless the car must have driven it. */
export function estimateStart({
  departure,
  startPoint,
}: Movement): EstimatedStart | null {
  if (!departure || !startPoint) {
    return null;
  }
  const { origin, firstPosition } = departure;
  const distanceM = computeDistanceM(origin, startPoint);
  const pauseS = (startPoint.timestampMs - origin.timestampMs) / SECOND_MS;
  const hasWalkedToCar =
    computeDistanceM(firstPosition, startPoint) > MAX_ACCURACY_M;
  if (
    hasWalkedToCar ||
    distanceM <= MAX_ACCURACY_M ||
    distanceM > MAX_ESTIMATED_START_DISTANCE_M ||
    distanceM > pauseS * MAX_ESTIMATED_START_SPEED_MPS
  ) {
    return null;
  }
  return {
    latitude: origin.latitude,
    longitude: origin.longitude,
    distanceM,
    durationS: Math.floor(
      Math.min(pauseS, distanceM / ESTIMATED_START_SPEED_MPS),
    ),
  };
}
