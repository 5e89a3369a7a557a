import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '../../../common/geo';
import { clamp } from '../../shared/utils/numbers';

export interface Point {
  x: number;
  y: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE_DEG = 85.051129;

/** Returns Web Mercator coordinates: the world is the unit square, with y pointing south. */
export function projectToWorld({ latitude, longitude }: Coordinate): Point {
  const latitudeSine = Math.sin(
    clamp(latitude, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG) * RADIANS_PER_DEGREE,
  );
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.atanh(latitudeSine) / (2 * Math.PI),
  };
}

/** Inverts `projectToWorld`. The longitude is not wrapped. */
export function unprojectFromWorld({ x, y }: Point): Coordinate {
  const latitudeRad = Math.atan(Math.sinh((1 - 2 * clamp(y, 0, 1)) * Math.PI));
  return {
    latitude: latitudeRad / RADIANS_PER_DEGREE,
    longitude: (x - 0.5) * 360,
  };
}

/** Returns the width of the world in screen points. */
export function computeWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function computeZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
}

export function computeMetersPerPoint(latitude: number, zoom: number): number {
  const parallelLengthM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitude * RADIANS_PER_DEGREE);
  return parallelLengthM / computeWorldSize(zoom);
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}
