import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  apiRoutes,
  LEADERBOARD_METRICS,
  type RouteName,
} from '../../common/api';
import { runModerationCommand } from '../src/moderation/moderationCommand';
import { uploadDrive } from '../src/services/driveService';
import { readCounters, recomputeCounters } from './support/counters';
import { findTablesContaining } from './support/databaseInspection';
import {
  createClub,
  createFriendship,
  formatRows,
  getLeaderboard,
  getViewportCells,
  searchDriverNames,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { createUpload, DEFAULT_TIME, getCellIds } from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;
let rival: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  rival = await server.createDriver('rival');
});

function runCommand(...commandArguments: string[]): Promise<string> {
  const { database, getCurrentTime } = server.context;
  return runModerationCommand(database, commandArguments, getCurrentTime());
}

describe('reports', () => {
  it('lists a driver with the current name and state', async () => {
    await hana.callRoute('createReport', {
      body: { userId: rival.userId, reason: 'cheating' },
    });
    await rival.updateProfile({ displayName: 'renamed' });
    await runCommand('suspend', rival.userId);
    expect(await runCommand('reports')).toBe(
      `${DEFAULT_TIME}  cheating  driver ${rival.userId}  "rival"  now "renamed"  suspended  reported by "hana"`,
    );
  });

  it('lists a club with its owner', async () => {
    const { params } = await createClub(rival);
    await hana.callRoute('createReport', {
      body: { ...params, reason: 'offensive_name' },
    });
    expect(await runCommand('reports')).toContain(
      `club ${params.clubId}  "Rambla Cruisers"  owner ${rival.userId}`,
    );
  });

  it('omits a report that is older than DAYS', async () => {
    await hana.callRoute('createReport', {
      body: { userId: rival.userId, reason: 'cheating' },
    });
    server.currentTime = '2026-10-17T00:00:00Z';
    expect(await runCommand('reports', '2')).toBe(
      'No reports in the last 2 days',
    );
  });
});

describe('resetting a name', () => {
  it('gives a driver a neutral name', async () => {
    await runCommand('reset-name', ' RIVAL ');
    const { profile } = await rival.callRoute('getAccount');
    expect(profile!.displayName).toMatch(/^Driver \d{9}$/);
  });

  it("removes a driver's previous name from the search", async () => {
    await runCommand('reset-name', rival.userId);
    expect(await searchDriverNames(hana, 'rival')).toEqual([]);
  });

  it('gives a club a neutral name', async () => {
    const club = await createClub(rival);
    await runCommand('reset-club-name', club.params.clubId);
    expect((await hana.callRoute('getClub', club)).name).toMatch(
      /^Club \d{9}$/,
    );
  });
});

describe('a suspended driver', () => {
  const cellIds = getCellIds(1, 6);
  let club: Awaited<ReturnType<typeof createClub>>;

  beforeEach(async () => {
    server.currentTime = '2026-09-20T12:00:00Z';
    await rival.uploadDrive();
    server.currentTime = DEFAULT_TIME;
    await rival.callRoute('listTrophies');
    await rival.uploadDrive({ cellIds });
    await createFriendship(hana, rival);
    club = await createClub(rival, [hana]);
    await runCommand('suspend', rival.userId);
  });

  it.each(LEADERBOARD_METRICS)(
    'is not on the %s board of a former friend',
    async metric => {
      expect((await getLeaderboard(hana, { metric })).rows).toEqual([]);
    },
  );

  it('does not count for a city', async () => {
    expect((await hana.callRoute('getCityStandings')).rows).toEqual([]);
  });

  it.each([1, 6])(
    'is not on the map at parent resolution %i',
    async resolution => {
      expect(await getViewportCells(hana, cellIds, resolution)).toEqual([]);
    },
  );

  it('is not found by the exact name', async () => {
    expect(await searchDriverNames(hana, 'rival')).toEqual([]);
  });

  it('receives no friend request', async () => {
    expect(
      await hana.getRouteError('sendFriendRequest', rival.asTarget),
    ).toMatchObject({ status: 404 });
  });

  it('passes the club to the next member', async () => {
    expect(await hana.callRoute('getClub', club)).toMatchObject({
      viewerRole: 'owner',
      memberCount: 1,
    });
  });

  it('displaces no winner of a trophy', async () => {
    await hana.uploadDrive();
    server.currentTime = '2026-11-01T00:00:00Z';
    expect((await hana.callRoute('listTrophies')).trophies).toMatchObject([
      { kind: 'city_top_area' },
      { kind: 'most_cells_season' },
    ]);
  });

  it('is refused on every route except those of the own account', async () => {
    const permittedNames = [
      'getAccount',
      'listCellHistory',
      'signOut',
      'deleteAccount',
    ];
    const names = (Object.keys(apiRoutes) as RouteName[]).filter(
      name => apiRoutes[name].auth !== 'none' && !permittedNames.includes(name),
    );
    for (const name of names) {
      expect({ name, ...(await rival.getRouteError(name)) }).toMatchObject({
        name,
        status: 403,
        code: 'account_suspended',
      });
    }
  });

  it('cannot complete an upload that was authenticated before the suspension', async () => {
    await expect(
      uploadDrive(server.context, rival.userId, createUpload()),
    ).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('can delete the account', async () => {
    await rival.callRoute('deleteAccount');
    expect(
      await findTablesContaining(server.context.database, rival.userId),
    ).toEqual([]);
  });

  it('returns to the distance board after unsuspend', async () => {
    await runCommand('unsuspend', rival.userId);
    expect(formatRows(await getLeaderboard(hana))).toEqual(['1 rival 10000']);
  });

  it('leaves every counter equal to a recount after unsuspend and further uploads', async () => {
    await hana.uploadDrive({ cellIds: getCellIds(0, 3) });
    await runCommand('unsuspend', rival.userId);
    await rival.uploadDrive({ cellIds });
    expect(await readCounters(server.context)).toEqual(
      await recomputeCounters(server.context),
    );
  });
});

it.each([
  [['suspend'], 'Expected one operand after "suspend"'],
  [['suspend', 'rival', 'hana'], 'Expected one operand after "suspend"'],
  [['ban', 'rival'], 'Unknown action "ban"'],
  [['suspend', 'riv'], 'No driver has the ID or display name "riv"'],
  [['reset-club-name', 'Rambla'], 'No club has clubId Rambla'],
  [
    ['reset-club-name', '00000000-0000-4000-8000-000000000000'],
    'No club has clubId',
  ],
  [['reports', 'all'], 'DAYS is "all"'],
])('rejects the arguments %j', async (commandArguments, expectedMessage) => {
  await expect(runCommand(...commandArguments)).rejects.toThrow(
    expectedMessage,
  );
});

describe('the npm script', () => {
  function runScript(databaseUrl: string, ...commandArguments: string[]) {
    return promisify(execFile)(
      'npm',
      ['run', '--silent', 'backend:moderate', '--', ...commandArguments],
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
    );
  }

  it('needs only DATABASE_URL', async () => {
    await rival.updateProfile({ displayName: 'two words' });
    const { stdout } = await runScript(
      server.temporaryDatabase.url,
      'suspend',
      'two words',
    );
    expect(stdout).toBe(`Suspended "two words" (${rival.userId})\n`);
  });

  it('reports a database error in one line that names DATABASE_URL', async () => {
    const missingUrl = new URL(server.temporaryDatabase.url);
    missingUrl.pathname += '_missing';
    await expect(runScript(missingUrl.href, 'reports')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /^The database query failed .+_missing.+ Check DATABASE_URL.+\n$/,
      ),
    });
  });
});
