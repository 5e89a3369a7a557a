import { findLargestCitiesInBounds } from '../../common/cities';
import {
  createFriendship,
  formatRows,
  getLeaderboard,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds, PRAGUE_ID, SALTO_ID } from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

describe('scopes', () => {
  it.each([
    ['friends', ['1 abroad 4000', '2 hana 1000']],
    ['city', ['1 local 2000', '2 hana 1000']],
    ['country', ['1 national 3000', '2 local 2000', '3 hana 1000']],
    [
      'world',
      ['1 abroad 4000', '2 national 3000', '3 local 2000', '4 hana 1000'],
    ],
  ] as const)(
    'lists the drivers of the %s scope',
    async (scope, expectedRows) => {
      const local = await server.createDriver('local');
      const national = await server.createDriver('national', {
        cityId: SALTO_ID,
      });
      const abroad = await server.createDriver('abroad', { cityId: PRAGUE_ID });
      await createFriendship(hana, abroad);
      await hana.callRoute('sendFriendRequest', local.asTarget);
      for (const [index, driver] of [hana, local, national, abroad].entries()) {
        await driver.uploadDrive({ distanceM: (index + 1) * 1000 });
      }
      const board = await getLeaderboard(hana, { scope });
      expect(formatRows(board)).toEqual(expectedRows);
      expect(board.ownRow.rank).toBe(expectedRows.length);
    },
  );

  it.each([
    ['friends', null],
    ['city', 'Montevideo'],
    ['country', 'Uruguay'],
    ['world', null],
  ] as const)('names the %s scope %j', async (scope, expectedName) => {
    expect((await getLeaderboard(hana, { scope })).scopeName).toBe(
      expectedName,
    );
  });

  it('gives tied drivers the same own rank', async () => {
    const drivers = [];
    for (const [index, distanceM] of [901, 900, 900, 899, 898].entries()) {
      const driver = await server.createDriver(`driver${index}`);
      await driver.uploadDrive({ distanceM });
      drivers.push(driver);
    }
    const boards = await Promise.all(
      drivers.map(driver => getLeaderboard(driver, { scope: 'world' })),
    );
    expect(boards.map(board => board.ownRow.rank)).toEqual([1, 2, 2, 4, 5]);
  });

  it("moves a driver's values to a new home city", async () => {
    const abroad = await server.createDriver('abroad', { cityId: PRAGUE_ID });
    await hana.uploadDrive();
    await hana.updateProfile({ cityId: PRAGUE_ID });
    expect(formatRows(await getLeaderboard(abroad, { scope: 'city' }))).toEqual(
      ['1 hana 10000'],
    );
  });

  it.each(['city', 'country'] as const)(
    'ranks a driver on the %s board that their first drive assigns',
    async scope => {
      const driver = await server.createDriver('newcomer', { cityId: null });
      await driver.uploadDrive({ cityId: PRAGUE_ID, distanceM: 90_000 });
      expect((await getLeaderboard(driver, { scope })).ownRow.rank).toBe(1);
    },
  );

  it.each(['city', 'country'] as const)(
    'returns an empty %s board to a driver without a city',
    async scope => {
      await hana.updateProfile({ cityId: null });
      await hana.uploadDrive({ cityId: null });
      expect(await getLeaderboard(hana, { scope })).toMatchObject({
        rows: [],
        scopeName: null,
        ownRow: { rank: null, value: 0 },
      });
    },
  );
});

