// A drive is indexed once it has its places, its towns and its search key.
import { and, desc, eq, isNull } from 'drizzle-orm';
import { findTownVisits } from '../domain/drives/findTownVisits';
import type { TrackPoint } from '../shared/types/drive';
import { buildDriveSearchKey } from './buildDriveSearchKey';
import type { Database, Queryable } from './createDatabase';
import { getDrive, getDriveRoute } from './driveQueries';
import { updateDrive } from './driveRepository';
import { assignDrivePlaces } from './placeAssignment';
import { drives, driveTowns } from './schema';

/** Indexes a stored drive that has no towns yet. It keeps the places that it has. */
export async function indexDrive(
  transaction: Queryable,
  driveId: string,
  trackPoints: TrackPoint[],
): Promise<void> {
  const drive = await getDrive(transaction, driveId);
  const { name, estimatedStart } = drive!;
  await assignDrivePlaces(transaction, driveId, trackPoints);
  for (const visit of await findTownVisits({ estimatedStart, trackPoints })) {
    await transaction.insert(driveTowns).values({ ...visit, driveId });
  }
  await updateDrive(transaction, driveId, {
    searchKey: await buildDriveSearchKey(transaction, driveId, name),
  });
}

/** Indexes a done drive that an earlier release stored. Does nothing for any other drive. */
export function backfillDriveIndex(
  database: Database,
  driveId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const drive = await getDrive(transaction, driveId);
    const route = await getDriveRoute(transaction, driveId);
    if (route && drive?.searchKey === null) {
      await indexDrive(transaction, driveId, route.trackPoints);
    }
  });
}

/** Returns the IDs of the done drives that are not indexed, newest first. */
export async function listUnindexedDriveIds(
  database: Queryable,
): Promise<string[]> {
  const rows = await database
    .select({ id: drives.id })
    .from(drives)
    .where(and(isNull(drives.searchKey), eq(drives.status, 'done')))
    .orderBy(desc(drives.startedAtMs));
  return rows.map(row => row.id);
}
