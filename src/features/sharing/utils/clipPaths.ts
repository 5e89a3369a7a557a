import {
  interpolateCoordinate,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../../../../common/geo';
import type { PrivacyZone } from '../../../domain/places/privacyZones';

type Path = readonly Coordinate[];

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

/**
 * Returns the fractions of the segment at which its line enters and exits `zone`, or null if the
 * segment is outside. A fraction outside [0, 1] means that this end of the segment is inside.
 */
function intersectZone(from: Coordinate, to: Coordinate, zone: PrivacyZone) {
  const start = projectToTangentPlane(from, zone.center);
  const end = projectToTangentPlane(to, zone.center);
  const step = { x: end.x - start.x, y: end.y - start.y };
  // The minimum turns a segment between equal points into one that is wholly inside or outside.
  const squaredLength = Math.max(Number.EPSILON, step.x ** 2 + step.y ** 2);
  const closestFraction =
    -(start.x * step.x + start.y * step.y) / squaredLength;
  const closestDistanceM = Math.hypot(
    start.x + closestFraction * step.x,
    start.y + closestFraction * step.y,
  );
  if (closestDistanceM > zone.radiusM) {
    return null;
  }
  const halfChordFraction = Math.sqrt(
    (zone.radiusM ** 2 - closestDistanceM ** 2) / squaredLength,
  );
  const entryFraction = closestFraction - halfChordFraction;
  const exitFraction = closestFraction + halfChordFraction;
  return entryFraction > 1 || exitFraction < 0
    ? null
    : { entryFraction, exitFraction };
}

function subtractZone(path: Path, zone: PrivacyZone): Path[] {
  const parts = [path.slice(0, 1)];
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1]!;
    const to = path[index]!;
    const part = parts[parts.length - 1]!;
    const intersection = intersectZone(from, to, zone);
    if (!intersection) {
      part.push(to);
      continue;
    }
    const { entryFraction, exitFraction } = intersection;
    if (entryFraction > 0) {
      part.push(interpolateCoordinate(from, to, entryFraction));
    }
    parts.push(
      exitFraction < 1
        ? [interpolateCoordinate(from, to, exitFraction), to]
        : [],
    );
  }
  return parts.filter(part => part.length > 1);
}

/** Returns the parts of `paths` that are outside all `zones`, however often they enter one. */
export function clipPaths(
  paths: readonly Path[],
  zones: readonly PrivacyZone[],
): readonly Path[] {
  return zones.reduce(
    (parts, zone) => parts.flatMap(part => subtractZone(part, zone)),
    paths,
  );
}
