import type { DriveUpload } from '../../../common/api';
import { findCityById } from '../../../common/cities';
import {
  computeDistanceM,
  offsetCoordinate,
  type Coordinate,
} from '../../../common/geo';
import { convertKmhToMps } from '../../../common/units';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import {
  MONTEVIDEO_ENDPOINTS,
  MONTEVIDEO_ROUTES,
} from '../../simulation/montevideoRoutes';
import { createRandom } from '../../simulation/random';
import type { StreetRouter } from '../../simulation/streets/createStreetRouter';
import { SAMPLE_DRIVER_NAME } from '../testLogins';
import { getLocalDay, type PlannedDrive } from './planDrives';
import { MONTEVIDEO_ID, type SampleDriver } from './sampleDrivers';

const AVERAGE_SPEED_MPS = convertKmhToMps(32);
const DESTINATIONS = Object.values(MONTEVIDEO_ENDPOINTS);
/** Omits the coastal route, whose cells are new on the sample phone's latest drive. */
const PAST_SEASON_ROUTES = MONTEVIDEO_ROUTES.slice(1);
const MIN_TRIP_DISTANCE_M = 3000;
const MAX_CENTER_OFFSET_M = 6000;

/** The built-up part of the base map. */
const ORIGIN_BOUNDS = {
  west: -56.26,
  south: -34.9,
  east: -56.05,
  north: -34.83,
};

export function findStreetPath(
  router: StreetRouter,
  seed: number,
): Coordinate[] {
  const random = createRandom(seed);
  const origin = {
    latitude: random.sampleUniform(ORIGIN_BOUNDS.south, ORIGIN_BOUNDS.north),
    longitude: random.sampleUniform(ORIGIN_BOUNDS.west, ORIGIN_BOUNDS.east),
  };
  const destinations = DESTINATIONS.filter(
    destination => computeDistanceM(origin, destination) > MIN_TRIP_DISTANCE_M,
  );
  return router.findRoute(
    origin,
    destinations[Math.floor(random.sampleUniform(0, destinations.length))]!,
  );
}

/** The base map covers only Montevideo, so paths elsewhere are straight lines around the centre. */
function createStraightPath(center: Coordinate, seed: number): Coordinate[] {
  const random = createRandom(seed);
  const sampleOffsetM = () =>
    random.sampleUniform(-MAX_CENTER_OFFSET_M, MAX_CENTER_OFFSET_M);
  return Array.from({ length: 2 }, () =>
    offsetCoordinate(center, sampleOffsetM(), sampleOffsetM()),
  );
}

async function createPath(
  router: StreetRouter,
  driver: SampleDriver,
  seed: number,
): Promise<Coordinate[]> {
  if (driver.name === SAMPLE_DRIVER_NAME) {
    return router.findRoute(
      ...PAST_SEASON_ROUTES[seed % PAST_SEASON_ROUTES.length]!.waypoints,
    );
  }
  return driver.cityId === MONTEVIDEO_ID
    ? findStreetPath(router, seed)
    : createStraightPath((await findCityById(driver.cityId))!, seed);
}

export async function createSampleUpload(
  router: StreetRouter,
  driver: SampleDriver,
  { id, seed, endMs }: PlannedDrive,
): Promise<DriveUpload> {
  const path = await createPath(router, driver, seed);
  const distanceM = path
    .slice(1)
    .reduce(
      (sum, point, index) => sum + computeDistanceM(path[index]!, point),
      0,
    );
  return {
    id,
    day: getLocalDay(endMs),
    claimedAt: new Date(endMs).toISOString(),
    distanceM,
    durationS: Math.ceil(distanceM / AVERAGE_SPEED_MPS),
    cityId: driver.cityId,
    cellIds: computeRouteCells(path),
  };
}
