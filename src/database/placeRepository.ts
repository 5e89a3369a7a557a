// A place is never deleted: a new place at its position would have another zone, and several zones
// around one position reveal it.
import { desc, eq, getTableColumns, gt, isNotNull, or, sql } from 'drizzle-orm';
import type { ListedPlace, Place } from '../shared/types/place';
import type { Queryable } from './createDatabase';
import { places } from './schema';

const VISIT_COUNT = sql<number>`max(
  (SELECT count(*) FROM drives WHERE start_place_id = places.id),
  (SELECT count(*) FROM drives WHERE end_place_id = places.id)
)`.as('visit_count');

const LISTED_PLACE_COLUMNS = {
  ...getTableColumns(places),
  visitCount: VISIT_COUNT,
};

/** Lists the places that have a drive or a name, most visited first, and then newest first. */
export async function listPlaces(database: Queryable): Promise<ListedPlace[]> {
  return database
    .select(LISTED_PLACE_COLUMNS)
    .from(places)
    .where(or(gt(VISIT_COUNT, 0), isNotNull(places.name)))
    .orderBy(desc(VISIT_COUNT), desc(sql`rowid`));
}

export async function getPlace(
  database: Queryable,
  placeId: string,
): Promise<ListedPlace | null> {
  const [place] = await database
    .select(LISTED_PLACE_COLUMNS)
    .from(places)
    .where(eq(places.id, placeId));
  return place ?? null;
}

export async function updatePlace(
  database: Queryable,
  placeId: string,
  changes: Partial<Pick<Place, 'name' | 'zoneSize'>>,
): Promise<void> {
  await database.update(places).set(changes).where(eq(places.id, placeId));
}
