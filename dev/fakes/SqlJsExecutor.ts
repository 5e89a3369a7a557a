import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { SqlExecutor, SqlValue } from '../../src/shared/types/storage';

const PAGE_SIZE_BYTES = 4096;
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|create)\b/i;

/** Executes SQL on an in-memory sql.js database. */
export class SqlJsExecutor implements SqlExecutor {
  /** If set, every INSERT, UPDATE, DELETE and CREATE rejects with this error. */
  writeError: Error | null = null;
  /** The number of executed write statements. */
  writeCount = 0;
  /** `sqlJsDatabase.export()` reopens the connection, so it must not run while this is true. */
  isInTransaction = false;
  readonly archivedDatabases: SqlJsDatabase[] = [];

  constructor(public sqlJsDatabase: SqlJsDatabase) {}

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

  async archiveDatabase(): Promise<void> {
    this.archivedDatabases.push(this.sqlJsDatabase);
    this.openDatabase();
    this.writeCount++;
  }

  /** Zeroes the root page of the table `tableName`, or the file's first page if it is omitted. */
  corruptFile(tableName?: string): void {
    const [result] = this.sqlJsDatabase.exec(
      'SELECT rootpage FROM sqlite_schema WHERE name = ?',
      [tableName ?? null],
    );
    const pageNumber = Number(result?.values[0]?.[0] ?? 1);
    this.openDatabase(
      this.sqlJsDatabase
        .export()
        .fill(
          0,
          (pageNumber - 1) * PAGE_SIZE_BYTES,
          pageNumber * PAGE_SIZE_BYTES,
        ),
    );
  }

  private openDatabase(fileBytes?: Uint8Array): void {
    const DatabaseConstructor = this.sqlJsDatabase
      .constructor as SqlJsStatic['Database'];
    this.sqlJsDatabase = new DatabaseConstructor(fileBytes);
  }
}
