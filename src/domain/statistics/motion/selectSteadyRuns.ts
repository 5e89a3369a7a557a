import { RADIANS_PER_DEGREE } from '../../../../common/geo';
import { selectRuns } from '../splitRuns';
import {
  addScaledVector,
  computeCrossProduct,
  computeMagnitude,
  normalizeVector,
} from '../vector3';
import type { MotionFrame } from './computeMotionFrames';

// A car stays within these limits, so a frame that exceeds one shows the phone being handled.
const MAX_ROTATION_RATE_RAD_S = 1;
const MAX_ROTATION_DEVIATION_RAD_S = 0.5;
const MAX_TILT_RATE_RAD_S = 5 * RADIANS_PER_DEGREE;
const MAX_MISSING_ACCELERATION_MPS2 = 2;

/** In a hard turn the specific force leans by up to 30°, so this part of the yaw reads as tilt. */
const MAX_TILT_PER_YAW = Math.tan(30 * RADIANS_PER_DEGREE);

function isShaken({ rotationRmsRadS, rotationRateRadS }: MotionFrame): boolean {
  return (
    rotationRmsRadS > MAX_ROTATION_RATE_RAD_S ||
    rotationRmsRadS ** 2 - computeMagnitude(rotationRateRadS) ** 2 >
      MAX_ROTATION_DEVIATION_RAD_S ** 2
  );
}

function isTilting(frame: MotionFrame): boolean {
  const tiltRateRadS = computeMagnitude(
    computeCrossProduct(
      frame.rotationRateRadS,
      normalizeVector(frame.specificForceMps2),
    ),
  );
  return (
    tiltRateRadS >
    MAX_TILT_RATE_RAD_S + MAX_TILT_PER_YAW * Math.abs(frame.yawRateRadS)
  );
}

/** Returns true if the yaw rate changed without the centripetal acceleration of a turning car. */
function isSpinning(frame: MotionFrame, previous: MotionFrame): boolean {
  const expectedChangeMps2 = Math.abs(
    frame.expectedLateralMps2 - previous.expectedLateralMps2,
  );
  const measuredChangeMps2 = computeMagnitude(
    addScaledVector(frame.specificForceMps2, previous.specificForceMps2, -1),
  );
  return (
    expectedChangeMps2 - measuredChangeMps2 > MAX_MISSING_ACCELERATION_MPS2
  );
}

/**
 * Returns the runs of consecutive `frames` in which the phone is at rest relative to the car.
 * The frame on each side of a handled one is excluded too.
 */
export function selectSteadyRuns(
  frames: readonly MotionFrame[],
): MotionFrame[][] {
  const handledFlags = frames.map(
    (frame, index) =>
      isShaken(frame) ||
      isTilting(frame) ||
      isSpinning(frame, frames[index - 1] ?? frame),
  );
  return selectRuns(
    frames,
    (_, index) =>
      !(
        handledFlags[index - 1] ||
        handledFlags[index] ||
        handledFlags[index + 1]
      ),
  );
}
