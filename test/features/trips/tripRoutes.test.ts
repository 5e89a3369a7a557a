import { offsetCoordinate, type Coordinate } from '../../../common/geo';
import { HOUR_MS } from '../../../common/units';
import { listPrivacyZones } from '../../../src/domain/places/privacyZones';
import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import { buildRouteMap } from '../../../src/features/drives/utils/buildRouteMap';
import { buildReplay } from '../../../src/features/replay/utils/buildReplay';
import { buildCardRoute } from '../../../src/features/sharing/utils/buildCardRoute';
import { createTestRoute } from '../../support/createTestDrive';
import {
  createStraightTrack,
  createTestPlace,
  HOME,
} from '../../support/testPlaces';

const locateEast = (distanceM: number): Coordinate =>
  offsetCoordinate(HOME, distanceM, 0);

/** Returns legs along one road to the east, which start an hour apart and are driven at 25 m/s. */
function createRoute(...sectionsM: [startM: number, endM: number][]) {
  const legs = sectionsM.map(([startM, endM], index) => ({
    ...createTestRoute(),
    trackPoints: createStraightTrack(
      locateEast(startM),
      locateEast(endM),
      index * HOUR_MS,
    ),
  }));
  return joinRoutes(
    legs,
    sectionsM.map(([startM, endM]) => endM - startM),
  );
}

const ROUTE = createRoute([0, 5000], [5010, 10_010]);

it('draws a break on the map as a stop and not as a gap', async () => {
  const { sources } = await buildRouteMap(ROUTE);

  expect(
    Object.fromEntries(
      sources.map(({ id, features }) => [id, features.length]),
    ),
  ).toMatchObject({
    route: 2,
    'route-gaps': 0,
    'route-stops': 1,
  });
});

describe('the replay', () => {
  it('ends with the distance and the time of the drives alone', async () => {
    const { keyframes } = (await buildReplay(ROUTE))!;

    expect(keyframes.at(-1)).toMatchObject({
      distanceM: expect.closeTo(10_000, -1),
      elapsedS: 400,
    });
  });

  it('spends no time on a break', async () => {
    const { keyframes } = (await buildReplay(ROUTE))!;

    expect(keyframes.filter(keyframe => !keyframe.speedMps)).toEqual([]);
  });

  it('crosses the route of a deleted drive at the pace of the others', async () => {
    const { keyframes } = (await buildReplay(
      createRoute([0, 5000], [10_000, 15_000]),
    ))!;

    const unmeasuredKeyframes = keyframes.filter(
      keyframe => keyframe.speedMps === null,
    );
    expect(unmeasuredKeyframes.length / keyframes.length).toBeCloseTo(1 / 3, 1);
  });
});

it('draws no line across a break on a card without zones', async () => {
  expect((await buildCardRoute(ROUTE, [])).gaps).toEqual([]);
});

it('leaves the stop out of a card that can show only middle thirds', async () => {
  const places = [0, 900, 1800].map(distanceM =>
    createTestPlace(locateEast(distanceM), 'wide'),
  );

  const cardRoute = await buildCardRoute(
    createRoute([0, 900], [900, 1800]),
    listPrivacyZones(places, { hideParking: true }),
  );

  expect(cardRoute.isMiddleThird).toBe(true);
  expect(cardRoute.lineVertices).toMatchObject(
    [300, 600, 1200, 1500].map(distanceM => ({
      longitude: expect.closeTo(locateEast(distanceM).longitude, 3),
    })),
  );
});
