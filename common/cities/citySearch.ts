import { languageSchema } from '../api';
import { createSearchKey } from '../text';
import qualifierColumns from './cityQualifiers.generated.json';
import {
  loadCityTable,
  readCity,
  TEXT_COLUMN_SEPARATOR,
  type City,
  type CityTable,
} from './cityTable';

/** Distinguish a city from the others of its name in the same country. */
export interface CityQualifiers {
  /** Set if the name repeats in the country, or if the city has a `regionCode`. */
  regionName: string | null;
  /** Set only if the name repeats in the region. */
  nearbyCityName: string | null;
}

const REGION_NAMES = qualifierColumns.regionNames.split(TEXT_COLUMN_SEPARATOR);
const NEARBY_CITY_NAMES = qualifierColumns.nearbyCityNames.split(
  TEXT_COLUMN_SEPARATOR,
);

/** Returns the words of the search key of `text`, each preceded by one space. */
function createWordKey(text: string): string {
  return createSearchKey(text)
    .split(/[\s.,/()–-]+/)
    .filter(word => word !== '')
    .map(word => ` ${word}`)
    .join('')
    .replace(' st ', ' saint ');
}

/** Returns the word key of the codes in `divisionCode` and of the country's name in each language. */
function createDivisionKey(divisionCode: string): string {
  const [countryCode] = divisionCode.split('-');
  const countryNames = languageSchema
    .unwrap()
    .options.map(language =>
      new Intl.DisplayNames(language, { type: 'region' }).of(countryCode!),
    );
  return createWordKey([divisionCode, ...countryNames].join(' '));
}

function createCityKeys({ names, divisionCodes }: CityTable) {
  const divisionKeys = new Map(
    [...new Set(divisionCodes)].map(code => [code, createDivisionKey(code)]),
  );
  const regionKeys = new Map(
    [...new Set(REGION_NAMES)].map(name => [name, createWordKey(name)]),
  );
  return names.map((name, index) => ({
    nameKey: `${createWordKey(name)} `,
    divisionKey:
      divisionKeys.get(divisionCodes[index]!)! +
      regionKeys.get(REGION_NAMES[index]!),
  }));
}

let cachedKeys: ReturnType<typeof createCityKeys> | undefined;

/**
 * Returns up to `maxCount` cities: exact names first, then names with a word that starts with
 * `query`, each by descending population. The code or name of the region and of the country may
 * follow an exact name. Text after a comma is ignored if no city matches it.
 */
export async function searchCities(
  query: string,
  maxCount: number,
): Promise<(City & CityQualifiers)[]> {
  const queryKey = createWordKey(query);
  if (queryKey === '') {
    return [];
  }
  const table = await loadCityTable();
  cachedKeys ??= createCityKeys(table);

  const terminatedQueryKey = `${queryKey} `;
  const exactIndexes: number[] = [];
  const prefixIndexes: number[] = [];
  cachedKeys.forEach(({ nameKey, divisionKey }, index) => {
    const isExact =
      terminatedQueryKey.startsWith(nameKey) &&
      queryKey
        .slice(nameKey.length)
        .split(' ')
        .every(word => divisionKey.includes(` ${word}`));
    if (isExact) {
      exactIndexes.push(index);
    } else if (prefixIndexes.length < maxCount && nameKey.includes(queryKey)) {
      prefixIndexes.push(index);
    }
  });
  const indexes = [...exactIndexes, ...prefixIndexes];
  if (indexes.length === 0 && query.includes(',')) {
    return searchCities(query.slice(0, query.indexOf(',')), maxCount);
  }
  return indexes.slice(0, maxCount).map(index => ({
    ...readCity(table, index),
    regionName: REGION_NAMES[index] || null,
    nearbyCityName: NEARBY_CITY_NAMES[index] || null,
  }));
}
