import { SECOND_MS } from '../../../common/units';
import type { MeasuredSegment } from '../geometry/measureSegments';

/** A longer interval between two points can hide a whole stop, a peak of speed or a steep grade. */
const MAX_DENSE_INTERVAL_MS = 20 * SECOND_MS;

/** Returns true if most steps with movement last longer than MAX_DENSE_INTERVAL_MS. */
export function isSparseTrack(segments: readonly MeasuredSegment[]): boolean {
  let stepCount = 0;
  let longStepCount = 0;
  for (const { points, distancesM } of segments) {
    for (let index = 1; index < points.length; index++) {
      if (distancesM[index]! > distancesM[index - 1]!) {
        const intervalMs =
          points[index]!.timestampMs - points[index - 1]!.timestampMs;
        stepCount++;
        longStepCount += intervalMs > MAX_DENSE_INTERVAL_MS ? 1 : 0;
      }
    }
  }
  // A single long step is a tunnel.
  return longStepCount > Math.max(1, stepCount / 2);
}
