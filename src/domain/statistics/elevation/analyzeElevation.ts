import type {
  DriveStatistics,
  ElevationPoint,
} from '../../../shared/types/driveStatistics';
import {
  getTotalDistanceM,
  type MeasuredSegment,
} from '../../geometry/measureSegments';
import { hasEnoughCoverage } from '../hasEnoughCoverage';
import { computeElevationProfile } from './computeElevationProfile';
import { computeGainAndLoss } from './computeGainAndLoss';
import { computeGrades } from './computeGrades';
import { filterAltitudes } from './filterAltitudes';
import { measureAltitudeNoiseM } from './measureAltitudeNoise';
import { removeAltitudeSpikes } from './removeAltitudeSpikes';
import { resampleAltitudes } from './resampleAltitudes';

const UNMEASURED_STATISTICS = {
  elevGainM: null,
  elevLossM: null,
  maxAltM: null,
  maxClimbPct: null,
  maxDescentPct: null,
};

interface ElevationAnalysis {
  statistics: Pick<DriveStatistics, keyof typeof UNMEASURED_STATISTICS>;
  profile: ElevationPoint[];
}

export function analyzeElevation(
  segments: readonly MeasuredSegment[],
): ElevationAnalysis {
  const runs = segments.flatMap(filterAltitudes);
  const coveredM = runs.reduce(
    (sumM, run) => sumM + run.at(-1)!.distanceM - run[0]!.distanceM,
    0,
  );
  if (!hasEnoughCoverage(coveredM, getTotalDistanceM(segments))) {
    return { statistics: UNMEASURED_STATISTICS, profile: [] };
  }
  const resampledRuns = runs.map(resampleAltitudes);
  const altitudes = runs.flatMap(removeAltitudeSpikes);
  const highestPoint = altitudes.reduce((highest, point) =>
    point.altitudeM > highest.altitudeM ? point : highest,
  );
  return {
    statistics: {
      ...computeGainAndLoss(resampledRuns, measureAltitudeNoiseM(runs)),
      ...computeGrades(resampledRuns),
      maxAltM: highestPoint.altitudeM,
    },
    profile: computeElevationProfile(altitudes, highestPoint),
  };
}
