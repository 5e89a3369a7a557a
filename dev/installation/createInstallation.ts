import initSqlJs from 'sql.js';
import {
  createDatabase,
  type Database,
} from '../../src/database/createDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { InMemoryTokenStore } from '../fakes/accountFakes';
import { FakePermissions } from '../fakes/FakePermissions';
import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';
import { SqlJsExecutor } from '../fakes/SqlJsExecutor';
import {
  captureStores,
  restoreStores,
  type InstallationSnapshot,
  type InstallationStores,
} from './installationSnapshot';

/** The stored state of one phone, which Node.js prepares for the preview. */
export interface Installation extends InstallationStores {
  database: Database;
  createSnapshot(): InstallationSnapshot;
}

/** Returns a copy of `snapshot`, or a fresh install if it is omitted. */
export async function createInstallation(
  snapshot?: InstallationSnapshot,
): Promise<Installation> {
  const sqlJs = await initSqlJs();
  const sqlJsDatabase = new sqlJs.Database(
    snapshot && Buffer.from(snapshot.databaseBase64, 'base64'),
  );
  const database = createDatabase(new SqlJsExecutor(sqlJsDatabase));
  await migrateDatabase(database);
  const stores = {
    keyValueStore: new InMemoryKeyValueStore(),
    permissions: new FakePermissions(),
    tokenStore: new InMemoryTokenStore(),
  };
  if (snapshot) {
    restoreStores(stores, snapshot.stores);
  }
  return {
    ...stores,
    database,
    createSnapshot: () => ({
      databaseBase64: Buffer.from(sqlJsDatabase.export()).toString('base64'),
      stores: captureStores(stores),
    }),
  };
}
