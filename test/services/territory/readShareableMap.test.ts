import fc from 'fast-check';
import { cellToBoundary, gridDisk } from 'h3-js';
import { offsetCoordinate, type Coordinate } from '../../../common/geo';
import { HOUR_MS } from '../../../common/units';
import type { Database } from '../../../src/database/createDatabase';
import { deleteDrive } from '../../../src/database/driveRepository';
import { listPlaces, updatePlace } from '../../../src/database/placeRepository';
import {
  isOutsideZones,
  listPrivacyZones,
} from '../../../src/domain/places/privacyZones';
import { readShareableMap } from '../../../src/services/territory/readShareableMap';
import { createTestDatabase } from '../../support/createTestDatabase';
import {
  createCellDisk,
  getCellId,
  storeCells,
  storeRestoredCells,
} from '../../support/testCells';
import {
  HOME,
  removeAllPlaces,
  storeDriveBetween,
  storeEstimatedDrive,
  WORK,
} from '../../support/testPlaces';

const SETTINGS = { hideParking: true };
const SYDNEY = { latitude: -33.9, longitude: 151.2 };

let database: Database;
let startedAtMs = Date.UTC(2026, 0, 1);

const readMap = () => readShareableMap(database, SETTINGS);

/** Each drive is later than the one before. */
function storeDrive(start: Coordinate, end: Coordinate) {
  startedAtMs += HOUR_MS;
  return storeDriveBetween(database, start, end, { startedAtMs });
}

async function isShown(position: Coordinate): Promise<boolean> {
  return (await readMap()).territories.flat().includes(getCellId(position));
}

beforeEach(async () => {
  database = await createTestDatabase();
});

it('shows no cell that touches the zone of a most visited place', async () => {
  const offsetM = fc.noBias(fc.integer({ min: -5000, max: 5000 }));
  const origin = fc.constantFrom(
    HOME,
    { latitude: -16.8, longitude: 179.999 },
    { latitude: 70, longitude: 25 },
  );

  await fc.assert(
    fc.asyncProperty(
      origin,
      fc.array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 6 }),
      fc.constantFrom('standard', 'wide'),
      async (home, offsetsM, zoneSize) => {
        database = await createTestDatabase();
        for (const [eastM, northM] of offsetsM) {
          const drive = await storeDrive(
            home,
            offsetCoordinate(home, eastM, northM),
          );
          await updatePlace(database, drive.startPlaceId!, { zoneSize });
        }
        const zones = listPrivacyZones(
          await listPlaces(database, { limit: 10 }),
          SETTINGS,
        );

        const vertices = (await readMap()).territories
          .flat()
          .flatMap(cellId => cellToBoundary(cellId));

        expect(
          vertices.filter(
            ([latitude, longitude]) =>
              !isOutsideZones({ latitude, longitude }, zones),
          ),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

it('shows the road between two zones', async () => {
  await storeDrive(HOME, WORK);

  expect(await isShown(offsetCoordinate(HOME, 1300, 0))).toBe(true);
});

it('hides the places of drives that an earlier release stored', async () => {
  await storeDrive(HOME, WORK);
  await removeAllPlaces(database);

  expect(await isShown(HOME)).toBe(false);
});

it('hides a place whose drives were all deleted', async () => {
  await deleteDrive(database, (await storeDrive(HOME, WORK)).id);

  expect(await isShown(HOME)).toBe(false);
});

describe('a cell of an estimated start', () => {
  const LINE_POSITION = offsetCoordinate(HOME, 1800, 0);

  it('is hidden if the start has a zone', async () => {
    await storeEstimatedDrive(database);

    expect(await isShown(LINE_POSITION)).toBe(false);
    expect(await isShown(offsetCoordinate(HOME, 3500, 0))).toBe(true);
  });

  it('is shown once another drive has fixes in it', async () => {
    await storeEstimatedDrive(database);
    await storeDrive(HOME, WORK);

    expect(await isShown(LINE_POSITION)).toBe(true);
  });

  it('is shown if the zone of the start is off', async () => {
    const drive = await storeEstimatedDrive(database);
    await updatePlace(database, drive.startPlaceId!, { zoneSize: 'off' });

    expect(await isShown(LINE_POSITION)).toBe(true);
  });
});

describe('with 10 places of 4 drives each', () => {
  const CAFE = offsetCoordinate(HOME, 0, -4000);

  async function storeCommutes() {
    for (let index = 0; index < 20; index++) {
      const start = offsetCoordinate(HOME, 0, 3000 * (index % 5));
      await storeDrive(start, offsetCoordinate(start, 3000, 0));
    }
  }

  it.each([
    [{ name: null }, true],
    [{ name: 'Clinic' }, false],
    [{ zoneSize: 'wide' }, false],
  ] as const)(
    'shows a place of 1 drive with %j: %s',
    async (changes, isExpected) => {
      const drive = await storeDrive(HOME, CAFE);
      await updatePlace(database, drive.endPlaceId!, changes);
      await storeCommutes();

      expect(await isShown(CAFE)).toBe(isExpected);
    },
  );

  it('hides a new home before it is among the most visited of all time', async () => {
    await storeCommutes();
    await storeCommutes();
    for (let index = 0; index < 5; index++) {
      await storeDrive(CAFE, HOME);
    }

    expect(await isShown(CAFE)).toBe(false);
  });
});

it('leaves out cells that only an account supplied', async () => {
  await storeCells(database, [getCellId(HOME)]);
  await storeRestoredCells(database, [
    ...createCellDisk(HOME, 50),
    ...createCellDisk(SYDNEY, 500),
  ]);

  expect(await readMap()).toMatchObject({
    territories: [[getCellId(HOME)]],
    territoryCount: 1,
    hasRestoredCells: true,
  });
});

it.each([
  ['standard', true, false],
  ['off', true, true],
  ['standard', false, true],
] as const)(
  'with zoneSize %s and hideParking %s, has an unprotected place: %s',
  async (zoneSize, hideParking, isExpected) => {
    const drive = await storeDrive(HOME, WORK);
    await updatePlace(database, drive.startPlaceId!, { zoneSize });

    expect(
      (await readShareableMap(database, { hideParking })).hasUnprotectedPlace,
    ).toBe(isExpected);
  },
);

it('keeps the 4 territories with the most cells', async () => {
  for (const cellCount of [10, 50, 30, 20, 40]) {
    await storeCells(
      database,
      createCellDisk({ latitude: 0, longitude: cellCount }, cellCount),
    );
  }

  const { territories, territoryCount } = await readMap();

  expect(territories.map(cellIds => cellIds.length)).toEqual([50, 40, 30, 20]);
  expect(territoryCount).toBe(5);
});

describe('the close-up', () => {
  const cityCellIds = gridDisk(getCellId(HOME), 6);

  it('holds the most explored area', async () => {
    await storeCells(database, [
      ...cityCellIds,
      getCellId(offsetCoordinate(HOME, 0, 40_000)),
    ]);

    expect(new Set((await readMap()).closeUpCellIds)).toEqual(
      new Set(cityCellIds),
    );
  });

  it('is null if that area is the whole map', async () => {
    await storeCells(database, cityCellIds);

    expect((await readMap()).closeUpCellIds).toBeNull();
  });
});
