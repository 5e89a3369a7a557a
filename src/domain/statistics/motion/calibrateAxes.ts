// The expected forward acceleration is the change in GPS speed, and the expected leftward one is
// speed × yaw rate. The least-squares forward direction is the sum of the measured accelerations
// weighted by the first, plus the same accelerations rotated 90° right and weighted by the second.
import { RADIANS_PER_DEGREE } from '../../../../common/geo';
import type { Vector3 } from '../../../shared/types/sensorSample';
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
/** The magnitude of `forwardSum` in (m/s²)² that determines a direction: a start to 30 km/h. */
const MIN_FORWARD_SUM = 10;
const MIN_ROTATION_DEG = 25;

export interface CalibratedRun {
  frames: readonly MotionFrame[];
  /** The car's forward direction in device axes. */
  forwardAxis: Vector3;
}

function accumulateFrames(frames: readonly MotionFrame[]) {
  let forwardSum = ZERO_VECTOR;
  let measuredEnergy = 0;
  let expectedEnergy = 0;
  const prefixSums = frames.map(
    ({ accelerationMps2, up, gpsAccelerationMps2, speedMps, yawRateRadS }) => {
      const expectedLeftMps2 = speedMps * yawRateRadS;
      const rotatedRight = computeCrossProduct(accelerationMps2, up);
      const horizontal = computeCrossProduct(up, rotatedRight);
      forwardSum = addScaledVector(forwardSum, horizontal, gpsAccelerationMps2);
      forwardSum = addScaledVector(forwardSum, rotatedRight, expectedLeftMps2);
      measuredEnergy += computeDotProduct(horizontal, horizontal);
      expectedEnergy += gpsAccelerationMps2 ** 2 + expectedLeftMps2 ** 2;
      return forwardSum;
    },
  );
  const isCorrelated =
    computeMagnitude(forwardSum) >
    MIN_CORRELATION * Math.sqrt(measuredEnergy * expectedEnergy);
  return { prefixSums, forwardSum, isCorrelated };
}

/** Returns the frame index before and after which the forward directions disagree most, if any. */
function findRotationIndex(
  prefixSums: readonly Vector3[],
  forwardSum: Vector3,
): number | null {
  const maxCosine = Math.cos(MIN_ROTATION_DEG * RADIANS_PER_DEGREE);
  let bestIndex: number | null = null;
  let bestScore = 0;
  prefixSums.forEach((before, index) => {
    const after = addScaledVector(forwardSum, before, -1);
    const beforeMagnitude = computeMagnitude(before);
    const afterMagnitude = computeMagnitude(after);
    if (
      computeDotProduct(before, after) <
        maxCosine * beforeMagnitude * afterMagnitude &&
      Math.min(beforeMagnitude, afterMagnitude) >= MIN_FORWARD_SUM &&
      beforeMagnitude + afterMagnitude > bestScore
    ) {
      bestScore = beforeMagnitude + afterMagnitude;
      bestIndex = index + 1;
    }
  });
  return bestIndex;
}

/**
 * Finds the forward direction for a run of steady `frames`. Splits the run where the phone rotated
 * too gently to count as handled, and omits parts that do not determine a direction.
 */
export function calibrateAxes(frames: readonly MotionFrame[]): CalibratedRun[] {
  const { prefixSums, forwardSum, isCorrelated } = accumulateFrames(frames);
  const rotationIndex = findRotationIndex(prefixSums, forwardSum);
  if (rotationIndex !== null) {
    return [
      frames.slice(0, rotationIndex),
      frames.slice(rotationIndex),
    ].flatMap(calibrateAxes);
  }
  return isCorrelated
    ? [{ frames, forwardAxis: normalizeVector(forwardSum) }]
    : [];
}
