import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';

const SPEED_WINDOW_MS = 3 * SECOND_MS;
/** One position error distorts a derived speed, or that of an inaccurate fix, for several seconds. */
const UNRELIABLE_SPEED_WINDOW_MS = 10 * SECOND_MS;
const MAX_RELIABLE_SPEED_ACCURACY_M = 20;

/** Returns the lowest speed in the window that starts at `startIndex`, or null if it is incomplete. */
function findSustainedSpeedMps(
  points: readonly TrackPoint[],
  startIndex: number,
): number | null {
  const startMs = points[startIndex]!.timestampMs;
  let windowMs = SPEED_WINDOW_MS;
  let lowestSpeedMps = Infinity;
  for (let index = startIndex; index < points.length; index++) {
    const point = points[index]!;
    if (
      point.isSpeedDerived ||
      (point.accuracyM ?? 0) > MAX_RELIABLE_SPEED_ACCURACY_M
    ) {
      windowMs = UNRELIABLE_SPEED_WINDOW_MS;
    }
    if (point.speedMps < lowestSpeedMps) {
      lowestSpeedMps = point.speedMps;
    }
    if (point.timestampMs - startMs >= windowMs) {
      return lowestSpeedMps;
    }
  }
  return null;
}

/** Returns the highest speed that was held throughout a window, or null if no segment spans one. */
export function computeTopSpeedMps(
  segments: readonly (readonly TrackPoint[])[],
): number | null {
  let topSpeedMps = -Infinity;
  for (const points of segments) {
    for (let index = 0; index < points.length; index++) {
      if (points[index]!.speedMps > topSpeedMps) {
        topSpeedMps = Math.max(
          topSpeedMps,
          findSustainedSpeedMps(points, index) ?? -Infinity,
        );
      }
    }
  }
  return topSpeedMps === -Infinity ? null : topSpeedMps;
}
