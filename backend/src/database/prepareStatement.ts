import { DrizzleQueryError, fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';
import type { Queryable } from './connection';

/**
 * Returns a function that runs `statement` with the values of its placeholders. Each connection parses
 * and plans it once, under the unique `name`. Drizzle's own `prepare` does not accept raw SQL.
 */
export function prepareStatement<Row extends QueryResultRow>(
  name: string,
  statement: SQL,
) {
  const { sql: text, params } = new PgDialect().sqlToQuery(statement);
  return (database: Queryable, placeholderValues: Record<string, unknown>) => {
    const values = fillPlaceholders(params, placeholderValues);
    return database.$client
      .query<Row>({ name, text, values })
      .catch((error: Error) => {
        throw new DrizzleQueryError(text, values, error);
      });
  };
}
