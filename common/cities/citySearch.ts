import { languageSchema } from '../api';
import { createSearchKey } from '../text';
import {
  loadCityTable,
  readCity,
  type City,
  type CityTable,
} from './cityTable';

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
  return names.map((name, index) => ({
    nameKey: `${createWordKey(name)} `,
    divisionKey: divisionKeys.get(divisionCodes[index]!)!,
  }));
}

let cachedKeys: ReturnType<typeof createCityKeys> | undefined;

/**
 * Returns up to `maxCount` cities: exact names first, then names with a word that starts with
 * `query`, each by descending population. A region code and a country's code or name may follow an
 * exact name. Text after a comma is ignored if no city matches it.
 */
export async function searchCities(
  query: string,
  maxCount: number,
): Promise<City[]> {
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
  return indexes.slice(0, maxCount).map(index => readCity(table, index));
}
