import {
  computeBounds,
  computeDistanceM,
  offsetCoordinate,
  type Coordinate,
} from '../../../../common/geo';
import { computeMetersPerPoint } from '../../../domain/geometry/mercator';
import { findNearestPlace } from '../../../domain/places/findNearestPlace';
import {
  ZONE_RADII_M,
  type PrivacyZone,
} from '../../../domain/places/privacyZones';
import { sizes, spacing } from '../../../shared/constants/theme';
import type { CameraTarget } from '../../../shared/types/map';
import type { Place } from '../../../shared/types/place';

const OUTLINE_VERTEX_COUNT = 64;
/** Leaves room around a zone for the cells on its edge. */
const ZONE_VIEW_FACTOR = 1.3;
const OVERVIEW_PLACE_COUNT = 20;
/** With a more distant place in view, the zones would be too small to see. */
const MAX_OVERVIEW_DISTANCE_M = 7000;
const MAX_OVERVIEW_ZOOM = 12;

export function computeZoneOutline({
  center,
  radiusM,
}: PrivacyZone): Coordinate[] {
  return Array.from({ length: OUTLINE_VERTEX_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / OUTLINE_VERTEX_COUNT;
    return offsetCoordinate(
      center,
      radiusM * Math.cos(angleRad),
      radiusM * Math.sin(angleRad),
    );
  });
}

/** Fits `zone`, or an area of the standard size around a place that has none. */
export function createZoneTarget(
  place: Coordinate,
  zone: PrivacyZone = { center: place, radiusM: ZONE_RADII_M.standard },
): CameraTarget {
  const radiusM = zone.radiusM * ZONE_VIEW_FACTOR;
  return {
    bounds: computeBounds(computeZoneOutline({ ...zone, radiusM }))!,
    padding: 0,
  };
}

/** Fits the most visited places around the first of `places`. Returns null if there is none. */
export function createOverviewTarget(
  places: readonly Coordinate[],
): CameraTarget | null {
  const nearbyPlaces = places
    .slice(0, OVERVIEW_PLACE_COUNT)
    .filter(
      place => computeDistanceM(place, places[0]!) <= MAX_OVERVIEW_DISTANCE_M,
    );
  const bounds = computeBounds(nearbyPlaces);
  return (
    bounds && {
      bounds,
      padding: spacing.xl,
      maxZoom: MAX_OVERVIEW_ZOOM,
    }
  );
}

/** Returns the nearest of `places` whose dot a tap at `coordinate` touches. */
export function findPressedPlace(
  places: readonly Place[],
  coordinate: Coordinate,
  zoom: number,
): Place | null {
  const metersPerPoint = computeMetersPerPoint(coordinate.latitude, zoom);
  return findNearestPlace(
    places,
    coordinate,
    (metersPerPoint * sizes.touchTarget) / 2,
  );
}
