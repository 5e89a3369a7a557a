import {
  computeBounds,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Bounds,
  type Coordinate,
} from '../../../../common/geo';
import type { PrivacyZone } from '../../../domain/places/privacyZones';
import { splitRuns } from '../../../domain/statistics/splitRuns';
import { clamp } from '../../../shared/utils/numbers';

/** Returns the metres east (`x`) and north (`y`) of `origin` on its tangent plane. */
function projectToTangentPlane(coordinate: Coordinate, origin: Coordinate) {
  const longitudeScale = Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  return {
    x:
      wrapDegrees(coordinate.longitude - origin.longitude) *
      longitudeScale *
      METERS_PER_LATITUDE_DEGREE,
    y: (coordinate.latitude - origin.latitude) * METERS_PER_LATITUDE_DEGREE,
  };
}

function doesStepTouchZone(
  from: Coordinate,
  to: Coordinate,
  zone: PrivacyZone,
): boolean {
  const start = projectToTangentPlane(from, zone.center);
  const end = projectToTangentPlane(to, zone.center);
  if (
    Math.min(start.y, end.y) > zone.radiusM ||
    Math.max(start.y, end.y) < -zone.radiusM
  ) {
    return false;
  }
  const step = { x: end.x - start.x, y: end.y - start.y };
  // The minimum avoids a division by zero between equal points.
  const squaredLength = Math.max(Number.EPSILON, step.x ** 2 + step.y ** 2);
  const closestFraction = clamp(
    -(start.x * step.x + start.y * step.y) / squaredLength,
    0,
    1,
  );
  const closestDistanceM = Math.hypot(
    start.x + closestFraction * step.x,
    start.y + closestFraction * step.y,
  );
  return closestDistanceM <= zone.radiusM;
}

function doBoundsTouchZone(
  { west, south, east, north }: Bounds,
  { center, radiusM }: PrivacyZone,
): boolean {
  const middleLongitude = (west + east) / 2;
  const longitude =
    middleLongitude + wrapDegrees(center.longitude - middleLongitude);
  const closestPoint = {
    latitude: clamp(center.latitude, south, north),
    longitude: clamp(longitude, west, east),
  };
  const { x, y } = projectToTangentPlane(closestPoint, center);
  return Math.hypot(x, y) <= radiusM;
}

/**
 * Removes from `paths` each step that touches one of `zones`. The whole step goes, because its part
 * outside the zone would point at the hidden position.
 */
export function clipPaths<Point extends Coordinate>(
  paths: readonly (readonly Point[])[],
  zones: readonly PrivacyZone[],
): Point[][] {
  return paths
    .flatMap(path => {
      // A trip has a zone at each stop, and most are far from any one path.
      const bounds = computeBounds(path);
      const nearZones = zones.filter(
        zone => bounds && doBoundsTouchZone(bounds, zone),
      );
      return splitRuns(path, (from, to) =>
        nearZones.some(zone => doesStepTouchZone(from, to, zone)),
      );
    })
    .filter(run => run.length > 1);
}
