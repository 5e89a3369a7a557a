import { computeDistanceM } from '../../../../../common/geo';
import type { TrackPoint } from '../../../../shared/types/drive';
import { isStationary } from '../speed/detectStops';

/** A longer step between two stationary points means that the car moved between the fixes. */
const MAX_DRIFT_STEP_M = 50;

/** A part of the track without gaps. */
export interface MeasuredSegment {
  points: readonly TrackPoint[];
  /** The distance of each point from the start of the drive, excluding gaps and drift. */
  distancesM: readonly number[];
}

function measureStepM(from: TrackPoint, to: TrackPoint): number {
  const stepM = computeDistanceM(from, to);
  const isDrift =
    isStationary(from) && isStationary(to) && stepM <= MAX_DRIFT_STEP_M;
  return isDrift ? 0 : stepM;
}

export function measureSegments(
  segments: readonly (readonly TrackPoint[])[],
): MeasuredSegment[] {
  let distanceM = 0;
  return segments.map(points => ({
    points,
    distancesM: points.map((point, index) => {
      distanceM += index === 0 ? 0 : measureStepM(points[index - 1]!, point);
      return distanceM;
    }),
  }));
}

export function getTotalDistanceM(
  segments: readonly MeasuredSegment[],
): number {
  const distancesM = segments[segments.length - 1]?.distancesM ?? [];
  return distancesM[distancesM.length - 1] ?? 0;
}
