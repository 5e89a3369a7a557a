import { computeBearingDeg, wrapDegrees } from '../../../../common/geo';
import { convertKmhToMps } from '../../../../common/units';
import type { MeasuredSegment } from '../../geometry/measureSegments';
import { applyMedianFilter } from '../applyMedianFilter';

export const MIN_TURN_SPEED_MPS = convertKmhToMps(5);
/** Position noise dominates a bearing over a shorter distance. */
const MIN_BEARING_BASELINE_M = 20;
const MAX_BEARING_INDEX_OFFSET = 8;
/** The apex of an S-bend also deviates from the median, but by less than this. */
const MIN_SPIKE_DEG = 25;

/** Parallel arrays with one entry for each fix that is faster than 5 km/h and has a heading. */
export interface HeadingSeries {
  timestampsMs: number[];
  distancesM: number[];
  /** The clockwise rotation since the first entry, excluding rotation at or below 5 km/h. */
  rotationsDeg: number[];
}

/** Returns the bearing between the nearest fixes around `index` that are far enough apart. */
function deriveHeadingDeg(
  { points, distancesM }: MeasuredSegment,
  index: number,
): number | null {
  for (let offset = 1; offset <= MAX_BEARING_INDEX_OFFSET; offset++) {
    const fromIndex = Math.max(0, index - offset);
    const toIndex = Math.min(points.length - 1, index + offset - 1);
    if (
      distancesM[toIndex]! - distancesM[fromIndex]! >=
      MIN_BEARING_BASELINE_M
    ) {
      return computeBearingDeg(points[fromIndex]!, points[toIndex]!);
    }
  }
  return null;
}

/** Replaces only the spikes with the median, which would otherwise shorten a brief turn. */
function removeSpikes(rotationsDeg: readonly number[]): number[] {
  // Repeating the end values preserves a turn that starts or ends the drive.
  const lastDeg = rotationsDeg.at(-1) ?? 0;
  const paddedDeg = [0, 0, ...rotationsDeg, lastDeg, lastDeg];
  const mediansDeg = applyMedianFilter(paddedDeg).slice(2);
  return rotationsDeg.map((rotationDeg, index) => {
    const medianDeg = mediansDeg[index]!;
    const isSpike = Math.abs(rotationDeg - medianDeg) >= MIN_SPIKE_DEG;
    return isSpike ? medianDeg : rotationDeg;
  });
}

export function computeHeadingSeries(segment: MeasuredSegment): HeadingSeries {
  const timestampsMs: number[] = [];
  const distancesM: number[] = [];
  const rotationsDeg: number[] = [];
  let previousHeadingDeg: number | null = null;
  let rotationDeg = 0;
  for (let index = 0; index < segment.points.length; index++) {
    const point = segment.points[index]!;
    if (point.speedMps <= MIN_TURN_SPEED_MPS) {
      previousHeadingDeg = null;
      continue;
    }
    // Android reports a missing heading as 0, and a receiver without a speed has no valid heading.
    const headingDeg =
      point.headingDeg && !point.isSpeedDerived
        ? point.headingDeg
        : deriveHeadingDeg(segment, index);
    if (headingDeg !== null) {
      rotationDeg += wrapDegrees(
        headingDeg - (previousHeadingDeg ?? headingDeg),
      );
      previousHeadingDeg = headingDeg;
      timestampsMs.push(point.timestampMs);
      distancesM.push(segment.distancesM[index]!);
      rotationsDeg.push(rotationDeg);
    }
  }
  return {
    timestampsMs,
    distancesM,
    rotationsDeg: removeSpikes(rotationsDeg),
  };
}
