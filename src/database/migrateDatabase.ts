import { sql } from 'drizzle-orm';
import type { Database } from './createDatabase';
import { INITIAL_MIGRATION } from './migrations/0001_initial';
import { PLACES_AND_TRIPS_MIGRATION } from './migrations/0002_placesAndTrips';

/** The migration at index N upgrades `PRAGMA user_version` from N to N + 1. */
const MIGRATIONS = [INITIAL_MIGRATION, PLACES_AND_TRIPS_MIGRATION];

/** Applies all missing migrations in one transaction. Rejects a database from a newer app. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async transaction => {
    const rows = await transaction.values<[number]>(sql`PRAGMA user_version`);
    const version = rows[0]![0];
    if (version > MIGRATIONS.length) {
      throw new Error(
        `The database has schema version ${version}; the maximum supported version is ${MIGRATIONS.length}`,
      );
    }
    if (version === MIGRATIONS.length) {
      return;
    }
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.run(sql.raw(statement));
    }
    await transaction.run(
      sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`),
    );
  });
}
