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
import { IS_COUNTED_DRIVE } from './totalsRepository';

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

/** Returns the latest drives whose cells are on the all-time map, newest first. */
export async function listRecentDrives(database: Queryable): Promise<Drive[]> {
  return (
    database
      .select()
      .from(drives)
      // The unary plus excludes the status index, which would require sorting every drive.
      .where(sql`+${IS_COUNTED_DRIVE}`)
      .orderBy(desc(drives.startedAtMs), desc(drives.id))
      .limit(RECENT_DRIVE_COUNT)
  );
}
