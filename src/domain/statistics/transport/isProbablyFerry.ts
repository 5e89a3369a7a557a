import { convertKmhToMps, SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import { selectRuns } from '../splitRuns';
import { splitWindows } from './splitWindows';

const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_CRUISE_SPEED_MPS = convertKmhToMps(15);
const MAX_SPEED_MPS = convertKmhToMps(80);
const MAX_DOCKING_SPEED_MPS = convertKmhToMps(10);
/** Speeds are averaged over this window, which removes noise and a passenger's steps. */
const WINDOW_S = 10;
/** A car exceeds this whenever it pulls away or stops. */
const MAX_ACCELERATION_MPS2 = 0.3;
/** Speeds above this fraction of the highest are cruising speeds. */
const CRUISE_SPEED_FRACTION = 0.8;
const MIN_CRUISE_DURATION_S = 180;
const MIN_CRUISE_SHARE = 1 / 3;
/** The time below cruising speed. */
const MIN_MANEUVER_DURATION_S = 30;

function computeMeanSpeedMps(points: readonly TrackPoint[]): number {
  return points.reduce((sum, point) => sum + point.speedMps, 0) / points.length;
}

/** `points` contain no stop and no gap. */
function isCrossing(points: readonly TrackPoint[]): boolean {
  if (points.some(point => point.speedMps > MAX_SPEED_MPS)) {
    return false;
  }
  const speedsMps = splitWindows(points, WINDOW_S * SECOND_MS).map(
    computeMeanSpeedMps,
  );
  const highestSpeedMps = Math.max(...speedsMps);
  const cruiseWindowCount = speedsMps.filter(
    speedMps => speedMps >= CRUISE_SPEED_FRACTION * highestSpeedMps,
  ).length;
  const maneuverWindowCount = speedsMps.length - cruiseWindowCount;
  return (
    highestSpeedMps >= MIN_CRUISE_SPEED_MPS &&
    Math.min(...speedsMps) <= MAX_DOCKING_SPEED_MPS &&
    cruiseWindowCount * WINDOW_S >= MIN_CRUISE_DURATION_S &&
    cruiseWindowCount >= MIN_CRUISE_SHARE * speedsMps.length &&
    maneuverWindowCount * WINDOW_S >= MIN_MANEUVER_DURATION_S &&
    speedsMps
      .slice(1)
      .every(
        (speedMps, index) =>
          Math.abs(speedMps - speedsMps[index]!) <=
          MAX_ACCELERATION_MPS2 * WINDOW_S,
      )
  );
}

/** Returns true if a part of the track cruises steadily, and changes speed as slowly as a ship. */
export function isProbablyFerry(segments: readonly TrackPoint[][]): boolean {
  return segments
    .flatMap(points =>
      selectRuns(points, point => point.speedMps >= MIN_MOVING_SPEED_MPS),
    )
    .some(isCrossing);
}
