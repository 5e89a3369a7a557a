import { RADIANS_PER_DEGREE } from '../../common/geo';
import {
  addScaledVector,
  computeCrossProduct,
  scaleVector,
  ZERO_VECTOR,
} from '../../src/domain/statistics/vector3';
import type { Vector3 } from '../../src/shared/types/sensorSample';

const DIFFERENTIATION_STEP_S = 0.001;

/** Rotations of a phone that lies screen up with its top forward: about its z, x and z axes. */
export interface PhoneOrientation {
  yawDeg: number;
  tiltDeg: number;
  screenRotationDeg: number;
}

export const PHONE_ORIENTATIONS = {
  flat: { yawDeg: 0, tiltDeg: 0, screenRotationDeg: 0 },
  upright: { yawDeg: -15, tiltDeg: 80, screenRotationDeg: 0 },
  sideways: { yawDeg: 10, tiltDeg: 85, screenRotationDeg: 90 },
  inPocket: { yawDeg: 125, tiltDeg: 150, screenRotationDeg: -35 },
} satisfies Record<string, PhoneOrientation>;

/** The phone is picked up `elapsedS` into the drive and put down 3 s later in `orientation`. */
export interface PhoneMove {
  elapsedS: number;
  orientation: PhoneOrientation;
  /** If set, the phone is not picked up, but slides into `orientation` over this time. */
  slideDurationS?: number;
}

interface MoveProfile {
  durationS: number;
  peakTiltDeg: number;
  peakAccelerationMps2: Vector3;
}

const HANDLING_PROFILE: MoveProfile = {
  durationS: 3,
  peakTiltDeg: 50,
  peakAccelerationMps2: [3, -3.5, 2],
};

type DeviceAxes = readonly [x: Vector3, y: Vector3, z: Vector3];

/** All vectors are in vehicle axes (right, forward, up) and relative to the vehicle. */
interface PhonePose {
  axes: DeviceAxes;
  accelerationMps2: Vector3;
  rotationRateRadS: Vector3;
}

function rotateAxisPair(
  first: Vector3,
  second: Vector3,
  angleDeg: number,
): [Vector3, Vector3] {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return [
    addScaledVector(scaleVector(first, cosine), second, sine),
    addScaledVector(scaleVector(second, cosine), first, -sine),
  ];
}

function computeDeviceAxes(orientation: PhoneOrientation): DeviceAxes {
  const [yawedX, yawedY] = rotateAxisPair(
    [1, 0, 0],
    [0, 1, 0],
    orientation.yawDeg,
  );
  const [tiltedY, z] = rotateAxisPair(yawedY, [0, 0, 1], orientation.tiltDeg);
  const [x, y] = rotateAxisPair(yawedX, tiltedY, orientation.screenRotationDeg);
  return [x, y, z];
}

function getMoveProfile({ slideDurationS }: PhoneMove): MoveProfile {
  return slideDurationS === undefined
    ? HANDLING_PROFILE
    : {
        durationS: slideDurationS,
        peakTiltDeg: 0,
        peakAccelerationMps2: ZERO_VECTOR,
      };
}

function computeMovingAxes(
  from: PhoneOrientation,
  to: PhoneOrientation,
  profile: MoveProfile,
  offsetS: number,
): DeviceAxes {
  const phaseRad = (Math.PI * offsetS) / profile.durationS;
  const interpolateAngle = (key: keyof PhoneOrientation) =>
    from[key] + ((to[key] - from[key]) * (1 - Math.cos(phaseRad))) / 2;
  return computeDeviceAxes({
    yawDeg: interpolateAngle('yawDeg'),
    tiltDeg:
      interpolateAngle('tiltDeg') +
      profile.peakTiltDeg * Math.sin(phaseRad) ** 2,
    screenRotationDeg: interpolateAngle('screenRotationDeg'),
  });
}

function computeMovingPose(
  from: PhoneOrientation,
  to: PhoneOrientation,
  profile: MoveProfile,
  offsetS: number,
): PhonePose {
  const axes = computeMovingAxes(from, to, profile, offsetS);
  const nextAxes = computeMovingAxes(
    from,
    to,
    profile,
    offsetS + DIFFERENTIATION_STEP_S,
  );
  return {
    axes,
    accelerationMps2: scaleVector(
      profile.peakAccelerationMps2,
      Math.sin((2 * Math.PI * offsetS) / profile.durationS),
    ),
    // Angular velocity is half the sum of each axis crossed with its derivative.
    rotationRateRadS: axes.reduce(
      (sum, axis, index) =>
        addScaledVector(
          sum,
          computeCrossProduct(axis, nextAxes[index]!),
          0.5 / DIFFERENTIATION_STEP_S,
        ),
      ZERO_VECTOR,
    ),
  };
}

/** `moves` must be in chronological order. */
export function computePhonePose(
  initialOrientation: PhoneOrientation,
  moves: readonly PhoneMove[],
  elapsedS: number,
): PhonePose {
  let orientation = initialOrientation;
  for (const move of moves.filter(
    candidate => candidate.elapsedS <= elapsedS,
  )) {
    const profile = getMoveProfile(move);
    if (elapsedS < move.elapsedS + profile.durationS) {
      return computeMovingPose(
        orientation,
        move.orientation,
        profile,
        elapsedS - move.elapsedS,
      );
    }
    orientation = move.orientation;
  }
  return {
    axes: computeDeviceAxes(orientation),
    accelerationMps2: ZERO_VECTOR,
    rotationRateRadS: ZERO_VECTOR,
  };
}
