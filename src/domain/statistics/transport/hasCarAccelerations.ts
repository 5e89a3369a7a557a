import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import { findPointIndex } from '../../geometry/findPointIndex';
import { selectRuns } from '../splitRuns';

const MIN_ACCELERATION_MPS2 = 1.8;
const WINDOW_MS = 4 * SECOND_MS;
const MAX_ACCURACY_M = 15;
/** Poor reception in a train produces one such acceleration, but rarely two. */
const MIN_ACCELERATION_COUNT = 2;

function hasAccurateSpeed(point: TrackPoint): boolean {
  return (
    !point.isSpeedDerived &&
    point.speedMps > 0 &&
    (point.accuracyM ?? 0) <= MAX_ACCURACY_M
  );
}

function isCarAcceleration(
  points: readonly TrackPoint[],
  startIndex: number,
): boolean {
  const start = points[startIndex]!;
  const endIndex = findPointIndex(points, start.timestampMs + WINDOW_MS);
  const end = points[endIndex]!;
  const speedChangeMps = Math.abs(end.speedMps - start.speedMps);
  const durationS = (end.timestampMs - start.timestampMs) / SECOND_MS;
  const windowPoints = points.slice(startIndex, endIndex + 1);
  return (
    speedChangeMps > MIN_ACCELERATION_MPS2 * durationS &&
    windowPoints.every(hasAccurateSpeed) &&
    // A change that is mostly one step is a measurement error.
    windowPoints
      .slice(1)
      .every(
        (point, index) =>
          Math.abs(point.speedMps - windowPoints[index]!.speedMps) <=
          speedChangeMps / 2,
      )
  );
}

/** Returns true if the vehicle repeatedly accelerates or brakes harder than a train does. */
export function hasCarAccelerations(
  segments: readonly TrackPoint[][],
): boolean {
  const accelerations = segments.flatMap(points =>
    selectRuns(points, (_, index) => isCarAcceleration(points, index)),
  );
  return accelerations.length >= MIN_ACCELERATION_COUNT;
}
