import type { TrackPoint } from '../../shared/types/drive';

/** Returns the index of the last point at or before `timestampMs`, or 0 if there is none. */
export function findPointIndex(
  points: readonly TrackPoint[],
  timestampMs: number,
): number {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (points[middleIndex]!.timestampMs <= timestampMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}
