import { computeDistanceM } from '../../../common/geo';
import type { TrackPoint } from '../../shared/types/drive';
import { getElapsedS, getPositionErrorM } from './fixGeometry';
import { getArrivalSpeedMps, getJumpToleranceM, type FixRun } from './fixRuns';
import { NO_FIX_TIMEOUT_MS } from './thresholds';

/** Between two points, a car can exceed the higher of their speeds by this share of the lower. */
const SPEED_TOLERANCE = 0.3;
const MIN_JUMP_PENALTY = 0.5;
// The unexplained distance that adds 1 to the penalty grows with position error and elapsed time.
const PENALTY_UNIT_M = 120;
const PENALTY_UNIT_ERROR_FACTOR = 3;
const SPEED_UNCERTAINTY_MPS2 = 0.06;
const MAX_SPEED_UNCERTAINTY_MPS = 8;

/** Returns a value up to 0 if the speed that `selectSpeed` chooses explains the distance. */
function computeUnexplainedM(
  from: TrackPoint,
  to: TrackPoint,
  selectSpeed: (fromMps: number, toMps: number) => number,
): number {
  const arrivalSpeedMps = getArrivalSpeedMps(from, to);
  const speedMps =
    selectSpeed(from.speedMps, arrivalSpeedMps) +
    SPEED_TOLERANCE * Math.min(from.speedMps, arrivalSpeedMps);
  return (
    computeDistanceM(from, to) -
    getJumpToleranceM(from, to) -
    speedMps * getElapsedS(from, to)
  );
}

/** In a tunnel, some phones repeat the last position and then jump to the exit. */
function followsFrozenPosition(
  { lastMovingPoint }: FixRun,
  point: TrackPoint,
): boolean {
  return (
    lastMovingPoint !== null &&
    computeUnexplainedM(lastMovingPoint, point, Math.min) <= 0
  );
}

/** Returns 0 if the speeds explain the step between the runs. The unit is that of `scoreRuns`. */
export function computeJumpPenalty(previousRun: FixRun, run: FixRun): number {
  const from = previousRun.lastPoint;
  const to = run.firstPoint;
  const unexplainedM = computeUnexplainedM(from, to, Math.max);
  if (
    unexplainedM <= 0 ||
    followsFrozenPosition(previousRun, to) ||
    // A phone that was switched off can have been carried anywhere.
    to.timestampMs - from.timestampMs >= NO_FIX_TIMEOUT_MS
  ) {
    return 0;
  }
  const elapsedS = getElapsedS(from, to);
  const penaltyUnitM =
    PENALTY_UNIT_M +
    PENALTY_UNIT_ERROR_FACTOR *
      (getPositionErrorM(from) + getPositionErrorM(to)) +
    elapsedS *
      Math.min(MAX_SPEED_UNCERTAINTY_MPS, SPEED_UNCERTAINTY_MPS2 * elapsedS);
  return MIN_JUMP_PENALTY + unexplainedM / penaltyUnitM;
}
