import { MINUTE_MS } from '../../../common/units';
import {
  createFriendship,
  createTestDriver,
  MONTEVIDEO_CITY_ID,
  type TestApiServer,
  type TestDriver,
} from '../apiTestDrivers';

const EMPTY_FRIEND_LIST = {
  friends: [],
  incomingRequests: [],
  outgoingRequests: [],
};
const CLUB_INPUT = { name: 'Rambla Riders', cityId: MONTEVIDEO_CITY_ID };

export function describeSocialContract(getServer: () => TestApiServer): void {
  let ana: TestDriver;
  let bruno: TestDriver;

  async function createDrivers() {
    ana = await createTestDriver(getServer(), 'Ana');
    bruno = await createTestDriver(getServer(), 'Bruno');
  }

  describe('friends', () => {
    const searchDrivers = async (query: string) =>
      (await ana.sendRequest('searchDrivers', { query: { query } })).drivers;

    beforeEach(createDrivers);

    it('shows a pending request to both drivers', async () => {
      await ana.sendRequest('sendFriendRequest', {
        params: { userId: bruno.id },
      });

      expect(await searchDrivers('bru')).toMatchObject([
        { userId: bruno.id, relation: 'outgoing' },
      ]);
      expect(await bruno.sendRequest('listFriends', {})).toMatchObject({
        ...EMPTY_FRIEND_LIST,
        incomingRequests: [{ userId: ana.id }],
      });
    });

    it('rejects accepting a cancelled request', async () => {
      await ana.sendRequest('sendFriendRequest', {
        params: { userId: bruno.id },
      });
      await ana.sendRequest('cancelFriendRequest', {
        params: { userId: bruno.id },
      });

      await expect(
        bruno.sendRequest('acceptFriendRequest', {
          params: { userId: ana.id },
        }),
      ).rejects.toMatchObject({ code: 'not_found' });
    });

    it('deletes a declined request', async () => {
      await ana.sendRequest('sendFriendRequest', {
        params: { userId: bruno.id },
      });
      await bruno.sendRequest('declineFriendRequest', {
        params: { userId: ana.id },
      });

      expect(await ana.sendRequest('listFriends', {})).toEqual(
        EMPTY_FRIEND_LIST,
      );
    });

    it('rejects a comparison with a removed friend', async () => {
      await createFriendship(ana, bruno);
      await bruno.sendRequest('removeFriend', { params: { userId: ana.id } });

      await expect(
        ana.sendRequest('getHeadToHead', {
          params: { userId: bruno.id },
          query: { period: 'season' },
        }),
      ).rejects.toMatchObject({ code: 'not_friends' });
    });

    it('finds a hidden driver only by the exact name', async () => {
      await createTestDriver(getServer(), 'Carla', { hidePublic: true });

      expect(await searchDrivers('carl')).toEqual([]);
      expect(await searchDrivers('carla')).toMatchObject([
        { displayName: 'Carla' },
      ]);
    });
  });

  describe('clubs', () => {
    let params: { clubId: string };

    beforeEach(async () => {
      await createDrivers();
      const club = await ana.sendRequest('createClub', { body: CLUB_INPUT });
      params = { clubId: club.id };
      getServer().clock.advanceBy(MINUTE_MS);
      await bruno.sendRequest('joinClub', { params });
    });

    it('counts the cells of current members only', async () => {
      await bruno.uploadDrive();
      expect(await ana.sendRequest('getClub', { params })).toMatchObject({
        memberCount: 2,
        cellCount: 3,
      });

      await ana.sendRequest('removeClubMember', {
        params: { ...params, userId: bruno.id },
      });
      expect(await ana.sendRequest('getClub', { params })).toMatchObject({
        memberCount: 1,
        cellCount: 0,
      });
    });

    it('ranks its members', async () => {
      await bruno.uploadDrive();

      expect(
        await ana.sendRequest('getClubLeaderboard', {
          params,
          query: { metric: 'distance', period: 'season' },
        }),
      ).toMatchObject({
        rows: [{ rank: 1, userId: bruno.id }],
        ownRow: { rank: null },
      });
    });

    it('transfers ownership when the owner leaves', async () => {
      await ana.sendRequest('leaveClub', { params });

      expect(await bruno.sendRequest('getClub', { params })).toMatchObject({
        viewerRole: 'owner',
      });
    });

    it('rejects a second membership', async () => {
      await expect(
        bruno.sendRequest('createClub', {
          body: { ...CLUB_INPUT, name: 'Night Shift' },
        }),
      ).rejects.toMatchObject({ code: 'already_in_club' });
    });

    it('rejects a name that is taken in the city', async () => {
      await bruno.sendRequest('leaveClub', { params });

      await expect(
        bruno.sendRequest('createClub', { body: CLUB_INPUT }),
      ).rejects.toMatchObject({ code: 'club_name_taken' });
    });

    it('permits only the owner to rename it', async () => {
      const request = { params, body: { name: 'Night Shift' } };
      await expect(
        bruno.sendRequest('renameClub', request),
      ).rejects.toMatchObject({ code: 'not_club_owner' });

      await ana.sendRequest('renameClub', request);
      expect(
        await bruno.sendRequest('searchClubs', { query: { query: 'night' } }),
      ).toMatchObject({
        clubs: [{ name: 'Night Shift' }],
        ownClub: { id: params.clubId },
      });
    });

    it('is not found after deletion', async () => {
      await ana.sendRequest('deleteClub', { params });

      await expect(
        bruno.sendRequest('getClub', { params }),
      ).rejects.toMatchObject({ status: 404, code: 'not_found' });
    });
  });
}
