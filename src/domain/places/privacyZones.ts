import { cellToLatLng } from 'h3-js';
import { MAX_PRIVACY_ZONE_RADIUS_M } from '../../../common/cells';
import { computeDistanceM, type Coordinate } from '../../../common/geo';
import type { Place } from '../../shared/types/place';
import type { Settings } from '../../shared/types/settings';

/** A circle that uploads and cards leave out. */
export interface PrivacyZone {
  center: Coordinate;
  radiusM: number;
}

export type ZoneSettings = Pick<Settings, 'hideParking'>;

export const ZONE_RADII_M = { standard: 500, wide: MAX_PRIVACY_ZONE_RADIUS_M };

function getZone(place: Place): PrivacyZone {
  return place.zoneSize === 'standard'
    ? { center: place.standardZoneCenter, radiusM: ZONE_RADII_M.standard }
    : { center: place.wideZoneCenter, radiusM: ZONE_RADII_M.wide };
}

/**
 * Returns the zones in effect around `places`. Everything that leaves the phone takes its zones from
 * here: different zones around one position would add up to its location.
 */
export function listPrivacyZones(
  places: readonly Place[],
  { hideParking }: ZoneSettings,
): PrivacyZone[] {
  return hideParking
    ? places.filter(place => place.zoneSize !== 'off').map(getZone)
    : [];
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
