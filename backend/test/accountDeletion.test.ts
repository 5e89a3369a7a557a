import { readCounters, recomputeCounters } from './support/counters';
import { findTablesContaining } from './support/databaseInspection';
import {
  createClub,
  createFriendship,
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
