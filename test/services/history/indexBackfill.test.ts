import { eq } from 'drizzle-orm';
import { HOUR_MS } from '../../../common/units';
import { listUnindexedDriveIds } from '../../../src/database/driveIndexing';
import { getDrive } from '../../../src/database/driveQueries';
import { renameDrive } from '../../../src/database/driveRepository';
import { listPlaces } from '../../../src/database/placeRepository';
import { driveRoutes } from '../../../src/database/schema';
import { createIndexBackfill } from '../../../src/services/history/createIndexBackfill';
import { createQueryClient } from '../../../src/shared/utils/queryClient';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../support/createTestDatabase';
import {
  HOME,
  removeAllPlaces,
  storeDriveBetween,
  WORK,
} from '../../support/testPlaces';

const DRIVE_IDS = ['newest', 'middle', 'oldest'];
const NOON_MS = Date.UTC(2027, 0, 8, 12);

let database: TestDatabase;

async function startBackfill() {
  const backfill = createIndexBackfill({
    database,
    queryClient: createQueryClient(),
  });
  await backfill.start();
  return backfill;
}

/** Disposes of a backfill after its first drive. */
async function runInterruptedBackfill() {
  const backfill = await startBackfill();
  await jest.advanceTimersByTimeAsync(0);
  await Promise.all([backfill.dispose(), jest.runAllTimersAsync()]);
}

beforeEach(async () => {
  database = await createTestDatabase();
  for (const [index, id] of DRIVE_IDS.entries()) {
    const startedAtMs = NOON_MS - index * HOUR_MS;
    await storeDriveBetween(database, HOME, WORK, { id, startedAtMs });
  }
  await removeAllPlaces(database);
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('resolves start before it reads a route', async () => {
  await startBackfill();

  expect(await listUnindexedDriveIds(database)).toEqual(DRIVE_IDS);
});

it('assigns shared places to all drives', async () => {
  await startBackfill();
  await jest.runAllTimersAsync();

  expect(await listPlaces(database, { limit: 10 })).toMatchObject([
    { visitCount: 3 },
    { visitCount: 3 },
  ]);
});

it('indexes a drive that is renamed while it waits', async () => {
  await renameDrive(database, 'oldest', 'Café');

  await startBackfill();
  await jest.runAllTimersAsync();

  expect(await getDrive(database, 'oldest')).toMatchObject({
    searchKey: 'cafe montevideo',
  });
});

it('stops at dispose', async () => {
  await runInterruptedBackfill();

  expect(await listUnindexedDriveIds(database)).toEqual(['middle', 'oldest']);
});

it('resumes with the places of the interrupted run', async () => {
  await runInterruptedBackfill();
  const firstPlaces = await listPlaces(database, { limit: 10 });

  await startBackfill();
  await jest.runAllTimersAsync();

  expect(await listPlaces(database, { limit: 10 })).toEqual(
    firstPlaces.map(place => ({ ...place, visitCount: 3 })),
  );
});

it('continues after a drive whose route is corrupt', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await database
    .update(driveRoutes)
    .set({ trackPoints: '[[' })
    .where(eq(driveRoutes.driveId, 'middle'));

  await startBackfill();
  await jest.runAllTimersAsync();

  expect(await listUnindexedDriveIds(database)).toEqual(['middle']);
});
