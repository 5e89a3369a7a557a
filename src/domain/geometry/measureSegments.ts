import { computeDistanceM } from '../../../common/geo';
import type { TrackPoint } from '../../shared/types/drive';
import { isStationaryStep } from '../statistics/speed/detectStops';

/** Summing shorter chords would add the position jitter to the distance. */
const MIN_CHORD_M = 15;

/** A part of the track without gaps. */
export interface MeasuredSegment {
  points: readonly TrackPoint[];
  /** The distance of each point from the start of the drive, excluding gaps and drift. */
  distancesM: readonly number[];
}

function accumulateDistancesM(
  points: readonly TrackPoint[],
  startDistanceM: number,
): number[] {
  let chordStart = points[0]!;
  let chordStartDistanceM = startDistanceM;
  let distanceM = startDistanceM;
  return points.map((point, index) => {
    const chordM =
      index > 0 && isStationaryStep(points, index)
        ? null
        : computeDistanceM(chordStart, point);
    distanceM = Math.max(distanceM, chordStartDistanceM + (chordM ?? 0));
    if (chordM === null || chordM >= MIN_CHORD_M) {
      chordStart = point;
      chordStartDistanceM = distanceM;
    }
    return distanceM;
  });
}

export function getTotalDistanceM(
  segments: readonly MeasuredSegment[],
): number {
  return segments.at(-1)?.distancesM.at(-1) ?? 0;
}

export function measureSegments(
  segments: readonly (readonly TrackPoint[])[],
): MeasuredSegment[] {
  const measuredSegments: MeasuredSegment[] = [];
  for (const points of segments) {
    const distancesM = accumulateDistancesM(
      points,
      getTotalDistanceM(measuredSegments),
    );
    measuredSegments.push({ points, distancesM });
  }
  return measuredSegments;
}
