import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Coordinate } from '../../common/geo';
import type { Queryable } from './createDatabase';
import { driveRoutes, drives } from './schema';
import { decodeTrackPoints } from './seriesCodec';

/** Returns where the last counted drive that started before `timeMs` ended, if there is one. */
export async function getParkingPosition(
  database: Queryable,
  timeMs: number,
): Promise<Coordinate | null> {
  const [row] = await database
    .select({ trackPoints: driveRoutes.trackPoints })
    .from(drives)
    .innerJoin(driveRoutes, eq(driveRoutes.driveId, drives.id))
    .where(
      and(
        // The unary plus excludes the status index, which would require sorting every drive.
        sql`+status = 'done'`,
        eq(drives.needsConfirmation, false),
        lt(drives.startedAtMs, timeMs),
      ),
    )
    .orderBy(desc(drives.startedAtMs))
    .limit(1);
  return (row && decodeTrackPoints(row.trackPoints).at(-1)) ?? null;
}
