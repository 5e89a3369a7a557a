// A GPX file has no activity samples, so these speed rules replace the phone's activity recogniser.
import { computeDistanceM } from '../../../common/geo';
import { convertKmhToMps, MINUTE_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import type { ActivitySample } from '../../shared/types/sensorSample';
import {
  AUTO_STATIONARY_TIMEOUT_MS,
  DRIVING_SPEED_MPS,
  MAX_WALKING_SPEED_MPS,
} from '../detection/thresholds';
import { selectRuns, splitRuns } from '../statistics/splitRuns';
import {
  getEnclosingInterval,
  sumDurationsMs,
} from '../statistics/timeInterval';
import {
  measureSpeedWindows,
  sumDistancesM,
  type SpeedWindow,
} from './speedWindows';

const MIN_WALKING_SPEED_MPS = convertKmhToMps(2.5);
/** A car in a queue stops or speeds up sooner than this. */
const MIN_STEADY_WALK_MS = 4 * MINUTE_MS;
const MAX_MANEUVER_MS = MINUTE_MS;

export interface ActivityPeriod {
  activity: Extract<
    ActivitySample['activity'],
    'in_vehicle' | 'walking' | 'unknown'
  >;
  windows: SpeedWindow[];
}

const isDriving = ({ speedMps }: SpeedWindow) => speedMps > DRIVING_SPEED_MPS;
const isMoving = ({ speedMps }: SpeedWindow) =>
  speedMps >= MIN_WALKING_SPEED_MPS;
const isSlow = ({ speedMps }: SpeedWindow) => speedMps <= MAX_WALKING_SPEED_MPS;

/** Returns the distance covered at walking speed without a pause. */
export function measureSteadyWalkM(windows: readonly SpeedWindow[]): number {
  return sumDistancesM(
    selectRuns(windows, window => isMoving(window) && isSlow(window))
      .filter(run => sumDurationsMs(run) >= MIN_STEADY_WALK_MS)
      .flat(),
  );
}

/** Tells a walk from a queue, which alternates between stops and short advances. */
function isWalk(
  windows: readonly SpeedWindow[],
  isBetweenDriving: boolean,
): boolean {
  if (sumDurationsMs(windows) < AUTO_STATIONARY_TIMEOUT_MS) {
    return false;
  }
  const pathLengthM = sumDistancesM(windows.filter(isMoving));
  const returnsToCar =
    computeDistanceM(windows[0]!.from, windows.at(-1)!.to) < pathLengthM / 2;
  // Nobody changes vehicles without a stop.
  const canBeOnFoot = !isBetweenDriving || !windows.every(isMoving);
  return (
    returnsToCar ||
    (canBeOnFoot && measureSteadyWalkM(windows) > pathLengthM / 2)
  );
}

/** Removes the car's manoeuvres: brief movement above walking speed at either end of `windows`. */
function trimManeuvers(windows: SpeedWindow[]): SpeedWindow[] {
  const { startMs, endMs } = getEnclosingInterval(windows);
  const innerFlags = windows.map(
    window =>
      isSlow(window) ||
      Math.min(window.startMs - startMs, endMs - window.endMs) >=
        MAX_MANEUVER_MS,
  );
  return windows.slice(
    innerFlags.indexOf(true),
    innerFlags.lastIndexOf(true) + 1,
  );
}

function classifySlowRun(
  windows: SpeedWindow[],
  isBetweenDriving: boolean,
): ActivityPeriod {
  const innerWindows = trimManeuvers(windows);
  return isWalk(innerWindows, isBetweenDriving)
    ? { activity: 'walking', windows: innerWindows }
    : { activity: 'unknown', windows };
}

/** Returns the periods in chronological order. Parking and queues are `unknown`. */
export function findActivityPeriods(
  trackPoints: readonly TrackPoint[],
): ActivityPeriod[] {
  const runs = splitRuns(
    measureSpeedWindows(trackPoints),
    (previous, next) => isDriving(previous) !== isDriving(next),
  );
  return runs.map((windows, index) =>
    isDriving(windows[0]!)
      ? { activity: 'in_vehicle', windows }
      : classifySlowRun(windows, index > 0 && index < runs.length - 1),
  );
}
