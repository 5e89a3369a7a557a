import fc from 'fast-check';
import {
  cellToChildren,
  cellToParent,
  getPentagons,
  getResolution,
} from 'h3-js';
import { MAX_PARENTS_PER_VIEWPORT } from '../../../common/api';
import { CELL_RESOLUTION, isValidParentId } from '../../../common/cells';
import {
  computeViewport,
  createProjection,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../src/domain/geometry/camera';
import { computeCellBounds } from '../../../src/domain/geometry/cellBounds';
import {
  computeLocalRegion,
  computeSeasonRegion,
  limitRegion,
  MAX_POLYGON_COUNT,
} from '../../../src/domain/geometry/cellRegion';
import { splitIntoTiles } from '../../../src/domain/geometry/seasonTiles';
import { buildSeasonSource } from '../../../src/features/territory/utils/buildSeasonSource';
import { colors } from '../../../src/shared/constants/theme';
import { getCellCenter, getCellId } from '../../support/testCells';

const SCREEN_SIZE = { width: 430, height: 932 };
const MONTEVIDEO = { latitude: -34.9, longitude: -56.17 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

/** `fc.double` would concentrate its values near 0. */
function createUniformArbitrary(min: number, max: number) {
  return fc
    .integer({ min: min * 1000, max: max * 1000 })
    .map(value => value / 1000);
}

const cameraArbitrary = fc.record({
  center: fc.oneof(
    fc.record({
      latitude: createUniformArbitrary(-85, 85),
      longitude: createUniformArbitrary(-180, 180),
    }),
    fc.record({
      latitude: fc.constantFrom(-85, 0, 85),
      longitude: fc.constantFrom(-180, 179.9),
    }),
    fc.constantFrom(...getPentagons(CELL_RESOLUTION).map(getCellCenter)),
  ),
  zoom: createUniformArbitrary(MIN_ZOOM, MAX_ZOOM),
});

const FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const SCREEN_POINTS = FRACTIONS.flatMap(x =>
  FRACTIONS.map(y => ({ x: x * SCREEN_SIZE.width, y: y * SCREEN_SIZE.height })),
);

describe('cell regions', () => {
  it('contain every visible cell, also near poles, pentagons and the antimeridian', async () => {
    await fc.assert(
      fc.asyncProperty(cameraArbitrary, async camera => {
        const viewport = computeViewport(camera, SCREEN_SIZE);
        const visibleIds = SCREEN_POINTS.map(
          createProjection(camera, SCREEN_SIZE).unproject,
        ).map(getCellId);
        const localRegion = computeLocalRegion(viewport);
        const limitedRegion = await limitRegion(
          localRegion,
          viewport,
          async () => Infinity,
        );

        for (const { ancestorIds } of [
          localRegion,
          limitedRegion,
          computeSeasonRegion(viewport),
        ]) {
          const resolution = getResolution(ancestorIds[0]!);
          expect(
            visibleIds.filter(
              id => !ancestorIds.includes(cellToParent(id, resolution)),
            ),
          ).toEqual([]);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('need only a few valid parents for any season viewport', () => {
    fc.assert(
      fc.property(cameraArbitrary, camera => {
        const { ancestorIds } = computeSeasonRegion(
          computeViewport(camera, SCREEN_SIZE),
        );

        expect(ancestorIds.every(isValidParentId)).toBe(true);
        expect(ancestorIds.length).toBeLessThanOrEqual(
          MAX_PARENTS_PER_VIEWPORT,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('buildSeasonSource', () => {
  it('aggregates too many cells into parents with the colour of the majority', async () => {
    const viewport = computeViewport(
      { center: MONTEVIDEO, zoom: 11.2 },
      SCREEN_SIZE,
    );
    const region = computeSeasonRegion(viewport);
    // Each parent of 7 cells has 3 own cells and 4 of the club.
    const cells = region.ancestorIds
      .flatMap(id => cellToChildren(id, CELL_RESOLUTION))
      .map((cellId, index) => ({
        cellId,
        ownCount: Number(index % 7 < 3),
        clubCount: Number(index % 7 >= 3),
        otherCount: 0,
      }));

    const source = await buildSeasonSource(
      splitIntoTiles(region.ancestorIds, {
        seasonId: '2027-01',
        cells,
        lostCellIds: [],
      }),
      region,
      viewport,
    );

    expect(source.cellResolution).toBe(CELL_RESOLUTION - 1);
    expect(source.features.length).toBeLessThan(MAX_POLYGON_COUNT);
    expect(
      new Set(source.features.map(feature => feature.properties!.color)),
    ).toEqual(new Set([colors.clubCellColor]));
  });
});

describe('computeCellBounds', () => {
  it('returns null without cells', () => {
    expect(computeCellBounds([])).toBeNull();
  });

  it('spans the antimeridian by the shorter arc', () => {
    const cellIds = [-179, 179].map(longitude =>
      getCellId({ latitude: -16.8, longitude }),
    );

    expect(computeCellBounds(cellIds)).toMatchObject({
      west: expect.closeTo(179, 1),
      east: expect.closeTo(181, 1),
    });
  });

  it('leaves out the widest gap between cells on several continents', () => {
    const cellIds = [140, -56, 10, 100].map(longitude =>
      getCellId({ latitude: 0, longitude }),
    );

    expect(computeCellBounds(cellIds)).toMatchObject({
      west: expect.closeTo(-56, 1),
      east: expect.closeTo(140, 1),
    });
  });
});
