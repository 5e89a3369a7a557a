import { eq, sql } from 'drizzle-orm';
import type { Drive, DriveSync } from '../shared/types/drive';
import { getLocalDay } from '../shared/utils/localDay';
import { buildDriveSearchKey } from './buildDriveSearchKey';
import type { Database, Queryable } from './createDatabase';
import { insertDeletedDrives } from './deletedDriveRepository';
import { driveRoutes, drives, driveTowns } from './schema';
import { deleteDriveSamples } from './sampleRepository';
import { refreshLifetimeTotals } from './totalsRepository';
import { refreshTrip } from './tripRepository';

/** Omitted fields are zero, false, null or empty, and `syncState` is `skipped`. */
export type NewDrive = Omit<typeof drives.$inferInsert, 'day'>;

export async function insertDrive(
  database: Queryable,
  drive: NewDrive,
): Promise<void> {
  const day = getLocalDay(drive.startedAtMs, drive.utcOffsetMinutes);
  await database.insert(drives).values({ ...drive, day });
}

/** Does not refresh the lifetime totals. */
export async function updateDrive(
  database: Queryable,
  driveId: string,
  changes: Partial<Drive>,
): Promise<void> {
  await database.update(drives).set(changes).where(eq(drives.id, driveId));
}

/** A null or blank `name` removes the name. */
export function renameDrive(
  database: Database,
  driveId: string,
  name: string | null,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const searchKey = await buildDriveSearchKey(transaction, driveId, name);
    await transaction
      .update(drives)
      .set({
        name: name?.trim() || null,
        // A null key marks a drive that awaits indexing.
        searchKey: sql`iif(search_key IS NULL, NULL, ${searchKey})`,
      })
      .where(eq(drives.id, driveId));
  });
}

export function updateDriveSync(
  database: Queryable,
  driveId: string,
  changes: Partial<DriveSync>,
): Promise<void> {
  return updateDrive(database, driveId, changes);
}

/** Marks an unfinished drive as discarded and deletes its samples. */
export function discardDrive(
  database: Database,
  driveId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await updateDrive(transaction, driveId, {
      status: 'discarded',
      syncState: 'skipped',
      syncAccountId: null,
    });
    await deleteDriveSamples(transaction, driveId);
  });
}

/** Deletes the drive with its route, towns and samples. Its cells and its two times stay. */
export function deleteDrive(
  database: Database,
  driveId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const [drive] = await transaction
      .delete(drives)
      .where(eq(drives.id, driveId))
      .returning();
    if (drive?.status === 'done' && !drive.needsConfirmation) {
      await insertDeletedDrives(transaction, [drive]);
    }
    if (drive?.tripId) {
      await refreshTrip(transaction, drive.tripId);
    }
    await transaction
      .delete(driveRoutes)
      .where(eq(driveRoutes.driveId, driveId));
    await transaction.delete(driveTowns).where(eq(driveTowns.driveId, driveId));
    await deleteDriveSamples(transaction, driveId);
    await refreshLifetimeTotals(transaction);
  });
}
