import { and, asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type {
  Drive,
  DriveRoute,
  DriveStatus,
  TrackPoint,
} from '../shared/types/drive';
import type { Queryable } from './createDatabase';
import { driveRoutes, drives } from './schema';
import { decodeElevationProfile, decodeTrackPoints } from './seriesCodec';
import { getDistancesByDay, IS_COUNTED_DRIVE } from './totalsRepository';

export type DriveCursor = Pick<Drive, 'startedAtMs' | 'id'>;

export interface ListedDrive extends Drive {
  /** The distance of all counted drives on `day`, including those on other pages. */
  dayDistanceM: number;
}

export interface DrivePage {
  drives: ListedDrive[];
  /** Null on the last page. */
  nextCursor: DriveCursor | null;
}

/** Lists done and finalizing drives, newest first. A null `cursor` selects the first page. */
export async function listDrives(
  database: Queryable,
  cursor: DriveCursor | null,
  pageSize: number,
): Promise<DrivePage> {
  const rows = await database
    .select()
    .from(drives)
    .where(
      and(
        // The unary plus excludes the status index, which would require sorting every drive.
        sql`+status IN ('done', 'finalizing')`,
        cursor
          ? sql`(started_at_ms, id) < (${cursor.startedAtMs}, ${cursor.id})`
          : undefined,
      ),
    )
    .orderBy(desc(drives.startedAtMs), desc(drives.id))
    .limit(pageSize + 1);
  const page = rows.slice(0, pageSize);
  const distancesByDay = await getDistancesByDay(
    database,
    page.map(drive => drive.day),
  );
  const last = rows.length > pageSize ? page.at(-1) : undefined;
  return {
    drives: page.map(drive => ({
      ...drive,
      dayDistanceM: distancesByDay.get(drive.day) ?? 0,
    })),
    nextCursor: last ? { startedAtMs: last.startedAtMs, id: last.id } : null,
  };
}

/** Returns the drives oldest first. */
export async function listDrivesByStatus(
  database: Queryable,
  status: DriveStatus,
): Promise<Drive[]> {
  return database
    .select()
    .from(drives)
    .where(eq(drives.status, status))
    .orderBy(asc(drives.endedAtMs));
}

/** Returns the counted drives that await upload to `accountId`, oldest first. */
export async function listPendingDrives(
  database: Queryable,
  accountId: string,
): Promise<Drive[]> {
  return database
    .select()
    .from(drives)
    .where(
      and(
        eq(drives.syncState, 'pending'),
        eq(drives.syncAccountId, accountId),
        IS_COUNTED_DRIVE,
      ),
    )
    .orderBy(asc(drives.endedAtMs));
}

export async function getDrive(
  database: Queryable,
  driveId: string,
): Promise<Drive | null> {
  const [drive] = await database
    .select()
    .from(drives)
    .where(eq(drives.id, driveId));
  return drive ?? null;
}

/** Returns null unless the drive's status is `done`. */
export async function getDriveRoute(
  database: Queryable,
  driveId: string,
): Promise<DriveRoute | null> {
  const [row] = await database
    .select({
      ...getTableColumns(driveRoutes),
      estimatedStart: drives.estimatedStart,
      gapThresholdMs: drives.gapThresholdMs,
    })
    .from(driveRoutes)
    .innerJoin(drives, eq(drives.id, driveRoutes.driveId))
    .where(eq(driveRoutes.driveId, driveId));
  return row
    ? {
        estimatedStart: row.estimatedStart,
        gapThresholdMs: row.gapThresholdMs,
        trackPoints: decodeTrackPoints(row.trackPoints),
        cellIds: row.cellIds,
        newCellIds: row.newCellIds,
        events: row.events,
        elevationProfile: decodeElevationProfile(row.elevationProfile),
      }
    : null;
}

/** Returns the end of the latest done drive that this phone recorded, or null if there is none. */
export async function getLastRecordedPoint(
  database: Queryable,
): Promise<TrackPoint | null> {
  const [drive] = await database
    .select({ id: drives.id })
    .from(drives)
    .where(and(eq(drives.status, 'done'), eq(drives.isImported, false)))
    .orderBy(desc(drives.endedAtMs))
    .limit(1);
  const route = drive && (await getDriveRoute(database, drive.id));
  return route?.trackPoints.at(-1) ?? null;
}

/** Reads no track points. Returns null unless the drive's status is `done`. */
export async function getDriveCells(
  database: Queryable,
  driveId: string,
): Promise<Pick<DriveRoute, 'cellIds' | 'newCellIds'> | null> {
  const [row] = await database
    .select({
      cellIds: driveRoutes.cellIds,
      newCellIds: driveRoutes.newCellIds,
    })
    .from(driveRoutes)
    .where(eq(driveRoutes.driveId, driveId));
  return row ?? null;
}

const RECENT_DRIVE_COUNT = 10;

/** Returns those of the latest drives whose cells are on the all-time map, newest first. */
export async function listRecentDrives(database: Queryable): Promise<Drive[]> {
  const page = await listDrives(database, null, RECENT_DRIVE_COUNT);
  return page.drives.filter(
    drive => drive.status === 'done' && !drive.needsConfirmation,
  );
}
