import { RADIANS_PER_DEGREE } from '../../common/geo';
import { convertKmhToMps } from '../../common/units';

/** A part of a drive with constant acceleration, curvature and grade. */
export interface Leg {
  durationS: number;
  startSpeedMps: number;
  endSpeedMps: number;
  /** Positive to the right. */
  curvatureRadPerM: number;
  gradePct: number;
  /** A sideways displacement with sinusoidal acceleration. Positive to the right. */
  lateralShiftM: number;
  hasFixes: boolean;
}

export const LANE_CHANGE_DURATION_S = 3.6;
export const LANE_WIDTH_M = 3.5;

export function createLeg(
  durationS: number,
  startSpeedMps: number,
  endSpeedMps = startSpeedMps,
): Leg {
  return {
    durationS,
    startSpeedMps,
    endSpeedMps,
    curvatureRadPerM: 0,
    gradePct: 0,
    lateralShiftM: 0,
    hasFixes: true,
  };
}

export function driveStraight(options: {
  distanceM: number;
  speedKmh: number;
  gradePct?: number;
}): Leg {
  const { distanceM, speedKmh, gradePct = 0 } = options;
  const speedMps = convertKmhToMps(speedKmh);
  return { ...createLeg(distanceM / speedMps, speedMps), gradePct };
}

/** A positive `angleDeg` turns right. */
export function driveCurve(options: {
  angleDeg: number;
  speedKmh?: number;
  durationS?: number;
}): Leg {
  const { angleDeg, speedKmh = 20, durationS = 5 } = options;
  const speedMps = convertKmhToMps(speedKmh);
  const curvatureRadPerM =
    (angleDeg * RADIANS_PER_DEGREE) / (speedMps * durationS);
  return { ...createLeg(durationS, speedMps), curvatureRadPerM };
}

export function standStill({ durationS }: { durationS: number }): Leg {
  return createLeg(durationS, 0);
}

export function changeSpeed(options: {
  fromKmh: number;
  toKmh: number;
  durationS: number;
}): Leg {
  return createLeg(
    options.durationS,
    convertKmhToMps(options.fromKmh),
    convertKmhToMps(options.toKmh),
  );
}

/** The peak lateral acceleration is 2π × `lateralShiftM` / `durationS`², by default 1.7 m/s². */
export function changeLane(options: {
  speedKmh: number;
  lateralShiftM?: number;
  durationS?: number;
}): Leg {
  const {
    speedKmh,
    lateralShiftM = LANE_WIDTH_M,
    durationS = LANE_CHANGE_DURATION_S,
  } = options;
  return { ...createLeg(durationS, convertKmhToMps(speedKmh)), lateralShiftM };
}

/** Removes the fixes between the start and the end of `leg`, as a tunnel does. */
export function omitFixes(leg: Leg): Leg {
  return { ...leg, hasFixes: false };
}
