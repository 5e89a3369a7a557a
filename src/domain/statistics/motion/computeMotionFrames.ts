import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import type { MotionSample, Vector3 } from '../../../shared/types/sensorSample';
import { interpolateSpeedMps } from '../speed/interpolateSpeed';
import { splitRuns } from '../splitRuns';
import { getTimeInterval, type TimeInterval } from '../timeInterval';
import {
  addScaledVector,
  computeDotProduct,
  computeMeanVector,
  normalizeVector,
} from '../vector3';

const FRAME_DURATION_MS = SECOND_MS;
/** A lower sampling rate cannot resolve a 0.5 s brake press. */
const MIN_FRAME_SAMPLE_COUNT = 4;

/** One second of motion samples, with their means in device axes and the simultaneous GPS speed. */
export interface MotionFrame extends TimeInterval {
  samples: readonly MotionSample[];
  specificForceMps2: Vector3;
  rotationRateRadS: Vector3;
  /** The rotation rate about `specificForceMps2`, which is nearly vertical. Positive to the left. */
  yawRateRadS: number;
  /** The root mean square of the rotation rate's magnitude. */
  rotationRmsRadS: number;
  speedMps: number;
  /** The change in GPS speed. */
  expectedLongitudinalMps2: number;
  /** Speed × yaw rate. Positive to the left. */
  expectedLateralMps2: number;
}

/**
 * Returns the accelerometer's own reading. The system's division of it is unusable in a car:
 * Android's `gravityMps2` absorbs half of a sustained acceleration within 3 s.
 */
export function computeSpecificForceMps2(sample: MotionSample): Vector3 {
  return addScaledVector(sample.accelerationMps2, sample.gravityMps2, 1);
}

/** Returns null if `samples` are too few, in a gap or outside the track. */
function createFrame(
  samples: readonly MotionSample[],
  trackPoints: readonly TrackPoint[],
): MotionFrame | null {
  const { startMs, endMs } = getTimeInterval(samples);
  const startSpeedMps = interpolateSpeedMps(trackPoints, startMs);
  const endSpeedMps = interpolateSpeedMps(trackPoints, endMs);
  const isSampled = samples.length >= MIN_FRAME_SAMPLE_COUNT && endMs > startMs;
  if (!isSampled || startSpeedMps === null || endSpeedMps === null) {
    return null;
  }

  const specificForceMps2 = computeMeanVector(
    samples.map(computeSpecificForceMps2),
  );
  const rotationRates = samples.map(sample => sample.rotationRateRadS);
  const rotationRateRadS = computeMeanVector(rotationRates);
  const squaredRotationSum = rotationRates.reduce(
    (sum, rate) => sum + computeDotProduct(rate, rate),
    0,
  );
  const speedMps = (startSpeedMps + endSpeedMps) / 2;
  const yawRateRadS = computeDotProduct(
    rotationRateRadS,
    normalizeVector(specificForceMps2),
  );
  return {
    startMs,
    endMs,
    samples,
    specificForceMps2,
    rotationRateRadS,
    yawRateRadS,
    rotationRmsRadS: Math.sqrt(squaredRotationSum / samples.length),
    speedMps,
    expectedLongitudinalMps2:
      ((endSpeedMps - startSpeedMps) * SECOND_MS) / (endMs - startMs),
    expectedLateralMps2: speedMps * yawRateRadS,
  };
}

function getFrameIndex(sample: MotionSample): number {
  return Math.floor(sample.timestampMs / FRAME_DURATION_MS);
}

/** Groups time-ordered `samples` into frames, omitting those in a gap or outside the track. */
export function computeMotionFrames(
  samples: readonly MotionSample[],
  trackPoints: readonly TrackPoint[],
): MotionFrame[] {
  return splitRuns(
    samples,
    (previous, next) => getFrameIndex(previous) !== getFrameIndex(next),
  )
    .map(frameSamples => createFrame(frameSamples, trackPoints))
    .filter(frame => frame !== null);
}

export function isSamplingInterrupted(
  previous: MotionFrame,
  next: MotionFrame,
): boolean {
  return next.startMs - previous.endMs > FRAME_DURATION_MS;
}
