import initSqlJs from 'sql.js';
import { SqlJsExecutor } from '../../dev/fakes/SqlJsExecutor';
import {
  createDatabase,
  type Database,
} from '../../src/database/createDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';

export interface TestDatabase extends Database {
  executor: SqlJsExecutor;
}

/** Returns the executor of a new in-memory database without tables. */
export async function createTestExecutor(): Promise<SqlJsExecutor> {
  const sqlJs = await initSqlJs();
  return new SqlJsExecutor(new sqlJs.Database());
}

/** Returns a new, migrated in-memory database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const executor = await createTestExecutor();
  const database = createDatabase(executor);
  await migrateDatabase(database);
  return Object.assign(database, { executor });
}
