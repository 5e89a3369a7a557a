import {
  addScaledVector,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  ZERO_VECTOR,
} from '../../src/domain/statistics/vector3';
import type {
  MotionSample,
  Vector3,
} from '../../src/shared/types/sensorSample';
import {
  computePhonePose,
  type PhoneMove,
  type PhoneOrientation,
} from './phonePose';
import { computeTimestampMs } from './simulatedDrive';
import { type PositionedLeg, sampleTrajectory } from './trajectory';

const MOTION_RATE_HZ = 10;
const GRAVITY_MPS2 = 9.81;
/** The time constant with which a Galaxy S24's gravity estimate follows an acceleration. */
const GRAVITY_LAG_S = 4;

// Vectors are in vehicle axes: right, forward, up.
const POTHOLE_ACCELERATION_MPS2: Vector3 = [4, -4, 9];
const POTHOLE_ROTATION_RATE_RAD_S: Vector3 = [0.3, 0.4, 0];
const POTHOLE_DURATION_S = 0.8;
const POTHOLE_FREQUENCY_HZ = 2;

export interface MotionOptions {
  /** Without it, the phone has no motion sensors. */
  phoneOrientation?: PhoneOrientation;
  phoneMoves?: readonly PhoneMove[];
  /** Seconds from the start of the drive. */
  potholeTimesS?: readonly number[];
  /** As on Android, `gravityMps2` absorbs a sustained acceleration from `accelerationMps2`. */
  hasLaggingGravity?: boolean;
}

/** Returns a damped oscillation in [-1, 1], `offsetS` after the impact. */
function computePotholeResponse(offsetS: number): number {
  return offsetS < 0 || offsetS > POTHOLE_DURATION_S
    ? 0
    : (1 - offsetS / POTHOLE_DURATION_S) *
        Math.sin(2 * Math.PI * POTHOLE_FREQUENCY_HZ * offsetS);
}

function computeGravityMps2(gradePct: number): Vector3 {
  return scaleVector(normalizeVector([0, gradePct, 100]), GRAVITY_MPS2);
}

/** Returns noise-free motion samples at 10 Hz in device axes. */
export function simulateMotion(
  trajectory: readonly PositionedLeg[],
  startMs: number,
  {
    phoneOrientation,
    phoneMoves = [],
    potholeTimesS = [],
    hasLaggingGravity = false,
  }: MotionOptions,
): MotionSample[] {
  if (!phoneOrientation) {
    return [];
  }
  let absorbedMps2 = ZERO_VECTOR;
  return sampleTrajectory(trajectory, MOTION_RATE_HZ).map(state => {
    const accelerationMps2 = addScaledVector(
      [state.speedMps * state.headingRateRadS, state.accelerationMps2, 0],
      absorbedMps2,
      -1,
    );
    const gravityMps2 = addScaledVector(
      computeGravityMps2(state.gradePct),
      absorbedMps2,
      1,
    );
    if (hasLaggingGravity) {
      absorbedMps2 = addScaledVector(
        absorbedMps2,
        accelerationMps2,
        1 / (GRAVITY_LAG_S * MOTION_RATE_HZ),
      );
    }
    const phone = computePhonePose(
      phoneOrientation,
      phoneMoves,
      state.elapsedS,
    );
    const potholeResponse = potholeTimesS.reduce(
      (sum, timeS) => sum + computePotholeResponse(state.elapsedS - timeS),
      0,
    );
    const convertToDeviceAxes = (vector: Vector3): Vector3 => [
      computeDotProduct(vector, phone.axes[0]),
      computeDotProduct(vector, phone.axes[1]),
      computeDotProduct(vector, phone.axes[2]),
    ];
    const combineSources = (
      vehicle: Vector3,
      hand: Vector3,
      pothole: Vector3,
    ) =>
      convertToDeviceAxes(
        addScaledVector(
          addScaledVector(vehicle, hand, 1),
          pothole,
          potholeResponse,
        ),
      );
    return {
      type: 'motion',
      timestampMs: computeTimestampMs(startMs, state.elapsedS),
      accelerationMps2: combineSources(
        accelerationMps2,
        phone.accelerationMps2,
        POTHOLE_ACCELERATION_MPS2,
      ),
      gravityMps2: convertToDeviceAxes(gravityMps2),
      rotationRateRadS: combineSources(
        [0, 0, -state.headingRateRadS],
        phone.rotationRateRadS,
        POTHOLE_ROTATION_RATE_RAD_S,
      ),
    };
  });
}