describe.each(['city', 'country', 'world'] as const)(
  'a hidden leader on the %s board',
  scope => {
    let hidden: TestDriver;

    beforeEach(async () => {
      hidden = await server.createDriver('hidden');
      await hidden.uploadDrive({ distanceM: 9000 });
      await hidden.updateProfile({ hidePublic: true });
      await hana.uploadDrive({ distanceM: 1000 });
    });

    it('is absent for a non-friend and takes no rank', async () => {
      const board = await getLeaderboard(hana, { scope });
      expect(formatRows(board)).toEqual(['1 hana 1000']);
      expect(board.ownRow.rank).toBe(1);
    });

    it('is present for a friend', async () => {
      await createFriendship(hana, hidden);
      const board = await getLeaderboard(hana, { scope });
      expect(formatRows(board)).toEqual(['1 hidden 9000', '2 hana 1000']);
      expect(board.ownRow.rank).toBe(2);
    });

    it('stays hidden after a public driver takes one of their cells', async () => {
      await hidden.uploadDrive({ cellIds: getCellIds(0, 9) });
      await hana.uploadDrive({ cellIds: getCellIds(0, 1) });
      const board = await getLeaderboard(hana, { scope, metric: 'area' });
      expect(formatRows(board)).toEqual(['1 hana 105000']);
    });

    it('is present in their own view', async () => {
      expect(formatRows(await getLeaderboard(hidden, { scope }))).toEqual([
        '1 hidden 9000',
        '2 hana 1000',
      ]);
    });
  },
);

describe('GET /leaderboard/cities', () => {
  it('ranks cities by the cells that their drivers hold', async () => {
    await hana.uploadDrive({ cellIds: getCellIds(0, 2) });
    await (
      await server.createDriver('local')
    ).uploadDrive({ cellIds: getCellIds(2, 2) });
    await (
      await server.createDriver('abroad', { cityId: PRAGUE_ID })
    ).uploadDrive({ cellIds: getCellIds(4, 3) });
    const { rows, ownRow } = await hana.callRoute('getCityStandings');
    expect(rows).toMatchObject([
      {
        rank: 1,
        city: { name: 'Montevideo' },
        cellCount: 4,
        areaM2: 420_000,
        driverCount: 2,
      },
      { rank: 2, city: { name: 'Prague' }, cellCount: 3, driverCount: 1 },
    ]);
    expect(ownRow).toEqual(rows[0]);
  });

  it('translates the country name', async () => {
    await hana.updateProfile({ cityId: PRAGUE_ID });
    await hana.uploadDrive();
    const { rows } = await hana.callRoute('getCityStandings', {
      query: { language: 'es' },
    });
    expect(rows).toMatchObject([{ countryName: 'Chequia' }]);
  });

  it('returns an unranked own city if its drivers hold no cell', async () => {
    expect((await hana.callRoute('getCityStandings')).ownRow).toMatchObject({
      rank: null,
      city: { name: 'Montevideo' },
      cellCount: 0,
    });
  });
});

describe('paging with 51 tied leaders', () => {
  beforeEach(async () => {
    const cities = await findLargestCitiesInBounds(
      { west: 0, south: 0, east: 180, north: 90 },
      51,
    );
    await Promise.all(
      cities.map(async (city, index) => {
        const driver = await server.createDriver(`driver${index}`, {
          cityId: city.id,
        });
        await driver.uploadDrive({ cellIds: getCellIds(1 + 2 * index, 2) });
      }),
    );
    await hana.uploadDrive();
  });

  it.each([
    [
      'drivers',
      (offset: number) => getLeaderboard(hana, { metric: 'area', offset }),
    ],
    [
      'cities',
      (offset: number) =>
        hana.callRoute('getCityStandings', { query: { offset } }),
    ],
  ])(
    'continues the shared rank of %s on the second page',
    async (_description, getPage) => {
      const firstPage = await getPage(0);
      const lastPage = await getPage(50);
      expect(firstPage).toMatchObject({
        rows: Array(50).fill({ rank: 1 }),
        ownRow: { rank: 52 },
        nextOffset: 50,
      });
      expect(lastPage).toMatchObject({
        rows: [{ rank: 1 }, { rank: 52 }],
        nextOffset: null,
      });
      expect(firstPage.rows).not.toContainEqual(lastPage.rows[0]);
    },
  );
});
