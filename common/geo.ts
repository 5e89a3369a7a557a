export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** `west` is in [-180, 180). `east` exceeds 180 if the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps a longitude or a heading difference to [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180
    ? angleDeg
    : angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Returns the great-circle distance (haversine formula). */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeSine = Math.sin(
    ((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2,
  );
  const longitudeSine = Math.sin(
    ((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2,
  );
  const haversine =
    latitudeSine * latitudeSine +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      longitudeSine *
      longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the direction from the Earth's centre to a coordinate. */
export function convertToUnitVector(
  latitude: number,
  longitude: number,
): [x: number, y: number, z: number] {
  const latitudeRad = latitude * RADIANS_PER_DEGREE;
  const longitudeRad = longitude * RADIANS_PER_DEGREE;
  const axisDistance = Math.cos(latitudeRad);
  return [
    axisDistance * Math.cos(longitudeRad),
    axisDistance * Math.sin(longitudeRad),
    Math.sin(latitudeRad),
  ];
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLatitudeRad = from.latitude * RADIANS_PER_DEGREE;
  const toLatitudeRad = to.latitude * RADIANS_PER_DEGREE;
  const longitudeDeltaRad =
    (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDeltaRad) * Math.cos(toLatitudeRad);
  const north =
    Math.cos(fromLatitudeRad) * Math.sin(toLatitudeRad) -
    Math.sin(fromLatitudeRad) *
      Math.cos(toLatitudeRad) *
      Math.cos(longitudeDeltaRad);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Interpolates linearly in degrees, along the shorter longitude arc. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * fraction,
    longitude: wrapDegrees(
      from.longitude + wrapDegrees(to.longitude - from.longitude) * fraction,
    ),
  };
}

/** Translates `origin` on its tangent plane. Accurate for offsets up to a few kilometres. */
export function offsetCoordinate(
  origin: Coordinate,
  eastM: number,
  northM: number,
): Coordinate {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  return {
    latitude: origin.latitude + northM / METERS_PER_LATITUDE_DEGREE,
    longitude: wrapDegrees(origin.longitude + eastM / metersPerLongitudeDegree),
  };
}

/** Returns the bounding box of a continuous path, or null if `path` is empty. */
export function computeBounds(path: readonly Coordinate[]): Bounds | null {
  const [first] = path;
  if (!first) {
    return null;
  }
  let longitude = first.longitude;
  let west = longitude;
  let east = longitude;
  let south = first.latitude;
  let north = first.latitude;
  for (const coordinate of path) {
    longitude += wrapDegrees(coordinate.longitude - longitude);
    west = Math.min(west, longitude);
    east = Math.max(east, longitude);
    south = Math.min(south, coordinate.latitude);
    north = Math.max(north, coordinate.latitude);
  }
  const shiftDeg = wrapDegrees(west) - west;
  return { west: west + shiftDeg, south, east: east + shiftDeg, north };
}
