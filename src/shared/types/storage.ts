export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes its statements. */
export interface SqlExecutor {
  /** Executes one statement and returns its rows as arrays of column values. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  /** Keeps the database under another name. The next statement runs on a new, empty one. */
  archiveDatabase(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
