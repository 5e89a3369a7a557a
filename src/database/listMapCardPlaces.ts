import { eq, inArray, isNotNull, notInArray, or, sql } from 'drizzle-orm';
import type { Place } from '../shared/types/place';
import type { Queryable } from './createDatabase';
import { places } from './schema';

const MOST_VISITED_PLACE_COUNT = 10;
// A new home is among the most visited places of recent drives long before it is of all drives.
const RECENT_DRIVE_COUNT = 20;
const RECENT_PLACE_COUNT = 3;
const NO_LIMIT = -1;

/** Selects the IDs of the places where most of the latest `driveCount` drives start or end. */
function selectMostVisitedIds(placeCount: number, driveCount = NO_LIMIT) {
  return sql`(
    WITH latest AS (
      SELECT start_place_id, end_place_id, started_at_ms FROM drives
      WHERE start_place_id IS NOT NULL ORDER BY started_at_ms DESC LIMIT ${driveCount}
    )
    SELECT place_id FROM (
      SELECT start_place_id AS place_id, started_at_ms FROM latest
      UNION ALL SELECT end_place_id, started_at_ms FROM latest
    )
    GROUP BY place_id ORDER BY count(*) DESC, max(started_at_ms) DESC LIMIT ${placeCount}
  )`;
}

/** Lists the places whose zones the card of the all-time map leaves out. */
export async function listMapCardPlaces(database: Queryable): Promise<Place[]> {
  return database
    .select()
    .from(places)
    .where(
      or(
        inArray(places.id, selectMostVisitedIds(MOST_VISITED_PLACE_COUNT)),
        inArray(
          places.id,
          selectMostVisitedIds(RECENT_PLACE_COUNT, RECENT_DRIVE_COUNT),
        ),
        // Deleted drives keep their cells, so a place without a drive may have been the most visited.
        notInArray(places.id, selectMostVisitedIds(NO_LIMIT)),
        isNotNull(places.name),
        eq(places.zoneSize, 'wide'),
      ),
    );
}
