import fc from 'fast-check';
import {
  cellToBoundary,
  cellToLatLng,
  getPentagons,
  gridDisk,
  latLngToCell,
} from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import {
  computeDistanceM,
  type Coordinate,
  interpolateCoordinate,
  offsetCoordinate,
} from '../../../common/geo';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { createLeg, omitFixes } from '../../../dev/simulation/legs';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { computeRouteThumbnail } from '../../../src/domain/geometry/computeRouteThumbnail';
import { splitTrack } from '../../../src/domain/geometry/splitTrack';

const MONTEVIDEO = { latitude: -34.9, longitude: -56.16 };
const ANTIMERIDIAN = { latitude: -16.8, longitude: 179.9999 };

function createCoordinate([latitude, longitude]: [number, number]): Coordinate {
  return { latitude, longitude };
}

function findCellId({ latitude, longitude }: Coordinate): string {
  return latLngToCell(latitude, longitude, CELL_RESOLUTION);
}

/** The reference implementation: one H3 call every 5 m. */
function sampleCellIds(from: Coordinate, to: Coordinate): string[] {
  const stepCount = Math.ceil(computeDistanceM(from, to) / 5) + 1;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    findCellId(interpolateCoordinate(from, to, index / stepCount)),
  );
}

function isContiguous(cellIds: readonly string[]): boolean {
  return cellIds
    .slice(1)
    .every((cellId, index) => gridDisk(cellIds[index]!, 1).includes(cellId));
}

describe('computeRouteCells', () => {
  const pentagonCenters = getPentagons(CELL_RESOLUTION).map(cellId =>
    createCoordinate(cellToLatLng(cellId)),
  );

  it.each([
    ['in a city', [MONTEVIDEO]],
    ['across the antimeridian', [ANTIMERIDIAN]],
    ['around the pentagons', pentagonCenters],
  ])(
    'contains the densely sampled cells of a line, in order and contiguous, %s',
    (_, centers) => {
      const offsetM = fc.noBias(fc.integer({ min: -600, max: 600 }));
      const offset = fc.tuple(offsetM, offsetM);
      fc.assert(
        fc.property(
          fc.constantFrom(...centers),
          offset,
          offset,
          (center, fromOffset, toOffset) => {
            const from = offsetCoordinate(center, ...fromOffset);
            const to = offsetCoordinate(center, ...toOffset);
            const expectedIds = new Set(sampleCellIds(from, to));
            const cellIds = computeRouteCells([from, to]);
            expect(cellIds.filter(cellId => expectedIds.has(cellId))).toEqual([
              ...expectedIds,
            ]);
            expect(cellIds.length).toBeLessThanOrEqual(expectedIds.size + 2);
            expect(isContiguous(cellIds)).toBe(true);
          },
        ),
        { seed: 1, numRuns: 40 },
      );
    },
  );

  it('includes a cell whose corner lies between two fixes', () => {
    const cellId = findCellId(MONTEVIDEO);
    const northernVertex = createCoordinate(
      cellToBoundary(cellId).sort((a, b) => b[0] - a[0])[0]!,
    );
    const path = [-15, 15].map(eastM =>
      offsetCoordinate(northernVertex, eastM, -0.2),
    );
    expect(path.map(findCellId)).not.toContain(cellId);
    expect(computeRouteCells(path)).toContain(cellId);
  });

  it('fills a gap of 40 km', () => {
    const end = offsetCoordinate(MONTEVIDEO, 32_000, 24_000);
    const cellIds = computeRouteCells([MONTEVIDEO, end]);
    expect([cellIds[0], cellIds.at(-1)]).toEqual(
      [MONTEVIDEO, end].map(findCellId),
    );
    expect(isContiguous(cellIds)).toBe(true);
  });

  it('crosses a pole', () => {
    const cellIds = computeRouteCells(
      [0, 180].map(longitude => ({ latitude: 89.99, longitude })),
    );
    expect(cellIds).toContain(findCellId({ latitude: 90, longitude: 0 }));
  });

  it('stays beside a path that follows the edges of a cell', () => {
    const cellId = findCellId(MONTEVIDEO);
    const cellIds = computeRouteCells(
      cellToBoundary(cellId).slice(0, 3).map(createCoordinate),
    );
    expect(gridDisk(cellId, 1)).toEqual(expect.arrayContaining(cellIds));
  });

  it('lists a cell once on a return trip with repeated points', () => {
    const end = offsetCoordinate(MONTEVIDEO, 2000, 500);
    expect(computeRouteCells([MONTEVIDEO, end, end, MONTEVIDEO])).toEqual(
      computeRouteCells([MONTEVIDEO, end]),
    );
  });

  it('returns no cell for an empty path', () => {
    expect(computeRouteCells([])).toEqual([]);
  });
});

describe('computeRouteThumbnail', () => {
  it.each([MONTEVIDEO, ANTIMERIDIAN, { latitude: 69.6, longitude: 18.9 }])(
    'centres and simplifies 2 km east and 1 km north from latitude $latitude',
    origin => {
      const path = Array.from({ length: 151 }, (_, index) =>
        offsetCoordinate(
          origin,
          20 * Math.min(index, 100),
          20 * Math.max(0, index - 100),
        ),
      );
      expect(computeRouteThumbnail(path)).toEqual([
        [0, 75],
        [100, 75],
        [100, 25],
      ]);
    },
  );

  it('centres a single point', () => {
    expect(computeRouteThumbnail([MONTEVIDEO])).toEqual([[50, 50]]);
  });

  it('is empty for an empty path', () => {
    expect(computeRouteThumbnail([])).toEqual([]);
  });
});

describe('splitTrack', () => {
  const createTrack = (pauseS: number) =>
    buildDrive([
      createLeg(2, 10),
      omitFixes(createLeg(pauseS, 10)),
      createLeg(2, 10),
    ]).trackPoints;

  it('keeps points that are 60 s apart in one segment', () => {
    const points = createTrack(60);
    expect(splitTrack(points, 60_000)).toEqual({
      segments: [points],
      gaps: [],
    });
  });

  it('splits at points that are more than 60 s apart', () => {
    const points = createTrack(60.001);
    expect(splitTrack(points, 60_000)).toEqual({
      segments: [points.slice(0, 3), points.slice(3)],
      gaps: [{ from: points[2], to: points[3] }],
    });
  });
});
