import { applyMedianFilter } from '../applyMedianFilter';
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
} from '../vector3';
import type { CalibratedRun } from './calibrateAxes';
import { computeSpecificForceMps2 } from './computeMotionFrames';

/** Parallel arrays with one entry for each motion sample. Left and forward are positive. */
export interface VehicleMotion {
  timestampsMs: number[];
  longitudinalMps2: number[];
  lateralMps2: number[];
  yawRatesRadS: number[];
  speedsMps: number[];
}

/** Converts the samples of `frames` to vehicle axes and removes gravity, vibration and impact spikes. */
export function computeVehicleMotion({
  frames,
  forwardAxis,
}: CalibratedRun): VehicleMotion {
  const motion: VehicleMotion = {
    timestampsMs: [],
    longitudinalMps2: [],
    lateralMps2: [],
    yawRatesRadS: [],
    speedsMps: [],
  };
  for (const { frame, baseline } of frames) {
    const { up } = baseline;
    const left = normalizeVector(computeCrossProduct(up, forwardAxis));
    const forward = computeCrossProduct(left, up);
    for (const sample of frame.samples) {
      const force = computeSpecificForceMps2(sample);
      motion.timestampsMs.push(sample.timestampMs);
      motion.longitudinalMps2.push(
        computeDotProduct(force, forward) + baseline.expectedLongitudinalMps2,
      );
      motion.lateralMps2.push(
        computeDotProduct(force, left) + baseline.expectedLateralMps2,
      );
      motion.yawRatesRadS.push(computeDotProduct(sample.rotationRateRadS, up));
      motion.speedsMps.push(frame.speedMps);
    }
  }
  return {
    ...motion,
    longitudinalMps2: applyMedianFilter(motion.longitudinalMps2),
    lateralMps2: applyMedianFilter(motion.lateralMps2),
  };
}
