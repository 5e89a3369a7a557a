import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlExecutor, SqlValue } from '../../src/shared/types/storage';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|create)\b/i;

/** Executes SQL on an in-memory sql.js database. */
export class SqlJsExecutor implements SqlExecutor {
  /** If set, every INSERT, UPDATE, DELETE and CREATE rejects with this error. */
  writeError: Error | null = null;
  /** The number of executed write statements. */
  writeCount = 0;
  /** `sqlJsDatabase.export()` reopens the connection, so it must not run while this is true. */
  isInTransaction = false;

  constructor(readonly sqlJsDatabase: SqlJsDatabase) {}

  async executeSql(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      if (this.writeError) {
        throw this.writeError;
      }
      this.writeCount++;
    }
    const rows = this.sqlJsDatabase.exec(sql, parameters)[0]?.values ?? [];
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      this.isInTransaction = sql.startsWith('BEGIN');
    }
    return rows;
  }
}
