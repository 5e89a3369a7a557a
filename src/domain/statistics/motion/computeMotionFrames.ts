import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import type { MotionSample, Vector3 } from '../../../shared/types/sensorSample';
import { createSpeedInterpolator } from '../speed/createSpeedInterpolator';
import type { TimeInterval } from '../timeInterval';
import { computeDotProduct, normalizeVector } from '../vector3';

const FRAME_DURATION_MS = SECOND_MS;
/** A lower sampling rate cannot resolve a 0.5 s brake press. */
const MIN_FRAME_SAMPLE_COUNT = 4;

/** One second of motion samples, with their means in device axes and the simultaneous GPS speed. */
export interface MotionFrame extends TimeInterval {
  samples: readonly MotionSample[];
  /** The unit vector that points away from the ground. */
  up: Vector3;
  accelerationMps2: Vector3;
  /** Positive to the left. */
  yawRateRadS: number;
  /** The root mean square of the rotation rate's magnitude. */
  rotationRmsRadS: number;
  speedMps: number;
  gpsAccelerationMps2: number;
}

function createFrame(
  samples: readonly MotionSample[],
  startSpeedMps: number,
  endSpeedMps: number,
): MotionFrame {
  // Scalar sums avoid allocating 3 vectors for each of 36,000 samples an hour.
  let accelerationX = 0;
  let accelerationY = 0;
  let accelerationZ = 0;
  let rotationX = 0;
  let rotationY = 0;
  let rotationZ = 0;
  let squaredRotation = 0;
  const count = samples.length;
  for (let index = 0; index < count; index++) {
    const { accelerationMps2, rotationRateRadS } = samples[index]!;
    const x = rotationRateRadS[0];
    const y = rotationRateRadS[1];
    const z = rotationRateRadS[2];
    accelerationX += accelerationMps2[0];
    accelerationY += accelerationMps2[1];
    accelerationZ += accelerationMps2[2];
    rotationX += x;
    rotationY += y;
    rotationZ += z;
    squaredRotation += x * x + y * y + z * z;
  }
  // The system has already low-pass filtered gravity, so one sample represents the frame.
  const up = normalizeVector(samples[Math.floor(count / 2)]!.gravityMps2);
  const startMs = samples[0]!.timestampMs;
  const endMs = samples[count - 1]!.timestampMs;
  return {
    startMs,
    endMs,
    samples,
    up,
    accelerationMps2: [
      accelerationX / count,
      accelerationY / count,
      accelerationZ / count,
    ],
    yawRateRadS:
      computeDotProduct([rotationX, rotationY, rotationZ], up) / count,
    rotationRmsRadS: Math.sqrt(squaredRotation / count),
    speedMps: (startSpeedMps + endSpeedMps) / 2,
    gpsAccelerationMps2:
      ((endSpeedMps - startSpeedMps) * SECOND_MS) / (endMs - startMs),
  };
}

/** Groups time-ordered `samples` into frames, omitting those in a gap or outside the track. */
export function computeMotionFrames(
  samples: readonly MotionSample[],
  trackPoints: readonly TrackPoint[],
): MotionFrame[] {
  const interpolateSpeedMps = createSpeedInterpolator(trackPoints);
  const frames: MotionFrame[] = [];
  let endIndex = 0;
  for (let startIndex = 0; startIndex < samples.length; startIndex = endIndex) {
    const startMs = samples[startIndex]!.timestampMs;
    const nextFrameMs = startMs + FRAME_DURATION_MS;
    while (
      endIndex < samples.length &&
      samples[endIndex]!.timestampMs < nextFrameMs
    ) {
      endIndex++;
    }
    const endMs = samples[endIndex - 1]!.timestampMs;
    const startSpeedMps = interpolateSpeedMps(startMs);
    const endSpeedMps = interpolateSpeedMps(endMs);
    const isSampled =
      endIndex - startIndex >= MIN_FRAME_SAMPLE_COUNT && endMs > startMs;
    if (isSampled && startSpeedMps !== null && endSpeedMps !== null) {
      frames.push(
        createFrame(
          samples.slice(startIndex, endIndex),
          startSpeedMps,
          endSpeedMps,
        ),
      );
    }
  }
  return frames;
}

export function isSamplingInterrupted(
  previous: MotionFrame,
  next: MotionFrame,
): boolean {
  return next.startMs - previous.endMs > FRAME_DURATION_MS;
}
