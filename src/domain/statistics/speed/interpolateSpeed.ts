import type { TrackPoint } from '../../../shared/types/drive';
import { interpolateNumber } from '../../../shared/utils/numbers';
import { findPointIndex } from '../../geometry/findPointIndex';
import { isGap } from '../../geometry/splitTrack';

/** Returns null if `timestampMs` is in a gap, before the first point or not before the last. */
export function interpolateSpeedMps(
  trackPoints: readonly TrackPoint[],
  timestampMs: number,
): number | null {
  const index = findPointIndex(trackPoints, timestampMs);
  const from = trackPoints[index];
  const to = trackPoints[index + 1];
  if (!from || !to || timestampMs < from.timestampMs || isGap(from, to)) {
    return null;
  }
  return interpolateNumber(
    from.speedMps,
    to.speedMps,
    (timestampMs - from.timestampMs) / (to.timestampMs - from.timestampMs),
  );
}
