import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { MAX_FRIENDS } from '../src/services/friendService';
import { createFriendship, searchDriverNames } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { DEFAULT_TIME, getCellIds } from './support/testData';

const EMPTY_LIST = { friends: [], incomingRequests: [], outgoingRequests: [] };

const server = setUpTestServer();
let hana: TestDriver;
let detour: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  detour = await server.createDriver('detour');
});

function searchNames(query: string): Promise<string[]> {
  return searchDriverNames(hana, query);
}

async function getRelationToDetour() {
  return (await hana.callRoute('getFriendRelation', detour.asTarget)).relation;
}

describe('GET /drivers', () => {
  it('ignores case, accents and surrounding spaces', async () => {
    await server.createDriver('José');
    expect(await searchNames(' JOSE ')).toEqual(['José']);
  });

  it('orders by exact name, then by match position', async () => {
    for (const name of ['Don Jose', 'Josefa', 'jose']) {
      await server.createDriver(name);
    }
    expect(await searchNames('jose')).toEqual(['jose', 'Josefa', 'Don Jose']);
  });

  it.each(['hana', '', '%', 'd_tour', "'"])(
    'finds no other driver for %j',
    async query => {
      expect(await searchNames(query)).toEqual([]);
    },
  );

  it('finds a hidden driver only by the exact name', async () => {
    await detour.updateProfile({ hidePublic: true });
    expect(await searchNames('detou')).toEqual([]);
    expect(await searchNames('Detour')).toEqual(['detour']);
  });
});

describe('sending a friend request', () => {
  it('ignores a repeated request', async () => {
    await hana.callRoute('sendFriendRequest', detour.asTarget);
    expect(await hana.callRoute('sendFriendRequest', detour.asTarget)).toEqual({
      relation: 'outgoing',
    });
  });

  it('turns simultaneous crossing requests into a friendship', async () => {
    await Promise.all([
      hana.callRoute('sendFriendRequest', detour.asTarget),
      detour.callRoute('sendFriendRequest', hana.asTarget),
    ]);
    expect(await getRelationToDetour()).toBe('friend');
  });

  it('keeps an existing friendship', async () => {
    await createFriendship(hana, detour);
    expect(await hana.callRoute('sendFriendRequest', detour.asTarget)).toEqual({
      relation: 'friend',
    });
  });

  it("rejects the sender's own ID in any letter case", async () => {
    const params = { userId: hana.userId.toUpperCase() };
    expect(
      await hana.getRouteError('sendFriendRequest', { params }),
    ).toMatchObject({ status: 400, field: 'userId' });
  });

  it('returns 404 for an unknown driver', async () => {
    expect(
      await hana.getRouteError('sendFriendRequest', {
        params: { userId: randomUUID() },
      }),
    ).toMatchObject({ status: 404 });
  });

  it('is refused at MAX_FRIENDS', async () => {
    await server.context.database.execute(sql`
      WITH friends AS (
        INSERT INTO users (created_at) SELECT now() FROM generate_series(1, ${MAX_FRIENDS}) RETURNING id
      )
      INSERT INTO friendships (first_user_id, second_user_id, requester_id, status, created_at)
      SELECT least(id, ${hana.userId}), greatest(id, ${hana.userId}), id, 'accepted', now() FROM friends`);
    expect(
      await hana.getRouteError('sendFriendRequest', detour.asTarget),
    ).toMatchObject({ code: 'friend_limit_reached' });
  });
});

