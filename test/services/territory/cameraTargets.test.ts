import { offsetCoordinate } from '../../../common/geo';
import type { Database } from '../../../src/database/createDatabase';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { readDefaultTarget } from '../../../src/services/territory/cameraTargets';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeTestDrive } from '../../support/createTestDrive';
import { storeCells } from '../../support/testCells';

const ORIGIN = { latitude: -34.9, longitude: -56.17 };

let database: Database;

function offsetNorth(distanceKm: number) {
  return offsetCoordinate(ORIGIN, 0, distanceKm * 1000);
}

function createRouteCells(startKm: number, endKm: number): string[] {
  return computeRouteCells([offsetNorth(startKm), offsetNorth(endKm)]);
}

function createExpectedTarget(startKm: number, endKm: number) {
  return {
    bounds: {
      south: expect.closeTo(offsetNorth(startKm).latitude),
      north: expect.closeTo(offsetNorth(endKm).latitude),
    },
  };
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('readDefaultTarget', () => {
  it.each([
    { fitMode: 'drive', distanceKm: 20, startKm: 0, endKm: 20 },
    { fitMode: 'cells', distanceKm: 20, startKm: 6.5, endKm: 13.5 },
    { fitMode: 'cells', distanceKm: 300, startKm: 0, endKm: 300 },
  ] as const)(
    'fits km $startKm to $endKm of a $distanceKm km drive if fitMode is $fitMode',
    async ({ fitMode, distanceKm, startKm, endKm }) => {
      await storeTestDrive(
        database,
        {},
        { cellIds: createRouteCells(0, distanceKm) },
      );

      expect(await readDefaultTarget(database, fitMode, null)).toMatchObject(
        createExpectedTarget(startKm, endKm),
      );
    },
  );

  it('fits the held cells if the only drive needs confirmation', async () => {
    await storeCells(database, createRouteCells(0, 5));
    await storeTestDrive(
      database,
      { needsConfirmation: true },
      { cellIds: createRouteCells(50, 60) },
    );

    expect(await readDefaultTarget(database, 'drive', null)).toMatchObject(
      createExpectedTarget(0, 5),
    );
  });
});
