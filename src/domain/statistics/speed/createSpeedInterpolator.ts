import type { TrackPoint } from '../../../shared/types/drive';
import { isGap } from '../../geometry/splitTrack';

/**
 * Returns a function that interpolates the speed at a timestamp, or returns null in a gap and
 * outside the track. Its arguments must not decrease from one call to the next.
 */
export function createSpeedInterpolator(
  trackPoints: readonly TrackPoint[],
): (timestampMs: number) => number | null {
  let nextIndex = 1;
  return timestampMs => {
    while (
      nextIndex < trackPoints.length &&
      trackPoints[nextIndex]!.timestampMs < timestampMs
    ) {
      nextIndex++;
    }
    const from = trackPoints[nextIndex - 1];
    const to = trackPoints[nextIndex];
    if (!from || !to || timestampMs < from.timestampMs || isGap(from, to)) {
      return null;
    }
    const fraction =
      (timestampMs - from.timestampMs) / (to.timestampMs - from.timestampMs);
    return from.speedMps + (to.speedMps - from.speedMps) * fraction;
  };
}
