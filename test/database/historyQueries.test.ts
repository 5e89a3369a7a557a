import { DAY_MS, HOUR_MS } from '../../common/units';
import { insertDrive } from '../../src/database/driveRepository';
import {
  getEntry,
  listEntriesAround,
  listHistoryPage,
} from '../../src/database/historyQueries';
import { updatePlace } from '../../src/database/placeRepository';
import { restoreTrip } from '../../src/database/tripRepository';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import {
  createTestDrive,
  createTestRoute,
  storeTestDrive,
} from '../support/createTestDrive';

const NOON_MS = Date.UTC(2027, 0, 8, 12);

let database: TestDatabase;

async function listPageIds(pageSize: number): Promise<string[][]> {
  const pages = [await listHistoryPage(database, null, pageSize)];
  while (pages.at(-1)!.nextCursor) {
    pages.push(
      await listHistoryPage(database, pages.at(-1)!.nextCursor, pageSize),
    );
  }
  return pages.map(page => page.entries.map(entry => entry.id));
}

beforeEach(async () => {
  database = await createTestDatabase();
});

it('pages newest first, also across equal start times', async () => {
  await storeTestDrive(database, { id: 'a', startedAtMs: NOON_MS + HOUR_MS });
  await storeTestDrive(database, { id: 'b', startedAtMs: NOON_MS });
  await storeTestDrive(database, { id: 'c', startedAtMs: NOON_MS });

  expect(await listPageIds(2)).toEqual([['a', 'c'], ['b']]);
});

it('omits recording and discarded drives', async () => {
  for (const status of ['recording', 'finalizing', 'discarded'] as const) {
    await insertDrive(database, createTestDrive({ id: status, status }));
  }

  expect(await listPageIds(10)).toEqual([['finalizing']]);
});

it("totals the counted drives of an entry's day and month across pages", async () => {
  await storeTestDrive(database, { distanceM: 1000 });
  await storeTestDrive(database, { distanceM: 2000 });
  await storeTestDrive(database, { distanceM: 4000, needsConfirmation: true });
  await storeTestDrive(database, {
    distanceM: 8000,
    startedAtMs: NOON_MS - 7 * DAY_MS,
  });
  await storeTestDrive(database, {
    distanceM: 16_000,
    startedAtMs: NOON_MS - 8 * DAY_MS,
  });

  expect((await listHistoryPage(database, null, 1)).totals).toEqual([
    { period: '2027-01-08', driveCount: 2, distanceM: 3000 },
    { period: '2027-01', driveCount: 3, distanceM: 11_000 },
  ]);
});

it('names each end by its place, else by its town', async () => {
  const { id, startPlaceId } = await storeTestDrive(database);
  await updatePlace(database, startPlaceId!, { name: 'Home' });

  expect(await getEntry(database, id)).toMatchObject({
    startName: 'Home',
    endName: 'Montevideo',
  });
});

describe('with a trip of the drives b, c and d', () => {
  beforeEach(async () => {
    for (const [index, id] of ['a', 'b', 'c', 'd', 'e', 'f'].entries()) {
      await storeTestDrive(database, {
        id,
        startedAtMs: NOON_MS + index * DAY_MS,
      });
    }
    await storeTestDrive(database, {
      id: 'train',
      startedAtMs: NOON_MS + 1.5 * DAY_MS,
      needsConfirmation: true,
    });
    await restoreTrip(database, {
      id: 'trip',
      name: null,
      driveIds: ['b', 'd'],
    });
  });

  it('gives the trip one position in one page', async () => {
    expect(await listPageIds(2)).toEqual([
      ['f', 'e'],
      ['train', 'trip'],
      ['a'],
    ]);
  });

  it('counts each of its drives on its own day', async () => {
    const { totals } = await listHistoryPage(database, null, 10);

    expect(totals.map(total => total.driveCount)).toEqual([
      1, 1, 1, 1, 1, 1, 6,
    ]);
  });

  it('counts a cell of several of its drives once', async () => {
    expect(await getEntry(database, 'trip')).toMatchObject({
      cellCount: createTestRoute().cellIds.length,
    });
  });

  it('still reads each of its drives', async () => {
    expect(await getEntry(database, 'c')).toMatchObject({
      type: 'drive',
      tripId: 'trip',
    });
  });

  it.each([
    ['trip', ['a', 'b', 'c', 'd', 'e']],
    ['e', ['trip', 'e', 'f']],
    ['a', ['a', 'trip']],
  ])(
    'lists the counted neighbours of %s as %j',
    async (entryId, expectedIds) => {
      const entries = await listEntriesAround(
        database,
        (await getEntry(database, entryId))!,
        1,
      );

      expect(entries.map(entry => entry.id)).toEqual(expectedIds);
    },
  );
});
