import { sql } from 'drizzle-orm';
import { createSearchKey } from '../../common/text';
import type { Queryable } from './createDatabase';

/**
 * Returns the search key of `name`, of the towns on the drive's route and of its places' towns. It
 * holds no name of a place or a trip, so that renaming one rewrites no drive.
 */
export async function buildDriveSearchKey(
  transaction: Queryable,
  driveId: string,
  name: string | null,
): Promise<string> {
  const townRows = await transaction.values<[townName: string | null]>(sql`
    SELECT name FROM drive_towns WHERE drive_id = ${driveId}
    UNION
    SELECT town_name FROM drives JOIN places ON places.id IN (start_place_id, end_place_id)
    WHERE drives.id = ${driveId}`);
  return createSearchKey([name, ...townRows.flat()].join(' '));
}
