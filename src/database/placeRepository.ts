// A place is never deleted: a new place at its position would have another zone, and several zones
// around one position reveal it. A place without a drive or a name is only left out of lists.
import {
  and,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  isNull,
  lte,
  or,
  sql,
} from 'drizzle-orm';
import type { Bounds } from '../../common/geo';
import type { ListedPlace, Place } from '../shared/types/place';
import type { Queryable } from './createDatabase';
import { places } from './schema';

export type PlaceChanges = Partial<Pick<Place, 'name' | 'zoneSize'>>;

interface PlaceListOptions {
  limit: number;
  offset?: number;
  bounds?: Bounds;
  isNamedFirst?: boolean;
}

const VISIT_COUNT = sql<number>`max(
  (SELECT count(*) FROM drives WHERE start_place_id = places.id),
  (SELECT count(*) FROM drives WHERE end_place_id = places.id)
)`.as('visit_count');

const LAST_VISIT_DAY = sql<string | null>`(
  SELECT max(day) FROM drives WHERE start_place_id = places.id OR end_place_id = places.id
)`;

const IS_LISTED = sql`(
  places.name IS NOT NULL
  OR EXISTS (SELECT 1 FROM drives WHERE end_place_id = places.id)
  OR EXISTS (SELECT 1 FROM drives WHERE start_place_id = places.id)
)`;

const LISTED_PLACE_COLUMNS = {
  ...getTableColumns(places),
  visitCount: VISIT_COUNT,
  lastVisitDay: LAST_VISIT_DAY,
};

function buildBoundsCondition({ west, south, east, north }: Bounds) {
  return and(
    between(places.latitude, south, north),
    or(
      between(places.longitude, west, east),
      lte(places.longitude, east - 360),
    ),
  );
}

/** Lists places most visited first, and then newest first. */
export async function listPlaces(
  database: Queryable,
  { limit, offset = 0, bounds, isNamedFirst = false }: PlaceListOptions,
): Promise<ListedPlace[]> {
  return database
    .select(LISTED_PLACE_COLUMNS)
    .from(places)
    .where(and(bounds && buildBoundsCondition(bounds), IS_LISTED))
    .orderBy(
      ...(isNamedFirst ? [isNull(places.name)] : []),
      desc(VISIT_COUNT),
      desc(sql`rowid`),
    )
    .limit(limit)
    .offset(offset);
}

export async function countPlaces(database: Queryable): Promise<number> {
  const [row] = await database
    .select({ placeCount: count() })
    .from(places)
    .where(IS_LISTED);
  return row!.placeCount;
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
  changes: PlaceChanges,
): Promise<void> {
  await database.update(places).set(changes).where(eq(places.id, placeId));
}
