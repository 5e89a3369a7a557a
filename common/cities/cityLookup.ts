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
  readCoordinate,
  UNITS_PER_DEGREE,
  type City,
  type CityTable,
} from './cityTable';

const MAX_CITY_DISTANCE_M = 30_000;

/** Added to each distance, so that a suburb does not outscore its city merely by being adjacent. */
const DISTANCE_OFFSET_M = 2000;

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

function getSearchBounds({ latitude, longitude }: Coordinate): Bounds {
  const halfHeightDeg = MAX_CITY_DISTANCE_M / METERS_PER_LATITUDE_DEGREE;
  const halfWidthDeg = halfHeightDeg / Math.cos(latitude * RADIANS_PER_DEGREE);
  const west = wrapDegrees(longitude - halfWidthDeg);
  return {
    west,
    south: latitude - halfHeightDeg,
    east: west + 2 * halfWidthDeg,
    north: latitude + halfHeightDeg,
  };
}

/**
 * Returns the city that `coordinate` belongs to, weighing distance against population, or null if
 * no city lies within MAX_CITY_DISTANCE_M.
 */
export async function findStartCity(
  coordinate: Coordinate,
): Promise<City | null> {
  const table = await loadCityTable();
  const bounds = getSearchBounds(coordinate);
  let bestIndex: number | null = null;
  let bestScore = Infinity;
  for (const index of findIndexesInBounds(table, bounds, Infinity)) {
    const distanceM = computeDistanceM(
      coordinate,
      readCoordinate(table, index),
    );
    const score =
      (distanceM + DISTANCE_OFFSET_M) / Math.sqrt(table.populations[index]!);
    if (distanceM <= MAX_CITY_DISTANCE_M && score < bestScore) {
      bestIndex = index;
      bestScore = score;
    }
  }
  return bestIndex === null ? null : readCity(table, bestIndex);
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
