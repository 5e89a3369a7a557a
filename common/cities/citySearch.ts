import { loadCityTable, readCity, type City } from './cityTable';

/** Latin letters that Unicode decomposition does not reduce to ASCII. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Returns the words of `text` in lower case without accents, each preceded by one space. */
function createSearchKey(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ`]/g, '')
    .replace(/[^ -~]/g, letter => ASCII_BY_LETTER[letter] ?? letter)
    .split(/[\s.,/()–-]+/)
    .filter(word => word !== '');
  return words.map(word => ` ${word === 'st' ? 'saint' : word}`).join('');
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
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return [];
  }
  const table = await loadCityTable();
  cachedKeys ??= table.names.map((name, index) => ({
    nameKey: `${createSearchKey(name)} `,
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
