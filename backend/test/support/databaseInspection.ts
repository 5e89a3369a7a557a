import { setTimeout } from 'node:timers/promises';
import { getTableName, isTable } from 'drizzle-orm';
import { withConnection, type Database } from '../../src/database/connection';
import * as schema from '../../src/database/schema';

const POLL_INTERVAL_MS = 10;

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

/** Resolves once at least `queryCount` queries on the database are waiting for a lock. */
export function waitForBlockedQueries(
  databaseUrl: string,
  queryCount: number,
): Promise<void> {
  const statement =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return withConnection(databaseUrl, async client => {
    while ((await client.query(statement)).rows.length < queryCount) {
      await setTimeout(POLL_INTERVAL_MS);
    }
  });
}
