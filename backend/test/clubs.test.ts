import { randomUUID } from 'node:crypto';
import {
  createClub,
  createFriendship,
  formatRows,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds, MONTEVIDEO_ID, PRAGUE_ID } from './support/testData';

const BOARD_QUERY = { metric: 'area', period: 'season' } as const;

const server = setUpTestServer();
let owner: TestDriver;
let member: TestDriver;
let outsider: TestDriver;
let club: Awaited<ReturnType<typeof createClub>>;

beforeEach(async () => {
  owner = await server.createDriver('owner');
  member = await server.createDriver('member');
  outsider = await server.createDriver('outsider');
  club = await createClub(owner);
  server.currentTime = '2026-10-14T16:00:00Z';
  await member.callRoute('joinClub', club);
  server.currentTime = '2026-10-14T17:00:00Z';
});

async function getMemberNames(viewer: TestDriver): Promise<string[]> {
  const { members } = await viewer.callRoute('getClub', club);
  return members.map(({ displayName }) => displayName);
}

async function getBoardRows(viewer: TestDriver): Promise<string[]> {
  return formatRows(
    await viewer.callRoute('getClubLeaderboard', {
      ...club,
      query: BOARD_QUERY,
    }),
  );
}

describe('POST /clubs', () => {
  it.each([
    [{ name: 'ab' }, 'invalid_request', 'name'],
    [{ name: 'a'.repeat(31) }, 'invalid_request', 'name'],
    [{ cityId: '1' }, 'invalid_request', 'cityId'],
    [{ name: ' rambla  CRUISERS' }, 'club_name_taken', 'name'],
  ])('rejects %j with %s', async (changes, code, field) => {
    const body = { name: 'Night Shift', cityId: MONTEVIDEO_ID, ...changes };
    expect(await outsider.getRouteError('createClub', { body })).toMatchObject({
      code,
      field,
    });
  });

  it('rejects a member of another club', async () => {
    await expect(
      createClub(member, [], { name: 'Night Shift' }),
    ).rejects.toThrow('already_in_club');
  });
});

describe('GET /clubs', () => {
  it("lists the clubs of the viewer's city before larger clubs", async () => {
    await createClub(outsider, [], { name: 'Vltava', cityId: PRAGUE_ID });
    const viewer = await server.createDriver('viewer', { cityId: PRAGUE_ID });
    expect(await viewer.callRoute('searchClubs')).toMatchObject({
      clubs: [
        { name: 'Vltava', memberCount: 1 },
        { name: 'Rambla Cruisers', memberCount: 2 },
      ],
      ownClub: null,
    });
  });

  it('matches a part of the name without accents', async () => {
    await createClub(outsider, [], { name: 'Peña Ñandú' });
    const { clubs } = await member.callRoute('searchClubs', {
      query: { query: 'NANDU' },
    });
    expect(clubs).toMatchObject([{ name: 'Peña Ñandú' }]);
  });

  it('returns the own club although it does not match', async () => {
    const { ownClub } = await member.callRoute('searchClubs', {
      query: { query: 'NANDU' },
    });
    expect(ownClub?.name).toBe('Rambla Cruisers');
  });
});

