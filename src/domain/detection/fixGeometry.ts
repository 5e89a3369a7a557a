import { computeDistanceM, type Coordinate } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import { PARKING_RADIUS_M } from './thresholds';

/** Assumed for a fix without `accuracyM`. */
const DEFAULT_ACCURACY_M = 5;

export type Fix = Coordinate & Pick<TrackPoint, 'timestampMs' | 'accuracyM'>;

export function computeImpliedSpeedMps(from: Fix, to: Fix): number {
  const durationS = (to.timestampMs - from.timestampMs) / SECOND_MS;
  return computeDistanceM(from, to) / durationS;
}

/** Returns true if the position moved at least half as far as `speedMps` implies. */
export function matchesDisplacement(
  speedMps: number,
  from: Fix,
  to: Fix,
): boolean {
  return computeImpliedSpeedMps(from, to) >= speedMps / 2;
}

/** Returns true if the accuracy circles of the two fixes do not overlap. */
export function exceedsPositionError(from: Fix, to: Fix): boolean {
  const fromErrorM = from.accuracyM ?? DEFAULT_ACCURACY_M;
  const toErrorM = to.accuracyM ?? DEFAULT_ACCURACY_M;
  return computeDistanceM(from, to) > fromErrorM + toErrorM;
}

export function isWithinParkingRadius(from: Fix, to: Fix): boolean {
  return computeDistanceM(from, to) <= PARKING_RADIUS_M;
}
