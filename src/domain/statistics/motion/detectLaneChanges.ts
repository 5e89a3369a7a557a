import { RADIANS_PER_DEGREE } from '../../../../common/geo';
import { convertKmhToMps, SECOND_MS } from '../../../../common/units';
import { getDurationMs, type TimeInterval } from '../timeInterval';
import type { VehicleMotion } from './computeVehicleMotion';
import { detectPulses, type Pulse } from './detectPulses';

const PULSE_ACCELERATION_MPS2 = 1;
const MAX_PULSE_INTERVAL_MS = 4 * SECOND_MS;
const MAX_NET_HEADING_CHANGE_DEG = 10;
/** A pothole rolls the car from side to side in shorter pulses than steering does. */
const MIN_PULSE_DURATION_MS = 400;
/** A roundabout or an S-bend also restores the heading, but deviates further in between. */
const MAX_HEADING_DEVIATION_DEG = 20;
const MIN_SPEED_MPS = convertKmhToMps(15);

function isHeadingPreserved(
  motion: VehicleMotion,
  startIndex: number,
  endIndex: number,
): boolean {
  const { timestampsMs, yawRatesRadS } = motion;
  let headingChangeDeg = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const intervalS =
      (timestampsMs[index + 1]! - timestampsMs[index]!) / SECOND_MS;
    const yawRateRadS = (yawRatesRadS[index]! + yawRatesRadS[index + 1]!) / 2;
    headingChangeDeg += (yawRateRadS * intervalS) / RADIANS_PER_DEGREE;
    if (Math.abs(headingChangeDeg) > MAX_HEADING_DEVIATION_DEG) {
      return false;
    }
  }
  return Math.abs(headingChangeDeg) < MAX_NET_HEADING_CHANGE_DEG;
}

function isLaneChange(
  motion: VehicleMotion,
  first: Pulse,
  second: Pulse,
): boolean {
  return (
    first.sign !== second.sign &&
    second.startMs - first.startMs <= MAX_PULSE_INTERVAL_MS &&
    motion.speedsMps[first.endIndex]! >= MIN_SPEED_MPS &&
    isHeadingPreserved(motion, first.startIndex, second.endIndex)
  );
}

/**
 * Finds lateral pulses above 1 m/s² that an opposite pulse follows within 4 s, with a net heading
 * change under 10°. A pulse belongs to at most one lane change.
 */
export function detectLaneChanges(motion: VehicleMotion): TimeInterval[] {
  const pulses = detectPulses(
    motion.timestampsMs,
    motion.lateralMps2,
    PULSE_ACCELERATION_MPS2,
  ).filter(pulse => getDurationMs(pulse) >= MIN_PULSE_DURATION_MS);
  const laneChanges: TimeInterval[] = [];
  let unpairedPulse: Pulse | null = null;
  for (const pulse of pulses) {
    if (unpairedPulse && isLaneChange(motion, unpairedPulse, pulse)) {
      laneChanges.push({ startMs: unpairedPulse.startMs, endMs: pulse.endMs });
      unpairedPulse = null;
    } else {
      unpairedPulse = pulse;
    }
  }
  return laneChanges;
}
