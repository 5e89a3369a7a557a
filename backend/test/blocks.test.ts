import { randomUUID } from 'node:crypto';
import { HIDDEN_DRIVER_NAME } from '../../common/api';
import { findTablesContaining } from './support/databaseInspection';
import {
  createClub,
  createFriendship,
  formatRows,
  getHeldCells,
  getLeaderboard,
  searchDriverNames,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds } from './support/testData';

const LATER_TIME = '2026-10-14T16:00:00Z';
const EMPTY_LIST = {
  friends: [],
  incomingRequests: [],
  incomingRequestCount: 0,
  outgoingRequests: [],
};

const server = setUpTestServer();
let viewer: TestDriver;
let rival: TestDriver;

beforeEach(async () => {
  viewer = await server.createDriver('viewer');
  rival = await server.createDriver('rival', { carModelId: 1487 });
});

async function listBlockedNames(driver: TestDriver): Promise<string[]> {
  const { rows } = await driver.callRoute('listBlockedDrivers');
  return rows.map(row => row.displayName);
}

describe.each([
  ['by the viewer', () => viewer.callRoute('blockDriver', rival.asTarget)],
  ['of the viewer', () => rival.callRoute('blockDriver', viewer.asTarget)],
])('a block %s', (_direction, createBlock) => {
  it('ends a friendship', async () => {
    await createFriendship(viewer, rival);
    await createBlock();
    expect(await viewer.callRoute('listFriends')).toEqual(EMPTY_LIST);
  });

  it('removes a pending request', async () => {
    await rival.callRoute('sendFriendRequest', viewer.asTarget);
    await createBlock();
    expect(await viewer.callRoute('listFriends')).toEqual(EMPTY_LIST);
  });

  it('refuses a request with the error for a deleted driver', async () => {
    await createBlock();
    const error = await viewer.getRouteError(
      'sendFriendRequest',
      rival.asTarget,
    );
    await rival.callRoute('deleteAccount');
    expect(error).toEqual(
      await viewer.getRouteError('sendFriendRequest', rival.asTarget),
    );
  });

  it.each(['riv', 'rival'])(
    'hides the driver from the search %j',
    async query => {
      await createBlock();
      expect(await searchDriverNames(viewer, query)).toEqual([]);
    },
  );

  it('makes the holder of a cell look like a hidden driver', async () => {
    await rival.uploadDrive();
    await createBlock();
    const [cell] = await getHeldCells(viewer, getCellIds(0, 1));
    expect(cell!.holder).toEqual({
      userId: null,
      displayName: HIDDEN_DRIVER_NAME,
      car: null,
      isHidden: true,
    });
  });

  it('keeps the ranks and values of a board', async () => {
    await rival.uploadDrive({ distanceM: 9000 });
    await viewer.uploadDrive({ distanceM: 1000 });
    await createBlock();
    const board = await getLeaderboard(viewer);
    expect(formatRows(board)).toEqual([
      `1 ${HIDDEN_DRIVER_NAME} 9000`,
      '2 viewer 1000',
    ]);
    expect(board.ownRow.rank).toBe(2);
  });

  it("removes the ID, name and car from a club's board", async () => {
    const club = await createClub(rival);
    await rival.uploadDrive();
    await createBlock();
    const { rows } = await viewer.callRoute('getClubLeaderboard', {
      ...club,
      query: { metric: 'area', period: 'season' },
    });
    expect(rows).toMatchObject([
      {
        userId: expect.not.stringMatching(rival.userId),
        displayName: HIDDEN_DRIVER_NAME,
        car: null,
        isHidden: true,
      },
    ]);
  });

  it('counts a clubmate without listing them', async () => {
    const club = await createClub(rival, [viewer]);
    await createBlock();
    expect(await viewer.callRoute('getClub', club)).toMatchObject({
      memberCount: 2,
      members: [{ displayName: 'viewer' }],
    });
  });

  it("gives a club's owner the ID that removes the member, without the name", async () => {
    const club = await createClub(viewer, [rival]);
    await createBlock();
    const { members } = await viewer.callRoute('getClub', club);
    expect(members.filter(member => !member.isOwner)).toMatchObject([
      { userId: rival.userId, displayName: HIDDEN_DRIVER_NAME, car: null },
    ]);
  });

  it('is deleted with the account of the viewer', async () => {
    await createBlock();
    await viewer.callRoute('deleteAccount');
    expect(
      await findTablesContaining(server.context.database, viewer.userId),
    ).toEqual([]);
  });
});

describe('PUT /blocks/:userId', () => {
  it('changes nothing for a third driver', async () => {
    await rival.uploadDrive();
    await viewer.callRoute('blockDriver', rival.asTarget);
    const board = await getLeaderboard(await server.createDriver('third'));
    expect(formatRows(board)).toEqual(['1 rival 10000']);
  });

  it('is idempotent', async () => {
    await viewer.callRoute('blockDriver', rival.asTarget);
    await viewer.callRoute('blockDriver', rival.asTarget);
    expect(await listBlockedNames(viewer)).toEqual(['rival']);
  });

  it("rejects the driver's own ID", async () => {
    expect(
      await viewer.getRouteError('blockDriver', viewer.asTarget),
    ).toMatchObject({ status: 400, field: 'userId' });
  });

  it('returns 404 for an unknown driver', async () => {
    const params = { userId: randomUUID() };
    expect(await viewer.getRouteError('blockDriver', { params })).toMatchObject(
      { status: 404 },
    );
  });

  it('leaves no request that was sent at the same time', async () => {
    for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
      await viewer.callRoute('unblockDriver', rival.asTarget);
      await Promise.all([
        rival.sendRequest('sendFriendRequest', viewer.asTarget),
        viewer.callRoute('blockDriver', rival.asTarget),
      ]);
      expect(await viewer.callRoute('listFriends')).toEqual(EMPTY_LIST);
    }
  });
});

describe('an existing block', () => {
  beforeEach(async () => {
    await createFriendship(viewer, rival);
    await viewer.callRoute('blockDriver', rival.asTarget);
    server.currentTime = LATER_TIME;
  });

  it('is not listed for the blocked driver', async () => {
    expect(await listBlockedNames(rival)).toEqual([]);
  });

  it('is listed after a newer block', async () => {
    await viewer.callRoute(
      'blockDriver',
      (await server.createDriver('third')).asTarget,
    );
    expect(await listBlockedNames(viewer)).toEqual(['third', 'rival']);
  });

  it("hides the blocker's name from a driver who blocks in return", async () => {
    await rival.callRoute('blockDriver', viewer.asTarget);
    expect(await Promise.all([rival, viewer].map(listBlockedNames))).toEqual([
      [HIDDEN_DRIVER_NAME],
      ['rival'],
    ]);
  });

  it('cannot be removed by the blocked driver', async () => {
    await rival.callRoute('unblockDriver', viewer.asTarget);
    expect(await searchDriverNames(rival, 'viewer')).toEqual([]);
  });

  it('stops hiding the names when it is removed', async () => {
    await viewer.callRoute('unblockDriver', rival.asTarget);
    expect(await searchDriverNames(rival, 'viewer')).toEqual(['viewer']);
  });

  it('does not restore the friendship when it is removed', async () => {
    await viewer.callRoute('unblockDriver', rival.asTarget);
    expect(await viewer.callRoute('listFriends')).toEqual(EMPTY_LIST);
  });
});
