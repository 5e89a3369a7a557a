import simplify from 'simplify-js';
import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../../../common/geo';
import { clamp } from '../../shared/utils/numbers';

const MIN_TOLERANCE_M = 2;
const MAX_TOLERANCE_M = 25;
const POINTS_PER_TOLERANCE_METER = 1500;
/** Limits the algorithm's recursion depth, at the cost of one extra vertex per chunk. */
const CHUNK_LENGTH = 128;

/** Longer tracks get a larger tolerance, which limits the vertices that a map receives. */
export function selectToleranceM(pointCount: number): number {
  return clamp(
    pointCount / POINTS_PER_TOLERANCE_METER,
    MIN_TOLERANCE_M,
    MAX_TOLERANCE_M,
  );
}

function simplifyChunk(
  path: readonly Coordinate[],
  toleranceM: number,
): Coordinate[] {
  const origin = path[0]!;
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

/** Returns a subset of `path` that includes both ends (Douglas-Peucker algorithm). */
export function simplifyPath(
  path: readonly Coordinate[],
  toleranceM: number,
): Coordinate[] {
  const simplifiedPath = path.slice(0, 1);
  for (let index = 0; index < path.length - 1; index += CHUNK_LENGTH) {
    const chunk = path.slice(index, index + CHUNK_LENGTH + 1);
    simplifiedPath.push(...simplifyChunk(chunk, toleranceM).slice(1));
  }
  return simplifiedPath;
}
