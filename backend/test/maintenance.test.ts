import { runMaintenance } from '../src/services/maintenanceService';
import { findTablesContaining } from './support/databaseInspection';
import { getViewportCells } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds } from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  await hana.uploadDrive({ cellIds: getCellIds(0, 3) });
});

describe('maintenance', () => {
  it('purges the claims and counters of old seasons, and keeps their history and results', async () => {
    server.currentTime = '2026-11-15T00:00:00Z';
    await hana.uploadDrive();
    server.currentTime = '2026-12-01T00:00:00Z';
    await runMaintenance(server.context, new AbortController().signal);
    expect(
      await findTablesContaining(server.context.database, '2026-10'),
    ).toEqual([
      'cell_history',
      'closed_seasons',
      'drives',
      'profiles',
      'season_results',
      'trophies',
      'users',
    ]);
  });

  it("keeps the current season's holdings", async () => {
    server.currentTime = '2026-11-01T00:00:00Z';
    await hana.uploadDrive({ cellIds: getCellIds(0, 2) });
    await runMaintenance(server.context, new AbortController().signal);
    expect(await getViewportCells(hana, getCellIds(0, 2), 0)).toMatchObject([
      { ownCount: 2, otherCount: 0 },
    ]);
  });

  it('purges the address of an expired sign-in link', async () => {
    await server.createClient().callRoute('requestSignInLink', {
      body: { email: 'visitor@example.com' },
    });
    server.currentTime = '2026-11-01T00:00:00Z';
    await runMaintenance(server.context, new AbortController().signal);
    expect(
      await findTablesContaining(server.context.database, 'visitor@'),
    ).toEqual([]);
  });
});
