import type { TrackPoint } from '../../../shared/types/drive';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import type { MeasuredSegment } from '../../geometry/measureSegments';
import { isGap } from '../../geometry/splitTrack';
import { applyMedianFilter } from '../applyMedianFilter';
import { isSparseTrack } from '../isSparseTrack';
import { splitRuns } from '../splitRuns';

const MAX_STEP_GRADE = 0.3;
/** Android repeats an altitude for several fixes, so a shorter step overstates the grade. */
const MIN_STEP_DISTANCE_M = 15;
/** A receiver that has just acquired its satellites can be 100 m off, and converges in steep steps. */
const CONVERGENCE_DISTANCE_M = 100;

export interface FilteredAltitude extends ElevationPoint {
  /** The sum of the accepted altitude changes up to this point. */
  relativeAltitudeM: number;
  /** The sum of the magnitudes of the discarded altitude changes up to this point. */
  discardedM: number;
  followsSteepStep: boolean;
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

function exceedsMaxGrade(changeM: number, distanceM: number): boolean {
  return Math.abs(changeM) > MAX_STEP_GRADE * distanceM;
}

/** Measures the grade from the latest point in `run` that is MIN_STEP_DISTANCE_M behind. */
function isSteepApproach(
  run: readonly FilteredAltitude[],
  distanceM: number,
  altitudeM: number,
): boolean {
  let index = run.length - 1;
  while (index > 0 && distanceM - run[index]!.distanceM < MIN_STEP_DISTANCE_M) {
    index--;
  }
  const from = run[index]!;
  return exceedsMaxGrade(
    altitudeM - from.altitudeM,
    distanceM - from.distanceM,
  );
}

function filterRun(
  segment: MeasuredSegment,
  indexes: readonly number[],
): FilteredAltitude[] {
  const { points, distancesM } = segment;
  const measuredAltitudesM = indexes.map(index => points[index]!.altitudeM!);
  // In a sparse track, the window of the median spans whole hills.
  const altitudesM = isSparseTrack([segment])
    ? measuredAltitudesM
    : applyMedianFilter(measuredAltitudesM);
  const convergenceEndM = distancesM[indexes[0]!]! + CONVERGENCE_DISTANCE_M;
  let run: FilteredAltitude[] = [];
  let previous: FilteredAltitude | null = null;
  let relativeAltitudeM = 0;
  let discardedM = 0;
  for (let index = 0; index < indexes.length; index++) {
    const { latitude, longitude } = points[indexes[index]!]!;
    const distanceM = distancesM[indexes[index]!]!;
    const altitudeM = altitudesM[index]!;
    let followsSteepStep = false;
    if (previous) {
      if (distanceM === previous.distanceM) {
        continue;
      }
      const changeM = altitudeM - altitudesM[index - 1]!;
      followsSteepStep =
        exceedsMaxGrade(changeM, distanceM - previous.distanceM) &&
        isSteepApproach(run, distanceM, altitudeM);
      const acceptedM = followsSteepStep ? 0 : changeM;
      const discardedChangeM = Math.abs(
        altitudeM - previous.altitudeM - acceptedM,
      );
      relativeAltitudeM += acceptedM;
      discardedM += discardedChangeM;
      if (discardedChangeM > 0 && distanceM <= convergenceEndM) {
        run = [];
      }
    }
    previous = {
      latitude,
      longitude,
      distanceM,
      altitudeM,
      relativeAltitudeM,
      discardedM,
      followsSteepStep,
    };
    run.push(previous);
  }
  return run;
}

/**
 * Returns each continuous run of measured altitudes in `segment`, median-filtered and at strictly
 * increasing distances. Changes while stationary and steps steeper than 30% are discarded.
 */
export function filterAltitudes(
  segment: MeasuredSegment,
): FilteredAltitude[][] {
  const { points } = segment;
  const indexes = points
    .map((_, index) => index)
    .filter(index => hasAltitude(points, index));
  const enclosesMissingAltitudes = (fromIndex: number, toIndex: number) =>
    toIndex > fromIndex + 1 && isGap(points[fromIndex]!, points[toIndex]!);
  return splitRuns(indexes, enclosesMissingAltitudes)
    .map(runIndexes => filterRun(segment, runIndexes))
    .filter(run => run.length > 1);
}
