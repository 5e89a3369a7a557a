import type { Vector3 } from '../../../../shared/types/sensorSample';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  computeMagnitude,
  normalizeVector,
  ZERO_VECTOR,
} from '../vector3';
import type { MotionFrame } from './computeMotionFrames';

/** Below this correlation, the measured acceleration does not come from the car's movement. */
const MIN_CORRELATION = 0.2;

/**
 * Returns the car's forward direction in device axes, or null if `frames` do not determine it.
 *
 * The expected forward acceleration is the change in GPS speed, and the expected leftward one is
 * speed × yaw rate. The least-squares direction is the sum of the measured accelerations weighted
 * by the first, plus the same accelerations rotated 90° to the right and weighted by the second.
 */
export function estimateForwardAxis(
  frames: readonly MotionFrame[],
): Vector3 | null {
  let weightedSum = ZERO_VECTOR;
  let measuredEnergy = 0;
  let expectedEnergy = 0;
  for (const frame of frames) {
    const expectedLeftMps2 = frame.speedMps * frame.yawRateRadS;
    const rotatedRight = computeCrossProduct(frame.accelerationMps2, frame.up);
    const horizontal = computeCrossProduct(frame.up, rotatedRight);
    weightedSum = addScaledVector(
      weightedSum,
      horizontal,
      frame.gpsAccelerationMps2,
    );
    weightedSum = addScaledVector(weightedSum, rotatedRight, expectedLeftMps2);
    measuredEnergy += computeDotProduct(horizontal, horizontal);
    expectedEnergy += frame.gpsAccelerationMps2 ** 2 + expectedLeftMps2 ** 2;
  }
  const minMagnitude =
    MIN_CORRELATION * Math.sqrt(measuredEnergy * expectedEnergy);
  return computeMagnitude(weightedSum) > minMagnitude
    ? normalizeVector(weightedSum)
    : null;
}
