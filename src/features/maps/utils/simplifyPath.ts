import simplify from 'simplify-js';
import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../../../../common/geo';
import { clamp } from '../../../shared/utils/clamp';

const MIN_TOLERANCE_M = 2;
const MAX_TOLERANCE_M = 25;
const POINTS_PER_TOLERANCE_METER = 1500;

/** Longer tracks get a larger tolerance, which limits the vertices that a map receives. */
export function selectToleranceM(pointCount: number): number {
  return clamp(
    pointCount / POINTS_PER_TOLERANCE_METER,
    MIN_TOLERANCE_M,
    MAX_TOLERANCE_M,
  );
}

/** Returns a subset of `path` that includes both ends (Douglas-Peucker algorithm). */
export function simplifyPath(
  path: readonly Coordinate[],
  toleranceM: number,
): Coordinate[] {
  const [origin] = path;
  if (!origin) {
    return [];
  }
  const longitudeScale = Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  const points = path.map(coordinate => ({
    x: wrapDegrees(coordinate.longitude - origin.longitude) * longitudeScale,
    y: coordinate.latitude,
    coordinate,
  }));
  // simplify() returns a subset of the objects in `points`, which its type does not express.
  const keptPoints = simplify(
    points,
    toleranceM / METERS_PER_LATITUDE_DEGREE,
  ) as typeof points;
  return keptPoints.map(point => point.coordinate);
}
