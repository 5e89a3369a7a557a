import {
  computeDistanceM,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Bounds,
  type Coordinate,
} from '../geo';
import {
  loadCityTable,
  readCity,
  UNITS_PER_DEGREE,
  type City,
  type CityTable,
} from './cityTable';

interface CityCircle {
  city: City;
  radiusM: number;
}

const MAX_CITY_DISTANCE_M = 30_000;

/** Added to each distance, so that a suburb does not outscore its city merely by being adjacent. */
const DISTANCE_OFFSET_M = 2000;

// The table has no boundaries, so a city's extent is the circle that would hold its population.
const INHABITANTS_PER_SQUARE_METER = 0.0025;
const CITY_RADIUS_MARGIN_M = 500;

/** A path is matched against the same few cities until it has moved this far. */
const CANDIDATE_RANGE_M = 30_000;

/** Returns up to `maxCount` row indexes, by descending population. */
function findIndexesInBounds(
  { latitudeUnits, longitudeUnits }: CityTable,
  bounds: Bounds,
  maxCount: number,
): number[] {
  const southUnits = bounds.south * UNITS_PER_DEGREE;
  const northUnits = bounds.north * UNITS_PER_DEGREE;
  const rowCount = latitudeUnits.length;
  const indexes: number[] = [];
  for (let index = 0; index < rowCount; index++) {
    const units = latitudeUnits[index]!;
    if (units < southUnits || units > northUnits) {
      continue;
    }
    if (indexes.length >= maxCount) {
      break;
    }
    const longitude = longitudeUnits[index]! / UNITS_PER_DEGREE;
    if (
      (longitude < bounds.west ? longitude + 360 : longitude) <= bounds.east
    ) {
      indexes.push(index);
    }
  }
  return indexes;
}

function getSearchBounds(
  { latitude, longitude }: Coordinate,
  radiusM: number,
): Bounds {
  const halfHeightDeg = radiusM / METERS_PER_LATITUDE_DEGREE;
  const halfWidthDeg = halfHeightDeg / Math.cos(latitude * RADIANS_PER_DEGREE);
  const west = wrapDegrees(longitude - halfWidthDeg);
  return {
    west,
    south: latitude - halfHeightDeg,
    east: west + 2 * halfWidthDeg,
    north: latitude + halfHeightDeg,
  };
}

/** Weighs distance against population, among the `circles` that include `coordinate`. */
function selectCity(
  circles: readonly CityCircle[],
  coordinate: Coordinate,
): City | null {
  let bestCity: City | null = null;
  let bestScore = Infinity;
  for (const { city, radiusM } of circles) {
    const distanceM = computeDistanceM(coordinate, city);
    const score = (distanceM + DISTANCE_OFFSET_M) / Math.sqrt(city.population);
    if (distanceM <= radiusM && score < bestScore) {
      bestCity = city;
      bestScore = score;
    }
  }
  return bestCity;
}

/** Returns every city within `radiusM` of `center`, and some beyond. */
function listCitiesAround(
  table: CityTable,
  center: Coordinate,
  radiusM: number,
): City[] {
  const bounds = getSearchBounds(center, radiusM);
  return findIndexesInBounds(table, bounds, Infinity).map(index =>
    readCity(table, index),
  );
}

/** Returns the city that `coordinate` belongs to, or null if none is within MAX_CITY_DISTANCE_M. */
export async function findStartCity(
  coordinate: Coordinate,
): Promise<City | null> {
  const radiusM = MAX_CITY_DISTANCE_M;
  const cities = listCitiesAround(await loadCityTable(), coordinate, radiusM);
  return selectCity(
    cities.map(city => ({ city, radiusM })),
    coordinate,
  );
}

function estimateRadiusM({ population }: City): number {
  const areaM2 = population / INHABITANTS_PER_SQUARE_METER;
  return Math.min(
    MAX_CITY_DISTANCE_M,
    Math.sqrt(areaM2 / Math.PI) + CITY_RADIUS_MARGIN_M,
  );
}

/** Returns the estimated extents that reach within CANDIDATE_RANGE_M of `center`. */
function listCandidateExtents(
  table: CityTable,
  center: Coordinate,
): CityCircle[] {
  return listCitiesAround(
    table,
    center,
    MAX_CITY_DISTANCE_M + CANDIDATE_RANGE_M,
  )
    .map(city => ({ city, radiusM: estimateRadiusM(city) }))
    .filter(
      ({ city, radiusM }) =>
        computeDistanceM(center, city) <= radiusM + CANDIDATE_RANGE_M,
    );
}

/** Returns, for each point of `path`, the city whose estimated extent includes it, or null. */
export async function findEnclosingCities(
  path: readonly Coordinate[],
): Promise<(City | null)[]> {
  const table = await loadCityTable();
  let center: Coordinate | undefined;
  let candidates: CityCircle[] = [];
  return path.map(point => {
    if (!center || computeDistanceM(center, point) > CANDIDATE_RANGE_M) {
      center = point;
      candidates = listCandidateExtents(table, center);
    }
    return selectCity(candidates, point);
  });
}

export async function findCityById(id: string): Promise<City | null> {
  const table = await loadCityTable();
  const index = table.ids.indexOf(Number(id));
  return index === -1 ? null : readCity(table, index);
}

/** Returns up to `maxCount` cities, by descending population. */
export async function findLargestCitiesInBounds(
  bounds: Bounds,
  maxCount: number,
): Promise<City[]> {
  const table = await loadCityTable();
  return findIndexesInBounds(table, bounds, maxCount).map(index =>
    readCity(table, index),
  );
}
