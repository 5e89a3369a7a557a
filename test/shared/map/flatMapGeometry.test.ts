import { latLngToCell } from 'h3-js';
import { findLargestCitiesInBounds } from '../../../common/cities';
import {
  computeViewport,
  createProjection,
} from '../../../src/domain/geometry/camera';
import type { Point } from '../../../src/domain/geometry/mercator';
import {
  buildGridPaths,
  selectGridResolution,
} from '../../../src/shared/map/utils/cellGrid';
import { buildCellSource } from '../../../src/shared/map/utils/cellSource';
import { layOutCityLabels } from '../../../src/shared/map/utils/cityLabels';
import { buildCellFeature } from '../../../src/shared/map/utils/mapFeatures';
import { computeScaleBar } from '../../../src/shared/map/utils/scaleBar';
import {
  batchFeatures,
  computePathLength,
  projectFeature,
} from '../../../src/shared/map/utils/svgPaths';

const SIZE = { width: 400, height: 800 };
const MONTEVIDEO = { latitude: -34.9, longitude: -56.2 };

/** Returns the point at which each M, m and l command ends. */
function parseVertices(path: string): Point[] {
  let current = { x: 0, y: 0 };
  return [...path.matchAll(/([Mml])(\S+) ([^Mml]+)/g)].map(
    ([, command, x, y]) => {
      const origin = command === 'M' ? { x: 0, y: 0 } : current;
      current = { x: origin.x + Number(x), y: origin.y + Number(y) };
      return current;
    },
  );
}

describe('buildGridPaths', () => {
  it('draws meridians and parallels in a view of a continent', () => {
    const [path] = buildGridPaths(
      { center: { latitude: 0, longitude: 0 }, zoom: 3 },
      SIZE,
      2,
    );

    expect(path).toContain('M200 0V800');
    expect(path).toContain('M0 400H400');
  });

  it.each([
    ['a street', MONTEVIDEO, 16],
    ['a city', MONTEVIDEO, 11],
    ['a country', { latitude: 48, longitude: 11 }, 6],
    ['the antimeridian', { latitude: -16.8, longitude: 180 }, 12],
  ])(
    'is within 2 points of the real cells in a view of %s',
    (_, center, zoom) => {
      const camera = { center, zoom };
      const projection = createProjection(camera, SIZE);
      const resolution = selectGridResolution(camera, 9);

      const gridVertices = parseVertices(
        buildGridPaths(camera, SIZE, resolution).join(''),
      );

      for (let offset = 0; offset <= SIZE.width; offset += 40) {
        const { latitude, longitude } = projection.unproject({
          x: offset,
          y: 2 * offset,
        });
        const cell = buildCellFeature(
          latLngToCell(latitude, longitude, resolution),
        );
        const unmatchedVertices = projectFeature(
          cell,
          projection,
        ).points.filter(({ x, y }) =>
          gridVertices.every(
            vertex => (vertex.x - x) ** 2 + (vertex.y - y) ** 2 > 2 ** 2,
          ),
        );
        expect(unmatchedVertices).toEqual([]);
      }
    },
  );
});

describe('selectGridResolution', () => {
  it.each([
    [15, 9, 9],
    [15, 7, 7],
    [10, 9, 8],
    [2, 9, 2],
  ])(
    'at zoom %d with a maximum of %d is %d',
    (zoom, maxResolution, expectedResolution) => {
      expect(
        selectGridResolution({ center: MONTEVIDEO, zoom }, maxResolution),
      ).toBe(expectedResolution);
    },
  );
});

describe('projectFeature', () => {
  it('does not stretch a cell on the far side of the world across the view', () => {
    const projection = createProjection(
      { center: { latitude: 0, longitude: 0 }, zoom: 2 },
      SIZE,
    );

    const { points } = projectFeature(
      buildCellFeature(latLngToCell(0, 180, 2)),
      projection,
    );

    expect(computePathLength(points)).toBeLessThan(100);
  });
});

describe('batchFeatures', () => {
  it('merges the features of each colour and opacity into one path', () => {
    const { features, layers } = buildCellSource(
      'cells',
      [0.2, 0.6, 0.2].map((fillOpacity, index) => ({
        cellId: latLngToCell(index, 0, 9),
        color: '#22D3FF',
        fillOpacity,
        outlineOpacity: 1,
      })),
    );
    const projection = createProjection({ center: MONTEVIDEO, zoom: 2 }, SIZE);

    const batches = batchFeatures(
      features.map(feature => projectFeature(feature, projection)),
      layers[0]!,
    );

    expect(
      batches.map(({ opacity, path }) => [opacity, path.match(/M/g)!.length]),
    ).toEqual([
      [0.2, 2],
      [0.6, 1],
    ]);
  });
});

describe('computeScaleBar', () => {
  it.each([
    [4, 'km', { value: 200, unit: 'm', width: 50 }],
    [62.5, 'km', { value: 5, unit: 'km', width: 80 }],
    [3.048, 'mi', { value: 500, unit: 'ft', width: 50 }],
    [32.187, 'mi', { value: 1, unit: 'mi', width: 50 }],
  ] as const)(
    'at %d m per point in %s is %j',
    (metersPerPoint, units, expected) => {
      expect(computeScaleBar(metersPerPoint, units)).toEqual({
        ...expected,
        width: expect.closeTo(expected.width),
      });
    },
  );
});

describe('layOutCityLabels', () => {
  const camera = { center: MONTEVIDEO, zoom: 6 };
  const wholeView = { left: 0, top: 0, right: SIZE.width, bottom: SIZE.height };

  async function layOutLabels(area = wholeView, routePoints: Point[] = []) {
    const cities = await findLargestCitiesInBounds(
      computeViewport(camera, SIZE).bounds,
      50,
    );
    const labels = layOutCityLabels(
      cities,
      createProjection(camera, SIZE),
      area,
      routePoints,
    );
    return new Map(labels.map(label => [label.city.name, label]));
  }

  it('omits a town whose name would collide with that of a larger city', async () => {
    const names = [...(await layOutLabels()).keys()];

    expect(names).toEqual(expect.arrayContaining(['Montevideo', 'Durazno']));
    expect(names).not.toContain('Las Piedras');
  });

  it.each([
    ['the route', wholeView, [{ x: 200, y: 415 }]],
    ['the edge of the area', { ...wholeView, bottom: 410 }, []],
  ])('moves a name above its dot to avoid %s', async (_, area, routePoints) => {
    const { box, dot } = (await layOutLabels(area, routePoints)).get(
      'Montevideo',
    )!;

    expect(box.bottom).toBeLessThan(dot.y);
  });
});
