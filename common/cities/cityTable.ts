import type { Coordinate } from '../geo';

export interface City extends Coordinate {
  /** The GeoNames ID. */
  id: string;
  name: string;
  /** A state or region abbreviation such as `IL`, or null if the country has none. */
  regionCode: string | null;
  countryCode: string;
  population: number;
}

/** Parallel columns, ordered by descending population. */
export interface CityTable {
  ids: number[];
  names: string[];
  /** A country code, followed by a region code if there is one: `UY`, `US-IL`. */
  divisionCodes: string[];
  latitudeUnits: number[];
  longitudeUnits: number[];
  populations: number[];
}

/** Coordinates are stored as integers, with a precision of about 100 m. */
export const UNITS_PER_DEGREE = 1000;

/** Each text column is stored as one string, which loads faster than an array of strings. */
export const TEXT_COLUMN_SEPARATOR = '|';

let cachedTable: CityTable | undefined;

/** Loads the table on first use, so that app startup does not evaluate it. */
export async function loadCityTable(): Promise<CityTable> {
  if (!cachedTable) {
    const { default: columns } = await import('./cities.generated.json');
    cachedTable = {
      ...columns,
      names: columns.names.split(TEXT_COLUMN_SEPARATOR),
      divisionCodes: columns.divisionCodes.split(TEXT_COLUMN_SEPARATOR),
    };
  }
  return cachedTable;
}

export function readCity(table: CityTable, index: number): City {
  const [countryCode, regionCode] = table.divisionCodes[index]!.split('-');
  return {
    id: String(table.ids[index]),
    name: table.names[index]!,
    regionCode: regionCode ?? null,
    countryCode: countryCode!,
    population: table.populations[index]!,
    latitude: table.latitudeUnits[index]! / UNITS_PER_DEGREE,
    longitude: table.longitudeUnits[index]! / UNITS_PER_DEGREE,
  };
}
