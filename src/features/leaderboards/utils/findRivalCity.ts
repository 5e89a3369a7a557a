import type { CityStanding } from '../../../../common/api';

/**
 * Returns the city listed directly above `ownCityId`, or the second if that city is the first.
 * For a city that is not in `rows`, it returns the last row. Returns null without another city.
 */
export function findRivalCity(
  rows: readonly CityStanding[],
  ownCityId: string,
): CityStanding | null {
  const ownIndex = rows.findIndex(row => row.city.id === ownCityId);
  if (ownIndex === -1) {
    return rows.at(-1) ?? null;
  }
  return rows[ownIndex === 0 ? 1 : ownIndex - 1] ?? null;
}
