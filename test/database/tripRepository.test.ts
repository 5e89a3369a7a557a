import fc from 'fast-check';
import { offsetCoordinate } from '../../common/geo';
import { HOUR_MS } from '../../common/units';
import { confirmDrive } from '../../src/database/driveCompletion';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { deleteDrive, insertDrive } from '../../src/database/driveRepository';
import { trips } from '../../src/database/schema';
import {
  combineDrives,
  listStoredTrips,
  renameTrip,
  restoreTrip,
  separateTrip,
} from '../../src/database/tripRepository';
import type { Drive } from '../../src/shared/types/drive';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import { createTestDrive } from '../support/createTestDrive';
import { HOME, storeDriveBetween } from '../support/testPlaces';

const DRIVE_IDS = ['a', 'b', 'c', 'd', 'e'];

let database: TestDatabase;

/** Stores 1 km of a straight road to the east, driven at `hour`. */
function storeDrive(id: string, hour: number, overrides: Partial<Drive> = {}) {
  return storeDriveBetween(
    database,
    offsetCoordinate(HOME, hour * 1000, 0),
    offsetCoordinate(HOME, (hour + 1) * 1000, 0),
    { id, startedAtMs: hour * HOUR_MS, ...overrides },
  );
}

async function listTripDriveIds(): Promise<string[][]> {
  return (await listStoredTrips(database)).map(trip => trip.driveIds);
}

beforeEach(async () => {
  database = await createTestDatabase();
  for (const [hour, id] of DRIVE_IDS.entries()) {
    await storeDrive(id, hour);
  }
});

describe('combineDrives', () => {
  it('includes the drives between the given ones', async () => {
    await combineDrives(database, ['d', 'b']);

    expect(await listTripDriveIds()).toEqual([['b', 'c', 'd']]);
  });

  it('leaves out unconfirmed and finalizing drives', async () => {
    await storeDrive('train', 0.3, { needsConfirmation: true });
    await insertDrive(
      database,
      createTestDrive({ status: 'finalizing', startedAtMs: 0.6 * HOUR_MS }),
    );

    await combineDrives(database, ['a', 'b']);

    expect(await listTripDriveIds()).toEqual([['a', 'b']]);
  });

  it('draws the thumbnail from the first start to the last end', async () => {
    await combineDrives(database, ['a', 'c']);

    const [trip] = await database.select().from(trips);
    expect(trip!.thumbnail).toEqual([
      [0, 50],
      [100, 50],
    ]);
  });

  it('merges trips and keeps a name', async () => {
    await combineDrives(database, ['a', 'b']);
    await renameTrip(
      database,
      await combineDrives(database, ['c', 'd']),
      'Coast',
    );

    const id = await combineDrives(database, ['a', 'd']);

    expect(await database.select().from(trips)).toMatchObject([
      { id, name: 'Coast' },
    ]);
  });

  it('releases the drives of a replaced trip that it does not span', async () => {
    await combineDrives(database, ['a', 'e']);

    await combineDrives(database, ['a', 'b']);

    expect(await listTripDriveIds()).toEqual([['a', 'b']]);
  });

  it('rejects fewer than 2 stored drives', async () => {
    await expect(combineDrives(database, ['a', 'deleted'])).rejects.toThrow(
      'driveIds span 1 counted drives; expected 2 to 100',
    );
  });

  it('rejects more than 100 drives', async () => {
    for (let hour = 5; hour <= 100; hour++) {
      await insertDrive(
        database,
        createTestDrive({ id: `hour-${hour}`, startedAtMs: hour * HOUR_MS }),
      );
    }

    await expect(combineDrives(database, ['a', 'hour-100'])).rejects.toThrow(
      'driveIds span 101 counted drives',
    );
  });
});

