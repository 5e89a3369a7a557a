import {
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
} from '../../../../common/units';
import type { Units } from '../../types/settings';
import { floorToTickStep } from '../../utils/numbers';

const UNIT_LENGTHS_M = {
  m: 1,
  km: METERS_PER_KILOMETER,
  ft: METERS_PER_FOOT,
  mi: METERS_PER_MILE,
};
const SHORT_UNITS = { km: 'm', mi: 'ft' } as const;
const MAX_BAR_WIDTH = 88;

interface ScaleBar {
  value: number;
  unit: keyof typeof UNIT_LENGTHS_M;
  width: number;
}

/** Returns the longest bar that fits and whose value is 1, 2 or 5 times a power of ten. */
export function computeScaleBar(
  metersPerPoint: number,
  units: Units,
): ScaleBar {
  const maxLengthM = MAX_BAR_WIDTH * metersPerPoint;
  const unit = maxLengthM >= UNIT_LENGTHS_M[units] ? units : SHORT_UNITS[units];
  const maxValue = maxLengthM / UNIT_LENGTHS_M[unit];
  const value = floorToTickStep(maxValue);
  return { value, unit, width: (MAX_BAR_WIDTH * value) / maxValue };
}
