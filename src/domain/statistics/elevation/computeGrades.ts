import type { DriveStatistics } from '../../../shared/types/driveStatistics';
import {
  ALTITUDE_SPACING_M,
  type ResampledAltitudes,
} from './resampleAltitudes';

export const GRADE_WINDOW_M = 100;
const WINDOW_STEP_COUNT = GRADE_WINDOW_M / ALTITUDE_SPACING_M;

// Where the filter discarded altitude changes, the accepted ones nearby are noise as well.
const MAX_DISCARDED_M = 3;
const NOISE_MARGIN_M = 200;
const MARGIN_STEP_COUNT = NOISE_MARGIN_M / ALTITUDE_SPACING_M;
/** If fewer windows than this are free of noise, they do not represent the route and all count. */
const MIN_RELIABLE_FRACTION = 0.5;

/** Returns the steepest grades over 100 m, or nulls if none of `runs` is that long. */
export function computeGrades(
  runs: readonly ResampledAltitudes[],
): Pick<DriveStatistics, 'maxClimbPct' | 'maxDescentPct'> {
  const allGradesPct: number[] = [];
  const reliableGradesPct: number[] = [];
  for (const { relativeAltitudesM, discardedM } of runs) {
    const lastIndex = discardedM.length - 1;
    for (let endIndex = WINDOW_STEP_COUNT; endIndex <= lastIndex; endIndex++) {
      const startIndex = endIndex - WINDOW_STEP_COUNT;
      const gradePct =
        (100 *
          (relativeAltitudesM[endIndex]! - relativeAltitudesM[startIndex]!)) /
        GRADE_WINDOW_M;
      const nearbyDiscardedM =
        discardedM[Math.min(lastIndex, endIndex + MARGIN_STEP_COUNT)]! -
        discardedM[Math.max(0, startIndex - MARGIN_STEP_COUNT)]!;
      allGradesPct.push(gradePct);
      if (nearbyDiscardedM <= MAX_DISCARDED_M) {
        reliableGradesPct.push(gradePct);
      }
    }
  }
  if (allGradesPct.length === 0) {
    return { maxClimbPct: null, maxDescentPct: null };
  }
  const gradesPct =
    reliableGradesPct.length >= allGradesPct.length * MIN_RELIABLE_FRACTION
      ? reliableGradesPct
      : allGradesPct;
  return {
    maxClimbPct: gradesPct.reduce(
      (maxPct, gradePct) => Math.max(maxPct, gradePct),
      0,
    ),
    maxDescentPct: gradesPct.reduce(
      (maxPct, gradePct) => Math.max(maxPct, -gradePct),
      0,
    ),
  };
}
