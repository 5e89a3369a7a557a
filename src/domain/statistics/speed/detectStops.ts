import { computeDistanceM } from '../../../../common/geo';
import { convertKmhToMps, SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import {
  getDurationMs,
  joinAdjacentIntervals,
  type TimeInterval,
} from '../timeInterval';

const STOP_SPEED_MPS = convertKmhToMps(2);
const MIN_STOP_DURATION_MS = 5 * SECOND_MS;
/** Twice the worst accepted accuracy. Over a longer step, the car moved between the fixes. */
const MAX_DRIFT_STEP_M = 100;
/** One slower fix between two stationary ones is drift, and does not split their stop. */
const MAX_DRIFT_SPEED_MPS = convertKmhToMps(5);

function isStationaryPoint(
  points: readonly TrackPoint[],
  index: number,
): boolean {
  const { speedMps } = points[index]!;
  return (
    speedMps < STOP_SPEED_MPS ||
    (speedMps < MAX_DRIFT_SPEED_MPS &&
      [points[index - 1], points[index + 1]].every(
        neighbor => neighbor && neighbor.speedMps < STOP_SPEED_MPS,
      ))
  );
}

/** Returns true if the car stood still from `points[index - 1]` to `points[index]`. */
export function isStationaryStep(
  points: readonly TrackPoint[],
  index: number,
): boolean {
  return (
    isStationaryPoint(points, index) &&
    isStationaryPoint(points, index - 1) &&
    computeDistanceM(points[index - 1]!, points[index]!) <= MAX_DRIFT_STEP_M
  );
}

/** iOS delivers no fixes while the position is unchanged, so the fixes around a stop can be moving. */
function isStationaryPause(from: TrackPoint, to: TrackPoint): boolean {
  const durationMs = to.timestampMs - from.timestampMs;
  return (
    durationMs >= MIN_STOP_DURATION_MS &&
    computeDistanceM(from, to) < (STOP_SPEED_MPS * durationMs) / SECOND_MS
  );
}

/** Returns the intervals in which speed stays below 2 km/h for at least 5 s. */
export function detectStops(points: readonly TrackPoint[]): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1]!;
    const to = points[index]!;
    if (isStationaryStep(points, index) || isStationaryPause(from, to)) {
      intervals.push({ startMs: from.timestampMs, endMs: to.timestampMs });
    }
  }
  return joinAdjacentIntervals(intervals).filter(
    interval => getDurationMs(interval) >= MIN_STOP_DURATION_MS,
  );
}
