import type { DriveStatistics } from '../../../../shared/types/driveStatistics';
import { ALTITUDE_SPACING_M } from './resampleAltitudes';

const GRADE_WINDOW_M = 100;
const WINDOW_STEP_COUNT = GRADE_WINDOW_M / ALTITUDE_SPACING_M;

/** Returns the steepest grades over 100 m, or nulls if none of `resampledSegments` is that long. */
export function computeGrades(
  resampledSegments: readonly (readonly number[])[],
): Pick<DriveStatistics, 'maxClimbPct' | 'maxDescentPct'> {
  if (
    resampledSegments.every(
      altitudesM => altitudesM.length <= WINDOW_STEP_COUNT,
    )
  ) {
    return { maxClimbPct: null, maxDescentPct: null };
  }
  let maxClimbM = 0;
  let maxDescentM = 0;
  for (const altitudesM of resampledSegments) {
    for (let index = WINDOW_STEP_COUNT; index < altitudesM.length; index++) {
      const changeM =
        altitudesM[index]! - altitudesM[index - WINDOW_STEP_COUNT]!;
      maxClimbM = Math.max(maxClimbM, changeM);
      maxDescentM = Math.max(maxDescentM, -changeM);
    }
  }
  return {
    maxClimbPct: (100 * maxClimbM) / GRADE_WINDOW_M,
    maxDescentPct: (100 * maxDescentM) / GRADE_WINDOW_M,
  };
}
