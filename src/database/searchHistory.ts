import { and, between, isNotNull, sql, type SQL } from 'drizzle-orm';
import { createSearchKey } from '../../common/text';
import type {
  DayRange,
  HistoryEntry,
  SearchCriteria,
} from '../shared/types/history';
import type { Queryable } from './createDatabase';
import { listEntries } from './historyQueries';
import { drives, places, trips } from './schema';
import { IS_COUNTED_DRIVE } from './totalsRepository';

export interface SearchPage {
  entries: HistoryEntry[];
  /** Of all pages. A trip counts as its drives. */
  driveCount: number;
  distanceM: number;
}

const SORT_KEYS = {
  newest: sql`min(started_at_ms)`,
  longest: sql`total(distance_m)`,
  // The sum is null without a measured climb, which sorts last.
  mostClimb: sql`sum(elev_gain_m)`,
};

/** Text that is all punctuation is one word. */
function splitSearchWords(text: string): string[] {
  const key = createSearchKey(text);
  const words = key.split(/[\s\p{P}→>]+/u).filter(Boolean);
  return words.length > 0 || key === '' ? [...new Set(words)] : [key];
}

async function listNameKeys(
  database: Queryable,
  table: typeof places | typeof trips,
) {
  const rows = await database
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(isNotNull(table.name));
  return rows.map(row => ({ id: row.id, key: createSearchKey(row.name!) }));
}

/** Returns one condition on a drive per word of `text`. */
async function buildWordConditions(
  database: Queryable,
  text: string,
): Promise<SQL[]> {
  const nameKeys = [
    ...(await listNameKeys(database, places)),
    ...(await listNameKeys(database, trips)),
  ];
  return splitSearchWords(text).map(word => {
    const ids = nameKeys
      .filter(({ key }) => key.includes(word))
      .map(({ id }) => id);
    const namedIds = sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
    return sql`instr(search_key, ${word}) OR trip_id IN ${namedIds}
      OR start_place_id IN ${namedIds} OR end_place_id IN ${namedIds}`;
  });
}

/** A trip that extends beyond `dayRange` is split into its drives, so that the totals match the range. */
function buildEntryId(dayRange: DayRange | undefined): SQL<string> {
  return dayRange
    ? sql`iif(trip_id IS NULL OR EXISTS (
        SELECT 1 FROM drives AS member
        WHERE member.trip_id = drives.trip_id
          AND member.day NOT BETWEEN ${dayRange.firstDay} AND ${dayRange.lastDay}
      ), id, trip_id)`
    : sql`coalesce(trip_id, id)`;
}

/** Finds counted drives and trips. In a trip, each word and the place may match a different drive. */
export async function searchHistory(
  database: Queryable,
  { text, dayRange, placeId, sortOrder }: SearchCriteria,
  { offset, limit }: { offset: number; limit: number },
): Promise<SearchPage> {
  const conditions = await buildWordConditions(database, text);
  if (placeId) {
    conditions.push(sql`${placeId} IN (start_place_id, end_place_id)`);
  }
  const rows = await database
    .select({
      entryId: buildEntryId(dayRange).as('entry_id'),
      driveCount: sql<number>`sum(count(*)) OVER ()`,
      distanceM: sql<number>`total(total(distance_m)) OVER ()`,
    })
    .from(drives)
    .where(
      and(
        IS_COUNTED_DRIVE,
        dayRange && between(drives.day, dayRange.firstDay, dayRange.lastDay),
        // Drops the other single drives before the sort that GROUP BY needs.
        ...conditions.map(
          condition => sql`(trip_id IS NOT NULL OR ${condition})`,
        ),
      ),
    )
    .groupBy(sql`entry_id`)
    .having(and(...conditions.map(condition => sql`max(${condition})`)))
    .orderBy(
      sql`${SORT_KEYS[sortOrder]} DESC, ${SORT_KEYS.newest} DESC, entry_id`,
    )
    .limit(limit)
    .offset(offset);
  return {
    entries: await listEntries(
      database,
      rows.map(row => row.entryId),
    ),
    driveCount: rows[0]?.driveCount ?? 0,
    distanceM: rows[0]?.distanceM ?? 0,
  };
}
