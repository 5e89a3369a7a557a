import { exists, moveFile } from '@dr.pogodin/react-native-fs';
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

async function archiveFiles(): Promise<void> {
  const directory = await NativeAppEnvironment.getNoBackupDirectory();
  const archivePrefix = `corrupt-${Date.now()}-`;
  // The main file moves last, so that a new database never meets the old write-ahead log.
  for (const suffix of ['-wal', '-shm', '']) {
    const fileName = DATABASE_FILE_NAME + suffix;
    if (await exists(`${directory}/${fileName}`)) {
      await moveFile(
        `${directory}/${fileName}`,
        `${directory}/${archivePrefix}${fileName}`,
      );
    }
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
    async archiveDatabase() {
      connection?.close();
      connection = null;
      await archiveFiles();
    },
  };
}
