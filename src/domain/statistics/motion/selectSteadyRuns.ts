import { RADIANS_PER_DEGREE } from '../../../../common/geo';
import { selectRuns } from '../splitRuns';
import { computeDotProduct, computeMagnitude } from '../vector3';
import type { MotionFrame } from './computeMotionFrames';

// A car stays within these limits, so a frame that exceeds one shows the phone being handled.
const MAX_ROTATION_RATE_RAD_S = 1;
const MAX_TILT_PER_FRAME_DEG = 10;
/** Applies to the centripetal acceleration that the yaw rate implies but the phone did not measure. */
const MAX_MISSING_ACCELERATION_MPS2 = 2;
/** Applies to the rotation that remains after subtracting the frame's mean yaw rate. */
const MAX_RESIDUAL_ROTATION_RAD_S = 0.5;

const MIN_TILT_COSINE = Math.cos(MAX_TILT_PER_FRAME_DEG * RADIANS_PER_DEGREE);

function isHandled(frame: MotionFrame, previousFrame: MotionFrame): boolean {
  const { rotationRmsRadS, yawRateRadS, speedMps, up, accelerationMps2 } =
    frame;
  return (
    rotationRmsRadS > MAX_ROTATION_RATE_RAD_S ||
    rotationRmsRadS ** 2 - yawRateRadS ** 2 >
      MAX_RESIDUAL_ROTATION_RAD_S ** 2 ||
    Math.abs(yawRateRadS) * speedMps - computeMagnitude(accelerationMps2) >
      MAX_MISSING_ACCELERATION_MPS2 ||
    computeDotProduct(up, previousFrame.up) < MIN_TILT_COSINE
  );
}

/**
 * Returns the runs of consecutive `frames` in which the phone is at rest relative to the car.
 * The frame on each side of a handled one is excluded too.
 */
export function selectSteadyRuns(
  frames: readonly MotionFrame[],
): MotionFrame[][] {
  const handledFlags = frames.map((frame, index) =>
    isHandled(frame, frames[index - 1] ?? frame),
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
