import type { TrackPoint } from '../../../shared/types/drive';

/**
 * Splits `points` into consecutive windows of at least `windowMs`. Neighbouring windows share a
 * point, and the points after the last full window are left out.
 */
export function splitWindows(
  points: readonly TrackPoint[],
  windowMs: number,
): TrackPoint[][] {
  const windows: TrackPoint[][] = [];
  let startIndex = 0;
  for (let index = 1; index < points.length; index++) {
    if (
      points[index]!.timestampMs - points[startIndex]!.timestampMs >=
      windowMs
    ) {
      windows.push(points.slice(startIndex, index + 1));
      startIndex = index;
    }
  }
  return windows;
}
