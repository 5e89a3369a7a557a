import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  executeOnServer,
  getDatabaseUrl,
  replaceDatabaseName,
} from './databaseAdministration';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hexmile_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url);
  return {
    url,
    drop: () => executeOnServer(url, `DROP DATABASE ${name}`),
  };
}
