import {
  and,
  asc,
  desc,
  getTableColumns,
  inArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { buildTripEntry } from '../domain/trips/buildTripEntry';
import { listEntryDrives } from '../domain/trips/historyEntries';
import { joinRoutes } from '../domain/trips/joinRoutes';
import type { Drive, DriveRoute } from '../shared/types/drive';
import type { EntryRoute, HistoryEntry } from '../shared/types/history';
import type { Queryable } from './createDatabase';
import { getDriveRoute } from './driveQueries';
import { drives, trips } from './schema';
import {
  IS_COUNTED_DRIVE,
  listPeriodTotals,
  type PeriodTotal,
} from './totalsRepository';

/** Identifies the first drive of an entry, which gives the entry its position. */
export type HistoryCursor = Pick<Drive, 'startedAtMs' | 'id'>;

export interface HistoryPage {
  entries: HistoryEntry[];
  /** Includes the whole days and months of `entries`. */
  totals: PeriodTotal[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

const DRIVE_ENTRY_COLUMNS = {
  ...getTableColumns(drives),
  type: sql<'drive'>`'drive'`,
  startName: sql<
    string | null
  >`(SELECT coalesce(name, town_name) FROM places WHERE id = start_place_id)`,
  endName: sql<
    string | null
  >`(SELECT coalesce(name, town_name) FROM places WHERE id = end_place_id)`,
};

const TRIP_COLUMNS = {
  ...getTableColumns(trips),
  cellCount: sql<number>`(
    SELECT count(DISTINCT value)
    FROM drives JOIN drive_routes ON drive_id = drives.id, json_each(cell_ids)
    WHERE trip_id = trips.id
  )`,
};

const IS_FIRST_DRIVE_OF_ENTRY = sql`NOT EXISTS (
  SELECT 1 FROM drives AS earlier
  WHERE earlier.trip_id = drives.trip_id
    AND (earlier.started_at_ms, earlier.id) < (drives.started_at_ms, drives.id)
)`;

const DIRECTIONS = {
  older: { operator: sql`<`, order: desc },
  newer: { operator: sql`>`, order: asc },
};

/** Returns the drives and trips in the order of `entryIds`, without those that do not exist. */
export async function listEntries(
  database: Queryable,
  entryIds: string[],
): Promise<HistoryEntry[]> {
  const driveEntries = await database
    .select(DRIVE_ENTRY_COLUMNS)
    .from(drives)
    .where(or(inArray(drives.id, entryIds), inArray(drives.tripId, entryIds)))
    .orderBy(asc(drives.startedAtMs), asc(drives.id));
  const tripIds = driveEntries.flatMap(drive => drive.tripId ?? []);
  const tripRows = await database
    .select(TRIP_COLUMNS)
    .from(trips)
    .where(
      inArray(
        trips.id,
        entryIds.filter(id => tripIds.includes(id)),
      ),
    );
  const tripEntries = tripRows.map(trip =>
    buildTripEntry(
      trip,
      driveEntries.filter(drive => drive.tripId === trip.id),
    ),
  );
  const entriesById = new Map(
    [...driveEntries, ...tripEntries].map(entry => [entry.id, entry]),
  );
  return entryIds.flatMap(id => entriesById.get(id) ?? []);
}

/** Returns null if `entryId` is neither a trip's ID nor that of a drive that was kept. */
export async function getEntry(
  database: Queryable,
  entryId: string,
): Promise<HistoryEntry | null> {
  const [entry = null] = await listEntries(database, [entryId]);
  return entry?.type === 'drive' && entry.status === 'discarded' ? null : entry;
}

/** Returns null if one of the entry's drives was deleted or is finalizing. */
export async function getEntryRoute(
  database: Queryable,
  entry: HistoryEntry,
): Promise<EntryRoute | null> {
  const entryDrives = listEntryDrives(entry);
  const legs: DriveRoute[] = [];
  for (const drive of entryDrives) {
    const leg = await getDriveRoute(database, drive.id);
    if (!leg) {
      return null;
    }
    legs.push(leg);
  }
  return joinRoutes(
    legs,
    entryDrives.map(drive => drive.distanceM),
  );
}

/** Selects the entries beyond `cursor` whose first drive meets `condition`, nearest first. */
function selectEntryKeys(
  database: Queryable,
  direction: keyof typeof DIRECTIONS,
  cursor: HistoryCursor | null,
  condition: SQL | undefined,
) {
  const { operator, order } = DIRECTIONS[direction];
  return database
    .select({
      entryId: sql<string>`coalesce(trip_id, id)`,
      cursor: { startedAtMs: drives.startedAtMs, id: drives.id },
    })
    .from(drives)
    .where(
      and(
        // The unary plus excludes the status index, which would require sorting every drive.
        sql`+(${condition})`,
        IS_FIRST_DRIVE_OF_ENTRY,
        cursor
          ? sql`(started_at_ms, id) ${operator} (${cursor.startedAtMs}, ${cursor.id})`
          : undefined,
      ),
    )
    .orderBy(order(drives.startedAtMs), order(drives.id));
}

async function listEntryTotals(
  database: Queryable,
  entries: HistoryEntry[],
): Promise<PeriodTotal[]> {
  const days = entries.map(entry => entry.day).sort();
  if (days.length === 0) {
    return [];
  }
  const range = { firstDay: days[0]!, lastDay: days.at(-1)! };
  return [
    ...(await listPeriodTotals(database, 'day', range)),
    ...(await listPeriodTotals(database, 'month', range)),
  ];
}

/** Lists trips and the done or finalizing drives outside them, newest first. */
export async function listHistoryPage(
  database: Queryable,
  cursor: HistoryCursor | null,
  pageSize: number,
): Promise<HistoryPage> {
  const isListed = inArray(drives.status, ['done', 'finalizing']);
  const rows = await selectEntryKeys(database, 'older', cursor, isListed).limit(
    pageSize + 1,
  );
  const pageRows = rows.slice(0, pageSize);
  const entries = await listEntries(
    database,
    pageRows.map(row => row.entryId),
  );
  return {
    entries,
    totals: await listEntryTotals(database, entries),
    nextCursor: rows.length > pageSize ? pageRows.at(-1)!.cursor : null,
  };
}

/** Lists the drives of `entry` between up to `neighborCount` counted entries on each side, oldest first. */
export async function listEntriesAround(
  database: Queryable,
  entry: HistoryEntry,
  neighborCount: number,
): Promise<HistoryEntry[]> {
  const entryDrives = listEntryDrives(entry);
  async function listNeighbors(direction: keyof typeof DIRECTIONS) {
    const rows = await selectEntryKeys(
      database,
      direction,
      entryDrives[0]!,
      IS_COUNTED_DRIVE,
    ).limit(neighborCount);
    return listEntries(
      database,
      rows.map(row => row.entryId),
    );
  }
  return [
    ...(await listNeighbors('older')).reverse(),
    ...entryDrives,
    ...(await listNeighbors('newer')),
  ];
}
