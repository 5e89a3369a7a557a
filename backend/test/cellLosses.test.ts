import { setTimeout } from 'node:timers/promises';
import { computeAreaM2 } from '../../common/cells';
import { PERIODS } from '../../common/seasons';
import { cellLosses } from '../src/database/schema';
import { runExclusiveTransaction } from '../src/database/transactions';
import {
  hasQueuedCellLosses,
  LOSS_BATCH_SIZE,
} from '../src/repositories/cellLossRepository';
import { scheduleJobs } from '../src/scheduleJobs';
import { flushCellLossesInTransaction } from '../src/services/cellLossService';
import { readCounters, recomputeCounters } from './support/counters';
import {
  findTablesContaining,
  isAnyQueryBlocked,
} from './support/databaseInspection';
import {
  createClub,
  createFriendship,
  getLeaderboard,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds, PRAGUE_ID } from './support/testData';

const POLL_INTERVAL_MS = 10;

const server = setUpTestServer();
let hana: TestDriver;
let omar: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  omar = await server.createDriver('omar', { cityId: PRAGUE_ID });
  await hana.uploadDrive({ cellIds: getCellIds(0, 10) });
});

/** Leaves `hana` with 7 of her 10 cells. */
async function takeOverThreeCells(): Promise<void> {
  await omar.uploadDrive({ cellIds: getCellIds(0, 3) });
}

async function waitUntil(condition: () => Promise<boolean>): Promise<void> {
  while (!(await condition())) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

describe('the first read after a takeover', () => {
  it('excludes the lost cells from the season summary', async () => {
    await takeOverThreeCells();
    expect((await hana.callRoute('getSeason')).cellCount).toBe(7);
  });

  it.each(PERIODS)(
    'excludes the lost cells from the area board of period %s',
    async period => {
      await takeOverThreeCells();
      const { ownRow } = await getLeaderboard(hana, { metric: 'area', period });
      expect(ownRow.value).toBe(computeAreaM2(7));
    },
  );

  it('excludes the lost cells from the city standings', async () => {
    await takeOverThreeCells();
    const { ownRow } = await hana.callRoute('getCityStandings');
    expect(ownRow?.cellCount).toBe(7);
  });

  it('excludes the lost cells from a head-to-head', async () => {
    await createFriendship(hana, omar);
    await takeOverThreeCells();
    const { own } = await hana.callRoute('getHeadToHead', {
      ...omar.asTarget,
      query: { period: 'season' },
    });
    expect(own.statistics.areaM2).toBe(computeAreaM2(7));
  });

  it('excludes the lost cells from the club page', async () => {
    const club = await createClub(hana);
    await takeOverThreeCells();
    expect((await hana.callRoute('getClub', club)).cellCount).toBe(7);
  });

  it('excludes the lost cells from the club search', async () => {
    await createClub(hana);
    await takeOverThreeCells();
    expect((await hana.callRoute('searchClubs')).ownClub?.cellCount).toBe(7);
  });

  it('excludes the lost cells from the results of the ended season', async () => {
    await takeOverThreeCells();
    server.currentTime = '2026-11-01T00:00:00Z';
    expect((await hana.callRoute('getSeasonRecap')).recap?.cellCount).toBe(7);
  });

  it('waits for another transaction that is applying the losses', async () => {
    const { database } = server.context;
    await takeOverThreeCells();
    const { pendingSummary } = await runExclusiveTransaction(
      database,
      async transaction => {
        await flushCellLossesInTransaction(transaction);
        const result = { pendingSummary: hana.callRoute('getSeason') };
        await waitUntil(() => isAnyQueryBlocked(database));
        return result;
      },
    );
    expect((await pendingSummary).cellCount).toBe(7);
  });
});

describe('the cell loss queue', () => {
  it('keeps the losses of a transaction that rolls back', async () => {
    await takeOverThreeCells();
    await expect(
      runExclusiveTransaction(server.context.database, async transaction => {
        await flushCellLossesInTransaction(transaction);
        throw new Error('Simulated failure');
      }),
    ).rejects.toThrow('Simulated failure');
    expect((await hana.callRoute('getSeason')).cellCount).toBe(7);
  });

  it('stays empty when a driver claims their own cells again', async () => {
    await hana.uploadDrive({ cellIds: getCellIds(0, 10) });
    expect(await hasQueuedCellLosses(server.context.database)).toBe(false);
  });

  it('keeps no reference to a deleted account', async () => {
    await takeOverThreeCells();
    await hana.callRoute('deleteAccount');
    expect(
      await findTablesContaining(server.context.database, hana.userId),
    ).toEqual([]);
  });

  it('is applied by the scheduled job without a read', async () => {
    const { context } = server;
    await takeOverThreeCells();
    const stopJobs = scheduleJobs(context);
    await waitUntil(async () => !(await hasQueuedCellLosses(context.database)));
    await stopJobs();
    expect(await readCounters(context)).toEqual(
      await recomputeCounters(context),
    );
  });
});

describe('a queue that exceeds one batch', () => {
  beforeEach(async () => {
    const lossCount = LOSS_BATCH_SIZE + 1;
    const { seasonId } = await hana.uploadDrive({
      cellIds: getCellIds(10, lossCount),
    });
    const loss = {
      userId: hana.userId,
      seasonId,
      day: server.currentTime.slice(0, 10),
      cellCount: 1,
    };
    await server.context.database
      .insert(cellLosses)
      .values(Array(lossCount).fill(loss));
  });

  it('is applied completely before a read', async () => {
    expect((await hana.callRoute('getSeason')).cellCount).toBe(10);
  });

  it('is emptied by an account deletion', async () => {
    await hana.callRoute('deleteAccount');
    expect(await hasQueuedCellLosses(server.context.database)).toBe(false);
  });
});
