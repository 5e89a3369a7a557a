import { convertKmhToMps, SECOND_MS } from '../../../../../common/units';
import type { TrackPoint } from '../../../../shared/types/drive';
import { selectRuns } from '../splitRuns';
import {
  getDurationMs,
  getTimeInterval,
  type TimeInterval,
} from '../timeInterval';

const STOP_SPEED_MPS = convertKmhToMps(2);
const MIN_STOP_DURATION_MS = 5 * SECOND_MS;

export function isStationary(point: TrackPoint): boolean {
  return point.speedMps < STOP_SPEED_MPS;
}

/** Returns the intervals in which speed stays below 2 km/h for at least 5 s. */
export function detectStops(points: readonly TrackPoint[]): TimeInterval[] {
  return selectRuns(points, isStationary)
    .map(getTimeInterval)
    .filter(interval => getDurationMs(interval) >= MIN_STOP_DURATION_MS);
}
