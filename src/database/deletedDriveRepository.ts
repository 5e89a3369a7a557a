import { and, gt, lt, sql } from 'drizzle-orm';
import type { DriveSpan } from '../domain/drives/driveSpans';
import type { Queryable } from './createDatabase';
import { deletedDrives } from './schema';

/** Records drives that the all-time map counts although they are not stored. */
export async function insertDeletedDrives(
  database: Queryable,
  spans: readonly DriveSpan[],
): Promise<void> {
  await database.run(sql`
    INSERT OR IGNORE INTO ${deletedDrives} (id, started_at_ms, ended_at_ms)
    SELECT value ->> 'id', value ->> 'startedAtMs', value ->> 'endedAtMs'
    FROM json_each(${JSON.stringify(spans)})`);
}

export async function listDeletedDrives(
  database: Queryable,
): Promise<DriveSpan[]> {
  return database.select().from(deletedDrives).orderBy(deletedDrives.id);
}

/** Returns the deleted drives that overlap `drive`, and removes those whose midpoint it covers. */
export async function takeDeletedDrives(
  transaction: Queryable,
  { startedAtMs, endedAtMs }: DriveSpan,
): Promise<DriveSpan[]> {
  const spans = await transaction
    .select()
    .from(deletedDrives)
    .where(
      and(
        lt(deletedDrives.startedAtMs, endedAtMs),
        gt(deletedDrives.endedAtMs, startedAtMs),
      ),
    );
  if (spans.length > 0) {
    await transaction
      .delete(deletedDrives)
      .where(
        sql`(started_at_ms + ended_at_ms) / 2 BETWEEN ${startedAtMs} AND ${endedAtMs}`,
      );
  }
  return spans;
}
