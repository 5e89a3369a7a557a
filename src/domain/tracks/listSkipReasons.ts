import type { TrackPoint } from '../../shared/types/drive';
import type { LocationSample } from '../../shared/types/sensorSample';
import {
  MIN_DRIVE_DISTANCE_M,
  NO_FIX_TIMEOUT_MS,
} from '../detection/thresholds';
import { isGap } from '../geometry/splitTrack';
import type { SkipReason } from '../gpx/transferTypes';
import { getDurationMs } from '../statistics/timeInterval';
import { measureSteadyWalkM, type ActivityPeriod } from './findActivityPeriods';
import { findLengthFault } from './findLengthFault';
import { sumDistancesM } from './speedWindows';

/** Every receiver produces a few unusable fixes, which the result does not report. */
const MIN_ACCEPTED_SHARE = 0.9;

interface TrackAnalysis {
  samples: readonly LocationSample[];
  /** Those of `samples` that passed the filters. */
  cleanPoints: readonly TrackPoint[];
  periods: readonly ActivityPeriod[];
  drives: readonly TrackPoint[][];
}

/** Returns true if the car travelled outside `drives`, with too few points to start one. */
function hasUndetectedDriving({ periods, drives }: TrackAnalysis): boolean {
  const drivenStepEnds = new Set(drives.flatMap(points => points.slice(1)));
  const windows = periods
    .flatMap(period => (period.activity === 'in_vehicle' ? period.windows : []))
    .filter(
      window =>
        isGap(window.from, window.to) &&
        getDurationMs(window) < NO_FIX_TIMEOUT_MS &&
        !drivenStepEnds.has(window.to),
    );
  return sumDistancesM(windows) >= MIN_DRIVE_DISTANCE_M;
}

function isLongWalk({ activity, windows }: ActivityPeriod): boolean {
  return (
    activity === 'walking' &&
    measureSteadyWalkM(windows) >= MIN_DRIVE_DISTANCE_M
  );
}

/** Returns why a track holds no drive, or a reason for each notable part outside its drives. */
export function listSkipReasons(analysis: TrackAnalysis): SkipReason[] {
  const { samples, cleanPoints, periods, drives } = analysis;
  const timestampCount = new Set(samples.map(sample => sample.timestampMs))
    .size;
  if (timestampCount === 1) {
    // Route planners write the time of the export on every point.
    return [samples.length > 1 ? 'untimed' : 'tooShort'];
  }
  const reasons: SkipReason[] = [];
  if (cleanPoints.length < MIN_ACCEPTED_SHARE * timestampCount) {
    reasons.push('inaccurate');
  } else if (hasUndetectedDriving(analysis)) {
    reasons.push('sparse');
  } else if (drives.length === 0) {
    return [findLengthFault(cleanPoints, NO_FIX_TIMEOUT_MS) ?? 'notDriving'];
  }
  return reasons.concat(periods.filter(isLongWalk).map(() => 'notDriving'));
}
