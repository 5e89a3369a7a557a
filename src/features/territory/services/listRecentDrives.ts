import type { Queryable } from '../../../database/createDatabase';
import { listDrives } from '../../../database/driveQueries';
import type { Drive } from '../../../shared/types/drive';

const RECENT_DRIVE_COUNT = 10;

/** Returns those of the latest drives whose cells are on the all-time map, newest first. */
export async function listRecentDrives(database: Queryable): Promise<Drive[]> {
  const { drives } = await listDrives(database, null, RECENT_DRIVE_COUNT);
  return drives.filter(
    drive => drive.status === 'done' && !drive.needsConfirmation,
  );
}
