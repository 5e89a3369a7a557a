import { LEADERBOARD_METRICS, LEADERBOARD_SCOPES } from '../../common/api';
import { PERIODS } from '../../common/seasons';
import { runMaintenance } from '../src/services/maintenanceService';
import { formatRows, getLeaderboard } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { DEFAULT_TIME, getCellIds, PRAGUE_ID } from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

describe('metrics and periods', () => {
  it.each([
    ['distance', [1000, 5000, 7000, 15_000]],
    ['longest_ride', [1000, 4000, 4000, 8000]],
    ['area', [105_000, 210_000, 315_000, 420_000]],
  ] as const)(
    'computes %s by local day for today, week and month, and in UTC for the season',
    async (metric, expectedValues) => {
      const drives = [
        {
          distanceM: 8000,
          claimedAt: '2026-10-01T01:00:00Z',
          day: '2026-09-30',
        },
        {
          distanceM: 2000,
          claimedAt: '2026-10-12T01:00:00Z',
          day: '2026-10-11',
        },
        { distanceM: 4000, claimedAt: '2026-10-12T12:00:00Z' },
        { distanceM: 1000 },
      ];
      for (const [index, drive] of drives.entries()) {
        await hana.uploadDrive({ ...drive, cellIds: getCellIds(index, 1) });
      }
      const boards = await Promise.all(
        PERIODS.map(period => getLeaderboard(hana, { metric, period })),
      );
      expect(boards.map(board => board.ownRow.value)).toEqual(expectedValues);
    },
  );

  it("selects today by the viewer's day", async () => {
    await hana.uploadDrive({ day: '2026-10-15' });
    expect(formatRows(await getLeaderboard(hana, { period: 'today' }))).toEqual(
      [],
    );
    expect(
      formatRows(
        await getLeaderboard(hana, { period: 'today', day: '2026-10-15' }),
      ),
    ).toEqual(['1 hana 10000']);
  });

  it("keeps yesterday's board while it is still today in the west", async () => {
    await hana.uploadDrive();
    server.currentTime = '2026-10-15T11:59:00Z';
    await runMaintenance(server.context, new AbortController().signal);
    await hana.uploadDrive({ day: '2026-10-14' });
    expect(
      formatRows(
        await getLeaderboard(hana, { period: 'today', day: '2026-10-14' }),
      ),
    ).toEqual(['1 hana 20000']);
  });

  it('selects a week that is current only in the west by its first day', async () => {
    await hana.uploadDrive();
    server.currentTime = '2026-10-19T02:00:00Z';
    expect(
      formatRows(
        await getLeaderboard(hana, { period: 'week', day: '2026-10-12' }),
      ),
    ).toEqual(['1 hana 10000']);
  });

  it('uses the UTC date for a day that is not current in any time zone', async () => {
    await hana.uploadDrive();
    expect(
      formatRows(
        await getLeaderboard(hana, { period: 'today', day: '0000-01-01' }),
      ),
    ).toEqual(['1 hana 10000']);
  });

  it('removes a lost cell from the area of the period in which it was claimed', async () => {
    await hana.uploadDrive({
      cellIds: getCellIds(0, 3),
      claimedAt: '2026-10-12T12:00:00Z',
    });
    await hana.uploadDrive({ cellIds: getCellIds(3, 1) });
    await (
      await server.createDriver('detour')
    ).uploadDrive({ cellIds: getCellIds(0, 3) });
    for (const period of PERIODS) {
      expect(
        formatRows(await getLeaderboard(hana, { metric: 'area', period })),
      ).toEqual(['1 detour 315000', '2 hana 105000']);
    }
  });

  it('ranks all-time trophies among the drivers who drove in the period', async () => {
    const abroad = await server.createDriver('abroad', { cityId: PRAGUE_ID });
    await hana.uploadDrive({ cellIds: getCellIds(1, 2) });
    await abroad.uploadDrive({ cityId: PRAGUE_ID });
    server.currentTime = '2026-11-10T12:00:00Z';
    await hana.uploadDrive({ claimedAt: '2026-11-02T12:00:00Z' });
    await abroad.uploadDrive();
    expect(
      formatRows(await getLeaderboard(hana, { metric: 'trophies' })),
    ).toEqual(['1 hana 2', '2 abroad 1']);
    expect(
      formatRows(
        await getLeaderboard(hana, { metric: 'trophies', period: 'today' }),
      ),
    ).toEqual(['1 abroad 1']);
  });

  it('gives the trophy total in the unranked own row of a champion who has not driven', async () => {
    await hana.uploadDrive();
    server.currentTime = '2026-11-10T12:00:00Z';
    const { ownRow } = await getLeaderboard(hana, { metric: 'trophies' });
    expect(ownRow).toMatchObject({ rank: null, value: 2 });
  });

  it('lists a trophy holder in a new period from their first drive in it', async () => {
    await hana.uploadDrive();
    server.currentTime = '2026-11-10T12:00:00Z';
    expect(
      formatRows(await getLeaderboard(hana, { metric: 'trophies' })),
    ).toEqual([]);
    await hana.uploadDrive();
    await hana.uploadDrive();
    expect(
      formatRows(await getLeaderboard(hana, { metric: 'trophies' })),
    ).toEqual(['1 hana 2']);
  });

  it('returns only rank, driver and value on each of the 64 boards', async () => {
    server.currentTime = '2026-09-20T12:00:00Z';
    await hana.uploadDrive();
    server.currentTime = DEFAULT_TIME;
    await hana.uploadDrive();
    const queries = LEADERBOARD_METRICS.flatMap(metric =>
      LEADERBOARD_SCOPES.flatMap(scope =>
        PERIODS.map(period => ({ metric, scope, period })),
      ),
    );
    for (const query of queries) {
      const { rows, ownRow } = await getLeaderboard(hana, query);
      expect(ownRow).toEqual({
        rank: 1,
        userId: hana.userId,
        displayName: 'hana',
        car: null,
        value: expect.any(Number),
      });
      expect(rows).toEqual([ownRow]);
    }
  });

  it('has no speed metric', async () => {
    const query = { metric: 'speed', scope: 'world', period: 'season' };
    expect(await hana.getRouteError('getLeaderboard', { query })).toMatchObject(
      { status: 400, field: 'metric' },
    );
  });
});
