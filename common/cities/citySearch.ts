import { createSearchKey } from '../text';
import { loadCityTable, readCity, type City } from './cityTable';

/** Returns the words of the search key of `text`, each preceded by one space. */
function createWordKey(text: string): string {
  return createSearchKey(text)
    .split(/[\s.,/()–-]+/)
    .filter(word => word !== '')
    .map(word => ` ${word}`)
    .join('')
    .replace(' st ', ' saint ');
}

let cachedKeys: { nameKey: string; divisionKey: string }[] | undefined;

/**
 * Returns up to `maxCount` cities: exact names first, then names with a word that starts with
 * `query`, each by descending population. Region and country codes may follow an exact name.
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
  cachedKeys ??= table.names.map((name, index) => ({
    nameKey: `${createWordKey(name)} `,
    divisionKey: table.divisionCodes[index]!.toLowerCase(),
  }));

  const terminatedQueryKey = `${queryKey} `;
  const exactIndexes: number[] = [];
  const prefixIndexes: number[] = [];
  cachedKeys.forEach(({ nameKey, divisionKey }, index) => {
    const isExact =
      terminatedQueryKey.startsWith(nameKey) &&
      queryKey
        .slice(nameKey.length)
        .split(' ')
        .every(code => divisionKey.includes(code));
    if (isExact) {
      exactIndexes.push(index);
    } else if (prefixIndexes.length < maxCount && nameKey.includes(queryKey)) {
      prefixIndexes.push(index);
    }
  });
  return [...exactIndexes, ...prefixIndexes]
    .slice(0, maxCount)
    .map(index => readCity(table, index));
}
