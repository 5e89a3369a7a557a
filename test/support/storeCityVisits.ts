import { offsetCoordinate, type Coordinate } from '../../common/geo';
import { HOUR_MS } from '../../common/units';
import { createRandom } from '../../dev/simulation/random';
import type { Database } from '../../src/database/createDatabase';
import { indexDrive } from '../../src/database/driveIndexing';
import { insertDrive } from '../../src/database/driveRepository';
import { createTestDrive, createTestRoute } from './createTestDrive';
import { HOME } from './testPlaces';

const CITY_WIDTH_M = 30_000;
const DRIVE_INTERVAL_MS = 6 * HOUR_MS;

/** Returns the endpoints of round trips from HOME. A few destinations get most of the visits. */
export function planCityVisits(driveCount: number): Coordinate[][] {
  const random = createRandom(1);
  const destinations = Array.from({ length: driveCount }, () =>
    offsetCoordinate(
      HOME,
      random.sampleUniform(-CITY_WIDTH_M / 2, CITY_WIDTH_M / 2),
      random.sampleUniform(0, CITY_WIDTH_M),
    ),
  );
  return Array.from({ length: driveCount / 2 }).flatMap(() => {
    const index = Math.floor(random.sampleUniform(0, 1) ** 4 * driveCount);
    return [
      [HOME, destinations[index]!],
      [destinations[index]!, HOME],
    ];
  });
}

/** Stores the drives of `planCityVisits` with their index, but without routes, cells or totals. */
export function storeCityVisits(
  database: Database,
  driveCount: number,
): Promise<void> {
  const point = createTestRoute().trackPoints[0]!;
  return database.runTransaction(async transaction => {
    for (const [index, endpoints] of planCityVisits(driveCount).entries()) {
      const drive = createTestDrive({
        startedAtMs: Date.now() - (driveCount - index) * DRIVE_INTERVAL_MS,
      });
      await insertDrive(transaction, drive);
      await indexDrive(
        transaction,
        drive.id,
        endpoints.map(endpoint => ({ ...point, ...endpoint })),
      );
    }
  });
}
