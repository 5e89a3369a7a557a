import { runMaintenance } from '../src/services/maintenanceService';
import { closeEndedSeasons } from '../src/services/seasonService';
import {
  formatRows,
  getHeldCells,
  getHistoryCellIds,
  getLeaderboard,
  getViewportCells,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import {
  createUpload,
  getCellIds,
  MONTEVIDEO_ID,
  PRAGUE_ID,
  SALTO_ID,
} from './support/testData';

const LAST_SEASON_TIME = '2026-10-31T23:59:59.999Z';
const ROLLOVER_TIME = '2026-11-01T00:00:00.000Z';

const server = setUpTestServer();
let nextCellIndex = 0;

beforeEach(() => {
  nextCellIndex = 0;
});

/** Creates a driver who holds `cellCount` cells that no earlier holder claimed. */
async function createHolder(
  displayName: string,
  cellCount: number,
  { cityId = MONTEVIDEO_ID, hidePublic = false } = {},
) {
  const driver = await server.createDriver(displayName, { cityId, hidePublic });
  await driver.uploadDrive({
    cityId,
    cellIds: getCellIds(nextCellIndex, cellCount),
  });
  nextCellIndex += cellCount;
  return driver;
}

async function getTrophyKinds(driver: TestDriver): Promise<string[]> {
  const { trophies } = await driver.callRoute('listTrophies');
  return trophies.map(trophy => trophy.kind);
}

describe('rollover', () => {
  it('keeps holdings until the last millisecond of the month', async () => {
    const hana = await createHolder('hana', 3);
    server.currentTime = LAST_SEASON_TIME;
    expect(await hana.callRoute('getSeason')).toMatchObject({
      seasonId: '2026-10',
      startsAt: '2026-10-01T00:00:00.000Z',
      endsAt: ROLLOVER_TIME,
      cellCount: 3,
      areaM2: 315_000,
    });
  });

  it('empties all holdings at 00:00 UTC without a job', async () => {
    const hana = await createHolder('hana', 3);
    const cellIds = getCellIds(0, 3);
    server.currentTime = ROLLOVER_TIME;
    expect(await hana.callRoute('getSeason')).toMatchObject({
      seasonId: '2026-11',
      cellCount: 0,
    });
    expect(await getHeldCells(hana, cellIds)).toEqual([]);
    expect(await getViewportCells(hana, cellIds, 6)).toEqual([]);
    expect(await getViewportCells(hana, cellIds, 1)).toEqual([]);
  });

  it('keeps the history', async () => {
    const hana = await createHolder('hana', 3);
    server.currentTime = ROLLOVER_TIME;
    expect(await getHistoryCellIds(hana)).toEqual(getCellIds(0, 3).toSorted());
  });

  it.each([
    ['resets', 'area', []],
    ['keeps', 'distance', ['1 hana 10000']],
  ] as const)(
    '%s the %s board of a week that spans it',
    async (_effect, metric, expectedRows) => {
      server.currentTime = LAST_SEASON_TIME;
      const hana = await createHolder('hana', 3);
      server.currentTime = ROLLOVER_TIME;
      await runMaintenance(server.context, new AbortController().signal);
      const board = await getLeaderboard(hana, { period: 'week', metric });
      expect(formatRows(board)).toEqual(expectedRows);
    },
  );

  it('rejects an upload to a season that an instance with a faster clock has closed', async () => {
    const hana = await createHolder('hana', 3);
    server.currentTime = LAST_SEASON_TIME;
    await closeEndedSeasons({
      ...server.context,
      getCurrentTime: () => new Date(ROLLOVER_TIME),
    });
    expect(
      await hana.getRouteError('uploadDrive', { body: createUpload() }),
    ).toMatchObject({ code: 'season_ended' });
  });
});

describe('trophies', () => {
  it('awards none before the season ends', async () => {
    const hana = await createHolder('hana', 3);
    server.currentTime = LAST_SEASON_TIME;
    expect(await getTrophyKinds(hana)).toEqual([]);
  });

  it('awards the first three ranks of each city', async () => {
    const drivers = [
      await createHolder('first', 9),
      await createHolder('second', 8),
      await createHolder('third', 7),
      await createHolder('fourth', 6),
      await createHolder('abroad', 1, { cityId: PRAGUE_ID }),
    ];
    server.currentTime = ROLLOVER_TIME;
    expect(await Promise.all(drivers.map(getTrophyKinds))).toEqual([
      ['city_top_area', 'most_cells_season'],
      ['city_top3_area'],
      ['city_top3_area'],
      [],
      ['city_top_area'],
    ]);
  });

  it('awards each of two tied drivers', async () => {
    const drivers = [
      await createHolder('hana', 5),
      await createHolder('detour', 5),
    ];
    server.currentTime = ROLLOVER_TIME;
    expect(await Promise.all(drivers.map(getTrophyKinds))).toEqual(
      Array(2).fill(['city_top_area', 'most_cells_season']),
    );
  });

  it('skips hidden drivers', async () => {
    const drivers = [
      await createHolder('hidden', 9, { hidePublic: true }),
      await createHolder('hana', 2),
    ];
    server.currentTime = ROLLOVER_TIME;
    expect(await Promise.all(drivers.map(getTrophyKinds))).toEqual([
      [],
      ['city_top_area', 'most_cells_season'],
    ]);
  });

  it('awards most_cells_season for distinct claimed cells, whether or not they are still held', async () => {
    const hana = await createHolder('hana', 10);
    const detour = await server.createDriver('detour');
    await detour.uploadDrive({ cellIds: getCellIds(0, 9) });
    await detour.uploadDrive({ cellIds: getCellIds(0, 9) });
    server.currentTime = ROLLOVER_TIME;
    expect(await getTrophyKinds(hana)).toEqual([
      'city_top3_area',
      'most_cells_season',
    ]);
    expect(await getTrophyKinds(detour)).toEqual(['city_top_area']);
  });

  it('awards none for drives without cells', async () => {
    await createHolder('hidden', 1, { hidePublic: true });
    const hana = await createHolder('hana', 0);
    server.currentTime = ROLLOVER_TIME;
    expect(await getTrophyKinds(hana)).toEqual([]);
  });

  it('awards exactly once when several instances close the season at the same time', async () => {
    const hana = await createHolder('hana', 3);
    const { context } = await server.createInstance();
    server.currentTime = ROLLOVER_TIME;
    await Promise.all(
      [context, server.context, context, server.context].map(closeEndedSeasons),
    );
    expect((await hana.callRoute('listTrophies')).trophies).toMatchObject([
      {
        kind: 'city_top_area',
        seasonId: '2026-10',
        city: { name: 'Montevideo' },
        awardedAt: ROLLOVER_TIME,
      },
      { kind: 'most_cells_season', seasonId: '2026-10', city: null },
    ]);
  });

  it('awards every season that ended without being closed', async () => {
    const hana = await createHolder('hana', 3);
    server.currentTime = ROLLOVER_TIME;
    await hana.uploadDrive();
    server.currentTime = '2027-02-10T00:00:00Z';
    const { trophies } = await hana.callRoute('listTrophies');
    expect(trophies.map(trophy => trophy.seasonId)).toEqual([
      '2026-11',
      '2026-11',
      '2026-10',
      '2026-10',
    ]);
  });
});

describe('a driver who moves to a city before the season ends', () => {
  let hana: TestDriver;

  beforeEach(async () => {
    hana = await createHolder('hana', 9);
    await hana.updateProfile({ cityId: SALTO_ID });
  });

  it('wins no city trophy without a drive that started there', async () => {
    server.currentTime = ROLLOVER_TIME;
    expect(await getTrophyKinds(hana)).toEqual(['most_cells_season']);
  });

  it('wins no city trophy for a drive there in another season', async () => {
    server.currentTime = ROLLOVER_TIME;
    await hana.uploadDrive({ cityId: SALTO_ID });
    expect(await getTrophyKinds(hana)).toEqual(['most_cells_season']);
  });

  it('wins the city trophy after one drive that started there', async () => {
    await hana.uploadDrive({ cityId: SALTO_ID });
    server.currentTime = ROLLOVER_TIME;
    expect(await getTrophyKinds(hana)).toContain('city_top_area');
  });

  it('wins the city trophy for a drive of the season whose local day is in the month before', async () => {
    await hana.uploadDrive({
      cityId: SALTO_ID,
      claimedAt: '2026-10-01T02:00:00Z',
      day: '2026-09-30',
      durationS: 600,
    });
    server.currentTime = ROLLOVER_TIME;
    expect(await getTrophyKinds(hana)).toContain('city_top_area');
  });

  it('does not displace a driver who drove there', async () => {
    const local = await createHolder('local', 1, { cityId: SALTO_ID });
    server.currentTime = ROLLOVER_TIME;
    expect(await getTrophyKinds(local)).toEqual(['city_top_area']);
  });

  it('has only a world rank in the recap', async () => {
    server.currentTime = ROLLOVER_TIME;
    expect((await hana.callRoute('getSeasonRecap')).recap).toMatchObject({
      cityRank: null,
      worldRank: 1,
    });
  });
});

describe('GET /season/recap', () => {
  it('returns the final area, public ranks and trophies of the previous season', async () => {
    await createHolder('abroad', 9, { cityId: PRAGUE_ID });
    await createHolder('hidden', 8, { hidePublic: true });
    await createHolder('detour', 7);
    const hana = await createHolder('hana', 2);
    server.currentTime = ROLLOVER_TIME;
    expect((await hana.callRoute('getSeasonRecap')).recap).toMatchObject({
      seasonId: '2026-10',
      cellCount: 2,
      areaM2: 210_000,
      distanceM: 10_000,
      driveCount: 1,
      city: { name: 'Montevideo' },
      cityRank: 2,
      worldRank: 3,
      trophies: [{ kind: 'city_top3_area' }],
    });
  });

  it('has no rank for a driver who lost every cell', async () => {
    const hana = await createHolder('hana', 1);
    await (
      await server.createDriver('detour')
    ).uploadDrive({ cellIds: getCellIds(0, 1) });
    server.currentTime = ROLLOVER_TIME;
    expect((await hana.callRoute('getSeasonRecap')).recap).toMatchObject({
      cellCount: 0,
      cityRank: null,
      worldRank: null,
    });
  });

  it('is null without a drive in the previous season', async () => {
    const hana = await createHolder('hana', 1);
    expect((await hana.callRoute('getSeasonRecap')).recap).toBeNull();
  });
});
