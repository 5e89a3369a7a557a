import {
  findCityById,
  findLargestCitiesInBounds,
  findStartCity,
} from '../../common/cities';
import qualifierColumns from '../../common/cities/cityQualifiers.generated.json';
import { searchCities } from '../../common/cities/citySearch';
import {
  loadCityTable,
  readCity,
  TEXT_COLUMN_SEPARATOR,
} from '../../common/cities/cityTable';

describe('findStartCity', () => {
  it.each([
    ['Montevideo', -34.8885, -56.0578],
    ['Paris', 48.8867, 2.3431],
    ['Prague', 50.1, 14.39],
    ['Tokyo', 35.6595, 139.7005],
    ['Reykjavík', 64.14, -21.9],
  ])('returns %s for (%d, %d)', async (name, latitude, longitude) => {
    expect(await findStartCity({ latitude, longitude })).toMatchObject({
      name,
    });
  });

  it.each([
    ['the open ocean', -40, -30],
    ['the North Pole', 90, 0],
  ])('returns null for %s', async (_description, latitude, longitude) => {
    expect(await findStartCity({ latitude, longitude })).toBeNull();
  });
});

describe('findCityById', () => {
  it('returns all fields of a city', async () => {
    expect(await findCityById('4250542')).toEqual({
      id: '4250542',
      name: 'Springfield',
      regionCode: 'IL',
      countryCode: 'US',
      population: 116_565,
      latitude: 39.802,
      longitude: -89.644,
    });
  });

  it('returns null for an unknown ID', async () => {
    expect(await findCityById('1')).toBeNull();
  });
});

describe('findLargestCitiesInBounds', () => {
  it('returns maxCount cities by descending population', async () => {
    const bounds = { west: -59, south: -35.5, east: -55, north: -34 };
    const cities = await findLargestCitiesInBounds(bounds, 2);
    expect(cities.map(city => city.name)).toEqual([
      'Buenos Aires',
      'Montevideo',
    ]);
  });

  it('includes both sides of the antimeridian', async () => {
    const bounds = { west: 177, south: -22, east: 190, north: -13 };
    const cities = await findLargestCitiesInBounds(bounds, 10);
    expect(cities.map(city => city.name)).toEqual(
      expect.arrayContaining(['Suva', 'Apia']),
    );
  });
});

describe('searchCities', () => {
  it.each([
    ['montev', 'Montevideo', 'UY'],
    ['  SAO   paulo ', 'São Paulo', 'BR'],
    ['lodz', 'Łódź', 'PL'],
    ['saint louis mo', 'St. Louis', 'US'],
    ['winston salem', 'Winston-Salem', 'US'],
    ['London, CA', 'London', 'CA'],
    ['montevideo, uruguay', 'Montevideo', 'UY'],
    ['cordoba espa', 'Córdoba', 'ES'],
    ['Austin, Texas', 'Austin', 'US'],
    ['york', 'York', 'GB'],
  ])(
    'ranks first for "%s" the city %s, %s',
    async (query, name, countryCode) => {
      const [city] = await searchCities(query, 5);
      expect(city).toMatchObject({ name, countryCode });
    },
  );

  it.each(['portland maine', 'Portland, Maine, United States'])(
    'finds a city by the name of its region in "%s"',
    async query => {
      expect(await searchCities(query, 5)).toMatchObject([
        { name: 'Portland', regionName: 'Maine', nearbyCityName: null },
      ]);
    },
  );

  it('names a nearby city if the name repeats in a region', async () => {
    expect(await searchCities('newport england', 5)).toMatchObject([
      { nearbyCityName: 'Southampton' },
      { nearbyCityName: 'Telford' },
    ]);
  });

  it.each(['', ' , ', 'zzzzzz'])('returns no city for "%s"', async query => {
    expect(await searchCities(query, 5)).toEqual([]);
  });
});

it('gives no two cities of a country the same name and qualifiers', async () => {
  const table = await loadCityTable();
  const columns = Object.values(qualifierColumns).map(column =>
    column.split(TEXT_COLUMN_SEPARATOR),
  );

  const labels = table.ids.map((_, index) => {
    const { name, countryCode } = readCity(table, index);
    return [name, countryCode, ...columns.map(column => column[index])].join();
  });

  expect(new Set(labels).size).toBe(labels.length);
});
