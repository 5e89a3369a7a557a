import { DAY_MS, HOUR_MS } from '../../common/units';
import { countLocalCells, getLocalCell } from '../../src/database/cellQueries';
import {
  completeDrive,
  confirmDrive,
} from '../../src/database/driveCompletion';
import {
  getDrive,
  getDriveRoute,
  listPendingDrives,
} from '../../src/database/driveQueries';
import {
  deleteDrive,
  insertDrive,
  renameDrive,
} from '../../src/database/driveRepository';
import { skipPendingDrives } from '../../src/database/driveOwnership';
import { getLifetimeTotals } from '../../src/database/totalsRepository';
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
const ROUTE = createTestRoute();
const PENDING_SYNC = {
  syncState: 'pending',
  syncAccountId: 'account-1',
} as const;

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('counts active days by the local start date', async () => {
  await storeTestDrive(database, { startedAtMs: NOON_MS });
  await storeTestDrive(database, {
    startedAtMs: NOON_MS + 14 * HOUR_MS,
    utcOffsetMinutes: -180,
  });
  await storeTestDrive(database, { startedAtMs: NOON_MS + 5 * DAY_MS });

  expect(await getLifetimeTotals(database)).toEqual({
    distanceM: 15_000,
    driveCount: 3,
    activeDayCount: 2,
  });
});

it('reports cells as new only for the first drive through them', async () => {
  const firstDrive = await storeTestDrive(database);
  const secondDrive = await storeTestDrive(database);

  expect([firstDrive.newCellCount, secondDrive.newCellCount]).toEqual([
    ROUTE.cellIds.length,
    0,
  ]);
});

it('applies completeDrive once', async () => {
  const drive = createTestDrive({ status: 'finalizing' });
  await insertDrive(database, drive);

  await completeDrive(database, drive.id, { summary: drive, route: ROUTE });
  await completeDrive(database, drive.id, { summary: drive, route: ROUTE });

  expect(await getLocalCell(database, ROUTE.cellIds[0]!)).toMatchObject({
    driveCount: 1,
  });
});

it('rejects a duplicate drive ID and changes nothing', async () => {
  const { id } = await storeTestDrive(database);

  await expect(storeTestDrive(database, { id })).rejects.toThrow('UNIQUE');

  expect(await getLifetimeTotals(database)).toMatchObject({ driveCount: 1 });
});

describe('a drive that needs confirmation', () => {
  async function readCounts() {
    return {
      cellCount: await countLocalCells(database),
      driveCount: (await getLifetimeTotals(database)).driveCount,
      uploadCount: (await listPendingDrives(database, 'account-1')).length,
    };
  }

  it('adds no cells, totals or upload', async () => {
    await storeTestDrive(database, {
      ...PENDING_SYNC,
      needsConfirmation: true,
    });

    expect(await readCounts()).toEqual({
      cellCount: 0,
      driveCount: 0,
      uploadCount: 0,
    });
  });

  it('adds them when it is confirmed', async () => {
    const { id } = await storeTestDrive(database, {
      ...PENDING_SYNC,
      needsConfirmation: true,
    });

    await confirmDrive(database, id);

    expect(await readCounts()).toEqual({
      cellCount: ROUTE.cellIds.length,
      driveCount: 1,
      uploadCount: 1,
    });
  });

  it('keeps its new cells when it is confirmed twice', async () => {
    const { id } = await storeTestDrive(database, { needsConfirmation: true });

    await Promise.all([confirmDrive(database, id), confirmDrive(database, id)]);

    expect((await getDriveRoute(database, id))?.newCellIds).toEqual(
      ROUTE.cellIds,
    );
  });
});

it.each([
  ["  Mum's'); DROP TABLE drives; -- 家 ", "Mum's'); DROP TABLE drives; -- 家"],
  ['   ', null],
])('stores the name %p as %p', async (name, expectedName) => {
  const { id } = await storeTestDrive(database, { name: 'Commute' });

  await renameDrive(database, id, name);

  expect((await getDrive(database, id))?.name).toBe(expectedName);
});

it('deletes a drive with its route and totals, and keeps its cells', async () => {
  const { id } = await storeTestDrive(database);

  await deleteDrive(database, id);

  expect(await getDriveRoute(database, id)).toBeNull();
  expect(await getLifetimeTotals(database)).toEqual({
    distanceM: 0,
    driveCount: 0,
    activeDayCount: 0,
  });
  expect(await countLocalCells(database)).toBe(ROUTE.cellIds.length);
});

it('lists pending drives only for their account', async () => {
  await storeTestDrive(database, PENDING_SYNC);

  expect(await listPendingDrives(database, 'account-2')).toEqual([]);
});

it('skips pending drives and leaves sent drives unchanged', async () => {
  await storeTestDrive(database, {
    id: 'b',
    ...PENDING_SYNC,
    syncAccountId: 'own',
  });
  await storeTestDrive(database, {
    id: 'a',
    syncState: 'sent',
    syncAccountId: 'own',
  });

  await skipPendingDrives(database, 'own');

  expect([
    await getDrive(database, 'b'),
    await getDrive(database, 'a'),
  ]).toMatchObject([{ syncState: 'skipped' }, { syncState: 'sent' }]);
});
