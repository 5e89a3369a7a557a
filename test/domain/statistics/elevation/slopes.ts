import { driveStraight } from '../../../../dev/simulation/legs';
import type { TrackPoint } from '../../../../src/shared/types/drive';

/** At 36 km/h, fixes are 10 m apart. Drives start at an altitude of 30 m. */
export function driveSlope(distanceM: number, gradePct: number) {
  return driveStraight({ distanceM, speedKmh: 36, gradePct });
}

export function addAltitudeError(getErrorM: (index: number) => number) {
  return {
    overridePoint: (point: TrackPoint, index: number) => ({
      altitudeM: point.altitudeM! + getErrorM(index),
    }),
  };
}

export const FLAT = driveSlope(1000, 0);
export const HILL_LEGS = [
  FLAT,
  driveSlope(2000, 5),
  FLAT,
  driveSlope(500, -8),
  FLAT,
];
