import { offsetCoordinate, type Coordinate } from '../../../common/geo';
import type { Database } from '../../../src/database/createDatabase';
import {
  createProjection,
  resolveCamera,
} from '../../../src/domain/geometry/camera';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import {
  readDefaultTarget,
  readTerritoryTarget,
} from '../../../src/services/territory/cameraTargets';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeTestDrive } from '../../support/createTestDrive';
import { createCellDisk, storeCells } from '../../support/testCells';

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

describe('readTerritoryTarget', () => {
  const CITIES = {
    home: ORIGIN,
    lima: { latitude: -12, longitude: -77 },
    boston: { latitude: 42.4, longitude: -71.1 },
    sydney: { latitude: -33.9, longitude: 151.2 },
  };

  function storeRoad(start: Coordinate, distanceKm: number) {
    const end = offsetCoordinate(start, 0, distanceKm * 1000);
    return storeCells(database, computeRouteCells([start, end]));
  }

  async function fitTerritory(height = 320) {
    const size = { width: 360, height };
    const camera = resolveCamera((await readTerritoryTarget(database))!, size);
    const visibleNames = Object.entries(CITIES).flatMap(([name, city]) => {
      const { x, y } = createProjection(camera, size).project(city);
      return x > 0 && x < size.width && y > 0 && y < height ? name : [];
    });
    return { zoom: camera.zoom, visibleNames };
  }

  it('returns null without cells', async () => {
    expect(await readTerritoryTarget(database)).toBeNull();
  });

  describe('with a home city of 2,000 cells', () => {
    beforeEach(() => storeCells(database, createCellDisk(ORIGIN, 2000)));

    it('shows every territory if all fit', async () => {
      await storeRoad(CITIES.lima, 50);

      expect((await fitTerritory()).visibleNames).toEqual(['home', 'lima']);
    });

    it('prefers the city to a longer trip with fewer cells on another continent', async () => {
      await storeRoad(CITIES.sydney, 400);

      expect((await fitTerritory()).visibleNames).toEqual(['home']);
    });

    it('fills the view with the largest territory', async () => {
      const { zoom: expectedZoom } = await fitTerritory();
      await storeRoad(CITIES.sydney, 400);

      expect((await fitTerritory()).zoom).toBeCloseTo(expectedZoom);
    });

    it.each([
      { height: 600, expectedNames: ['home', 'lima', 'boston'] },
      { height: 320, expectedNames: ['home'] },
    ])(
      'shows $expectedNames in a view of height $height',
      async ({ height, expectedNames }) => {
        await storeRoad(CITIES.lima, 50);
        await storeRoad(CITIES.boston, 50);

        expect((await fitTerritory(height)).visibleNames).toEqual(
          expectedNames,
        );
      },
    );

    it('shows the densest part of a territory that is larger than the view', async () => {
      await storeRoad(ORIGIN, 2500);

      expect((await fitTerritory(100)).visibleNames).toEqual(['home']);
    });
  });
});
