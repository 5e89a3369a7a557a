import { cellToLatLng, gridDisk, latLngToCell } from 'h3-js';
import {
  CELL_RESOLUTION,
  MAX_PRIVACY_ZONE_RADIUS_M,
} from '../../../common/cells';
import { computeDistanceM, type Coordinate } from '../../../common/geo';
import {
  ZONE_SIZES,
  type Place,
  type ZoneSize,
} from '../../shared/types/place';
import type { Settings } from '../../shared/types/settings';

/** A circle that uploads and cards leave out. */
export interface PrivacyZone {
  center: Coordinate;
  radiusM: number;
}

export type ZoneSettings = Pick<Settings, 'hideParking'>;

export const ZONE_RADII_M = { standard: 500, wide: MAX_PRIVACY_ZONE_RADIUS_M };

/** Each ring of cells adds more than this to the radius of a disk, even beside a pentagon. */
const MIN_RING_WIDTH_M = 150;

/** Returns `off` if `hideParking` is false, and the most private size if the stored one is corrupt. */
export function getEffectiveZoneSize(
  { zoneSize }: Place,
  { hideParking }: ZoneSettings,
): ZoneSize {
  if (!hideParking) {
    return 'off';
  }
  return ZONE_SIZES.includes(zoneSize) ? zoneSize : 'wide';
}

/**
 * Returns the zones in effect around `places`. Everything that leaves the phone takes its zones from
 * here: different zones around one position would add up to its location.
 */
export function listPrivacyZones(
  places: readonly Place[],
  settings: ZoneSettings,
): PrivacyZone[] {
  return places.flatMap(place => {
    const zoneSize = getEffectiveZoneSize(place, settings);
    return zoneSize === 'off'
      ? []
      : {
          center: place[`${zoneSize}ZoneCenter`],
          radiusM: ZONE_RADII_M[zoneSize],
        };
  });
}

/** Returns true if no zone reaches within `marginM` of `coordinate`. */
export function isOutsideZones(
  coordinate: Coordinate,
  zones: readonly PrivacyZone[],
  marginM = 0,
): boolean {
  return zones.every(
    zone => computeDistanceM(coordinate, zone.center) > zone.radiusM + marginM,
  );
}

/** Returns true if no zone reaches within `marginM` of the cell's centre. */
export function isCellOutsideZones(
  cellId: string,
  zones: readonly PrivacyZone[],
  marginM = 0,
): boolean {
  const [latitude, longitude] = cellToLatLng(cellId);
  return isOutsideZones({ latitude, longitude }, zones, marginM);
}

/** Returns the cells whose centre is in `zone`. */
export function listZoneCellIds(zone: PrivacyZone): string[] {
  const { latitude, longitude } = zone.center;
  return gridDisk(
    latLngToCell(latitude, longitude, CELL_RESOLUTION),
    Math.ceil(zone.radiusM / MIN_RING_WIDTH_M),
  ).filter(cellId => !isCellOutsideZones(cellId, [zone]));
}
