// The least-squares forward direction is the sum of the measured accelerations weighted by the
// expected longitudinal one, plus the same accelerations rotated 90° right and weighted by the
// expected lateral one. All three are taken relative to their baseline.
import { RADIANS_PER_DEGREE } from '../../../../common/geo';
import type { Vector3 } from '../../../shared/types/sensorSample';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  computeMagnitude,
  normalizeVector,
  scaleVector,
  ZERO_VECTOR,
} from '../vector3';
import type { BaselinedFrame } from './addBaselines';

/** In (m/s²)², summed over frames. The gentlest lane change that counts exceeds it. */
const MIN_EXPLAINED_ENERGY = 1;
/** The ratio of the explained energy to the residual energy per frame. */
const MIN_SIGNAL_TO_NOISE_RATIO = 15;
const MIN_ROTATION_DEG = 25;
/**
 * The magnitude of `forwardSum` in (m/s²)² on each side of a rotation: a start to 30 km/h.
 * Reversing out of a parking space stays below it.
 */
const MIN_ROTATION_FORWARD_SUM = 10;

const MAX_ROTATION_COSINE = Math.cos(MIN_ROTATION_DEG * RADIANS_PER_DEGREE);

export interface CalibratedRun {
  frames: readonly BaselinedFrame[];
  /** The car's forward direction in device axes. */
  forwardAxis: Vector3;
}

/** The sums of a least-squares fit over `frameCount` frames. */
interface AxisFit {
  forwardSum: Vector3;
  measuredEnergy: number;
  expectedEnergy: number;
  frameCount: number;
}

const EMPTY_FIT: AxisFit = {
  forwardSum: ZERO_VECTOR,
  measuredEnergy: 0,
  expectedEnergy: 0,
  frameCount: 0,
};

function fitFrame({ frame, baseline }: BaselinedFrame): AxisFit {
  const longitudinalMps2 =
    frame.expectedLongitudinalMps2 - baseline.expectedLongitudinalMps2;
  const lateralMps2 = frame.expectedLateralMps2 - baseline.expectedLateralMps2;
  const rotatedRight = computeCrossProduct(
    frame.specificForceMps2,
    baseline.up,
  );
  const horizontal = computeCrossProduct(baseline.up, rotatedRight);
  return {
    forwardSum: addScaledVector(
      scaleVector(horizontal, longitudinalMps2),
      rotatedRight,
      lateralMps2,
    ),
    measuredEnergy: computeDotProduct(horizontal, horizontal),
    expectedEnergy: longitudinalMps2 ** 2 + lateralMps2 ** 2,
    frameCount: 1,
  };
}

/** Adds the frames of `other` to `fit` if `sign` is 1, and removes them if it is -1. */
function combineFits(fit: AxisFit, other: AxisFit, sign: 1 | -1): AxisFit {
  return {
    forwardSum: addScaledVector(fit.forwardSum, other.forwardSum, sign),
    measuredEnergy: fit.measuredEnergy + sign * other.measuredEnergy,
    expectedEnergy: fit.expectedEnergy + sign * other.expectedEnergy,
    frameCount: fit.frameCount + sign * other.frameCount,
  };
}

/** A few frames must agree closely with the expected acceleration, and many only loosely. */
function isSignificant(fit: AxisFit): boolean {
  const explainedEnergy =
    computeMagnitude(fit.forwardSum) ** 2 / fit.expectedEnergy;
  const residualEnergy = fit.measuredEnergy - explainedEnergy;
  return (
    explainedEnergy > MIN_EXPLAINED_ENERGY &&
    explainedEnergy * fit.frameCount >
      MIN_SIGNAL_TO_NOISE_RATIO * residualEnergy
  );
}

function isRotation(before: AxisFit, after: AxisFit): boolean {
  const beforeMagnitude = computeMagnitude(before.forwardSum);
  const afterMagnitude = computeMagnitude(after.forwardSum);
  return (
    computeDotProduct(before.forwardSum, after.forwardSum) <
      MAX_ROTATION_COSINE * beforeMagnitude * afterMagnitude &&
    Math.min(beforeMagnitude, afterMagnitude) >= MIN_ROTATION_FORWARD_SUM &&
    [before, after].every(isSignificant)
  );
}

/** Returns the frame index before and after which the forward directions disagree most, if any. */
function findRotationIndex(
  frameFits: readonly AxisFit[],
  totalFit: AxisFit,
): number | null {
  let bestIndex: number | null = null;
  let bestScore = 0;
  let before = EMPTY_FIT;
  for (const frameFit of frameFits) {
    before = combineFits(before, frameFit, 1);
    const after = combineFits(totalFit, before, -1);
    const score =
      computeMagnitude(before.forwardSum) + computeMagnitude(after.forwardSum);
    if (score > bestScore && isRotation(before, after)) {
      bestScore = score;
      bestIndex = before.frameCount;
    }
  }
  return bestIndex;
}

/**
 * Finds the forward direction for a run of steady `frames`. Splits the run where the phone rotated
 * too gently to count as handled, and omits parts that do not determine a direction.
 */
export function calibrateAxes(
  frames: readonly BaselinedFrame[],
): CalibratedRun[] {
  const frameFits = frames.map(fitFrame);
  const totalFit = frameFits.reduce(
    (sum, frameFit) => combineFits(sum, frameFit, 1),
    EMPTY_FIT,
  );
  const rotationIndex = findRotationIndex(frameFits, totalFit);
  if (rotationIndex !== null) {
    return [
      frames.slice(0, rotationIndex),
      frames.slice(rotationIndex),
    ].flatMap(calibrateAxes);
  }
  return isSignificant(totalFit)
    ? [{ frames, forwardAxis: normalizeVector(totalFit.forwardSum) }]
    : [];
}
