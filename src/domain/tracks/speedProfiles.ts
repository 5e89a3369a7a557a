import { convertKmhToMps, SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import { getElapsedS } from '../detection/fixGeometry';
import { MAX_WALKING_SPEED_MPS } from '../detection/thresholds';
import { detectStops } from '../statistics/speed/detectStops';
import { getDurationMs } from '../statistics/timeInterval';
import {
  measureSpeedWindows,
  sumDistancesM,
  type SpeedWindow,
} from './speedWindows';

const MAX_LEVEL_CYCLING_SPEED_MPS = convertKmhToMps(40);
const MIN_DESCENT_GRADE = 0.02;
/** A cyclist covers less of the distance than this at a higher speed. */
const MAX_FAST_DISTANCE_SHARE = 0.25;
/** Traffic lights stop a cyclist less often than this. */
const MAX_JAM_STOP_SPACING_M = 250;
/** Position noise produces shorter stops. */
const MIN_JAM_STOP_MS = 10 * SECOND_MS;

/** Returns true if the track stops very often, and moves faster than a pedestrian in between. */
export function isTrafficJam(trackPoints: readonly TrackPoint[]): boolean {
  const steps = trackPoints.slice(1).map((point, index) => ({
    speedMps: point.speedMps,
    distanceM: point.speedMps * getElapsedS(trackPoints[index]!, point),
  }));
  const distanceM = sumDistancesM(steps);
  const fastSteps = steps.filter(step => step.speedMps > MAX_WALKING_SPEED_MPS);
  const stops = detectStops(trackPoints).filter(
    stop => getDurationMs(stop) >= MIN_JAM_STOP_MS,
  );
  return (
    sumDistancesM(fastSteps) > distanceM / 2 &&
    stops.length * MAX_JAM_STOP_SPACING_M >= distanceM
  );
}

function exceedsCyclingSpeed({
  from,
  to,
  distanceM,
  speedMps,
}: SpeedWindow): boolean {
  const isDescent =
    from.altitudeM !== null &&
    to.altitudeM !== null &&
    from.altitudeM - to.altitudeM > MIN_DESCENT_GRADE * distanceM;
  return speedMps > MAX_LEVEL_CYCLING_SPEED_MPS && !isDescent;
}

/** Returns true if a cyclist or a runner can have made the track. */
export function hasCyclingSpeeds(trackPoints: readonly TrackPoint[]): boolean {
  const windows = measureSpeedWindows(trackPoints);
  return (
    sumDistancesM(windows.filter(exceedsCyclingSpeed)) <
      MAX_FAST_DISTANCE_SHARE * sumDistancesM(windows) &&
    !isTrafficJam(trackPoints)
  );
}
