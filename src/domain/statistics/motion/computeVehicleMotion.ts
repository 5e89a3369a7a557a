import { applyMedianFilter } from '../applyMedianFilter';
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
} from '../vector3';
import type { CalibratedRun } from './calibrateAxes';

/** Parallel arrays with one entry for each motion sample. Left and forward are positive. */
export interface VehicleMotion {
  timestampsMs: number[];
  longitudinalMps2: number[];
  lateralMps2: number[];
  yawRatesRadS: number[];
  speedsMps: number[];
}

/** Converts the samples of `frames` to vehicle axes and removes vibration and impact spikes. */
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
  for (const { samples, up, speedMps } of frames) {
    const left = normalizeVector(computeCrossProduct(up, forwardAxis));
    const forward = computeCrossProduct(left, up);
    for (const { timestampMs, accelerationMps2, rotationRateRadS } of samples) {
      motion.timestampsMs.push(timestampMs);
      motion.longitudinalMps2.push(
        computeDotProduct(accelerationMps2, forward),
      );
      motion.lateralMps2.push(computeDotProduct(accelerationMps2, left));
      motion.yawRatesRadS.push(computeDotProduct(rotationRateRadS, up));
      motion.speedsMps.push(speedMps);
    }
  }
  return {
    ...motion,
    longitudinalMps2: applyMedianFilter(motion.longitudinalMps2),
    lateralMps2: applyMedianFilter(motion.lateralMps2),
  };
}
