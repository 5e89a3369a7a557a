import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlExecutor } from '../shared/types/storage';
import { isCorruptionError, unwrapQueryError } from './databaseErrors';

/**
 * A database or one of its transactions. drizzle's own `transaction` is omitted because it is not
 * isolated from concurrent statements on the same connection.
 */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>;

export interface Database
  extends Queryable, Pick<SqlExecutor, 'archiveDatabase'> {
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
export function createDatabase(
  executor: SqlExecutor,
  onCorruption?: () => void,
): Database {
  const mutex = new Mutex();
  const executeSql: SqlExecutor['executeSql'] = (sql, parameters) =>
    executor.executeSql(sql, parameters).catch(error => {
      if (isCorruptionError(error)) {
        onCorruption?.();
      }
      throw error;
    });
  const transaction = createQueryable(executeSql);
  const runTransaction: Database['runTransaction'] = operation =>
    mutex.runExclusive(async () => {
      await executeSql('BEGIN IMMEDIATE', []);
      try {
        const result = await operation(transaction);
        await executeSql('COMMIT', []);
        return result;
      } catch (error) {
        await rollBackTransaction(executor);
        throw unwrapQueryError(error);
      }
    });

  return Object.assign(
    createQueryable((sql, parameters) =>
      mutex.runExclusive(() => executeSql(sql, parameters)),
    ),
    {
      runTransaction,
      archiveDatabase: () =>
        mutex.runExclusive(() => executor.archiveDatabase()),
    },
  );
}
