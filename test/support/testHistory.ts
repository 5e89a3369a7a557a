import { offsetCoordinate, type Coordinate } from '../../common/geo';
import { HOUR_MS } from '../../common/units';
import { getLocalCell } from '../../src/database/cellQueries';
import { deleteDrive } from '../../src/database/driveRepository';
import { updatePlace } from '../../src/database/placeRepository';
import { combineDrives, renameTrip } from '../../src/database/tripRepository';
import type { Drive } from '../../src/shared/types/drive';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { TRACK_START_MS } from './gpxDocuments';
import { getCellId } from './testCells';
import { HOME, storeDriveBetween } from './testPlaces';

export const SHOP = offsetCoordinate(HOME, 600, 0);
export const BEACH = offsetCoordinate(HOME, 0, 1500);

/** Stores a drive from HOME that starts `hour` hours after TRACK_START_MS. Its ID is `drive-HOUR`. */
export function driveFromHome(
  { database }: TestPlatform,
  hour: number,
  destination: Coordinate = SHOP,
  overrides: Partial<Drive> = {},
): Promise<Drive> {
  return storeDriveBetween(database, HOME, destination, {
    id: `drive-${hour}`,
    startedAtMs: TRACK_START_MS + hour * HOUR_MS,
    ...overrides,
  });
}

export async function countHomeDrives({ database }: TestPlatform) {
  return (await getLocalCell(database, getCellId(HOME)))?.driveCount ?? 0;
}

/** Returns a phone with a named home, a deleted drive to BEACH and a trip of the drives at hours 1 and 2. */
export async function createPhoneWithHistory(): Promise<TestPlatform> {
  const platform = await createTestPlatform();
  const { database } = platform;
  const { id, startPlaceId } = await driveFromHome(platform, 0, BEACH);
  await deleteDrive(database, id);
  await updatePlace(database, startPlaceId!, {
    name: 'Home',
    zoneSize: 'wide',
  });
  await driveFromHome(platform, 1);
  await driveFromHome(platform, 2);
  const tripId = await combineDrives(database, ['drive-1', 'drive-2']);
  await renameTrip(database, tripId, 'Errands');
  return platform;
}
