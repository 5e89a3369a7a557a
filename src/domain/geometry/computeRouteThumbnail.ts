import simplify from 'simplify-js';
import {
  computeBounds,
  type Coordinate,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../../../common/geo';
import { type RouteThumbnail, THUMBNAIL_SIZE } from '../../shared/types/drive';
import { roundToDecimals } from '../../shared/utils/numbers';

/** In thumbnail units. A list row draws one unit smaller than one point. */
const SIMPLIFICATION_TOLERANCE = 0.5;

/** Fits `path` into the thumbnail square with north up, preserving its aspect ratio. */
export function computeRouteThumbnail(
  path: readonly Coordinate[],
): RouteThumbnail {
  const bounds = computeBounds(path);
  if (!bounds) {
    return [];
  }
  const centerLatitude = (bounds.south + bounds.north) / 2;
  const centerLongitude = (bounds.west + bounds.east) / 2;
  const longitudeScale = Math.cos(centerLatitude * RADIANS_PER_DEGREE);
  const extentDeg = Math.max(
    bounds.north - bounds.south,
    (bounds.east - bounds.west) * longitudeScale,
  );
  const unitsPerDegree = extentDeg > 0 ? THUMBNAIL_SIZE / extentDeg : 0;
  const center = THUMBNAIL_SIZE / 2;

  const projectedPoints = path.map(({ latitude, longitude }) => ({
    x:
      center +
      wrapDegrees(longitude - centerLongitude) *
        longitudeScale *
        unitsPerDegree,
    y: center - (latitude - centerLatitude) * unitsPerDegree,
  }));
  return simplify(projectedPoints, SIMPLIFICATION_TOLERANCE).map(({ x, y }) => [
    roundToDecimals(x, 1),
    roundToDecimals(y, 1),
  ]);
}