describe('GET /clubs/:clubId', () => {
  it("reports each viewer's role", async () => {
    const views = await Promise.all(
      [owner, member, outsider].map(viewer =>
        viewer.callRoute('getClub', club),
      ),
    );
    expect(views.map(view => view.viewerRole)).toEqual([
      'owner',
      'member',
      'none',
    ]);
  });

  it('counts the cells of the current members only', async () => {
    await owner.uploadDrive({ cellIds: getCellIds(0, 1) });
    await member.uploadDrive({ cellIds: getCellIds(1, 2) });
    await outsider.uploadDrive({ cellIds: getCellIds(3, 4) });
    await member.callRoute('leaveClub', club);
    expect(await outsider.callRoute('joinClub', club)).toMatchObject({
      cellCount: 5,
      areaM2: 525_000,
    });
  });

  it('lists a hidden member only for that member, friends and the owner', async () => {
    const friend = await server.createDriver('friend');
    await createFriendship(friend, member);
    await member.updateProfile({ hidePublic: true });
    const lists = await Promise.all(
      [member, friend, owner, outsider].map(getMemberNames),
    );
    expect(lists.map(names => names.includes('member'))).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  it.each(['getClub', 'getClubLeaderboard', 'joinClub', 'deleteClub'] as const)(
    'returns 404 from %s for an unknown club',
    async name => {
      expect(
        await outsider.getRouteError(name, {
          params: { clubId: randomUUID() },
          query: BOARD_QUERY,
        }),
      ).toMatchObject({ status: 404 });
    },
  );
});

describe('GET /clubs/:clubId/leaderboard', () => {
  beforeEach(async () => {
    await owner.uploadDrive({ cellIds: getCellIds(0, 1) });
    await member.uploadDrive({ cellIds: getCellIds(1, 2) });
    await outsider.uploadDrive({ cellIds: getCellIds(3, 4) });
  });

  it('ranks the members only', async () => {
    expect(await getBoardRows(outsider)).toEqual([
      '1 member 210000',
      '2 owner 105000',
    ]);
  });

  it('omits a hidden member for a non-friend', async () => {
    await member.updateProfile({ hidePublic: true });
    expect(await getBoardRows(owner)).toEqual(['1 owner 105000']);
  });
});

describe('membership', () => {
  it('ignores a repeated join', async () => {
    expect((await member.callRoute('joinClub', club)).memberCount).toBe(2);
  });

  it('rejects joining a second club', async () => {
    const otherClub = await createClub(outsider, [], { name: 'Night Shift' });
    expect(await member.getRouteError('joinClub', otherClub)).toMatchObject({
      status: 409,
      code: 'already_in_club',
    });
  });

  it('ignores a non-member who leaves', async () => {
    await outsider.callRoute('leaveClub', club);
    expect(await getMemberNames(outsider)).toEqual(['owner', 'member']);
  });

  it('makes the longest-standing member the owner when the owner leaves', async () => {
    await outsider.callRoute('joinClub', club);
    await owner.callRoute('leaveClub', club);
    expect((await owner.callRoute('getClub', club)).members).toMatchObject([
      { displayName: 'member', isOwner: true },
      { displayName: 'outsider', isOwner: false },
    ]);
  });

  it('deletes the club when all members leave at the same time', async () => {
    await Promise.all(
      [owner, member].map(driver => driver.callRoute('leaveClub', club)),
    );
    expect(await outsider.getRouteError('joinClub', club)).toMatchObject({
      status: 404,
    });
  });
});

describe('owner permissions', () => {
  it('lets the owner rename the club', async () => {
    expect(
      (
        await owner.callRoute('renameClub', {
          ...club,
          body: { name: 'Night Shift' },
        })
      ).name,
    ).toBe('Night Shift');
  });

  it('rejects renaming to a name that is taken in the city', async () => {
    await createClub(outsider, [], { name: 'Night Shift' });
    expect(
      await owner.getRouteError('renameClub', {
        ...club,
        body: { name: 'Night Shift' },
      }),
    ).toMatchObject({ code: 'club_name_taken' });
  });

  it('lets the owner remove a member', async () => {
    await owner.callRoute('removeClubMember', {
      params: { ...club.params, userId: member.userId },
    });
    expect(await getMemberNames(owner)).toEqual(['owner']);
  });

  it("does not let an owner remove another club's member", async () => {
    const otherClub = await createClub(outsider, [], { name: 'Night Shift' });
    await outsider.callRoute('removeClubMember', {
      params: { ...otherClub.params, userId: member.userId },
    });
    expect(await getMemberNames(owner)).toEqual(['owner', 'member']);
  });

  it('lets the owner delete the club', async () => {
    await owner.callRoute('deleteClub', club);
    expect(await member.callRoute('searchClubs')).toEqual({
      clubs: [],
      ownClub: null,
    });
  });

  it.each(['renameClub', 'deleteClub', 'removeClubMember'] as const)(
    'forbids %s to members and outsiders',
    async name => {
      const request = {
        params: { ...club.params, userId: owner.userId },
        body: { name: 'Night Shift' },
      };
      for (const driver of [member, outsider]) {
        expect(await driver.getRouteError(name, request)).toMatchObject({
          status: 403,
          code: 'not_club_owner',
        });
      }
    },
  );
});
