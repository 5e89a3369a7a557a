import { replayTrace } from '../../dev/traces/replayTrace';
import { getDriveRoute } from '../../src/database/driveQueries';
import type {
  Drive,
  DriveRoute,
  StartMode,
} from '../../src/shared/types/drive';
import type { SensorSample } from '../../src/shared/types/sensorSample';
import { createTestDatabase } from './createTestDatabase';

/** Records `samples` into a new database, and returns its done drives with their routes. */
export async function replayDrives(
  samples: readonly SensorSample[],
  startMode: StartMode = 'auto',
): Promise<(Drive & DriveRoute)[]> {
  const database = await createTestDatabase();
  const drives = await replayTrace(database, samples, startMode);
  return Promise.all(
    drives.map(async drive => ({
      ...drive,
      ...(await getDriveRoute(database, drive.id))!,
    })),
  );
}
