import type { Coordinate } from '../../common/geo';
import { MINUTE_MS } from '../../common/units';
import type { Database } from '../../src/database/createDatabase';
import { buildTripEntry } from '../../src/domain/trips/buildTripEntry';
import type { Drive } from '../../src/shared/types/drive';
import type { DriveEntry, TripEntry } from '../../src/shared/types/history';
import { createTestDrive } from './createTestDrive';
import { createStraightTrack, storeDriveBetween } from './testPlaces';

export function createDriveEntry(
  overrides: Partial<DriveEntry> = {},
): DriveEntry {
  return {
    type: 'drive',
    startName: 'Montevideo',
    endName: 'Montevideo',
    ...createTestDrive(overrides),
  };
}

export function createTripEntry(
  ...driveOverrides: Partial<DriveEntry>[]
): TripEntry {
  return buildTripEntry(
    { id: 'trip', name: null, thumbnail: [], cellCount: 0 },
    driveOverrides.map(createDriveEntry),
  );
}

/** Stores a straight drive from each of `stops` to the next. Each has a `distanceM` of 5 km. */
export async function storeDrivesThrough(
  database: Database,
  stops: Coordinate[],
  { startedAtMs = Date.UTC(2027, 0, 8, 8), breakMs = 20 * MINUTE_MS } = {},
): Promise<Drive[]> {
  const drives: Drive[] = [];
  for (const [index, end] of stops.slice(1).entries()) {
    const start = stops[index]!;
    const drive = await storeDriveBetween(database, start, end, {
      startedAtMs:
        index === 0 ? startedAtMs : drives.at(-1)!.endedAtMs + breakMs,
      durationS: createStraightTrack(start, end).length - 1,
    });
    drives.push(drive);
  }
  return drives;
}
