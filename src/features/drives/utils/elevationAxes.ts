import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import type { Units } from '../../../shared/types/settings';
import { floorToTickStep } from '../../../shared/utils/numbers';
import {
  computeProfileDomain,
  type ProfileDomain,
} from '../../../shared/utils/profileProjection';
import { UNIT_SYSTEMS } from '../../../shared/utils/quantityFormatters';

export interface ElevationAxes {
  domain: ProfileDomain;
  /** Includes both ends of the axis. */
  altitudeTicksM: number[];
  /** `value` is in kilometres or miles. The end of the axis has no tick: it shows the total. */
  distanceTicks: { distanceM: number; value: number }[];
}

const MIN_ALTITUDE_INTERVAL_COUNT = 1.5;
const MIN_DISTANCE_INTERVAL_COUNT = 2.5;
/** Distance labels have at most one decimal. */
const MIN_DISTANCE_STEP = 0.1;
/** A label beyond this fraction of the axis would overlap that of the total distance. */
const MAX_DISTANCE_TICK_FRACTION = 0.72;

function listMultiples(
  step: number,
  firstFactor: number,
  lastFactor: number,
): number[] {
  return Array.from(
    { length: lastFactor - firstFactor + 1 },
    (_, index) => (firstFactor + index) * step,
  );
}

/** Returns ticks that are round numbers in `units`. `profile` must not be empty. */
export function computeElevationAxes(
  profile: readonly ElevationPoint[],
  totalDistanceM: number,
  units: Units,
): ElevationAxes {
  const { metersPerAltitudeUnit, metersPerDistanceUnit } = UNIT_SYSTEMS[units];
  const profileDomain = computeProfileDomain(profile);
  const { minAltitudeM, maxAltitudeM } = profileDomain;
  const endDistanceM = Math.max(totalDistanceM, profileDomain.endDistanceM);

  const altitudeStepM =
    metersPerAltitudeUnit *
    floorToTickStep(
      (maxAltitudeM - minAltitudeM) /
        metersPerAltitudeUnit /
        MIN_ALTITUDE_INTERVAL_COUNT,
    );
  const altitudeTicksM = listMultiples(
    altitudeStepM,
    Math.floor(minAltitudeM / altitudeStepM),
    Math.ceil(maxAltitudeM / altitudeStepM),
  );

  const endValue = endDistanceM / metersPerDistanceUnit;
  const distanceStep = Math.max(
    MIN_DISTANCE_STEP,
    floorToTickStep(endValue / MIN_DISTANCE_INTERVAL_COUNT),
  );
  const distanceValues = listMultiples(
    distanceStep,
    0,
    Math.floor((MAX_DISTANCE_TICK_FRACTION * endValue) / distanceStep),
  );

  return {
    domain: {
      startDistanceM: 0,
      endDistanceM,
      minAltitudeM: altitudeTicksM[0]!,
      maxAltitudeM: altitudeTicksM.at(-1)!,
    },
    altitudeTicksM,
    distanceTicks: distanceValues.map(value => ({
      distanceM: value * metersPerDistanceUnit,
      value,
    })),
  };
}
