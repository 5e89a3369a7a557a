import { convertKmhToMps } from '../../common/units';
import {
  changeSpeed,
  createLeg,
  driveCurve,
  driveStraight,
  standStill,
  type Leg,
} from '../../dev/simulation/legs';

/** Covers `distanceM` from one standstill to the next, at up to `speedKmh`, and then waits. */
export function createStopToStopLegs(options: {
  distanceM: number;
  speedKmh: number;
  accelerationMps2?: number;
  dwellS?: number;
}): Leg[] {
  const { distanceM, speedKmh, accelerationMps2 = 2, dwellS = 30 } = options;
  const speedMps = Math.min(
    convertKmhToMps(speedKmh),
    Math.sqrt(distanceM * accelerationMps2),
  );
  const accelerationS = speedMps / accelerationMps2;
  return [
    createLeg(accelerationS, 0, speedMps),
    createLeg(distanceM / speedMps - accelerationS, speedMps),
    createLeg(accelerationS, speedMps, 0),
    standStill({ durationS: dwellS }),
  ];
}

/** Includes a street corner, which excludes rail. `distanceM` separates the stops. */
export function createBusLegs({
  stopCount = 5,
  distanceM = 500,
  accelerationMps2 = 1,
  dwellS = 20,
} = {}): Leg[] {
  const speedKmh = 45;
  const street = driveStraight({ distanceM: 300, speedKmh });
  const stopLegs = createStopToStopLegs({
    distanceM,
    speedKmh,
    accelerationMps2,
    dwellS,
  });
  return [
    ...Array<Leg[]>(stopCount).fill(stopLegs).flat(),
    stopLegs[0]!,
    street,
    driveCurve({ angleDeg: 90 }),
    street,
  ];
}

const TAXI_SPEED_KMH = 25;
const TAXIWAY = driveStraight({ distanceM: 1200, speedKmh: TAXI_SPEED_KMH });

export function createTakeoffLegs(speedKmh: number): Leg[] {
  return [
    TAXIWAY,
    driveCurve({ angleDeg: 90 }),
    changeSpeed({ fromKmh: TAXI_SPEED_KMH, toKmh: speedKmh, durationS: 35 }),
  ];
}

export function createLandingLegs(speedKmh: number): Leg[] {
  return [
    changeSpeed({ fromKmh: speedKmh, toKmh: TAXI_SPEED_KMH, durationS: 35 }),
    driveCurve({ angleDeg: 90 }),
    TAXIWAY,
  ];
}