describe('a stored trip', () => {
  let tripId: string;

  beforeEach(async () => {
    tripId = await combineDrives(database, ['a', 'c']);
  });

  it('gains a drive that is imported between its drives', async () => {
    await storeDrive('imported', 0.5);

    expect(await listTripDriveIds()).toEqual([['a', 'imported', 'b', 'c']]);
  });

  it('does not gain a drive that follows its last', async () => {
    await storeDrive('later', 2.2);

    expect(await listTripDriveIds()).toEqual([['a', 'b', 'c']]);
  });

  it('gains a drive between its drives only on confirmation', async () => {
    await storeDrive('ferry', 0.5, { needsConfirmation: true });
    expect(await listTripDriveIds()).toEqual([['a', 'b', 'c']]);

    await confirmDrive(database, 'ferry');

    expect(await listTripDriveIds()).toEqual([['a', 'ferry', 'b', 'c']]);
  });

  it('keeps its other drives when one is deleted', async () => {
    await deleteDrive(database, 'a');

    expect(await listTripDriveIds()).toEqual([['b', 'c']]);
  });

  it("drops a deleted drive's route from its thumbnail", async () => {
    const expectedTrips = await database.select().from(trips);
    await storeDriveBetween(database, HOME, offsetCoordinate(HOME, 0, 900), {
      id: 'detour',
      startedAtMs: HOUR_MS / 2,
    });
    expect(await database.select().from(trips)).not.toEqual(expectedTrips);

    await deleteDrive(database, 'detour');

    expect(await database.select().from(trips)).toEqual(expectedTrips);
  });

  it('is deleted when one drive remains', async () => {
    await deleteDrive(database, 'a');
    await deleteDrive(database, 'b');

    expect(await listStoredTrips(database)).toEqual([]);
    expect(await database.select().from(trips)).toEqual([]);
  });

  it('dismisses only the suggestions between its own drives on separation', async () => {
    await separateTrip(database, tripId);

    const drives = await listDrivesByStatus(database, 'done');
    expect(
      drives.filter(drive => drive.isTripSuggestionDismissed),
    ).toMatchObject([{ id: 'b' }, { id: 'c' }]);
  });
});

describe('restoreTrip', () => {
  const exportedTrip = { id: 'trip', name: 'Coast', driveIds: ['b', 'c'] };

  it('stores the trip as it was exported', async () => {
    expect(await restoreTrip(database, exportedTrip)).toBe(true);

    expect(await listStoredTrips(database)).toEqual([exportedTrip]);
  });

  it('extends the stored trip by the drives of another part, and keeps its name', async () => {
    await restoreTrip(database, exportedTrip);
    const driveIds = ['b', 'c', 'd'];

    await restoreTrip(database, { id: 'trip', name: null, driveIds });

    expect(await listStoredTrips(database)).toEqual([
      { ...exportedTrip, driveIds },
    ]);
  });

  it.each([
    ['it is stored with these drives', { id: 'trip', driveIds: ['b', 'c'] }],
    ['it overlaps a stored trip', { id: 'other', driveIds: ['a', 'e'] }],
    ['one of its 2 drives is missing', { id: 'other', driveIds: ['e', 'z'] }],
  ])('changes nothing if %s', async (_, trip) => {
    await restoreTrip(database, exportedTrip);

    expect(await restoreTrip(database, { ...trip, name: null })).toBe(false);

    expect(await listStoredTrips(database)).toEqual([exportedTrip]);
  });
});

it('keeps every trip consecutive through any combinations', async () => {
  const pairs = fc.array(
    fc.subarray(DRIVE_IDS, { minLength: 2, maxLength: 2 }),
    { minLength: 1 },
  );

  await fc.assert(
    fc.asyncProperty(pairs, async driveIdPairs => {
      for (const driveIds of driveIdPairs) {
        await combineDrives(database, driveIds);
      }
      const storedTrips = await listStoredTrips(database);
      expect(await database.select().from(trips)).toHaveLength(
        storedTrips.length,
      );
      for (const { driveIds } of storedTrips) {
        expect(driveIds.length).toBeGreaterThan(1);
        expect(DRIVE_IDS.join('')).toContain(driveIds.join(''));
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});
