import type { LeaderboardMetric } from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import {
  createCellIds,
  createFriendship,
  createTestDriver,
  type TestApiServer,
  type TestDriver,
} from '../apiTestDrivers';

async function listCityRows(viewer: TestDriver, metric: LeaderboardMetric) {
  const { rows } = await viewer.sendRequest('getLeaderboard', {
    query: { metric, scope: 'city', period: 'season' },
  });
  return rows.map(row => [row.rank, row.displayName, row.value]);
}

export function describeSeasonContract(getServer: () => TestApiServer): void {
  describe('leaderboards and seasons', () => {
    let ana: TestDriver;
    let bruno: TestDriver;

    beforeEach(async () => {
      ana = await createTestDriver(getServer(), 'Ana');
      bruno = await createTestDriver(getServer(), 'Bruno');
      await ana.uploadDrive({
        distanceM: 4000,
        cellIds: createCellIds(4),
        claimedAt: '2027-01-08T09:00:00.000Z',
      });
      await ana.uploadDrive({ distanceM: 3000, cellIds: createCellIds(4, 2) });
      await bruno.uploadDrive({
        distanceM: 6000,
        cellIds: createCellIds(2, 10),
      });
    });

    it.each([
      [
        'distance',
        [
          [1, 'Ana', 7000],
          [2, 'Bruno', 6000],
        ],
      ],
      [
        'area',
        [
          [1, 'Ana', computeAreaM2(6)],
          [2, 'Bruno', computeAreaM2(2)],
        ],
      ],
      [
        'longest_ride',
        [
          [1, 'Bruno', 6000],
          [2, 'Ana', 4000],
        ],
      ],
      ['trophies', []],
    ] as const)('ranks by %s', async (metric, expectedRows) => {
      expect(await listCityRows(ana, metric)).toEqual(expectedRows);
    });

    it('lists a hidden driver only for friends', async () => {
      const carla = await createTestDriver(getServer(), 'Carla', {
        hidePublic: true,
      });
      await carla.uploadDrive({
        distanceM: 9000,
        cellIds: createCellIds(1, 20),
      });
      await createFriendship(carla, bruno);

      expect((await listCityRows(ana, 'distance'))[0]).toEqual([
        1,
        'Ana',
        7000,
      ]);
      expect((await listCityRows(bruno, 'distance'))[0]).toEqual([
        1,
        'Carla',
        9000,
      ]);
    });

    it('returns an unranked own row for a period without drives', async () => {
      const page = await ana.sendRequest('getLeaderboard', {
        query: {
          metric: 'distance',
          scope: 'country',
          period: 'today',
          day: '2027-01-09',
        },
      });
      expect(page).toMatchObject({
        rows: [],
        ownRow: { rank: null, value: 0 },
        nextOffset: null,
        scopeName: 'Uruguay',
      });
    });

    it('sums the cells of a city', async () => {
      const { rows, ownRow } = await ana.sendRequest('getCityStandings', {
        query: {},
      });
      expect(ownRow).toMatchObject({
        rank: 1,
        city: { name: 'Montevideo' },
        cellCount: 8,
        driverCount: 2,
      });
      expect(rows).toEqual([ownRow]);
    });

    it('compares seven statistics with a friend', async () => {
      await createFriendship(ana, bruno);
      const { friend } = await bruno.sendRequest('getHeadToHead', {
        params: { userId: ana.id },
        query: { period: 'week' },
      });

      expect(friend.statistics).toEqual({
        distanceM: 7000,
        driveCount: 2,
        activeDayCount: 1,
        areaM2: computeAreaM2(6),
        claimedCellCount: 8,
        longestRideM: 4000,
        trophyCount: 0,
      });
    });

    it('resets holdings and awards trophies at rollover', async () => {
      expect(await ana.sendRequest('getSeason', {})).toMatchObject({
        seasonId: '2027-01',
        cellCount: 6,
      });
      getServer().clock.advanceTo(Date.UTC(2027, 1, 1));

      expect(await ana.sendRequest('getSeason', {})).toMatchObject({
        seasonId: '2027-02',
        cellCount: 0,
      });
      const { recap } = await bruno.sendRequest('getSeasonRecap', {});
      expect(recap).toMatchObject({
        seasonId: '2027-01',
        cellCount: 2,
        distanceM: 6000,
        cityRank: 2,
        trophies: [{ kind: 'city_top3_area' }],
      });
      const { trophies } = await ana.sendRequest('listTrophies', {});
      expect(trophies.map(trophy => trophy.kind).sort()).toEqual([
        'city_top_area',
        'most_cells_season',
      ]);
    });
  });
}
