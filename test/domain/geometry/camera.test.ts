import fc from 'fast-check';
import { computeDistanceM } from '../../../common/geo';
import {
  computeViewport,
  createProjection,
  MAX_ZOOM,
  NO_INSETS,
  panCamera,
  resolveCamera,
  zoomCamera,
} from '../../../src/domain/geometry/camera';
import type { Point } from '../../../src/domain/geometry/mercator';

const SIZE = { width: 400, height: 800 };
const CAMERA = { center: { latitude: -34.9, longitude: -56.2 }, zoom: 12 };

function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

describe('createProjection', () => {
  it('inverts its own projection', () => {
    const coordinate = fc.record({
      latitude: fc.double({ min: -80, max: 80, noNaN: true }),
      longitude: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(
        coordinate,
        coordinate,
        fc.integer({ min: 2, max: 17 }),
        (center, target, zoom) => {
          const { project, unproject } = createProjection(
            { center, zoom },
            SIZE,
          );

          expect(
            computeDistanceM(unproject(project(target)), target),
          ).toBeLessThan(0.01);
        },
      ),
      { seed: 4 },
    );
  });
});

describe('resolveCamera', () => {
  it('fits bounds between the insets and the padding', () => {
    const bounds = { west: -56.21, south: -35, east: -56.19, north: -34.8 };

    const camera = resolveCamera({ bounds, padding: 20 }, SIZE, {
      ...NO_INSETS,
      top: 100,
      bottom: 300,
    });

    const { project } = createProjection(camera, SIZE);
    expect(project({ latitude: -34.8, longitude: -56.2 })).toEqual(
      matchPoint({ x: 200, y: 120 }),
    );
    expect(project({ latitude: -35, longitude: -56.2 })).toEqual(
      matchPoint({ x: 200, y: 480 }),
    );
  });

  it('limits the zoom for bounds without an area', () => {
    const bounds = { west: 10, south: 50, east: 10, north: 50 };

    expect(resolveCamera({ bounds, maxZoom: 14 }, SIZE).zoom).toBe(14);
  });

  it('centres bounds that cross the antimeridian', () => {
    const bounds = { west: 179.8, south: -17, east: 180.4, north: -16.8 };

    expect(resolveCamera({ bounds }, SIZE).center.longitude).toBeCloseTo(
      -179.9,
    );
  });
});

describe('computeViewport', () => {
  it('extends east beyond 180° across the antimeridian', () => {
    const { bounds } = computeViewport(
      { center: { latitude: 0, longitude: -179.99 }, zoom: 8 },
      SIZE,
    );

    expect(bounds).toMatchObject({
      west: expect.closeTo(179.46),
      east: expect.closeTo(180.56),
    });
  });
});

describe('panCamera', () => {
  it('moves the map with the finger', () => {
    const camera = panCamera(CAMERA, { x: 30, y: -50 });

    expect(createProjection(camera, SIZE).project(CAMERA.center)).toEqual(
      matchPoint({ x: 230, y: 350 }),
    );
  });
});

describe('zoomCamera', () => {
  it.each([
    [4, 14],
    [1000, MAX_ZOOM],
  ])('keeps the focus in position at a scale of %d', (scale, expectedZoom) => {
    const focus = { x: 50, y: 600 };
    const coordinate = createProjection(CAMERA, SIZE).unproject(focus);

    const camera = zoomCamera(CAMERA, scale, focus, SIZE);

    expect(camera.zoom).toBe(expectedZoom);
    expect(createProjection(camera, SIZE).project(coordinate)).toEqual(
      matchPoint(focus),
    );
  });
});
