import fc from 'fast-check';
import {
  computeDistanceM,
  interpolateCoordinate,
  type Coordinate,
} from '../../../common/geo';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../../dev/simulation/buildRoadTrip';
import { computeSimulatedResult } from '../../../dev/simulation/computeSimulatedResult';
import {
  driveCurve,
  driveStraight,
  omitFixes,
} from '../../../dev/simulation/legs';
import type { SimulatedDrive } from '../../../dev/simulation/simulatedDrive';
import {
  buildCardRoute,
  type CardRoute,
} from '../../../src/features/sharing/utils/buildCardRoute';
import { projectCardRoute } from '../../../src/features/sharing/utils/projectCardRoute';
import type { MapFeature } from '../../../src/shared/types/map';
import { createTestRoute } from '../../support/createTestDrive';

const INSETS_PX = { top: 400, right: 84, bottom: 800, left: 84 };
const ROUNDING_TOLERANCE_M = 0.5;

const driveStreet = (distanceM: number) =>
  driveStraight({ distanceM, speedKmh: 40 });

/** Returns the vertices of a line or polygon, and points along each of its edges. */
function sampleFeature({ geometry }: MapFeature): Coordinate[] {
  const values = geometry.coordinates.flat(2);
  const vertices = values.flatMap((longitude, index) =>
    index % 2 === 0 ? { longitude, latitude: values[index + 1]! } : [],
  );
  return vertices
    .slice(1)
    .flatMap((to, index) =>
      [0, 0.25, 0.5, 0.75, 1].map(fraction =>
        interpolateCoordinate(vertices[index]!, to, fraction),
      ),
    );
}

function listVisibleCoordinates({
  lines,
  gaps,
  newCells,
  repeatedCells,
  elevationProfile,
}: CardRoute): Coordinate[] {
  return [
    ...[lines, gaps, newCells, repeatedCells].flat().flatMap(sampleFeature),
    ...(elevationProfile ?? []),
  ];
}

/** `clearanceM` is the smallest distance between anything on the card and an end of the drive. */
async function buildCard(drive: SimulatedDrive, driveId = 'drive-1') {
  const { route } = await computeSimulatedResult(drive);
  const cardRoute = await buildCardRoute({ ...route, newCellIds: [] }, driveId);
  const endpoints = [route.trackPoints[0]!, route.trackPoints.at(-1)!];
  const distancesM = listVisibleCoordinates(cardRoute).flatMap(coordinate =>
    endpoints.map(endpoint => computeDistanceM(coordinate, endpoint)),
  );
  return {
    cardRoute,
    clearanceM: Math.min(...distancesM) + ROUNDING_TOLERANCE_M,
  };
}

it('shows nothing within 200 m of either end, and the route from 500 m', async () => {
  const section = fc.record({
    angleDeg: fc.integer({ min: -179, max: 179 }),
    distanceM: fc.integer({ min: 100, max: 2500 }),
    isGap: fc.boolean(),
  });
  const origin = fc.constantFrom(
    { latitude: -34.9, longitude: -56.2 },
    { latitude: -16.8, longitude: 179.999 },
    { latitude: 70, longitude: 25 },
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(section, { maxLength: 5 }),
      origin,
      fc.uuid(),
      async (sections, start, driveId) => {
        const legs = sections.flatMap(({ angleDeg, distanceM, isGap }) => [
          driveCurve({ angleDeg }),
          isGap ? omitFixes(driveStreet(distanceM)) : driveStreet(distanceM),
        ]);
        const { clearanceM } = await buildCard(
          buildDrive([driveStreet(1500), ...legs], { origin: start }),
          driveId,
        );
        expect(clearanceM).toBeGreaterThan(200);
        expect(clearanceM).toBeLessThan(501);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

it('interrupts the line where a second lap passes the start', async () => {
  const side = [driveStreet(1200), driveCurve({ angleDeg: 90 })];
  const { cardRoute, clearanceM } = await buildCard(
    buildDrive(Array.from({ length: 8 }, () => side).flat()),
  );
  expect(cardRoute.lines).toHaveLength(2);
  expect(clearanceM).toBeGreaterThan(200);
});

it('interrupts a gap that crosses the start without a fix there', async () => {
  const legs = [
    driveStreet(1500),
    driveCurve({ angleDeg: 180 }),
    omitFixes(driveStreet(3000)),
    driveStreet(1500),
  ];
  const { cardRoute } = await buildCard(buildDrive(legs));
  expect(cardRoute.gaps).toHaveLength(2);
});

it('shows the middle third of a 600 m drive', async () => {
  const { clearanceM } = await buildCard(buildDrive([driveStreet(600)]));
  expect(clearanceM).toBeCloseTo(200, -1);
});

it('draws the parent cells of a long drive, except those near an end', async () => {
  const { cardRoute, clearanceM } = await buildCard(buildRoadTrip(120));
  expect(cardRoute.repeatedCells.length).toBeGreaterThan(10);
  expect(cardRoute.repeatedCells.length).toBeLessThan(160);
  expect(clearanceM).toBeGreaterThan(200);
});

it('separates new cells from repeated ones', async () => {
  const route = createTestRoute();
  const { newCells, repeatedCells } = await buildCardRoute(
    { ...route, newCellIds: route.cellIds.slice(7, 9) },
    'drive-1',
  );
  expect(newCells).toHaveLength(2);
  expect(repeatedCells.length).toBeGreaterThan(5);
});

it('draws nothing for a route of one point', async () => {
  const route = createTestRoute();
  const cardRoute = await buildCardRoute(
    {
      ...route,
      trackPoints: route.trackPoints.slice(0, 1),
      cellIds: route.cellIds.slice(0, 1),
    },
    'drive-1',
  );
  expect(projectCardRoute(cardRoute, 'detailed', INSETS_PX)).toBeNull();
});

it.each([
  [
    'a 2 km drive north',
    () => buildDrive([driveStreet(2000)], { headingDeg: 0 }),
  ],
  [
    'a 3 km L',
    () =>
      buildDrive(
        [driveStreet(1500), driveCurve({ angleDeg: 90 }), driveStreet(1500)],
        { headingDeg: 0 },
      ),
  ],
  ['a 200 km trip', () => buildRoadTrip(120)],
])(
  'keeps the line and the cells of %s clear of the text',
  async (_name, createDrive) => {
    const { cardRoute } = await buildCard(createDrive());
    const { linePath, cellLayers } = projectCardRoute(
      { ...cardRoute, haloRings: [] },
      'detailed',
      INSETS_PX,
    )!;
    const pathData = linePath + cellLayers.map(layer => layer.d).join('');
    const yValues = [...pathData.matchAll(/[\d.]+ (-?[\d.]+)/g)].map(match =>
      Number(match[1]),
    );

    expect(Math.min(...yValues)).toBeGreaterThanOrEqual(INSETS_PX.top);
    expect(Math.max(...yValues)).toBeLessThanOrEqual(1920 - INSETS_PX.bottom);
  },
);
