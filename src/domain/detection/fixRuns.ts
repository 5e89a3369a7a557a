// A run is a sequence of points without a jump or a pause, so it is true or false as a whole.
import { computeDistanceM } from '../../../common/geo';
import type { TrackPoint } from '../../shared/types/drive';
import { getElapsedS, getPositionErrorM } from './fixGeometry';
import { STATIONARY_SPEED_MPS } from './thresholds';

const MIN_PAUSE_S = 3;
/** A pause is this many times longer than the usual interval between points. */
const PAUSE_INTERVAL_FACTOR = 3;
/** The usual interval grows by at most this factor per point, so a few pauses do not raise it. */
const MAX_INTERVAL_GROWTH = 1.5;
/** Fixes often err by this much more than their stated accuracy. */
const POSITION_TOLERANCE_M = 50;
/** How much each second between two points can add to the mean speed between them. */
const MAX_MEAN_SPEED_GAIN_MPS2 = 0.4;
const MAX_DERIVED_SPEED_GAIN_MPS = 10;
/** The speed of a run's first point is taken to last this long. */
const FIRST_POINT_DURATION_S = 2;

export interface FixRun {
  firstPoint: TrackPoint;
  lastPoint: TrackPoint;
  lastMovingPoint: TrackPoint | null;
  /** The distance that both the speeds and the displacements show. */
  movingDistanceM: number;
  /** The time with a reported speed below STATIONARY_SPEED_MPS. */
  stationaryS: number;
  lowestErrorM: number;
  /** Continues from the previous run. */
  usualIntervalS: number;
}

/** Returns the distance between two points that needs no movement to explain it. */
export function getJumpToleranceM(from: TrackPoint, to: TrackPoint): number {
  return POSITION_TOLERANCE_M + getPositionErrorM(from) + getPositionErrorM(to);
}

/**
 * Returns the speed of `to` as evidence for the step from `from`. A speed that was derived from
 * that step would explain any jump, so it counts only in a track without reported speeds.
 */
export function getArrivalSpeedMps(from: TrackPoint, to: TrackPoint): number {
  if (!to.isSpeedDerived) {
    return to.speedMps;
  }
  const reachableSpeedMps =
    from.speedMps +
    Math.min(
      MAX_DERIVED_SPEED_GAIN_MPS,
      MAX_MEAN_SPEED_GAIN_MPS2 * getElapsedS(from, to),
    );
  return from.isSpeedDerived ? Math.min(to.speedMps, reachableSpeedMps) : 0;
}

/** Returns the longest step from `from` to `to` that continues a run. */
function computeMaxStepM(
  from: TrackPoint,
  to: TrackPoint,
  usualIntervalS: number,
): number {
  const intervalS = getElapsedS(from, to);
  const isPause =
    intervalS > Math.max(MIN_PAUSE_S, PAUSE_INTERVAL_FACTOR * usualIntervalS);
  const maxSpeedMps =
    Math.max(from.speedMps, getArrivalSpeedMps(from, to)) +
    MAX_MEAN_SPEED_GAIN_MPS2 * intervalS;
  return getJumpToleranceM(from, to) + (isPause ? 0 : maxSpeedMps * intervalS);
}

function isStationary(point: TrackPoint): boolean {
  return !point.isSpeedDerived && point.speedMps < STATIONARY_SPEED_MPS;
}

function createRun(point: TrackPoint, usualIntervalS: number): FixRun {
  return {
    firstPoint: point,
    lastPoint: point,
    lastMovingPoint: null,
    movingDistanceM: point.speedMps * FIRST_POINT_DURATION_S,
    stationaryS: isStationary(point) ? FIRST_POINT_DURATION_S : 0,
    lowestErrorM: getPositionErrorM(point),
    usualIntervalS,
  };
}

function extendOrCreateRun(run: FixRun, point: TrackPoint): FixRun {
  const intervalS = getElapsedS(run.lastPoint, point);
  const stepM = computeDistanceM(run.lastPoint, point);
  const usualIntervalS = Math.min(
    intervalS,
    MAX_INTERVAL_GROWTH * run.usualIntervalS,
  );
  if (stepM > computeMaxStepM(run.lastPoint, point, usualIntervalS)) {
    return createRun(point, usualIntervalS);
  }
  const movedM = Math.min(stepM, point.speedMps * intervalS);
  const isMoving = movedM >= STATIONARY_SPEED_MPS * intervalS;
  return {
    firstPoint: run.firstPoint,
    lastPoint: point,
    lastMovingPoint: isMoving ? point : run.lastMovingPoint,
    movingDistanceM: run.movingDistanceM + (isMoving ? movedM : 0),
    stationaryS: run.stationaryS + (isStationary(point) ? intervalS : 0),
    lowestErrorM: Math.min(run.lowestErrorM, getPositionErrorM(point)),
    usualIntervalS,
  };
}

/**
 * Extends the last of `runs` by `point`, or appends a new run, and returns that run. It changes
 * the array but none of its elements. `point` must be later than all points of `runs`.
 * `expectedIntervalS` is the initial `usualIntervalS` of the first run.
 */
export function addPointToRuns(
  runs: FixRun[],
  point: TrackPoint,
  expectedIntervalS: number,
): FixRun {
  const lastRun = runs[runs.length - 1];
  const run = lastRun
    ? extendOrCreateRun(lastRun, point)
    : createRun(point, expectedIntervalS);
  if (run.firstPoint !== point) {
    runs.pop();
  }
  runs.push(run);
  return run;
}
