import { and, asc, count, eq, gt, lt, ne, or, sql } from 'drizzle-orm';
import type { Drive } from '../shared/types/drive';
import type { Queryable } from './createDatabase';
import { drives } from './schema';

/** Includes the drives that await confirmation, which the lifetime totals leave out. */
const IS_EXPORTABLE_DRIVE = eq(drives.status, 'done');

export interface ExportTotals {
  driveCount: number;
  distanceM: number;
  /** The time with track points: the duration without GPS gaps. */
  trackedS: number;
}

export async function getExportTotals(
  database: Queryable,
): Promise<ExportTotals> {
  const [totals] = await database
    .select({
      driveCount: count(),
      distanceM: sql<number>`total(distance_m)`,
      trackedS: sql<number>`total(duration_s - gap_duration_s)`,
    })
    .from(drives)
    .where(IS_EXPORTABLE_DRIVE);
  return totals!;
}

/** Returns the IDs oldest first. */
export async function listExportableDriveIds(
  database: Queryable,
): Promise<string[]> {
  const rows = await database
    .select({ id: drives.id })
    .from(drives)
    .where(IS_EXPORTABLE_DRIVE)
    .orderBy(asc(drives.startedAtMs), asc(drives.id));
  return rows.map(row => row.id);
}

/** Lists the drives that have the ID of `drive`, or that overlap it in time and are not discarded. */
export async function listConflictingDriveIds(
  database: Queryable,
  drive: Pick<Drive, 'id' | 'startedAtMs' | 'endedAtMs'>,
): Promise<string[]> {
  const rows = await database
    .select({ id: drives.id })
    .from(drives)
    .where(
      or(
        eq(drives.id, drive.id),
        and(
          ne(drives.status, 'discarded'),
          lt(drives.startedAtMs, drive.endedAtMs),
          gt(drives.endedAtMs, drive.startedAtMs),
        ),
      ),
    );
  return rows.map(row => row.id);
}
