import { sql } from 'drizzle-orm';
import { MAX_CLUB_MEMBERS } from '../../common/api';
import { createClub } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';

const NEXT_SEASON_TIME = '2026-11-01T00:00:00Z';

const server = setUpTestServer();
let owner: TestDriver;
let member: TestDriver;
let outsider: TestDriver;
let club: Awaited<ReturnType<typeof createClub>>;

beforeEach(async () => {
  owner = await server.createDriver('owner');
  member = await server.createDriver('member');
  outsider = await server.createDriver('outsider');
  club = await createClub(owner, [member]);
});

async function addMembers(memberCount: number): Promise<void> {
  await server.context.database.execute(sql`
    WITH new_users AS (
      INSERT INTO users (created_at) SELECT now() FROM generate_series(1, ${memberCount}) RETURNING id
    ), new_members AS (
      INSERT INTO club_members (user_id, club_id, joined_at) SELECT id, ${club.params.clubId}, now() FROM new_users
    )
    UPDATE clubs SET member_count = member_count + ${memberCount}`);
}

function removeMember({ userId }: TestDriver): Promise<void> {
  return owner.callRoute('removeClubMember', {
    params: { ...club.params, userId },
  });
}

describe('a club of 200 members', () => {
  beforeEach(() => addMembers(MAX_CLUB_MEMBERS - 2));

  it('refuses another driver', async () => {
    expect(await outsider.getRouteError('joinClub', club)).toMatchObject({
      status: 409,
      code: 'club_full',
    });
  });

  it('tells a non-member in advance that it is full', async () => {
    expect((await outsider.callRoute('getClub', club)).joinRefusal).toBe(
      'club_full',
    );
  });

  it("ignores a member's repeated join", async () => {
    expect((await member.callRoute('joinClub', club)).memberCount).toBe(200);
  });

  it('admits one of four simultaneous drivers after a member leaves', async () => {
    const drivers = await Promise.all(
      [0, 1, 2, 3].map(index => server.createDriver(`driver${index}`)),
    );
    await member.callRoute('leaveClub', club);
    const responses = await Promise.all(
      drivers.map(driver => driver.sendRequest('joinClub', club)),
    );
    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 409, 409, 409,
    ]);
  });
});

describe('a removed member', () => {
  beforeEach(() => removeMember(member));

  it('cannot rejoin until the last millisecond of the season', async () => {
    server.currentTime = '2026-10-31T23:59:59.999Z';
    expect(await member.getRouteError('joinClub', club)).toMatchObject({
      status: 409,
      code: 'removed_from_club',
    });
  });

  it('is the only viewer who is told of the removal', async () => {
    const views = await Promise.all(
      [member, owner, outsider].map(viewer =>
        viewer.callRoute('getClub', club),
      ),
    );
    expect(views.map(view => view.joinRefusal)).toEqual([
      'removed_from_club',
      undefined,
      undefined,
    ]);
  });

  it('can rejoin in the next season', async () => {
    server.currentTime = NEXT_SEASON_TIME;
    expect((await member.callRoute('joinClub', club)).viewerRole).toBe(
      'member',
    );
  });

  it('waits again after a second removal', async () => {
    server.currentTime = NEXT_SEASON_TIME;
    await member.callRoute('joinClub', club);
    await removeMember(member);
    expect(await member.getRouteError('joinClub', club)).toMatchObject({
      code: 'removed_from_club',
    });
  });

  it('can join another club', async () => {
    const otherClub = await createClub(outsider, [], { name: 'Night Shift' });
    expect((await member.callRoute('joinClub', otherClub)).viewerRole).toBe(
      'member',
    );
  });
});

describe('a driver can join at once', () => {
  it('after leaving', async () => {
    await member.callRoute('leaveClub', club);
    expect((await member.callRoute('joinClub', club)).viewerRole).toBe(
      'member',
    );
  });

  it('after a removal while they were not a member', async () => {
    await removeMember(outsider);
    expect((await outsider.callRoute('joinClub', club)).viewerRole).toBe(
      'member',
    );
  });

  it('after removing themselves as the owner', async () => {
    await removeMember(owner);
    expect((await owner.callRoute('joinClub', club)).viewerRole).toBe('member');
  });
});
