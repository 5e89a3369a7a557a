import type { CityStanding } from '../../../common/api';
import { findRivalCity } from '../../../src/features/leaderboards/utils/findRivalCity';

function createStandings(cityIds: string[]): CityStanding[] {
  return cityIds.map((id, index) => ({
    rank: index + 1,
    city: { id, name: id, regionCode: null, countryCode: 'UY' },
    countryName: 'Uruguay',
    cellCount: 1,
    areaM2: 1,
    driverCount: 1,
  }));
}

it.each([
  {
    description: 'the second city for the first',
    ownCityId: 'a',
    expectedCityId: 'b',
  },
  {
    description: 'the preceding city for any other',
    ownCityId: 'c',
    expectedCityId: 'b',
  },
  {
    description: 'the last row for a city that is not listed',
    ownCityId: 'z',
    expectedCityId: 'd',
  },
])('returns $description', ({ ownCityId, expectedCityId }) => {
  const rows = createStandings(['a', 'b', 'c', 'd']);

  expect(findRivalCity(rows, ownCityId)?.city.id).toBe(expectedCityId);
});

it('returns null if no other city is listed', () => {
  expect(findRivalCity(createStandings(['a']), 'a')).toBeNull();
});
