import type { TrackPoint } from '../../../../shared/types/drive';
import type { ElevationPoint } from '../../../../shared/types/driveStatistics';
import { applyMedianFilter } from '../applyMedianFilter';
import type { MeasuredSegment } from '../route/measureSegments';

const MAX_STEP_GRADE = 0.3;

export interface FilteredAltitude extends ElevationPoint {
  /** The sum of the plausible altitude changes since the start of the segment. */
  relativeAltitudeM: number;
}

/** Android reports a missing altitude as 0, so a run of zeros is not a measurement. */
function hasAltitude(points: readonly TrackPoint[], index: number): boolean {
  const { altitudeM } = points[index]!;
  if (altitudeM === 0) {
    return (
      points[index - 1]?.altitudeM !== 0 && points[index + 1]?.altitudeM !== 0
    );
  }
  return altitudeM !== null;
}

/**
 * Returns the median-filtered altitudes of `segment` at strictly increasing distances.
 * `relativeAltitudeM` also excludes changes while stationary and steps steeper than 30%.
 */
export function filterAltitudes({
  points,
  distancesM,
}: MeasuredSegment): FilteredAltitude[] {
  const indexes = points
    .map((_, index) => index)
    .filter(index => hasAltitude(points, index));
  const altitudesM = applyMedianFilter(
    indexes.map(index => points[index]!.altitudeM!),
  );
  const filtered: FilteredAltitude[] = [];
  let relativeAltitudeM = 0;
  for (let index = 0; index < indexes.length; index++) {
    const pointIndex = indexes[index]!;
    const distanceM = distancesM[pointIndex]!;
    const altitudeM = altitudesM[index]!;
    if (index > 0) {
      const stepM = distanceM - distancesM[indexes[index - 1]!]!;
      if (stepM === 0) {
        continue;
      }
      const changeM = altitudeM - altitudesM[index - 1]!;
      if (Math.abs(changeM) <= MAX_STEP_GRADE * stepM) {
        relativeAltitudeM += changeM;
      }
    }
    const { latitude, longitude } = points[pointIndex]!;
    filtered.push({
      latitude,
      longitude,
      distanceM,
      altitudeM,
      relativeAltitudeM,
    });
  }
  return filtered;
}
