// The only writer of the all-time map and its rollups. Each list is bound as one JSON parameter, so
// its length is not subject to SQLite's parameter limit.
import { and, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { cellToParent } from 'h3-js';
import { CELL_RESOLUTION } from '../../common/cells';
import type { Database, Queryable } from './createDatabase';
import { cellRollups, localCells } from './schema';

export type LocalCell = Omit<
  typeof localCells.$inferSelect,
  'firstDrivenAtMs' | 'lastDrivenAtMs'
>;

/** A cell of the account's history on the server. */
type RestoredCell = Omit<LocalCell, 'driveCount'>;

/** The IDs above `afterCellId` up to and including `lastCellId`. A null bound is open. */
interface CellRange {
  afterCellId: string | null;
  lastCellId: string | null;
}

/** Bounds the time for which computing ancestors blocks the JavaScript thread. */
const REMOVAL_BATCH_SIZE = 2000;

/** Returns how many of `cellIds` lie under each of their ancestors. */
function countCellsByAncestor(cellIds: string[]): [string, number][] {
  const levels: [string, number][][] = [];
  let children = cellIds.map((cellId): [string, number] => [cellId, 1]);
  for (let resolution = CELL_RESOLUTION - 1; resolution >= 0; resolution--) {
    const countsByParent = new Map<string, number>();
    for (const [cellId, cellCount] of children) {
      const parentId = cellToParent(cellId, resolution);
      countsByParent.set(
        parentId,
        (countsByParent.get(parentId) ?? 0) + cellCount,
      );
    }
    children = [...countsByParent];
    levels.push(children);
  }
  return levels.flat();
}

/** `mergedDriveCount` is the count of a cell that is stored already. */
async function upsertCells(
  transaction: Queryable,
  cells: readonly LocalCell[],
  mergedDriveCount: SQL,
): Promise<string[]> {
  const cellIds = [...new Set(cells.map(cell => cell.cellId))];
  const newRows = await transaction.values<[string]>(sql`
    SELECT value FROM json_each(${JSON.stringify(cellIds)})
    WHERE NOT EXISTS (SELECT 1 FROM ${localCells} WHERE cell_id = value)
    ORDER BY key`);
  const newCellIds = newRows.map(([cellId]) => cellId);

  // SQLite's grammar requires a WHERE clause between SELECT and ON CONFLICT.
  await transaction.run(sql`
    INSERT INTO ${localCells} (cell_id, first_held_at_ms, last_claimed_at_ms, drive_count, first_driven_at_ms, last_driven_at_ms)
    SELECT value ->> 'cellId', value ->> 'firstHeldAtMs', value ->> 'lastClaimedAtMs', value ->> 'driveCount',
      iif(value ->> 'driveCount' > 0, value ->> 'firstHeldAtMs', NULL),
      iif(value ->> 'driveCount' > 0, value ->> 'lastClaimedAtMs', NULL)
    FROM json_each(${JSON.stringify(cells)}) WHERE true
    ON CONFLICT DO UPDATE SET
      first_held_at_ms = min(first_held_at_ms, excluded.first_held_at_ms),
      last_claimed_at_ms = max(last_claimed_at_ms, excluded.last_claimed_at_ms),
      drive_count = ${mergedDriveCount},
      first_driven_at_ms = coalesce(min(first_driven_at_ms, excluded.first_driven_at_ms), first_driven_at_ms, excluded.first_driven_at_ms),
      last_driven_at_ms = coalesce(max(last_driven_at_ms, excluded.last_driven_at_ms), last_driven_at_ms, excluded.last_driven_at_ms)`);
  await transaction.run(sql`
    INSERT INTO ${cellRollups} (cell_id, cell_count)
    SELECT value ->> '$[0]', value ->> '$[1]'
    FROM json_each(${JSON.stringify(countCellsByAncestor(newCellIds))}) WHERE true
    ON CONFLICT DO UPDATE SET cell_count = cell_count + excluded.cell_count`);
  return newCellIds;
}

/** Merges `cells` into the all-time map, and returns the IDs that were not stored before. */
export function claimCells(
  transaction: Queryable,
  cells: readonly LocalCell[],
): Promise<string[]> {
  return upsertCells(
    transaction,
    cells,
    sql`drive_count + excluded.drive_count`,
  );
}

/** Like `claimCells`, but takes the larger of the stored and the given `driveCount`, not their sum. */
export function raiseDriveCounts(
  transaction: Queryable,
  cells: readonly LocalCell[],
): Promise<string[]> {
  return upsertCells(
    transaction,
    cells,
    sql`max(drive_count, excluded.drive_count)`,
  );
}

function claimRestoredCells(
  transaction: Queryable,
  cells: readonly RestoredCell[],
) {
  return claimCells(
    transaction,
    cells.map(cell => ({ ...cell, driveCount: 0 })),
  );
}

function isInRange({ afterCellId, lastCellId }: CellRange) {
  return and(
    afterCellId ? gt(localCells.cellId, afterCellId) : undefined,
    lastCellId ? lte(localCells.cellId, lastCellId) : undefined,
  );
}

async function subtractFromRollups(transaction: Queryable, cellIds: string[]) {
  const counts = sql`json_each(${JSON.stringify(countCellsByAncestor(cellIds))})`;
  await transaction.run(sql`
    UPDATE ${cellRollups} SET cell_count = cell_count - (value ->> '$[1]')
    FROM ${counts} WHERE cell_id = value ->> '$[0]'`);
  await transaction.run(sql`
    DELETE FROM ${cellRollups}
    WHERE cell_id IN (SELECT value ->> '$[0]' FROM ${counts}) AND cell_count = 0`);
}

/** Leaves in `range` exactly what this phone's drives have claimed. */
async function removeRestoredRange(transaction: Queryable, range: CellRange) {
  const { cellId, driveCount } = localCells;
  let { afterCellId } = range;
  let deletedIds: string[];
  do {
    const batch = transaction
      .select({ cellId })
      .from(localCells)
      .where(and(isInRange({ ...range, afterCellId }), eq(driveCount, 0)))
      .orderBy(cellId)
      .limit(REMOVAL_BATCH_SIZE);
    deletedIds = (await batch).map(row => row.cellId);
    await transaction.delete(localCells).where(inArray(cellId, batch));
    await subtractFromRollups(transaction, deletedIds);
    afterCellId = deletedIds.at(-1) ?? null;
  } while (deletedIds.length === REMOVAL_BATCH_SIZE);

  await transaction
    .update(localCells)
    .set({
      firstHeldAtMs: sql`first_driven_at_ms`,
      lastClaimedAtMs: sql`last_driven_at_ms`,
    })
    .where(
      and(
        isInRange(range),
        sql`(first_held_at_ms, last_claimed_at_ms) <> (first_driven_at_ms, last_driven_at_ms)`,
      ),
    );
}

/** Adds cells from the server's history. It is idempotent and leaves each `driveCount` unchanged. */
export async function mergeRestoredCells(
  database: Database,
  cells: readonly RestoredCell[],
): Promise<void> {
  await database.runTransaction(transaction =>
    claimRestoredCells(transaction, cells),
  );
}

/** Makes `cells` the only restored cells in `range`. */
export function replaceRestoredCells(
  database: Database,
  cells: readonly RestoredCell[],
  range: CellRange,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await removeRestoredRange(transaction, range);
    await claimRestoredCells(transaction, cells);
  });
}

export function removeRestoredCells(database: Database): Promise<void> {
  return replaceRestoredCells(database, [], {
    afterCellId: null,
    lastCellId: null,
  });
}
