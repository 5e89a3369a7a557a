import {
  computeDistanceM,
  offsetCoordinate,
  type Coordinate,
} from '../../../common/geo';
import { MINUTE_MS } from '../../../common/units';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { computeSimulatedResult } from '../../../dev/simulation/computeSimulatedResult';
import {
  driveCurve,
  driveStraight,
  type Leg,
} from '../../../dev/simulation/legs';
import { addEstimatedStart } from '../../../src/domain/drives/addEstimatedStart';
import { listPrivacyZones } from '../../../src/domain/places/privacyZones';
import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import { selectVisibleRoute } from '../../../src/features/sharing/utils/selectVisibleRoute';
import type { ZoneSize } from '../../../src/shared/types/place';
import { createTestRoute } from '../../support/createTestDrive';
import { getCellId } from '../../support/testCells';
import { createTestPlace, HOME } from '../../support/testPlaces';

const locateEast = (distanceM: number) => offsetCoordinate(HOME, distanceM, 0);
const driveStreet = (distanceM: number) =>
  driveStraight({ distanceM, speedKmh: 30 });

/** The drive leaves HOME to the east, and has its first fix after `estimatedDistanceM`. */
async function selectRoute(
  estimatedDistanceM: number,
  legs: Leg[],
  zoneSize?: ZoneSize,
) {
  const drive = buildDrive(legs, {
    origin: locateEast(estimatedDistanceM),
    headingDeg: 90,
  });
  const { route, summary } = await addEstimatedStart(
    await computeSimulatedResult(drive),
    {
      estimatedStart: { ...HOME, distanceM: estimatedDistanceM, durationS: 60 },
      startedAtMs: drive.trackPoints[0]!.timestampMs - MINUTE_MS,
    },
  );
  const places = [HOME, route.trackPoints.at(-1)!].map(position =>
    createTestPlace(position, zoneSize),
  );
  return selectVisibleRoute(
    joinRoutes([
      {
        ...createTestRoute(),
        ...route,
        estimatedStart: summary.estimatedStart!,
      },
    ]),
    listPrivacyZones(places, { hideParking: true }),
  );
}

/** Returns the distances from HOME of the first and the last of `points`. */
function measureEndsM(points: readonly Coordinate[]): number[] {
  return [points[0]!, points.at(-1)!].map(end => computeDistanceM(HOME, end));
}

describe.each([
  ['standard', false],
  ['off', true],
] as const)('an estimated line from a %s zone', (zoneSize, isVisible) => {
  const selectLongRoute = () =>
    selectRoute(3000, [driveStreet(3000)], zoneSize);

  it(`is drawn: ${isVisible}`, async () => {
    expect((await selectLongRoute()).gapPaths).toHaveLength(isVisible ? 1 : 0);
  });

  it(`has its cells drawn: ${isVisible}`, async () => {
    const { cellIds } = await selectLongRoute();

    expect(cellIds.includes(getCellId(locateEast(1800)))).toBe(isVisible);
  });
});

it('keeps a cell of a hidden line that the visible route also crosses', async () => {
  const { cellIds } = await selectRoute(3000, [
    driveStreet(1000),
    driveCurve({ angleDeg: 180 }),
    driveStreet(4000),
  ]);

  expect(cellIds).toContain(getCellId(locateEast(1800)));
});

describe('the middle third of 300 estimated and 600 measured metres', () => {
  it('is that of the whole drive', async () => {
    const { linePaths } = await selectRoute(300, [driveStreet(600)]);

    expect(measureEndsM(linePaths.flat())).toEqual([
      expect.closeTo(300, -1.5),
      expect.closeTo(600, -1.5),
    ]);
  });

  it('has the elevation profile of the same section', async () => {
    const { elevationProfile } = await selectRoute(300, [driveStreet(600)]);

    // The profile has a point about every 100 m.
    expect(measureEndsM(elevationProfile)).toEqual([
      expect.closeTo(400, -1.5),
      expect.closeTo(500, -1.5),
    ]);
  });

  it('has no part of the estimated line', async () => {
    expect((await selectRoute(300, [driveStreet(600)])).gapPaths).toEqual([]);
  });
});

it('shows only the middle of the estimated line if every fix is in the last third', async () => {
  const { linePaths, gapPaths } = await selectRoute(900, [driveStreet(200)]);

  expect(linePaths).toEqual([]);
  expect(measureEndsM(gapPaths.flat())).toEqual([
    expect.closeTo(300, -1),
    expect.closeTo(600, -1),
  ]);
});
