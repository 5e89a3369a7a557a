import {
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
} from '../../../common/units';
import type { Units } from '../types/settings';
import { memoize } from './memoize';

/** A formatted number and its unit, which screens set in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
  /** `value` and `unit`, joined by a no-break space. */
  text: string;
}

const SECONDS_PER_HOUR = 3600;

export const UNIT_SYSTEMS = {
  km: {
    metersPerDistanceUnit: METERS_PER_KILOMETER,
    metersPerAltitudeUnit: 1,
    altitudeUnit: 'm',
    speedUnit: 'km/h',
  },
  mi: {
    metersPerDistanceUnit: METERS_PER_MILE,
    metersPerAltitudeUnit: METERS_PER_FOOT,
    altitudeUnit: 'ft',
    speedUnit: 'mph',
  },
} as const;

// Constructing an Intl formatter costs far more than using one.
const getNumberFormat = memoize(
  (locale: string, fractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
);

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value}\u00A0${unit}` };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns M:SS, or H:MM:SS from one hour. */
export function formatElapsedTime(durationS: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns whole minutes, or H:MM from one hour. */
function formatDuration(durationS: number): Quantity {
  const minutes = Math.round(durationS / 60);
  return minutes < 60
    ? createQuantity(String(minutes), 'min')
    : createQuantity(
        `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`,
        'h',
      );
}

/** Returns whole seconds, M:SS from one minute, or H:MM from one hour. */
export function formatPreciseDuration(durationS: number): Quantity {
  if (durationS < 60) {
    return createQuantity(String(Math.floor(durationS)), 's');
  }
  return durationS < SECONDS_PER_HOUR
    ? createQuantity(formatElapsedTime(durationS), 'min')
    : formatDuration(durationS);
}

export function createQuantityFormatters(locale: string, units: Units) {
  const {
    metersPerDistanceUnit,
    metersPerAltitudeUnit,
    altitudeUnit,
    speedUnit,
  } = UNIT_SYSTEMS[units];

  function formatNumber(value: number, fractionDigits = 0): string {
    // Adding 0 converts the -0 of a small negative value to 0.
    return getNumberFormat(locale, fractionDigits).format(
      Number(value.toFixed(fractionDigits)) + 0,
    );
  }

  /** Shows one decimal below 100 and none from there. */
  function formatMagnitude(value: number): string {
    return formatNumber(value, value === 0 || value >= 99.95 ? 0 : 1);
  }

  return {
    formatNumber,
    formatDuration,
    formatDistance: (distanceM: number) =>
      createQuantity(formatMagnitude(distanceM / metersPerDistanceUnit), units),
    formatArea: (areaM2: number) =>
      createQuantity(
        formatMagnitude(areaM2 / metersPerDistanceUnit ** 2),
        `${units}²`,
      ),
    formatSpeed: (speedMps: number) =>
      createQuantity(
        formatNumber((speedMps * SECONDS_PER_HOUR) / metersPerDistanceUnit),
        speedUnit,
      ),
    formatAltitude: (altitudeM: number) =>
      createQuantity(
        formatNumber(altitudeM / metersPerAltitudeUnit),
        altitudeUnit,
      ),
    formatGrade: (gradePct: number) =>
      createQuantity(formatNumber(gradePct, 1), '%'),
  };
}
