import type { TimeInterval } from '../timeInterval';
import type { VehicleMotion } from './computeVehicleMotion';
import { detectPulses } from './detectPulses';

export const BRAKE_DECELERATION_MPS2 = 2.5;
const MIN_BRAKE_DURATION_MS = 500;

/** Finds decelerations above 2.5 m/s² that last at least 0.5 s. */
export function detectMotionBrakes(motion: VehicleMotion): TimeInterval[] {
  return detectPulses(
    motion.timestampsMs,
    motion.longitudinalMps2,
    BRAKE_DECELERATION_MPS2,
  ).filter(
    pulse => pulse.sign < 0 && pulse.sustainedMs >= MIN_BRAKE_DURATION_MS,
  );
}