describe('a pending friend request', () => {
  beforeEach(() => hana.callRoute('sendFriendRequest', detour.asTarget));

  it('is listed on both sides', async () => {
    expect(await hana.callRoute('listFriends')).toMatchObject({
      ...EMPTY_LIST,
      outgoingRequests: [{ displayName: 'detour' }],
    });
    expect(await detour.callRoute('listFriends')).toMatchObject({
      ...EMPTY_LIST,
      incomingRequests: [{ displayName: 'hana' }],
    });
  });

  it('is the relation of a search result', async () => {
    const { drivers } = await hana.callRoute('searchDrivers', {
      query: { query: 'detour' },
    });
    expect(drivers).toMatchObject([{ relation: 'outgoing' }]);
  });

  it('makes both drivers friends when the recipient accepts', async () => {
    await detour.callRoute('acceptFriendRequest', hana.asTarget);
    expect(await hana.callRoute('listFriends')).toMatchObject({
      ...EMPTY_LIST,
      friends: [{ displayName: 'detour' }],
    });
    expect(await detour.callRoute('listFriends')).toMatchObject({
      ...EMPTY_LIST,
      friends: [{ displayName: 'hana' }],
    });
  });

  it('cannot be accepted by its sender', async () => {
    expect(
      await hana.getRouteError('acceptFriendRequest', detour.asTarget),
    ).toMatchObject({ status: 404 });
  });

  it('cannot be accepted by a third driver', async () => {
    const stranger = await server.createDriver('stranger');
    expect(
      await stranger.getRouteError('acceptFriendRequest', hana.asTarget),
    ).toMatchObject({ status: 404 });
  });

  it('cannot be accepted after it was cancelled', async () => {
    await hana.callRoute('cancelFriendRequest', detour.asTarget);
    expect(
      await detour.getRouteError('acceptFriendRequest', hana.asTarget),
    ).toMatchObject({ status: 404 });
  });

  it('is removed when the recipient declines', async () => {
    await detour.callRoute('declineFriendRequest', hana.asTarget);
    expect(await getRelationToDetour()).toBe('none');
  });

  it('is removed when the sender cancels', async () => {
    await hana.callRoute('cancelFriendRequest', detour.asTarget);
    expect(await detour.callRoute('listFriends')).toMatchObject(EMPTY_LIST);
  });
});

describe('a friendship', () => {
  beforeEach(() => createFriendship(hana, detour));

  it('ignores a repeated acceptance', async () => {
    await detour.callRoute('acceptFriendRequest', hana.asTarget);
    expect(await getRelationToDetour()).toBe('friend');
  });

  it('survives a late cancellation of its request', async () => {
    await hana.callRoute('cancelFriendRequest', detour.asTarget);
    expect(await getRelationToDetour()).toBe('friend');
  });

  it('ends for both when one driver removes it', async () => {
    await detour.callRoute('removeFriend', hana.asTarget);
    expect(await hana.callRoute('listFriends')).toMatchObject(EMPTY_LIST);
  });
});

describe('GET /friends/:userId/head-to-head', () => {
  it('returns exactly the seven statistics of both drivers for the period', async () => {
    await createFriendship(hana, detour);
    server.currentTime = '2026-09-20T12:00:00Z';
    await detour.uploadDrive();
    server.currentTime = DEFAULT_TIME;
    await detour.uploadDrive({
      distanceM: 90_000,
      cellIds: getCellIds(50, 9),
      claimedAt: '2026-10-11T12:00:00Z',
    });
    await detour.uploadDrive({
      distanceM: 5000,
      cellIds: getCellIds(0, 4),
      claimedAt: '2026-10-12T12:00:00Z',
    });
    await detour.uploadDrive({ distanceM: 2000, cellIds: getCellIds(4, 2) });
    await detour.uploadDrive({ distanceM: 1000, cellIds: getCellIds(5, 1) });
    await hana.uploadDrive({ distanceM: 600, cellIds: getCellIds(0, 1) });

    const { own, friend } = await hana.callRoute('getHeadToHead', {
      ...detour.asTarget,
      query: { period: 'week' },
    });
    expect(friend.statistics).toEqual({
      distanceM: 8000,
      driveCount: 3,
      activeDayCount: 2,
      areaM2: 525_000,
      claimedCellCount: 7,
      longestRideM: 5000,
      trophyCount: 2,
    });
    expect(own.statistics).toEqual({
      distanceM: 600,
      driveCount: 1,
      activeDayCount: 1,
      areaM2: 105_000,
      claimedCellCount: 1,
      longestRideM: 600,
      trophyCount: 0,
    });
  });

  function getComparisonError() {
    return hana.getRouteError('getHeadToHead', {
      ...detour.asTarget,
      query: { period: 'week' },
    });
  }

  it('is forbidden while the request is pending', async () => {
    await hana.callRoute('sendFriendRequest', detour.asTarget);
    expect(await getComparisonError()).toMatchObject({
      status: 403,
      code: 'not_friends',
    });
  });

  it('is forbidden after the friendship has ended', async () => {
    await createFriendship(hana, detour);
    await detour.callRoute('removeFriend', hana.asTarget);
    expect(await getComparisonError()).toMatchObject({ code: 'not_friends' });
  });
});
