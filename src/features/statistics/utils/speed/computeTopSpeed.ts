import { SECOND_MS } from '../../../../../common/units';
import type { TrackPoint } from '../../../../shared/types/drive';

const REPORTED_SPEED_WINDOW_MS = 2 * SECOND_MS;
/** One position error distorts a derived speed for several seconds. */
const DERIVED_SPEED_WINDOW_MS = 20 * SECOND_MS;

/** Returns the lowest speed in the window that starts at `startIndex`, or null if it is incomplete. */
function findSustainedSpeedMps(
  points: readonly TrackPoint[],
  startIndex: number,
): number | null {
  const startMs = points[startIndex]!.timestampMs;
  let windowMs = REPORTED_SPEED_WINDOW_MS;
  let lowestSpeedMps = Infinity;
  for (let index = startIndex; index < points.length; index++) {
    const point = points[index]!;
    if (point.isSpeedDerived) {
      windowMs = DERIVED_SPEED_WINDOW_MS;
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

/**
 * Returns the highest speed that was reported throughout 2 s or, where the phone reported none,
 * derived throughout 20 s. Returns null if no segment is that long.
 */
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
