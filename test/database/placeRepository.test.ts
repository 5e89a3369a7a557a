import { offsetCoordinate } from '../../common/geo';
import { deleteDrive } from '../../src/database/driveRepository';
import {
  countPlaces,
  getPlace,
  listPlaces,
  updatePlace,
} from '../../src/database/placeRepository';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import { HOME, storeDriveBetween, WORK } from '../support/testPlaces';

const SHOP = offsetCoordinate(HOME, 0, 2000);

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('lists the most visited place first, and then the newest', async () => {
  await storeDriveBetween(database, HOME, WORK);
  await storeDriveBetween(database, HOME, SHOP);

  expect(await listPlaces(database, { limit: 10 })).toMatchObject([
    { ...HOME, visitCount: 2 },
    { ...SHOP, visitCount: 1 },
    { ...WORK, visitCount: 1 },
  ]);
});

it('selects a page by offset and limit', async () => {
  await storeDriveBetween(database, HOME, WORK);
  await storeDriveBetween(database, HOME, SHOP);

  expect(await listPlaces(database, { offset: 1, limit: 1 })).toMatchObject([
    SHOP,
  ]);
});

it('selects the places within bounds that cross the antimeridian', async () => {
  const west = { latitude: -16.8, longitude: 179.99 };
  await storeDriveBetween(database, west, { ...west, longitude: -179.99 });
  await storeDriveBetween(database, west, { ...west, longitude: -179.9 });
  const bounds = { west: 179.95, south: -17, east: 180.05, north: -16 };

  expect(await listPlaces(database, { bounds, limit: 10 })).toMatchObject([
    west,
    { longitude: expect.closeTo(-179.99) },
  ]);
});

it('returns the day of the latest arrival or departure', async () => {
  const { endPlaceId } = await storeDriveBetween(database, HOME, WORK);
  await storeDriveBetween(database, WORK, SHOP, {
    startedAtMs: Date.UTC(2027, 1, 3),
  });

  expect(await getPlace(database, endPlaceId!)).toMatchObject({
    lastVisitDay: '2027-02-03',
  });
});

it('counts an arrival and a departure as one visit', async () => {
  const { endPlaceId } = await storeDriveBetween(database, HOME, WORK);
  await storeDriveBetween(database, WORK, SHOP);

  expect(await getPlace(database, endPlaceId!)).toMatchObject({
    visitCount: 1,
  });
});

it('omits a place from the list once its last drive is deleted', async () => {
  await storeDriveBetween(database, HOME, WORK);
  const drive = await storeDriveBetween(database, HOME, SHOP);

  await deleteDrive(database, drive.id);

  expect(await listPlaces(database, { limit: 10 })).toMatchObject([WORK, HOME]);
  expect(await countPlaces(database)).toBe(2);
});

it('lists a named place without drives', async () => {
  const drive = await storeDriveBetween(database, HOME, WORK);
  await updatePlace(database, drive.startPlaceId!, { name: 'Home' });

  await deleteDrive(database, drive.id);

  expect(await listPlaces(database, { limit: 10 })).toMatchObject([
    { name: 'Home', visitCount: 0 },
  ]);
});

it('restores the same zone when zoneSize is changed back', async () => {
  const placeId = (await storeDriveBetween(database, HOME, WORK)).startPlaceId!;
  const expectedPlace = await getPlace(database, placeId);

  for (const zoneSize of ['wide', 'off', 'standard'] as const) {
    await updatePlace(database, placeId, { zoneSize });
  }

  expect(await getPlace(database, placeId)).toEqual(expectedPlace);
});
