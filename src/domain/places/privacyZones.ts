import { v5 as createNameBasedUuid } from 'uuid';
import {
  computeDistanceM,
  interpolateCoordinate,
  offsetCoordinate,
  type Coordinate,
} from '../../../common/geo';

/** A circle in which a card shows nothing of the drive. */
export interface PrivacyZone {
  center: Coordinate;
  radiusM: number;
}

export const ZONE_RADII_M = { standard: 500, wide: 1500 };

/** Everything within the hidden distance of an endpoint is inside its zone. */
const HIDDEN_DISTANCE_M = { min: 200, max: 350 };
/** No part of a zone is further from its endpoint than this. */
const MAX_EXTENT_M = 500;
/** On a short drive, zones extend this fraction of the way to the most distant part of the route. */
const MAX_EXTENT_FRACTION = 2 / 3;

/** Returns numbers in [0, 1) that depend only on `seed`. */
function hashToFractions(seed: string): number[] {
  const bytes = createNameBasedUuid(
    seed,
    createNameBasedUuid.URL,
    new Uint8Array(16),
  );
  return Array.from(bytes, byte => byte / 256);
}

/** Returns MAX_EXTENT_M, or less if zones of that extent would hide most of `path`. */
function computeMaxExtentM(
  path: readonly Coordinate[],
  endpoints: readonly Coordinate[],
): number {
  let extentM = 0;
  for (let index = 1; index < path.length && extentM < MAX_EXTENT_M; index++) {
    const midpoint = interpolateCoordinate(path[index - 1]!, path[index]!, 0.5);
    const distancesM = endpoints.map(endpoint =>
      computeDistanceM(midpoint, endpoint),
    );
    extentM = Math.max(extentM, MAX_EXTENT_FRACTION * Math.min(...distancesM));
  }
  return Math.min(extentM, MAX_EXTENT_M);
}

/**
 * Returns a zone around each end of `path`. The zones are the same for each card of a drive, so
 * that several cards reveal no more than one. They are off-centre, because the points where a route
 * enters and leaves a circle would otherwise locate the endpoint.
 */
export function computePrivacyZones(
  path: readonly Coordinate[],
  driveId: string,
): PrivacyZone[] {
  const endpoints = [...path.slice(0, 1), ...path.slice(-1)];
  const maxExtentM = computeMaxExtentM(path, endpoints);
  const [distanceFraction, offsetFraction, ...bearingFractions] =
    hashToFractions(driveId);
  const { min, max } = HIDDEN_DISTANCE_M;
  const hiddenDistanceM = Math.min(
    maxExtentM,
    min + distanceFraction! * (max - min),
  );
  const offsetM =
    (Math.sqrt(offsetFraction!) * (maxExtentM - hiddenDistanceM)) / 2;

  return endpoints.map((endpoint, index) => {
    const bearingRad = 2 * Math.PI * bearingFractions[index]!;
    return {
      center: offsetCoordinate(
        endpoint,
        offsetM * Math.sin(bearingRad),
        offsetM * Math.cos(bearingRad),
      ),
      radiusM: hiddenDistanceM + offsetM,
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
