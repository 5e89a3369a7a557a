import type { ClubStandingsScope } from '../../common/api';
import { findLargestCitiesInBounds } from '../../common/cities';
import { createClub } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import {
  getCellIds,
  MONTEVIDEO_ID,
  PRAGUE_ID,
  SALTO_ID,
} from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;
let nextCellIndex: number;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  nextCellIndex = 0;
});

async function claimNewCells(driver: TestDriver, cellCount: number) {
  await driver.uploadDrive({ cellIds: getCellIds(nextCellIndex, cellCount) });
  nextCellIndex += cellCount;
}

async function createHolder(cityId: string, cellCount: number) {
  const driver = await server.createDriver(`holder${nextCellIndex}`, {
    cityId,
  });
  await claimNewCells(driver, cellCount);
  return driver;
}

describe('the rival city', () => {
  it.each([
    { ownCellCount: 6, expectedName: 'Prague' },
    { ownCellCount: 4, expectedName: 'Prague' },
    { ownCellCount: 2, expectedName: 'Salto' },
    { ownCellCount: 0, expectedName: 'Salto' },
  ])(
    'is $expectedName for $ownCellCount cells, if Prague holds 5 and Salto 3',
    async ({ ownCellCount, expectedName }) => {
      await createHolder(PRAGUE_ID, 5);
      await createHolder(SALTO_ID, 3);
      await claimNewCells(hana, ownCellCount);
      const { rivalRow } = await hana.callRoute('getCityStandings');
      expect(rivalRow?.city.name).toBe(expectedName);
    },
  );

  it('is null for the only ranked city', async () => {
    await claimNewCells(hana, 1);
    expect((await hana.callRoute('getCityStandings')).rivalRow).toBeNull();
  });

  it('is the 60th for the 61st, on the first page', async () => {
    const cities = await findLargestCitiesInBounds(
      { west: 0, south: 0, east: 180, north: 90 },
      60,
    );
    for (const [index, city] of cities.entries()) {
      await createHolder(city.id, index === 0 ? 2 : 3);
    }
    await claimNewCells(hana, 1);
    const { ownRow, rivalRow } = await hana.callRoute('getCityStandings');
    expect([ownRow?.rank, rivalRow?.rank]).toEqual([61, 60]);
  });
});

describe('club standings', () => {
  async function createHoldingClub(
    name: string,
    cellCount: number,
    cityId = MONTEVIDEO_ID,
  ) {
    return createClub(await createHolder(cityId, cellCount), [], {
      name,
      cityId,
    });
  }

  function getStandings(scope: ClubStandingsScope) {
    return hana.callRoute('getClubStandings', { query: { scope } });
  }

  /** Returns each row as `rank name cellCount`. */
  async function listRows(scope: ClubStandingsScope) {
    const { rows } = await getStandings(scope);
    return rows.map(row => `${row.rank} ${row.name} ${row.cellCount}`);
  }

  let prado: Awaited<ReturnType<typeof createClub>>;
  let vltava: typeof prado;

  beforeEach(async () => {
    prado = await createHoldingClub('Prado', 2);
    await createHoldingClub('Cerro', 4);
    vltava = await createHoldingClub('Vltava', 3, PRAGUE_ID);
  });

  it('ranks all clubs by cells held', async () => {
    expect(await listRows('world')).toEqual([
      '1 Cerro 4',
      '2 Vltava 3',
      '3 Prado 2',
    ]);
  });

  it('ranks the clubs of the home city for a driver without a club', async () => {
    expect(await listRows('city')).toEqual(['1 Cerro 4', '2 Prado 2']);
  });

  it("ranks the clubs of the club's city for a member", async () => {
    await hana.callRoute('joinClub', vltava);
    expect(await listRows('city')).toEqual(['1 Vltava 3']);
  });

  it('is empty in the city scope for a driver without a city', async () => {
    await hana.updateProfile({ cityId: null });
    expect(await getStandings('city')).toMatchObject({ city: null, rows: [] });
  });

  it('counts the cells of a hidden member', async () => {
    const member = await createHolder(SALTO_ID, 5);
    await member.updateProfile({ hidePublic: true });
    await member.callRoute('joinClub', prado);
    expect(await listRows('city')).toEqual(['1 Prado 7', '2 Cerro 4']);
  });

  it('gives tied clubs the same rank', async () => {
    await claimNewCells(hana, 2);
    await hana.callRoute('joinClub', prado);
    const { rows } = await getStandings('world');
    expect(rows.map(row => row.rank)).toEqual([1, 1, 3]);
  });

  it("has the viewer's club and the one above it", async () => {
    await hana.callRoute('joinClub', prado);
    expect(await getStandings('world')).toMatchObject({
      ownRow: { name: 'Prado', rank: 3, memberCount: 2 },
      rivalRow: { name: 'Vltava', rank: 2 },
    });
  });

  it('leaves a club without a cell unranked', async () => {
    await createClub(hana);
    expect((await getStandings('world')).ownRow).toMatchObject({
      rank: null,
      cellCount: 0,
    });
  });

  it('has no own row and no rival for a driver without a club', async () => {
    expect(await getStandings('world')).toMatchObject({
      ownRow: null,
      rivalRow: null,
    });
  });

  it('restarts with the season', async () => {
    server.currentTime = '2026-11-01T00:00:00Z';
    expect(await listRows('world')).toEqual([]);
  });
});
