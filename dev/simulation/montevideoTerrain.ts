import {
  computeDistanceM,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
} from '../../common/geo';

const SHORE_ALTITUDE_M = 6;
const INLAND_HEIGHT_M = 42;
/** The distance from the shore at which the terrain reaches 63% of its inland height. */
const COASTAL_SLOPE_LENGTH_M = 1900;
/** The hills flatten beyond this distance from the shore. */
const CITY_RADIUS_M = 20_000;

const SIERRA_CENTER = { latitude: -34.3, longitude: -54.95 };
const SIERRA_RADIUS_M = 60_000;

const SHORE_POINTS: readonly Coordinate[] = [
  { latitude: -34.9, longitude: -56.26 },
  { latitude: -34.875, longitude: -56.23 },
  { latitude: -34.885, longitude: -56.2 },
  { latitude: -34.91, longitude: -56.21 },
  { latitude: -34.915, longitude: -56.18 },
  { latitude: -34.929, longitude: -56.16 },
  { latitude: -34.911, longitude: -56.14 },
  { latitude: -34.898, longitude: -56.11 },
  { latitude: -34.898, longitude: -56.08 },
  { latitude: -34.888, longitude: -56.05 },
  { latitude: -34.87, longitude: -56.015 },
];

function computeSierraHeightM(coordinate: Coordinate): number {
  const distanceM = computeDistanceM(SIERRA_CENTER, coordinate);
  const peakHeightM = 270 + 45 * Math.sin(distanceM / 1700);
  return peakHeightM * Math.max(0, 1 - distanceM / SIERRA_RADIUS_M);
}

/** Returns a synthetic altitude: low at the shore, with hills inland. The base map has none. */
export function computeTerrainAltitudeM(coordinate: Coordinate): number {
  const shoreDistanceM = Math.min(
    ...SHORE_POINTS.map(point => computeDistanceM(point, coordinate)),
  );
  const x = coordinate.longitude * METERS_PER_LATITUDE_DEGREE;
  const y = coordinate.latitude * METERS_PER_LATITUDE_DEGREE;
  const hillHeightM =
    Math.min(1, CITY_RADIUS_M / shoreDistanceM) *
    (13 * Math.sin(x / 640 + y / 1100) + 9 * Math.sin(y / 430 - x / 1500));
  return (
    SHORE_ALTITUDE_M +
    computeSierraHeightM(coordinate) +
    (INLAND_HEIGHT_M + hillHeightM) *
      (1 - Math.exp(-((shoreDistanceM / COASTAL_SLOPE_LENGTH_M) ** 2)))
  );
}
