import type {
  DriveStatistics,
  ElevationPoint,
} from '../../../../shared/types/driveStatistics';
import type { MeasuredSegment } from '../route/measureSegments';
import { computeElevationProfile } from './computeElevationProfile';
import { computeGainAndLoss } from './computeGainAndLoss';
import { computeGrades } from './computeGrades';
import { filterAltitudes } from './filterAltitudes';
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
  const filteredSegments = segments.map(filterAltitudes);
  const altitudes = filteredSegments.flat();
  if (altitudes.length < 2) {
    return { statistics: UNMEASURED_STATISTICS, profile: [] };
  }
  const resampledSegments = filteredSegments.map(resampleAltitudes);
  const highestPoint = altitudes.reduce((highest, point) =>
    point.altitudeM > highest.altitudeM ? point : highest,
  );
  return {
    statistics: {
      ...computeGainAndLoss(resampledSegments),
      ...computeGrades(resampledSegments),
      maxAltM: highestPoint.altitudeM,
    },
    profile: computeElevationProfile(altitudes, highestPoint),
  };
}
