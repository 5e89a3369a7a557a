import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { SqlJsExecutor } from '../../dev/fakes/SqlJsExecutor';
import { restoreStores } from '../../dev/installation/installationSnapshot';
import { createDatabase } from '../../src/database/createDatabase';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';

export function readReleaseFixture(fileName: string): Buffer {
  return readFileSync(
    path.join(__dirname, '../fixtures/release-1.0.1', fileName),
  );
}

/**
 * Returns an offline phone as release 1.0.1 left it, in miles and signed in as Ana. Its database is
 * not migrated. It holds an imported, a sent, a discarded, an unconfirmed and a pending drive, the
 * cells of a deleted drive, three cells from the account, and 3 km of a drive that is still recording.
 */
export async function createReleasedPlatform(): Promise<TestPlatform> {
  const readJson = (fileName: string) =>
    JSON.parse(readReleaseFixture(fileName).toString());
  const platform = await createTestPlatform({ isFreshInstall: true });
  restoreStores(platform, readJson('stores.json'));
  Object.assign(platform.driveSensor.state, readJson('sensor.json'));
  platform.clock.timeMs = platform.driveSensor.state.lastTimestampMs;
  platform.networkStatus.setOnline(false);

  const sqlJs = await initSqlJs();
  const executor = new SqlJsExecutor(
    new sqlJs.Database(readReleaseFixture('hexmile.sqlite')),
  );
  return {
    ...platform,
    sqlExecutor: executor,
    database: Object.assign(createDatabase(executor), { executor }),
  };
}
