import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlExecutor } from '../shared/types/storage';

/**
 * A database or one of its transactions. drizzle's own `transaction` is omitted because it is not
 * isolated from concurrent statements on the same connection.
 */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>;

export interface Database extends Queryable {
  /**
   * Runs `operation` atomically. Other statements wait until it settles, so `operation` must query
   * through `transaction` only.
   */
  runTransaction<Result>(
    operation: (transaction: Queryable) => Promise<Result>,
  ): Promise<Result>;
}

function createQueryable(executeSql: SqlExecutor['executeSql']): Queryable {
  return drizzle(async (sql, parameters, method) => {
    const rows = await executeSql(sql, parameters);
    // For `get`, drizzle expects the row itself, or undefined if there is none.
    return { rows: method === 'get' ? rows[0]! : rows };
  });
}

async function rollBackTransaction(executor: SqlExecutor): Promise<void> {
  // SQLite rolls back by itself after some errors, such as a full disk, and ROLLBACK then fails.
  // SAVEPOINT is valid in both states and leaves a transaction open.
  await executor.executeSql('SAVEPOINT rollback_guard', []);
  await executor.executeSql('ROLLBACK', []);
}

/** Serializes all statements and transactions on `executor`. */
export function createDatabase(executor: SqlExecutor): Database {
  const mutex = new Mutex();
  const transaction = createQueryable((sql, parameters) =>
    executor.executeSql(sql, parameters),
  );
  const runTransaction: Database['runTransaction'] = operation =>
    mutex.runExclusive(async () => {
      await executor.executeSql('BEGIN IMMEDIATE', []);
      try {
        const result = await operation(transaction);
        await executor.executeSql('COMMIT', []);
        return result;
      } catch (error) {
        await rollBackTransaction(executor);
        // drizzle's error message lists the parameters, which would put the route in the log.
        throw error instanceof DrizzleQueryError ? error.cause : error;
      }
    });

  return Object.assign(
    createQueryable((sql, parameters) =>
      mutex.runExclusive(() => executor.executeSql(sql, parameters)),
    ),
    { runTransaction },
  );
}
