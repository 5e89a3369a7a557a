import {
  computeDistanceM,
  interpolateCoordinate,
  offsetCoordinate,
  type Coordinate,
} from '../../common/geo';
import { SECOND_MS } from '../../common/units';
import type { Database } from '../../src/database/createDatabase';
import { drives, driveTowns, places } from '../../src/database/schema';
import { computeRouteCells } from '../../src/domain/geometry/computeRouteCells';
import { createPlace } from '../../src/domain/places/createPlace';
import type { Drive, TrackPoint } from '../../src/shared/types/drive';
import type { Place, ZoneSize } from '../../src/shared/types/place';
import { createTestRoute, storeTestDrive } from './createTestDrive';

export const HOME = { latitude: -34.905, longitude: -56.19 };
export const WORK = offsetCoordinate(HOME, 6000, 0);
export const TOWNS = {
  minas: { latitude: -34.376, longitude: -55.238 },
  pando: { latitude: -34.717, longitude: -55.958 },
  rocha: { latitude: -34.483, longitude: -54.333 },
  sauce: { latitude: -34.652, longitude: -56.064 },
};

const STEP_M = 25;

/** Returns a place whose standard zone is centred 100 m north of `position`, and its wide zone 300 m east. */
export function createTestPlace(
  position: Coordinate,
  zoneSize: ZoneSize = 'standard',
): Place {
  return {
    ...createPlace(position, 'Montevideo'),
    zoneSize,
    standardZoneCenter: offsetCoordinate(position, 0, 100),
    wideZoneCenter: offsetCoordinate(position, 300, 0),
  };
}

/** Returns a 1 Hz track along the straight line from `start` to `end`. */
export function createStraightTrack(
  start: Coordinate,
  end: Coordinate,
  startedAtMs?: number,
): TrackPoint[] {
  const firstPoint = createTestRoute(startedAtMs).trackPoints[0]!;
  const stepCount = Math.ceil(computeDistanceM(start, end) / STEP_M);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ...firstPoint,
    ...interpolateCoordinate(start, end, index / stepCount),
    timestampMs: firstPoint.timestampMs + index * SECOND_MS,
  }));
}

/** Stores a drive from HOME to WORK whose first 3 km are estimated. */
export function storeEstimatedDrive(
  database: Database,
  overrides: Partial<Drive> = {},
): Promise<Drive> {
  const estimatedStart = { ...HOME, distanceM: 3000, durationS: 300 };
  const trackPoints = createStraightTrack(
    offsetCoordinate(HOME, 3000, 0),
    WORK,
  );
  return storeTestDrive(
    database,
    { estimatedStart, ...overrides },
    { trackPoints, cellIds: computeRouteCells([HOME, ...trackPoints]) },
  );
}

/** Stores a done drive along the straight line from `start` to `end`. */
export function storeDriveBetween(
  database: Database,
  start: Coordinate,
  end: Coordinate,
  overrides: Partial<Drive> = {},
): Promise<Drive> {
  const trackPoints = createStraightTrack(start, end, overrides.startedAtMs);
  return storeTestDrive(database, overrides, {
    trackPoints,
    cellIds: computeRouteCells(trackPoints),
    events: [],
    elevationProfile: [],
  });
}

/** Leaves the drives as the migration from a release without places does. */
export async function removeAllPlaces(database: Database): Promise<void> {
  await database
    .update(drives)
    .set({ startPlaceId: null, endPlaceId: null, searchKey: null });
  await database.delete(driveTowns);
  await database.delete(places);
}
