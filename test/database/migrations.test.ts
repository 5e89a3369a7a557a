import { sql } from 'drizzle-orm';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createReleasedPlatform } from '../support/createReleasedPlatform';

describe('the upgrade from schema 1', () => {
  it("separates a cell's own times from those of the account's history", async () => {
    const { database } = await createReleasedPlatform();
    await database.run(sql`UPDATE local_cells SET first_held_at_ms = 1`);

    await migrateDatabase(database);

    const [importedDrive] = await listDrivesByStatus(database, 'done');
    expect(
      await database.values(sql`
        SELECT first_held_at_ms, first_driven_at_ms FROM local_cells, drive_routes
        WHERE drive_id = ${importedDrive!.id} AND cell_id = cell_ids ->> 0`),
    ).toEqual([[1, importedDrive!.endedAtMs]]);
  });

  it('marks no drive as cut short that may have parked indoors', async () => {
    const { database } = await createReleasedPlatform();
    await database.run(sql`UPDATE drives SET end_reason = 'signal_lost'`);

    await migrateDatabase(database);

    const [drive] = await listDrivesByStatus(database, 'done');
    expect(drive!.endReason).toBeNull();
  });
});
