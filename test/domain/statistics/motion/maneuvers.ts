import type { BuildDriveOptions } from '../../../../dev/simulation/buildDrive';
import {
  changeLane,
  createLeg,
  type Leg,
} from '../../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../../dev/simulation/phonePose';
import { analyzeLegs } from '../analyzeLegs';

export const SPEED_MPS = 20;
export const SPEED_KMH = 72;
export const START = createLeg(10, 0, SPEED_MPS);
export const CRUISE = createLeg(10, SPEED_MPS);
export const LANE_CHANGE = changeLane({ speedKmh: SPEED_KMH, durationS: 4 });

/** Decelerates, then regains the cruising speed in 8 s. */
export function createBrakeLegs(
  decelerationMps2: number,
  durationS: number,
): Leg[] {
  const lowSpeedMps = SPEED_MPS - decelerationMps2 * durationS;
  return [
    createLeg(durationS, SPEED_MPS, lowSpeedMps),
    createLeg(8, lowSpeedMps, SPEED_MPS),
  ];
}

/** The first of `legs` starts 20 s into the drive. Gravity lags by default, as on Android. */
export function analyzeManeuver(
  legs: readonly Leg[],
  options: BuildDriveOptions = {},
) {
  return analyzeLegs([START, CRUISE, ...legs, CRUISE], {
    phoneOrientation: PHONE_ORIENTATIONS.upright,
    hasLaggingGravity: true,
    ...options,
  });
}

/** 44 s with a hard brake, a gentle brake that only the speed rule counts, and a lane change. */
export const STAGE_LEGS = [
  ...createBrakeLegs(3.5, 2),
  ...createBrakeLegs(1.8, 2),
  CRUISE,
  LANE_CHANGE,
  CRUISE,
];
export const TWO_STAGE_LEGS = [...STAGE_LEGS, ...STAGE_LEGS];
export const TWO_STAGE_COUNTS = { brakes: 2, laneChanges: 2 };
