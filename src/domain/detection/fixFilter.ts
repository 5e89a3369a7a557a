// A fix is held as a candidate until a later fix is reachable from it. An outlier therefore never
// becomes the reference against which good fixes would be rejected. Two consistent fixes after a
// jump pass too: only `selectTrueRuns` can tell which side of the jump is false.
import { computeDistanceM } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import type { LocationSample } from '../../shared/types/sensorSample';
import { computeImpliedSpeedMps, type Fix } from './fixGeometry';
import { appendToSpeedHistory, resolveSpeed } from './resolveSpeed';
import { MAX_ACCURACY_M, MAX_IMPLIED_SPEED_MPS } from './thresholds';

const MAX_CANDIDATE_COUNT = 3;
const MIN_CANDIDATE_TIMEOUT_MS = 5 * SECOND_MS;

export interface FixFilter {
  /** Recent accepted points, oldest first. */
  history: TrackPoint[];
  candidates: LocationSample[];
  /** The latest fix, if it is not reachable from the last accepted point. */
  jumpCandidate: LocationSample | null;
}

export function createFixFilter(): FixFilter {
  return { history: [], candidates: [], jumpCandidate: null };
}

function isUsable(fix: LocationSample): boolean {
  return (
    (fix.accuracyM === null ||
      (fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M)) &&
    (fix.latitude !== 0 || fix.longitude !== 0)
  );
}

function isReachable(from: Fix, to: Fix): boolean {
  return (
    to.timestampMs > from.timestampMs &&
    computeImpliedSpeedMps(from, to) <= MAX_IMPLIED_SPEED_MPS
  );
}

function acceptCandidate(
  filter: FixFilter,
  fix: LocationSample,
  nextFix: Fix | null,
): TrackPoint {
  const { speedMps, isSpeedDerived } = resolveSpeed(
    filter.history,
    fix,
    nextFix,
  );
  const point: TrackPoint = {
    timestampMs: fix.timestampMs,
    latitude: fix.latitude,
    longitude: fix.longitude,
    altitudeM: fix.altitudeM,
    speedMps,
    isSpeedDerived,
    headingDeg: fix.headingDeg,
    accuracyM: fix.accuracyM,
  };
  filter.history = appendToSpeedHistory(filter.history, point);
  filter.candidates = [];
  filter.jumpCandidate = null;
  return point;
}

/** Returns the candidate on the shortest path from the last accepted point to `fix`. */
function findPredecessor(
  filter: FixFilter,
  fix: LocationSample,
): LocationSample | undefined {
  const origin = filter.history.at(-1) ?? fix;
  const computePathLengthM = (candidate: LocationSample) =>
    computeDistanceM(origin, candidate) + computeDistanceM(candidate, fix);
  return filter.candidates
    .filter(candidate => isReachable(candidate, fix))
    .sort((a, b) => computePathLengthM(a) - computePathLengthM(b))[0];
}

function pushReachableFix(
  filter: FixFilter,
  fix: LocationSample,
): TrackPoint[] {
  const predecessor = findPredecessor(filter, fix);
  const points = predecessor ? [acceptCandidate(filter, predecessor, fix)] : [];
  filter.candidates = [...filter.candidates, fix].slice(-MAX_CANDIDATE_COUNT);
  filter.jumpCandidate = null;
  return points;
}

function pushUnreachableFix(
  filter: FixFilter,
  fix: LocationSample,
): TrackPoint[] {
  const {
    candidates: [candidate],
    jumpCandidate,
  } = filter;
  if (!jumpCandidate || !isReachable(jumpCandidate, fix)) {
    filter.jumpCandidate = fix;
    return [];
  }
  const pointsBeforeJump =
    candidate && candidate.timestampMs < jumpCandidate.timestampMs
      ? [acceptCandidate(filter, candidate, null)]
      : [];
  // No speed is derived across the jump.
  filter.history = [];
  filter.candidates = [jumpCandidate];
  return [...pointsBeforeJump, ...pushReachableFix(filter, fix)];
}

/** Adds `fix` to `filter`, and returns the earlier fixes that it confirms, oldest first. */
export function pushFix(filter: FixFilter, fix: LocationSample): TrackPoint[] {
  const lastPoint = filter.history.at(-1);
  if (
    !isUsable(fix) ||
    (lastPoint && fix.timestampMs <= lastPoint.timestampMs)
  ) {
    return [];
  }
  return lastPoint && !isReachable(lastPoint, fix)
    ? pushUnreachableFix(filter, fix)
    : pushReachableFix(filter, fix);
}

/**
 * Returns the last fix before a pause in the fixes. The timeout grows with the candidate's
 * possible position error, so that fixes after `timeMs` are still reachable from it.
 */
export function flushFix(filter: FixFilter, timeMs: number): TrackPoint | null {
  const lastPoint = filter.history.at(-1);
  const candidate =
    lastPoint &&
    filter.candidates.find(
      ({ timestampMs }) =>
        timeMs - timestampMs >=
        Math.max(MIN_CANDIDATE_TIMEOUT_MS, timestampMs - lastPoint.timestampMs),
    );
  return candidate ? acceptCandidate(filter, candidate, null) : null;
}
