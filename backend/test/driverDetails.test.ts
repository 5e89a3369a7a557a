import { HIDDEN_DRIVER_NAME } from '../../common/api';
import { suspendDriver } from '../src/services/moderationService';
import { createClub, createFriendship } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds, PRAGUE_ID } from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;
let detour: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  detour = await server.createDriver('detour', { carModelId: 1 });
  await detour.uploadDrive({ cellIds: getCellIds(0, 3), distanceM: 12_000 });
});

function readDetour() {
  return hana.callRoute('getDriver', detour.asTarget);
}

describe('a public driver', () => {
  it('has a rank in their city and one in the world', async () => {
    const abroad = await server.createDriver('abroad', { cityId: PRAGUE_ID });
    await abroad.uploadDrive({ cellIds: getCellIds(7, 5) });
    expect((await readDetour()).standing).toMatchObject({
      cellCount: 3,
      city: { name: 'Montevideo' },
      cityRank: 1,
      worldRank: 2,
    });
  });

  it('is not outranked by a driver whom the viewer cannot see', async () => {
    const hidden = await server.createDriver('hidden', { hidePublic: true });
    await hidden.uploadDrive({ cellIds: getCellIds(7, 5) });
    await createFriendship(hidden, detour);
    expect((await readDetour()).standing?.cityRank).toBe(1);
  });

  it('is unranked without a cell', async () => {
    const { standing } = await detour.callRoute('getDriver', hana.asTarget);
    expect(standing).toMatchObject({
      cellCount: 0,
      cityRank: null,
      worldRank: null,
    });
  });

  it('has their club', async () => {
    const { params } = await createClub(detour);
    expect((await readDetour()).standing?.club).toEqual({
      id: params.clubId,
      name: 'Rambla Cruisers',
      isOwn: false,
    });
  });

  it('has the trophies of a season that has just ended', async () => {
    server.currentTime = '2026-11-01T00:00:00Z';
    expect((await readDetour()).standing?.trophyCounts).toEqual({
      city_top_area: 1,
      city_top3_area: 0,
      most_cells_season: 1,
    });
  });
});

describe('a hidden driver', () => {
  beforeEach(() => detour.updateProfile({ hidePublic: true }));

  it('shows a stranger nothing', async () => {
    expect(await readDetour()).toEqual({
      userId: detour.userId,
      displayName: HIDDEN_DRIVER_NAME,
      car: null,
      isHidden: true,
      relation: 'none',
      isBlocked: false,
      standing: null,
    });
  });

  it('shows the recipient of their request a name but no standing', async () => {
    await detour.callRoute('sendFriendRequest', hana.asTarget);
    expect(await readDetour()).toMatchObject({
      displayName: 'detour',
      relation: 'incoming',
      standing: null,
    });
  });

  it('shows a friend their standing', async () => {
    await createFriendship(hana, detour);
    expect((await readDetour()).standing?.cityRank).toBe(1);
  });

  it('sees their own standing', async () => {
    const { standing } = await detour.callRoute('getDriver', detour.asTarget);
    expect(standing?.cityRank).toBe(1);
  });
});

it('tells the viewer only of their own block', async () => {
  await hana.callRoute('blockDriver', detour.asTarget);
  expect(await readDetour()).toMatchObject({
    displayName: HIDDEN_DRIVER_NAME,
    car: null,
    isBlocked: true,
    standing: null,
  });
});

it.each([
  [
    'has blocked the viewer',
    () => detour.callRoute('blockDriver', hana.asTarget),
  ],
  [
    'is suspended',
    () => suspendDriver(server.context.database, detour.userId, new Date()),
  ],
  ['has deleted the account', () => detour.callRoute('deleteAccount')],
])(
  'gives the error of an unknown ID for a driver who %s',
  async (_state, changeDriver) => {
    await changeDriver();
    expect(await hana.getRouteError('getDriver', detour.asTarget)).toEqual({
      status: 404,
      code: 'not_found',
      message: `No driver has userId ${detour.userId}`,
    });
  },
);

describe("a friend's season totals", () => {
  beforeEach(() => createFriendship(hana, detour));

  it('are in the friend list', async () => {
    const { friends } = await hana.callRoute('listFriends');
    expect(friends[0]?.season).toEqual({ cellCount: 3, distanceM: 12_000 });
  });

  it('restart with the season', async () => {
    server.currentTime = '2026-11-01T00:00:00Z';
    const { friends } = await hana.callRoute('listFriends');
    expect(friends[0]?.season).toEqual({ cellCount: 0, distanceM: 0 });
  });
});
