import { sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { createDatabase } from '../../src/database/createDatabase';
import { getDrive } from '../../src/database/driveQueries';
import {
  renameDrive,
  updateDriveSync,
} from '../../src/database/driveRepository';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { INITIAL_MIGRATION } from '../../src/database/migrations/0001_initial';
import * as schema from '../../src/database/schema';
import {
  createTestDatabase,
  createTestExecutor,
} from '../support/createTestDatabase';
import { storeTestDrive } from '../support/createTestDrive';
import { failStatement } from '../support/failStatement';

it('rolls back a failed transaction but not a concurrent statement', async () => {
  const database = await createTestDatabase();
  const { id } = await storeTestDrive(database);

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await updateDriveSync(transaction, id, { syncState: 'sent' });
      throw new Error('The operation failed');
    }),
    renameDrive(database, id, 'Commute'),
  ]);

  expect(await getDrive(database, id)).toMatchObject({
    name: 'Commute',
    syncState: 'skipped',
  });
});

describe('migrateDatabase', () => {
  it.each(Object.values(schema).map(table => getTableConfig(table)))(
    'creates the columns that the schema declares for $name',
    async ({ name, columns }) => {
      const database = await createTestDatabase();

      const rows = await database.values(
        sql`SELECT name, lower(type), "notnull" FROM pragma_table_info(${name})`,
      );

      expect(rows.sort()).toEqual(
        columns
          .map(column => [
            column.name,
            column.getSQLType(),
            Number(column.notNull),
          ])
          .sort(),
      );
    },
  );

  it('keeps the data of a migrated database', async () => {
    const database = await createTestDatabase();
    const drive = await storeTestDrive(database);

    await migrateDatabase(database);

    expect(await getDrive(database, drive.id)).toEqual(drive);
  });

  it.each([3, INITIAL_MIGRATION.length, INITIAL_MIGRATION.length + 3])(
    'succeeds after an attempt that failed at statement %i',
    async statementIndex => {
      const executor = await createTestExecutor();
      const database = createDatabase(executor);
      failStatement(executor, statementIndex);
      await expect(migrateDatabase(database)).rejects.toThrow('disk I/O error');

      await migrateDatabase(database);

      expect(await storeTestDrive(database)).toMatchObject({ status: 'done' });
    },
  );

  it('rejects a database from a newer app', async () => {
    const database = await createTestDatabase();
    await database.run(sql`PRAGMA user_version = 99`);

    await expect(migrateDatabase(database)).rejects.toThrow(
      'schema version 99',
    );
  });
});
