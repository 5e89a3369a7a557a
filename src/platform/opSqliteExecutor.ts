import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlExecutor } from '../shared/types/storage';
import NativeAppEnvironment from './specs/NativeAppEnvironment';

const DATABASE_FILE_NAME = 'hexmile.sqlite';

async function openConnection(): Promise<DB> {
  const location = await NativeAppEnvironment.getNoBackupDirectory();
  const connection = open({ name: DATABASE_FILE_NAME, location });
  try {
    await connection.executeRaw('PRAGMA journal_mode = WAL');
    // The sensor journal deletes acknowledged samples, so a commit must survive power loss.
    await connection.executeRaw('PRAGMA synchronous = FULL');
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** The first statement opens the database. If opening fails, the next statement retries. */
export function createOpSqliteExecutor(): SqlExecutor {
  let connection: DB | null = null;
  return {
    async executeSql(sql, parameters) {
      connection ??= await openConnection();
      return (await connection.executeRaw(sql, parameters)).rawRows;
    },
  };
}
