import { getTableName, isTable } from 'drizzle-orm';
import { cellToParent } from 'h3-js';
import { PERIODS } from '../../../common/seasons';
import type { Database } from '../../src/database/connection';
import * as schema from '../../src/database/schema';
import {
  getBoardKey,
  getDistinctCellsBoardKey,
} from '../../src/repositories/boardKeys';

const ROLLUP_RESOLUTIONS = [3, 4, 5, 6, 7];

// In alphabetical order, `users` comes after every table that refers to it.
const TABLE_NAMES = Object.values<unknown>(schema)
  .filter(isTable)
  .map(getTableName)
  .sort();

export async function deleteAllRows(database: Database): Promise<void> {
  await database.$client.query(
    TABLE_NAMES.map(name => `DELETE FROM ${name};`).join(''),
  );
}

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining(
  database: Database,
  text: string,
): Promise<string[]> {
  const queries = TABLE_NAMES.map(
    name =>
      `SELECT '${name}' AS name FROM ${name} WHERE strpos(${name}::text, $1) > 0`,
  );
  const { rows } = await database.$client.query<{ name: string }>(
    queries.join(' UNION '),
    [text],
  );
  return rows.map(row => row.name).sort();
}

/** Returns the non-zero counters in `scores` and `cell_rollups`. */
export async function readCounters(
  database: Database,
): Promise<Record<string, number>> {
  const scores = await database.select().from(schema.scores);
  const rollups = await database.select().from(schema.cellRollups);
  const entries = [
    ...scores.map(row => [`${row.userId} ${row.boardKey}`, row.value]),
    ...rollups.map(row => [`${row.seasonId} ${row.cellId}`, row.cellCount]),
  ];
  return Object.fromEntries(entries.filter(([, value]) => value !== 0));
}

/** Computes the expected result of readCounters from the drives, claims and history. */
export async function recomputeCounters(
  database: Database,
): Promise<Record<string, number>> {
  const counters: Record<string, number> = {};
  const addValue = (key: string, value: number) => {
    counters[key] = (counters[key] ?? 0) + value;
  };
  for (const { userId, day, seasonId, distanceM } of await database
    .select()
    .from(schema.drives)) {
    for (const period of PERIODS) {
      addValue(
        `${userId} ${getBoardKey('distance', { period, day, seasonId })}`,
        distanceM,
      );
      const longestRideKey = `${userId} ${getBoardKey('longest_ride', { period, day, seasonId })}`;
      counters[longestRideKey] = Math.max(
        counters[longestRideKey] ?? 0,
        distanceM,
      );
    }
  }
  for (const { holderId, day, seasonId, cellId } of await database
    .select()
    .from(schema.cellClaims)) {
    for (const period of PERIODS) {
      addValue(
        `${holderId} ${getBoardKey('area', { period, day, seasonId })}`,
        1,
      );
    }
    for (const resolution of ROLLUP_RESOLUTIONS) {
      addValue(`${seasonId} ${cellToParent(cellId, resolution)}`, 1);
    }
  }
  for (const { userId, seasonId } of await database
    .select()
    .from(schema.cellHistory)) {
    addValue(`${userId} ${getDistinctCellsBoardKey(seasonId)}`, 1);
  }
  return counters;
}
