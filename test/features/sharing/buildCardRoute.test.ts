import fc from 'fast-check';
import { computeDistanceM } from '../../../common/geo';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../../dev/simulation/buildRoadTrip';
import { computeSimulatedResult } from '../../../dev/simulation/computeSimulatedResult';
import {
  driveCurve,
  driveStraight,
  omitFixes,
} from '../../../dev/simulation/legs';
import type { SimulatedDrive } from '../../../dev/simulation/simulatedDrive';
import { listPrivacyZones } from '../../../src/domain/places/privacyZones';
import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import { buildCardRoute } from '../../../src/features/sharing/utils/buildCardRoute';
import { projectCardRoute } from '../../../src/features/sharing/utils/projectCardRoute';
import type { ZoneSize } from '../../../src/shared/types/place';
import { createTestRoute } from '../../support/createTestDrive';
import { listCardCoordinates } from '../../support/listCardCoordinates';
import { createTestPlace } from '../../support/testPlaces';

const INSETS_PX = { top: 400, right: 84, bottom: 800, left: 84 };
const SIMPLIFICATION_TOLERANCE_M = 6;

const driveStreet = (distanceM: number) =>
  driveStraight({ distanceM, speedKmh: 40 });

/** `clearanceM` is the smallest distance between anything on the card and the centre of a zone. */
async function buildCard(drive: SimulatedDrive, zoneSize?: ZoneSize) {
  const { route } = await computeSimulatedResult(drive);
  const endpoints = [route.trackPoints[0]!, route.trackPoints.at(-1)!];
  const zones = listPrivacyZones(
    endpoints.map(endpoint => createTestPlace(endpoint, zoneSize)),
    { hideParking: true },
  );
  const cardRoute = await buildCardRoute(
    joinRoutes([{ ...route, newCellIds: [] }]),
    zones,
  );
  const distancesM = listCardCoordinates(cardRoute).flatMap(coordinate =>
    zones.map(zone => computeDistanceM(coordinate, zone.center)),
  );
  return {
    cardRoute,
    clearanceM: Math.min(...distancesM) + SIMPLIFICATION_TOLERANCE_M,
    distancesFromStartM: cardRoute.lineVertices.map(vertex =>
      computeDistanceM(vertex, endpoints[0]!),
    ),
  };
}

it('shows nothing inside the zone of either end', async () => {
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
      async (sections, start) => {
        const legs = sections.flatMap(({ angleDeg, distanceM, isGap }) => [
          driveCurve({ angleDeg }),
          isGap ? omitFixes(driveStreet(distanceM)) : driveStreet(distanceM),
        ]);
        const { clearanceM } = await buildCard(
          buildDrive([driveStreet(3000), ...legs], { origin: start }),
        );
        expect(clearanceM).toBeGreaterThan(500);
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
  expect(clearanceM).toBeGreaterThan(500);
});

it('shows the route up to the edge of a zone', async () => {
  const { clearanceM } = await buildCard(buildDrive([driveStreet(3000)]));
  expect(clearanceM).toBeLessThan(520);
});

it('shows the whole route when both zones are off', async () => {
  const { distancesFromStartM } = await buildCard(
    buildDrive([driveStreet(3000)]),
    'off',
  );
  expect([distancesFromStartM[0], distancesFromStartM.at(-1)]).toEqual([
    0,
    expect.closeTo(3000, -2),
  ]);
});

it('draws a gap that is outside the zones', async () => {
  const street = driveStreet(1500);
  const { cardRoute } = await buildCard(
    buildDrive([street, omitFixes(street), street]),
  );
  expect(cardRoute.gaps).toHaveLength(1);
});

it.each([
  ['begins inside a zone', [driveStreet(50)]],
  ['crosses a zone', [driveStreet(1500), driveCurve({ angleDeg: 180 })]],
])('omits the whole of a gap that %s', async (_name, firstLegs) => {
  const { cardRoute } = await buildCard(
    buildDrive([...firstLegs, omitFixes(driveStreet(3000)), driveStreet(1500)]),
  );
  expect(cardRoute).toMatchObject({ gaps: [], isMiddleThird: false });
});

describe('a drive that the zones hide almost entirely', () => {
  it.each([
    { distanceM: 1050, zoneSize: 'standard', isMiddleThird: true },
    { distanceM: 1150, zoneSize: 'standard', isMiddleThird: false },
    { distanceM: 3000, zoneSize: 'wide', isMiddleThird: true },
  ] as const)(
    'sets isMiddleThird to $isMiddleThird for $distanceM m between $zoneSize zones',
    async ({ distanceM, zoneSize, isMiddleThird }) => {
      const { cardRoute } = await buildCard(
        buildDrive([driveStreet(distanceM)]),
        zoneSize,
      );
      expect(cardRoute.isMiddleThird).toBe(isMiddleThird);
    },
  );

  it('shows its middle third', async () => {
    const { distancesFromStartM } = await buildCard(
      buildDrive([driveStreet(900)]),
    );
    expect(distancesFromStartM).toEqual([
      expect.closeTo(300, -1.5),
      expect.closeTo(600, -1.5),
    ]);
  });

  it('shows no cells', async () => {
    const side = [driveStreet(400), driveCurve({ angleDeg: 90 })];
    const laps = Array.from({ length: 60 }, () => side).flat();
    const detour = [
      driveStreet(1200),
      driveCurve({ angleDeg: 180 }),
      driveStreet(1200),
    ];
    const { cardRoute } = await buildCard(
      buildDrive([...laps, ...detour], { headingDeg: 315 }),
    );
    expect(cardRoute).toMatchObject({ isMiddleThird: true, cellVertices: [] });
  });
});

it('draws the parent cells of a long drive, except those near an end', async () => {
  const { cardRoute, clearanceM } = await buildCard(buildRoadTrip(120));
  expect(cardRoute.repeatedCells.length).toBeGreaterThan(10);
  expect(cardRoute.repeatedCells.length).toBeLessThan(160);
  expect(clearanceM).toBeGreaterThan(500);
});

it('separates new cells from repeated ones', async () => {
  const route = createTestRoute();
  const { newCells, repeatedCells } = await buildCardRoute(
    joinRoutes([{ ...route, newCellIds: route.cellIds.slice(7, 9) }]),
    [],
  );
  expect(newCells).toHaveLength(2);
  expect(repeatedCells.length).toBeGreaterThan(5);
});

it('draws nothing for a route of one point', async () => {
  const route = createTestRoute();
  const cardRoute = await buildCardRoute(
    joinRoutes([
      {
        ...route,
        trackPoints: route.trackPoints.slice(0, 1),
        cellIds: route.cellIds.slice(0, 1),
      },
    ]),
    [{ center: route.trackPoints[0]!, radiusM: 500 }],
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
