import { withConnection } from '../src/database/connection';
import { runMaintenance } from '../src/services/maintenanceService';
import { readCounters, recomputeCounters } from './support/counters';
import {
  findTablesContaining,
  waitForBlockedQueries,
} from './support/databaseInspection';
import {
  createClub,
  createFriendship,
  getHistoryCellIds,
  getHolderNames,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds } from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

describe('DELETE /account', () => {
  let detour: TestDriver;

  beforeEach(async () => {
    detour = await server.createDriver('detour');
    await createFriendship(hana, detour);
    await createClub(hana, [detour]);
    await hana.uploadDrive();
    server.currentTime = '2026-11-02T12:00:00Z';
    await hana.callRoute('listTrophies');
    await detour.uploadDrive({ cellIds: getCellIds(0, 4) });
    await hana.uploadDrive({ cellIds: getCellIds(2, 6) });
    await detour.uploadDrive({ cellIds: getCellIds(7, 1) });
  });

  it('leaves no row that refers to the user', async () => {
    const { database } = server.context;
    expect(await findTablesContaining(database, hana.userId)).toEqual([
      'area_scores',
      'cell_claims',
      'cell_history',
      'club_members',
      'clubs',
      'drives',
      'friendships',
      'profiles',
      'scores',
      'season_results',
      'sessions',
      'trophies',
      'users',
    ]);
    await hana.callRoute('deleteAccount');
    expect(await findTablesContaining(database, hana.userId)).toEqual([]);
  });

  it('leaves no row with the email address', async () => {
    await hana.callRoute('requestSignInLink', { body: { email: hana.email } });
    await hana.callRoute('deleteAccount');
    expect(
      await findTablesContaining(server.context.database, hana.email),
    ).toEqual([]);
  });

  it("makes the user's cells unclaimed", async () => {
    await hana.callRoute('deleteAccount');
    expect(await getHolderNames(detour, getCellIds(0, 8))).toEqual([
      'detour',
      'detour',
      'detour',
    ]);
  });

  it('keeps every counter equal to a recount', async () => {
    await hana.callRoute('deleteAccount');
    await detour.uploadDrive({ cellIds: getCellIds(6, 2) });
    expect(await readCounters(server.context)).toEqual(
      await recomputeCounters(server.context),
    );
  });

  it("passes the user's club to the remaining member", async () => {
    await hana.callRoute('deleteAccount');
    const { ownClub } = await detour.callRoute('searchClubs');
    expect(
      await detour.callRoute('getClub', { params: { clubId: ownClub!.id } }),
    ).toMatchObject({ viewerRole: 'owner', memberCount: 1, cellCount: 3 });
  });
});

describe('DELETE /account with the history of a purged season', () => {
  beforeEach(async () => {
    await hana.uploadDrive({ cellIds: getCellIds(0, 3) });
    server.currentTime = '2026-11-02T12:00:00Z';
    await runMaintenance(server.context, new AbortController().signal);
  });

  /** Runs `operation` while a deletion cannot get past the rows of `tableName`. */
  function runWithLockedRows<Result>(
    tableName: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return withConnection(server.temporaryDatabase.url, async client => {
      await client.query(`BEGIN; SELECT FROM ${tableName} FOR UPDATE`);
      return operation();
    });
  }

  it('leaves no row that refers to the user', async () => {
    await hana.callRoute('deleteAccount');
    expect(
      await findTablesContaining(server.context.database, hana.userId),
    ).toEqual([]);
  });

  it('lets another driver upload while that history is being deleted', async () => {
    const detour = await server.createDriver('detour');
    const { deletion, result } = await runWithLockedRows(
      'cell_history',
      async () => {
        const pendingDeletion = hana.callRoute('deleteAccount');
        await waitForBlockedQueries(server.temporaryDatabase.url, 1);
        return {
          deletion: pendingDeletion,
          result: await detour.uploadDrive(),
        };
      },
    );
    await deletion;
    expect(result.claimedCellCount).toBe(1);
  });

  it('keeps that history if the deletion fails', async () => {
    await runWithLockedRows('profiles', () =>
      hana.getRouteError('deleteAccount'),
    );
    expect(await getHistoryCellIds(hana)).toHaveLength(3);
  });
});
