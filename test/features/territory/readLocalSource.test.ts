import type { Polygon } from 'geojson';
import { cellToChildren, cellToParent } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import { offsetCoordinate, type Coordinate } from '../../../common/geo';
import { countDescendants } from '../../../src/database/cellQueries';
import { claimCells } from '../../../src/database/cellRepository';
import type { Database } from '../../../src/database/createDatabase';
import {
  computeViewport,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../src/domain/geometry/camera';
import { MAX_POLYGON_COUNT } from '../../../src/domain/geometry/cellRegion';
import { readLocalSource } from '../../../src/features/territory/hooks/cellQueries';
import { findPressedCell } from '../../../src/features/territory/utils/findPressedCell';
import type { TerritorySource } from '../../../src/features/territory/utils/territorySources';
import { createTestDatabase } from '../../support/createTestDatabase';
import {
  createCellDisk,
  getCellCenter,
  getCellId,
  storeCells,
} from '../../support/testCells';

const CENTER_ID = getCellId({ latitude: -34.9, longitude: -56.17 });
const CENTER = getCellCenter(CENTER_ID);

let database: Database;

function createViewport(zoom: number, center: Coordinate = CENTER) {
  return computeViewport({ center, zoom }, { width: 390, height: 844 });
}

function getFillOpacity(source: TerritorySource, cellId: string): number {
  return source.features[source.indexByCellId.get(cellId)!]!.properties!
    .fillOpacity;
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('readLocalSource', () => {
  it('draws a cell brighter the more drives crossed it', async () => {
    const cellIds = createCellDisk(CENTER, 4);
    await claimCells(
      database,
      [1, 2, 5, 30].map((driveCount, index) => ({
        cellId: cellIds[index]!,
        driveCount,
        firstHeldAtMs: 0,
        lastClaimedAtMs: 0,
      })),
    );

    const source = await readLocalSource(database, createViewport(13));

    const opacities = cellIds.map(cellId => getFillOpacity(source, cellId));
    expect(opacities).toEqual([...new Set(opacities)].sort());
  });

  it('draws a parent brighter the more of it is held', async () => {
    const fullParentId = cellToParent(CENTER_ID, 7);
    const isolatedCellId = getCellId(offsetCoordinate(CENTER, 10_000, 0));
    await storeCells(database, [
      ...cellToChildren(fullParentId, CELL_RESOLUTION),
      isolatedCellId,
    ]);

    const source = await readLocalSource(database, createViewport(8));

    expect(source.features).toHaveLength(2);
    expect(getFillOpacity(source, fullParentId)).toBeGreaterThan(
      getFillOpacity(source, cellToParent(isolatedCellId, 7)),
    );
  });

  it('draws a dense territory within MAX_POLYGON_COUNT at every zoom', async () => {
    await storeCells(database, createCellDisk(CENTER, 12_000));

    for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
      const source = await readLocalSource(database, createViewport(zoom));

      expect(source.features.length).toBeLessThan(MAX_POLYGON_COUNT);
      expect(source.features).toHaveLength(source.indexByCellId.size);
      expect(
        source.indexByCellId.has(
          cellToParent(CENTER_ID, source.cellResolution),
        ),
      ).toBe(true);
    }
  });

  it('keeps single cells if only the area around the viewport has too many', async () => {
    await storeCells(database, createCellDisk(CENTER, 5000));

    const source = await readLocalSource(database, createViewport(12.5));

    expect(source.cellResolution).toBe(CELL_RESOLUTION);
  });

  it.each([179.999, -179.999])(
    'draws small cells on both sides of the antimeridian from longitude %d',
    async longitude => {
      const center = { latitude: -16.8, longitude };
      await storeCells(database, createCellDisk(center, 61));

      const { features } = await readLocalSource(
        database,
        createViewport(12, center),
      );

      expect(features).toHaveLength(61);
      for (const { geometry } of features) {
        const longitudes = (geometry as Polygon).coordinates[0]!.map(
          position => position[0]!,
        );
        expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(
          0.01,
        );
      }
    },
  );
});

describe('countDescendants', () => {
  it.each([
    { resolution: 9, maxCount: 100, expectedCount: 49 },
    { resolution: 9, maxCount: 10, expectedCount: 10 },
    { resolution: 8, maxCount: 10, expectedCount: 7 },
  ])(
    'returns $expectedCount for resolution $resolution and maxCount $maxCount',
    async ({ resolution, maxCount, expectedCount }) => {
      await storeCells(database, createCellDisk(CENTER, 400));

      expect(
        await countDescendants(
          database,
          [cellToParent(CENTER_ID, 7)],
          resolution,
          maxCount,
        ),
      ).toBe(expectedCount);
    },
  );
});

describe('findPressedCell', () => {
  const pressedCoordinate = offsetCoordinate(CENTER, 400, 0);

  it.each([
    {
      name: 'a nearby drawn cell if cells are smaller than a finger',
      zoom: 11,
      expectedId: CENTER_ID,
    },
    {
      name: 'the containing cell if cells are large',
      zoom: 14,
      expectedId: getCellId(pressedCoordinate),
    },
  ])('returns $name', async ({ zoom, expectedId }) => {
    await storeCells(database, [CENTER_ID]);
    const viewport = createViewport(zoom);
    const source = await readLocalSource(database, viewport);

    expect(findPressedCell(source, pressedCoordinate, viewport)).toBe(
      expectedId,
    );
  });
});
