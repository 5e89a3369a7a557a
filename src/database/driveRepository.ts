import { eq } from 'drizzle-orm';
import type { Drive, DriveSync } from '../shared/types/drive';
import { getLocalDay } from '../shared/utils/localDay';
import type { Database, Queryable } from './createDatabase';
import { driveRoutes, drives } from './schema';
import { deleteDriveSamples } from './sampleRepository';
import { refreshLifetimeTotals } from './totalsRepository';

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
  database: Queryable,
  driveId: string,
  name: string | null,
): Promise<void> {
  return updateDrive(database, driveId, { name: name?.trim() || null });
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

/** Deletes the drive with its route and samples. Its cells stay on the all-time map. */
export function deleteDrive(
  database: Database,
  driveId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.delete(drives).where(eq(drives.id, driveId));
    await transaction
      .delete(driveRoutes)
      .where(eq(driveRoutes.driveId, driveId));
    await deleteDriveSamples(transaction, driveId);
    await refreshLifetimeTotals(transaction);
  });
}
