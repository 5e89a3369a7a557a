import { count, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import {
  cellToCenterChild,
  cellToChildrenSize,
  childPosToCell,
  getRes0Cells,
  getResolution,
} from 'h3-js';
import { CELL_RESOLUTION } from '../../common/cells';
import type { LocalCell } from './cellRepository';
import type { Queryable } from './createDatabase';
import { cellRollups, localCells } from './schema';

export type CellRollup = typeof cellRollups.$inferSelect;

function getCellTable(resolution: number) {
  return resolution === CELL_RESOLUTION ? localCells : cellRollups;
}

/** A table with one `[firstId, lastId]` row for the descendants of each ancestor. */
function selectDescendantRanges(
  ancestorIds: readonly string[],
  resolution: number,
): SQL {
  const ranges = ancestorIds.map(ancestorId => [
    cellToCenterChild(ancestorId, resolution),
    childPosToCell(
      cellToChildrenSize(ancestorId, resolution) - 1,
      ancestorId,
      resolution,
    ),
  ]);
  return sql`json_each(${JSON.stringify(ranges)})`;
}

const IS_IN_RANGE = sql`cell_id BETWEEN value ->> '$[0]' AND value ->> '$[1]'`;

/** The second hexadecimal digit of an H3 cell ID is its resolution. */
function hasResolution(resolution: number): SQL {
  const getPrefix = (value: number) => `8${value.toString(16)}`;
  return sql`cell_id BETWEEN ${getPrefix(resolution)} AND ${getPrefix(resolution + 1)}`;
}

/** Returns the held cells under `ancestorIds`. The cost depends only on the rows returned. */
export async function listLocalCells(
  database: Queryable,
  ancestorIds: readonly string[],
): Promise<Pick<LocalCell, 'cellId' | 'driveCount'>[]> {
  // CROSS JOIN fixes the join order, so each range is one index search.
  const rows = await database.values<[string, number]>(sql`
    SELECT cell_id, drive_count
    FROM ${selectDescendantRanges(ancestorIds, CELL_RESOLUTION)}
    CROSS JOIN ${localCells} WHERE ${IS_IN_RANGE}`);
  return rows.map(([cellId, driveCount]) => ({ cellId, driveCount }));
}

/**
 * Returns the cells of `resolution` under `ancestorIds` that contain held cells. `resolution` is
 * below CELL_RESOLUTION and at least that of each ancestor.
 */
export async function listCellRollups(
  database: Queryable,
  ancestorIds: readonly string[],
  resolution: number,
): Promise<CellRollup[]> {
  const rows = await database.values<[string, number]>(sql`
    SELECT cell_id, cell_count
    FROM ${selectDescendantRanges(ancestorIds, resolution)}
    CROSS JOIN ${cellRollups} WHERE ${IS_IN_RANGE}`);
  return rows.map(([cellId, cellCount]) => ({ cellId, cellCount }));
}

/** Counts the stored cells of `resolution` under `ancestorIds`, and stops at `maxCount`. */
export async function countDescendants(
  database: Queryable,
  ancestorIds: readonly string[],
  resolution: number,
  maxCount: number,
): Promise<number> {
  const [row] = await database.values<[number]>(sql`
    SELECT count(*) FROM (
      SELECT 1 FROM ${selectDescendantRanges(ancestorIds, resolution)}
      CROSS JOIN ${getCellTable(resolution)}
      WHERE ${IS_IN_RANGE} LIMIT ${maxCount}
    )`);
  return row![0];
}

/**
 * Returns cells that together contain every held cell under `ancestorIds`, at the finest resolution
 * that needs at most `maxCount` of them. `ancestorIds` have one resolution, and at most `maxCount`
 * of them contain held cells.
 */
export async function listCoveringCells(
  database: Queryable,
  maxCount: number,
  ancestorIds: readonly string[] = getRes0Cells(),
): Promise<CellRollup[]> {
  let coveringRows: [string, number][] = [];
  for (
    let resolution = getResolution(ancestorIds[0]!);
    resolution <= CELL_RESOLUTION;
    resolution++
  ) {
    const rows = await database.values<[string, number]>(sql`
      SELECT cell_id, ${resolution === CELL_RESOLUTION ? 1 : cellRollups.cellCount}
      FROM ${selectDescendantRanges(ancestorIds, resolution)}
      CROSS JOIN ${getCellTable(resolution)}
      WHERE ${IS_IN_RANGE} LIMIT ${maxCount + 1}`);
    if (rows.length > maxCount) {
      break;
    }
    coveringRows = rows;
  }
  return coveringRows.map(([cellId, cellCount]) => ({ cellId, cellCount }));
}

/** Returns the `maxCount` cells of `resolution`, below CELL_RESOLUTION, with the most held cells. */
export async function listDensestCells(
  database: Queryable,
  resolution: number,
  maxCount: number,
): Promise<CellRollup[]> {
  return database
    .select()
    .from(cellRollups)
    .where(hasResolution(resolution))
    .orderBy(desc(cellRollups.cellCount))
    .limit(maxCount);
}

/**
 * Counts, under each of `ancestorIds`, the cells that this phone's drives crossed, other than
 * `excludedIds`. It omits the ancestors that have none.
 */
export async function countDrivenCells(
  database: Queryable,
  ancestorIds: readonly string[],
  excludedIds: readonly string[],
): Promise<CellRollup[]> {
  const rows = await database.values<[number, number]>(sql`
    SELECT key, count(*)
    FROM ${selectDescendantRanges(ancestorIds, CELL_RESOLUTION)}
    CROSS JOIN ${localCells} WHERE ${IS_IN_RANGE} AND drive_count > 0
      AND cell_id NOT IN (SELECT value FROM json_each(${JSON.stringify(excludedIds)}))
    GROUP BY key`);
  return rows.map(([index, cellCount]) => ({
    cellId: ancestorIds[index]!,
    cellCount,
  }));
}

export async function hasRestoredCells(database: Queryable): Promise<boolean> {
  const rows = await database
    .select({ cellId: localCells.cellId })
    .from(localCells)
    .where(eq(localCells.driveCount, 0))
    .limit(1);
  return rows.length > 0;
}

export async function getLocalCell(
  database: Queryable,
  cellId: string,
): Promise<LocalCell | null> {
  const [cell] = await database
    .select()
    .from(localCells)
    .where(eq(localCells.cellId, cellId));
  return cell ?? null;
}

export async function countLocalCells(database: Queryable): Promise<number> {
  const [row] = await database
    .select({ cellCount: sql<number>`total(cell_count)` })
    .from(cellRollups)
    .where(hasResolution(0));
  return row!.cellCount;
}

export async function countCellsFirstHeldSince(
  database: Queryable,
  sinceMs: number,
): Promise<number> {
  const [row] = await database
    .select({ cellCount: count() })
    .from(localCells)
    .where(gte(localCells.firstHeldAtMs, sinceMs));
  return row!.cellCount;
}
