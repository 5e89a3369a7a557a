import { SIGN_IN_LINK_LIFETIME_MINUTES } from '../../../common/api';
import { MINUTE_MS } from '../../../common/units';
import { createHttpClient } from '../../../src/services/api/createHttpClient';
import {
  createCellIds,
  createTestDriver,
  MONTEVIDEO_CITY_ID,
  signInTestDriver,
  type TestApiServer,
} from '../apiTestDrivers';

const EMAIL = 'ana@example.com';

export function describeAccountContract(getServer: () => TestApiServer): void {
  const createClient = () =>
    createHttpClient(getServer().baseUrl, getServer().httpAdapter);
  const verifyLink = (email = EMAIL) =>
    createClient().sendRequest('verifySignInLink', {
      body: { email, token: getServer().getSignInToken(EMAIL) },
    });

  describe('sign-in', () => {
    beforeEach(() =>
      createClient().sendRequest('requestSignInLink', {
        body: { email: ' Ana@Example.com ' },
      }),
    );

    it('creates an account without a profile for a normalized address', async () => {
      expect((await verifyLink()).account).toMatchObject({
        email: EMAIL,
        profile: null,
      });
    });

    it('returns the same account on a second sign-in', async () => {
      const { account } = await verifyLink();
      expect((await signInTestDriver(getServer(), EMAIL)).id).toBe(account.id);
    });

    it('rejects a used link', async () => {
      await verifyLink();
      await expect(verifyLink()).rejects.toMatchObject({
        status: 400,
        code: 'invalid_sign_in_link',
      });
    });

    it('rejects an expired link', async () => {
      getServer().clock.advanceBy(
        SIGN_IN_LINK_LIFETIME_MINUTES * MINUTE_MS + 1,
      );
      await expect(verifyLink()).rejects.toMatchObject({
        code: 'invalid_sign_in_link',
      });
    });

    it('rejects a link that was sent to another address', async () => {
      await expect(verifyLink('bruno@example.com')).rejects.toMatchObject({
        code: 'invalid_sign_in_link',
      });
    });
  });

  describe('accounts', () => {
    it('revokes only the current session on sign-out', async () => {
      const firstSession = await signInTestDriver(getServer(), EMAIL);
      const secondSession = await signInTestDriver(getServer(), EMAIL);
      await firstSession.sendRequest('signOut', {});

      await expect(
        firstSession.sendRequest('getAccount', {}),
      ).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
      expect(await secondSession.sendRequest('getAccount', {})).toEqual(
        secondSession.account,
      );
    });

    it('requires a profile for an upload', async () => {
      const driver = await signInTestDriver(getServer());
      await expect(driver.uploadDrive()).rejects.toMatchObject({
        status: 403,
        code: 'profile_required',
      });
    });

    it('rejects a display name that differs only in case', async () => {
      await createTestDriver(getServer(), 'Ana');
      await expect(
        createTestDriver(getServer(), ' ANA '),
      ).rejects.toMatchObject({ status: 409, code: 'display_name_taken' });
    });

    it('finds a city by the start of its name', async () => {
      const driver = await signInTestDriver(getServer());
      const { cities } = await driver.sendRequest('searchCities', {
        query: { query: 'montev' },
      });

      expect(cities[0]).toMatchObject({
        id: MONTEVIDEO_CITY_ID,
        countryName: 'Uruguay',
      });
    });

    it('resolves the city and the car of a profile', async () => {
      const driver = await signInTestDriver(getServer());
      const { carModels } = await driver.sendRequest('listCarModels', {});
      const car = carModels.find(({ model }) => model === 'Octavia')!;
      const { account } = await createTestDriver(getServer(), 'Ana', {
        carModelId: car.id,
      });

      expect(account.profile).toMatchObject({
        city: { name: 'Montevideo' },
        countryCode: 'UY',
        car: { make: 'Škoda' },
      });
    });

    it('derives a missing city from the first drive', async () => {
      const driver = await createTestDriver(getServer(), 'Ana', {
        cityId: null,
      });
      await driver.uploadDrive();

      const { profile } = await driver.sendRequest('getAccount', {});
      expect(profile?.cityId).toBe(MONTEVIDEO_CITY_ID);
    });

    it('deletes the session with the account', async () => {
      const ana = await createTestDriver(getServer(), 'Ana');
      await ana.sendRequest('deleteAccount', {});

      await expect(ana.sendRequest('getAccount', {})).rejects.toMatchObject({
        code: 'unauthorized',
      });
    });

    it('reports that an account exists until it is deleted', async () => {
      const ana = await createTestDriver(getServer(), 'Ana');
      const getExistence = () =>
        ana.sendRequest('getAccountExistence', { params: { userId: ana.id } });
      expect(await getExistence()).toEqual({ exists: true });

      await ana.sendRequest('deleteAccount', {});

      expect(await getExistence()).toEqual({ exists: false });
    });

    it('deletes the claims with the account', async () => {
      const ana = await createTestDriver(getServer(), 'Ana');
      const bruno = await createTestDriver(getServer(), 'Bruno');
      await ana.uploadDrive();
      await ana.sendRequest('deleteAccount', {});

      expect(
        await bruno.sendRequest('getCellHolders', {
          query: { ids: createCellIds(3).join() },
        }),
      ).toEqual({ cells: [] });
    });
  });
}
