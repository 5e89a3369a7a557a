import { findDrive } from '../../../backend/src/repositories/driveRepository';
import type { ServiceContext } from '../../../backend/src/services/serviceContext';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import { loadStreetRouter } from '../../simulation/streets/loadStreetRouter';
import { SAMPLE_DRIVER_NAME } from '../testLogins';
import { createSampleUpload } from './createSampleUpload';
import {
  planDailyDrive,
  planSeasonDrives,
  type PlannedDrive,
} from './planDrives';
import { seedDrivers, type SeededDriver } from './seedDrivers';
import { seedDriveUploads } from './seedDriveUploads';

/** Drive counts by driver name, latest season first. They give the sample driver each trophy kind. */
const PAST_SEASON_DRIVE_COUNTS: Record<string, number>[] = [
  {
    nightowl: 14,
    [SAMPLE_DRIVER_NAME]: 5,
    lateapex: 3,
    coastline: 2,
    detour: 2,
    obelisco: 3,
    vltava: 2,
  },
  {
    [SAMPLE_DRIVER_NAME]: 10,
    detour: 3,
    nightowl: 2,
    gran_via: 2,
    obelisco: 2,
  },
];

/** The size of each driver's range of random seeds. */
const SEEDS_PER_DRIVER = 100;

/** The drivers with at least this `driveCount` also drive on each day that the seed runs. */
const MIN_DAILY_DRIVER_DRIVE_COUNT = 4;

/** Seeds sample data through the real services. Running it again adds only the new day's drives. */
export async function seedWorld(context: ServiceContext): Promise<void> {
  const router = loadStreetRouter();
  const drivers = await seedDrivers(context);

  async function seedDrives(
    uploadTimeMs: number,
    planDrives: (driver: SeededDriver, firstSeed: number) => PlannedDrive[],
  ) {
    const uploadContext = {
      ...context,
      getCurrentTime: () => new Date(uploadTimeMs),
    };
    for (const [index, driver] of drivers.entries()) {
      for (const plan of planDrives(driver, index * SEEDS_PER_DRIVER)) {
        const drive = await findDrive(context.database, driver.userId, plan.id);
        if (!drive) {
          const upload = await createSampleUpload(router, driver, plan);
          await seedDriveUploads(uploadContext, driver.userId, [upload]);
        }
      }
    }
  }

  const nowMs = context.getCurrentTime().getTime();
  let pastTimeMs = nowMs;
  for (const driveCounts of PAST_SEASON_DRIVE_COUNTS) {
    pastTimeMs = getSeasonBounds(getSeasonId(pastTimeMs)).startsAtMs - 1;
    await seedDrives(pastTimeMs, ({ name }, firstSeed) =>
      planSeasonDrives(firstSeed, driveCounts[name] ?? 0, pastTimeMs),
    );
  }
  await seedDrives(nowMs, ({ driveCount }, firstSeed) => [
    ...planSeasonDrives(firstSeed, driveCount, nowMs),
    ...(driveCount >= MIN_DAILY_DRIVER_DRIVE_COUNT
      ? [planDailyDrive(firstSeed, nowMs)]
      : []),
  ]);
}
