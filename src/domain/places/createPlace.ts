import { v4 as createUuid } from 'uuid';
import { offsetCoordinate, type Coordinate } from '../../../common/geo';
import type { Place } from '../../shared/types/place';
import { ZONE_RADII_M } from './privacyZones';

// On the phone, the entry point's import of react-native-get-random-values defines it.
declare const crypto: { getRandomValues(array: Uint32Array): Uint32Array };

/** Returns a number in [0, 1) that nobody can derive from an upload, a card or the time. */
function sampleSecureFraction(): number {
  return crypto.getRandomValues(new Uint32Array(1))[0]! / 2 ** 32;
}

/**
 * Returns a uniformly random point within half of `radiusM` of `position`. The points where routes
 * leave a zone reveal its centre, which must therefore not be `position`.
 */
function sampleZoneCenter(position: Coordinate, radiusM: number): Coordinate {
  // The square root gives equal areas an equal probability.
  const offsetM = (Math.sqrt(sampleSecureFraction()) * radiusM) / 2;
  const bearingRad = 2 * Math.PI * sampleSecureFraction();
  return offsetCoordinate(
    position,
    offsetM * Math.sin(bearingRad),
    offsetM * Math.cos(bearingRad),
  );
}

/** Returns an unnamed place with a standard zone. */
export function createPlace(
  position: Coordinate,
  townName: string | null,
): Place {
  return {
    id: createUuid(),
    name: null,
    townName,
    latitude: position.latitude,
    longitude: position.longitude,
    zoneSize: 'standard',
    standardZoneCenter: sampleZoneCenter(position, ZONE_RADII_M.standard),
    wideZoneCenter: sampleZoneCenter(position, ZONE_RADII_M.wide),
  };
}
