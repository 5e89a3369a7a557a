import { computeDistanceM } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import type { LocationSample } from '../../shared/types/sensorSample';
import {
  computeImpliedSpeedMps,
  exceedsPositionError,
  matchesDisplacement,
  type Fix,
} from './fixGeometry';
import { DRIVING_SPEED_MPS } from './thresholds';

/** Speed is derived over at least this interval. */
export const SPEED_WINDOW_MS = 4 * SECOND_MS;
/** Slow movement needs this long to exceed the position error. */
const MOVEMENT_WINDOW_MS = 15 * SECOND_MS;
/** The ratio of displacement to path length, which is low for drift. */
const MIN_STRAIGHTNESS = 0.75;
/** One short step that covers more of the displacement than this is a position jump. */
const MAX_JUMP_FRACTION = 0.75;

type ResolvedSpeed = Pick<TrackPoint, 'speedMps' | 'isSpeedDerived'>;

function hasReportedMovement(point: TrackPoint): boolean {
  return !point.isSpeedDerived && point.speedMps > 0;
}

function isClearlyMoving(history: readonly TrackPoint[], fix: Fix): boolean {
  let pathLengthM = 0;
  let longestJumpM = 0;
  for (let index = history.length - 1; index >= 0; index--) {
    const from = history[index]!;
    const to = history[index + 1] ?? fix;
    const stepM = computeDistanceM(from, to);
    pathLengthM += stepM;
    if (to.timestampMs - from.timestampMs < SPEED_WINDOW_MS) {
      longestJumpM = Math.max(longestJumpM, stepM);
    }
    if (
      fix.timestampMs - from.timestampMs >= SPEED_WINDOW_MS &&
      exceedsPositionError(from, fix)
    ) {
      const displacementM = computeDistanceM(from, fix);
      if (
        displacementM >= MIN_STRAIGHTNESS * pathLengthM &&
        longestJumpM <= MAX_JUMP_FRACTION * displacementM
      ) {
        return true;
      }
    }
  }
  return false;
}

/** Covers the first fixes after the reported speed drops out, before a window has filled. */
function extrapolateSpeedMps(previous: TrackPoint, fix: Fix): number {
  const isStillDriving =
    previous.speedMps > DRIVING_SPEED_MPS &&
    matchesDisplacement(previous.speedMps, previous, fix);
  return isStillDriving ? previous.speedMps : 0;
}

function deriveSpeedMps(
  history: readonly TrackPoint[],
  fix: LocationSample,
): number {
  const windowStart = history
    .filter(point => fix.timestampMs - point.timestampMs >= SPEED_WINDOW_MS)
    .at(-1);
  if (windowStart) {
    return isClearlyMoving(history, fix)
      ? computeImpliedSpeedMps(windowStart, fix)
      : 0;
  }
  const previous = history.at(-1);
  return previous ? extrapolateSpeedMps(previous, fix) : 0;
}

/** The first fix of a stop is displaced from the previous one, so only `nextFix` can confirm its 0. */
function isStartOfStop(
  previous: TrackPoint,
  fix: LocationSample,
  nextFix: Fix,
): boolean {
  return (
    fix.speedMps === 0 &&
    hasReportedMovement(previous) &&
    !matchesDisplacement(previous.speedMps, fix, nextFix)
  );
}

/** Returns the reported speed, unless it is null, or 0 while the position clearly moves. */
export function resolveSpeed(
  history: readonly TrackPoint[],
  fix: LocationSample,
  nextFix: Fix | null,
): ResolvedSpeed {
  if (fix.speedMps !== null && fix.speedMps > 0) {
    return { speedMps: fix.speedMps, isSpeedDerived: false };
  }
  const previous = history.at(-1);
  if (previous && nextFix && isStartOfStop(previous, fix, nextFix)) {
    return { speedMps: 0, isSpeedDerived: false };
  }
  const speedMps = deriveSpeedMps(history, fix);
  return { speedMps, isSpeedDerived: speedMps !== fix.speedMps };
}

/** Returns the `history` argument of `resolveSpeed` for the fix that follows `point`. */
export function appendToSpeedHistory(
  history: readonly TrackPoint[],
  point: TrackPoint,
): TrackPoint[] {
  // Movement that the receiver measured is no evidence against a reported 0 that follows it.
  if (hasReportedMovement(point)) {
    return [point];
  }
  const windowStartMs = point.timestampMs - MOVEMENT_WINDOW_MS;
  return [
    ...history.filter(({ timestampMs }) => timestampMs >= windowStartMs),
    point,
  ];
}
