import { and, asc, count, eq, gt, lt, ne, or, sql } from 'drizzle-orm';
import type { DriveSpan } from '../domain/drives/driveSpans';
import type { ExportedCell } from '../domain/gpx/extensionSchemas';
import type { Queryable } from './createDatabase';
import { drives, localCells } from './schema';
import { IS_COUNTED_DRIVE } from './totalsRepository';

/** Includes the drives that await confirmation, which the lifetime totals leave out. */
const IS_EXPORTABLE_DRIVE = eq(drives.status, 'done');

const SPAN_COLUMNS = {
  id: drives.id,
  startedAtMs: drives.startedAtMs,
  endedAtMs: drives.endedAtMs,
};

export interface ExportTotals {
  driveCount: number;
  /** The stored size of all track points. */
  trackSizeBytes: number;
  /** Includes the cells of deleted drives. */
  cellCount: number;
}

export async function getExportTotals(
  database: Queryable,
): Promise<ExportTotals> {
  const [totals] = await database
    .select({
      driveCount: count(),
      // Unlike length, octet_length does not read the text.
      trackSizeBytes: sql<number>`(SELECT total(octet_length(track_points)) FROM drive_routes)`,
      cellCount: sql<number>`(SELECT count(*) FROM local_cells WHERE drive_count > 0)`,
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

export async function listCountedDriveSpans(
  database: Queryable,
): Promise<DriveSpan[]> {
  return database.select(SPAN_COLUMNS).from(drives).where(IS_COUNTED_DRIVE);
}

/** Lists, in the order of their IDs, the cells after `afterCellId` that this phone's drives crossed. */
export function listDrivenCells(
  database: Queryable,
  afterCellId: string,
  limit: number,
): Promise<ExportedCell[]> {
  return database.values<ExportedCell>(sql`
    SELECT cell_id, first_driven_at_ms, last_driven_at_ms, drive_count FROM ${localCells}
    WHERE cell_id > ${afterCellId} AND drive_count > 0 ORDER BY cell_id LIMIT ${limit}`);
}

/** Returns true if the cell's last claim is the account's, or that of a stored drive recorded here. */
export async function hasSeasonClaim(
  database: Queryable,
  cellId: string,
): Promise<boolean> {
  const rows = await database.values(sql`
    SELECT 1 FROM ${localCells} WHERE cell_id = ${cellId} AND (
      last_claimed_at_ms IS NOT last_driven_at_ms
      OR EXISTS (SELECT 1 FROM ${drives} WHERE ended_at_ms = last_driven_at_ms AND NOT is_imported)
    )`);
  return rows.length > 0;
}

/** Counts the done drives that this phone recorded after `timeMs`. An imported drive has its file. */
export async function countDrivesRecordedAfter(
  database: Queryable,
  timeMs: number,
): Promise<number> {
  const [row] = await database
    .select({ driveCount: count() })
    .from(drives)
    .where(
      and(
        IS_EXPORTABLE_DRIVE,
        eq(drives.isImported, false),
        gt(drives.endedAtMs, timeMs),
      ),
    );
  return row!.driveCount;
}

/** Lists the drives that have the ID of `drive`, or that overlap it in time and are not discarded. */
export async function listConflictingDrives(
  database: Queryable,
  drive: DriveSpan,
): Promise<DriveSpan[]> {
  return database
    .select(SPAN_COLUMNS)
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
}
