import { computeDistanceM, type Coordinate } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import { PARKING_RADIUS_M } from './thresholds';

/** Assumed for a fix without `accuracyM`. */
const DEFAULT_ACCURACY_M = 5;

export type Fix = Coordinate & Pick<TrackPoint, 'timestampMs' | 'accuracyM'>;

export function getElapsedS(from: Fix, to: Fix): number {
  return (to.timestampMs - from.timestampMs) / SECOND_MS;
}

export function computeImpliedSpeedMps(from: Fix, to: Fix): number {
  return computeDistanceM(from, to) / getElapsedS(from, to);
}

/** Returns true if the position moved at least half as far as `speedMps` implies. */
export function matchesDisplacement(
  speedMps: number,
  from: Fix,
  to: Fix,
): boolean {
  return computeImpliedSpeedMps(from, to) >= speedMps / 2;
}

export function getPositionErrorM(fix: Fix): number {
  return fix.accuracyM ?? DEFAULT_ACCURACY_M;
}

/** Returns true if the accuracy circles of the two fixes do not overlap. */
export function exceedsPositionError(from: Fix, to: Fix): boolean {
  return (
    computeDistanceM(from, to) > getPositionErrorM(from) + getPositionErrorM(to)
  );
}

export function isWithinParkingRadius(from: Fix, to: Fix): boolean {
  return computeDistanceM(from, to) <= PARKING_RADIUS_M;
}
