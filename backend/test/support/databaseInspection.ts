import { getTableName, isTable } from 'drizzle-orm';
import type { Database } from '../../src/database/connection';
import * as schema from '../../src/database/schema';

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
