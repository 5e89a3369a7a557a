import { offsetCoordinate } from '../../common/geo';
import { completeDrive } from '../../src/database/driveCompletion';
import { getDrive } from '../../src/database/driveQueries';
import { deleteDrive, insertDrive } from '../../src/database/driveRepository';
import { resolveDrivePlaces } from '../../src/database/placeAssignment';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import { createTestDrive, createTestRoute } from '../support/createTestDrive';
import {
  HOME,
  removeAllPlaces,
  storeDriveBetween,
  WORK,
} from '../support/testPlaces';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('creates a place with a standard zone at each end of a drive', async () => {
  const drive = await storeDriveBetween(database, HOME, WORK);

  const defaults = { name: null, townName: 'Montevideo', zoneSize: 'standard' };
  expect(await resolveDrivePlaces(database, drive.id)).toMatchObject([
    { ...defaults, ...HOME, id: drive.startPlaceId },
    { ...defaults, ...WORK, id: drive.endPlaceId },
  ]);
});

it('assigns the places when a recorded drive is completed', async () => {
  const drive = createTestDrive({ status: 'finalizing' });
  await insertDrive(database, drive);

  await completeDrive(database, drive.id, {
    summary: drive,
    route: createTestRoute(),
  });

  expect(await getDrive(database, drive.id)).toMatchObject({
    startPlaceId: expect.any(String),
    endPlaceId: expect.any(String),
  });
});

it('puts the start place at the estimated start', async () => {
  const drive = await storeDriveBetween(
    database,
    offsetCoordinate(HOME, 600, 0),
    WORK,
    { estimatedStart: { ...HOME, distanceM: 600, durationS: 70 } },
  );

  expect(await resolveDrivePlaces(database, drive.id)).toMatchObject([
    HOME,
    WORK,
  ]);
});

it.each([
  { eastM: 149, northM: 0, isSamePlace: true },
  { eastM: 0, northM: -149, isSamePlace: true },
  { eastM: 151, northM: 0, isSamePlace: false },
  { eastM: 110, northM: 110, isSamePlace: false },
])(
  'reuses a place only within 150 m: $eastM m east and $northM m north',
  async ({ eastM, northM, isSamePlace }) => {
    const first = await storeDriveBetween(database, HOME, WORK);
    const end = offsetCoordinate(HOME, eastM, northM);

    const second = await storeDriveBetween(database, WORK, end);

    expect(second.endPlaceId === first.startPlaceId).toBe(isSamePlace);
  },
);

it('selects the nearer of two places within 150 m', async () => {
  const shop = offsetCoordinate(HOME, 0, 200);
  const first = await storeDriveBetween(database, HOME, shop);

  const end = offsetCoordinate(HOME, 0, 110);
  const second = await storeDriveBetween(database, WORK, end);

  expect(second.endPlaceId).toBe(first.endPlaceId);
});

it('gives one place to ends on either side of the antimeridian', async () => {
  const drive = await storeDriveBetween(
    database,
    { latitude: -16.8, longitude: 179.9995 },
    { latitude: -16.8, longitude: -179.9995 },
  );

  expect(drive.endPlaceId).toBe(drive.startPlaceId);
});

it('keeps the zones of a position whose drives were all deleted', async () => {
  const first = await storeDriveBetween(database, HOME, WORK);
  const expectedPlaces = await resolveDrivePlaces(database, first.id);
  await deleteDrive(database, first.id);

  const second = await storeDriveBetween(database, HOME, WORK);

  expect(await resolveDrivePlaces(database, second.id)).toEqual(expectedPlaces);
});

describe('resolveDrivePlaces', () => {
  it('assigns the places of a drive that has none', async () => {
    const drive = await storeDriveBetween(database, HOME, WORK);
    await removeAllPlaces(database);

    const [start, end] = (await resolveDrivePlaces(database, drive.id))!;

    expect(start).toMatchObject(HOME);
    expect(await getDrive(database, drive.id)).toMatchObject({
      startPlaceId: start.id,
      endPlaceId: end.id,
    });
  });

  it('returns the same zones to concurrent callers', async () => {
    const drive = await storeDriveBetween(database, HOME, WORK);
    await removeAllPlaces(database);

    const [firstPlaces, secondPlaces] = await Promise.all([
      resolveDrivePlaces(database, drive.id),
      resolveDrivePlaces(database, drive.id),
    ]);

    expect(secondPlaces).toEqual(firstPlaces);
  });

  it('returns null for a drive that is not done', async () => {
    const drive = createTestDrive({ status: 'finalizing' });
    await insertDrive(database, drive);

    expect(await resolveDrivePlaces(database, drive.id)).toBeNull();
  });
});
