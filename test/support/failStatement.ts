import type { SqlExecutor } from '../../src/shared/types/storage';

/**
 * Makes the statement at `statementIndex` from now reject without executing. The database then
 * rolls back, as it does after process death. Returns a function that cancels the failure.
 */
export function failStatement(
  executor: SqlExecutor,
  statementIndex: number,
): () => void {
  const { executeSql } = executor;
  let remainingCount = statementIndex;
  const restoreExecutor = () => {
    executor.executeSql = executeSql;
  };
  executor.executeSql = async (sql, parameters) => {
    if (remainingCount-- === 0) {
      restoreExecutor();
      throw new Error('disk I/O error');
    }
    return executeSql.call(executor, sql, parameters);
  };
  return restoreExecutor;
}

/** Makes the transaction that completes a drive fail with `message`. Returns a function that cancels it. */
export async function failDriveCompletion(
  executor: SqlExecutor,
  message: string,
): Promise<() => Promise<unknown>> {
  await executor.executeSql(
    `CREATE TRIGGER fail_completion BEFORE INSERT ON drive_routes
      BEGIN SELECT RAISE(ABORT, '${message}'); END`,
    [],
  );
  return () => executor.executeSql('DROP TRIGGER fail_completion', []);
}
