// Gravity changes slowly in device axes, with the road's slope, so the moving average of the
// specific force gives the vertical. That average also absorbs the car's mean acceleration, which
// is restored from GPS and the gyroscope: both measure it accurately over so long a window.
import type { Vector3 } from '../../../shared/types/sensorSample';
import { applyMovingAverage } from '../../../shared/utils/applyMovingAverage';
import { normalizeVector } from '../vector3';
import type { MotionFrame } from './computeMotionFrames';

/** A shorter window admits errors in GPS speed, and a longer one does not follow hills. */
const BASELINE_RADIUS_FRAME_COUNT = 10;

export interface BaselinedFrame {
  frame: MotionFrame;
  /** The means of the frames within 10 s of `frame`. */
  baseline: {
    /** The direction of the mean specific force. */
    up: Vector3;
    expectedLongitudinalMps2: number;
    expectedLateralMps2: number;
  };
}

/** `frames` must be one steady run. */
export function addBaselines(frames: readonly MotionFrame[]): BaselinedFrame[] {
  const computeMeans = (getValue: (frame: MotionFrame) => number) =>
    applyMovingAverage(frames.map(getValue), BASELINE_RADIUS_FRAME_COUNT);
  const forcesX = computeMeans(frame => frame.specificForceMps2[0]);
  const forcesY = computeMeans(frame => frame.specificForceMps2[1]);
  const forcesZ = computeMeans(frame => frame.specificForceMps2[2]);
  const longitudinal = computeMeans(frame => frame.expectedLongitudinalMps2);
  const lateral = computeMeans(frame => frame.expectedLateralMps2);
  return frames.map((frame, index) => ({
    frame,
    baseline: {
      up: normalizeVector([forcesX[index]!, forcesY[index]!, forcesZ[index]!]),
      expectedLongitudinalMps2: longitudinal[index]!,
      expectedLateralMps2: lateral[index]!,
    },
  }));
}
