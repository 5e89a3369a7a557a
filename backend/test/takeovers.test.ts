import { computeAreaM2 } from '../../common/cells';
import { PERIODS } from '../../common/seasons';
import { areaScores } from '../src/database/schema';
import { runMaintenance } from '../src/services/maintenanceService';
import {
  createClub,
  createFriendship,
  getLeaderboard,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds, PRAGUE_ID } from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;
let omar: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  omar = await server.createDriver('omar', { cityId: PRAGUE_ID });
  await hana.uploadDrive({ cellIds: getCellIds(0, 10) });
});

describe('a takeover of 3 of 10 cells', () => {
  beforeEach(() => omar.uploadDrive({ cellIds: getCellIds(0, 3) }));

  it('leaves 7 in the season summary', async () => {
    expect((await hana.callRoute('getSeason')).cellCount).toBe(7);
  });

  it.each(PERIODS)('leaves 7 on the area board of period %s', async period => {
    const { ownRow } = await getLeaderboard(hana, { metric: 'area', period });
    expect(ownRow.value).toBe(computeAreaM2(7));
  });

  it('leaves 7 in the city standings', async () => {
    const { ownRow } = await hana.callRoute('getCityStandings');
    expect(ownRow?.cellCount).toBe(7);
  });

  it('leaves 7 in a head-to-head', async () => {
    await createFriendship(hana, omar);
    const { own } = await hana.callRoute('getHeadToHead', {
      ...omar.asTarget,
      query: { period: 'season' },
    });
    expect(own.statistics.areaM2).toBe(computeAreaM2(7));
  });

  it('leaves 7 on the club page', async () => {
    const club = await createClub(hana);
    expect((await hana.callRoute('getClub', club)).cellCount).toBe(7);
  });

  it('leaves 7 in the results of the ended season', async () => {
    server.currentTime = '2026-11-01T00:00:00Z';
    expect((await hana.callRoute('getSeasonRecap')).recap?.cellCount).toBe(7);
  });
});

it("does not recreate a purged board for the previous holder's loss", async () => {
  server.currentTime = '2026-10-28T12:00:00Z';
  await runMaintenance(server.context, new AbortController().signal);
  await omar.uploadDrive({ cellIds: getCellIds(0, 3) });
  const rows = await server.context.database
    .select()
    .from(areaScores)
    .orderBy(areaScores.period);
  expect(rows.filter(row => row.userId === hana.userId)).toMatchObject([
    { period: 'month', value: 7 },
    { period: 'season', value: 7 },
  ]);
});

it('moves cells to the current day when their holder claims them again', async () => {
  server.currentTime = '2026-10-15T12:00:00Z';
  await hana.uploadDrive({ cellIds: getCellIds(0, 4) });
  const boards = await Promise.all(
    PERIODS.map(period => getLeaderboard(hana, { metric: 'area', period })),
  );
  expect(boards.map(board => board.ownRow.value)).toEqual(
    [4, 10, 10, 10].map(computeAreaM2),
  );
});
