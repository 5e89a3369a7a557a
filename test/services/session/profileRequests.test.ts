import {
  createTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import {
  createSignedInDevice,
  flushWork,
  startIdleServices,
  type SignedInDevice,
} from '../../support/startAccountServices';

jest.useFakeTimers();

let server: InMemoryApiServer;
let driver: TestDriver;
let device: SignedInDevice;

async function getServerProfile(profileOwner = driver) {
  return (await profileOwner.sendRequest('getAccount', {})).profile;
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana', {
    cityId: null,
    hidePublic: true,
  });
  device = await createSignedInDevice(server, driver);
});

it('receives the city of the first synced drive', async () => {
  await device.storePendingDrive();
  const { sessionStore } = await startIdleServices(device);

  expect(sessionStore.getState().account?.profile?.city?.name).toBe(
    'Montevideo',
  );
});

it('keeps a field that another phone has changed', async () => {
  const { session } = await startIdleServices(device);
  await driver.sendRequest('saveProfile', {
    body: { ...driver.account.profile!, hidePublic: false },
  });

  await session.updateProfile({ carModelId: 4 });

  expect(await getServerProfile()).toMatchObject({
    hidePublic: false,
    carModelId: 4,
  });
});

it('does not save a slow update to the account that signs in next', async () => {
  const nextDriver = await createTestDriver(server, 'Bruno');
  const { session } = await startIdleServices(device);
  const resumeRequests = server.pauseRequests();
  const update = session.updateProfile({ displayName: 'Anita' });
  await flushWork();
  await session.signOut();
  await session.storeSignIn(nextDriver);
  resumeRequests();

  await expect(update).rejects.toThrow('not signed in');
  expect(await getServerProfile(nextDriver)).toMatchObject({
    displayName: 'Bruno',
  });
});

describe('a change of hidePublic', () => {
  it.each(['rate_limited', 'internal_error'] as const)(
    'is not stored after %s',
    async code => {
      const { session, sessionStore } = await startIdleServices(device);
      server.refusal = { code, routeName: 'saveProfile' };

      await expect(
        session.updateProfile({ hidePublic: false }),
      ).rejects.toMatchObject({ code });
      expect(sessionStore.getState()).toMatchObject({
        account: { profile: { hidePublic: true } },
        isVisibilityUnconfirmed: false,
      });
    },
  );

  it('succeeds if only its response is lost', async () => {
    const { session, settingsStore } = await startIdleServices(device);
    server.loseNextResponse('saveProfile');

    await session.updateProfile({ hidePublic: false });

    expect(settingsStore.getState().hidePublic).toBe(false);
  });

  describe('after which the server is unreachable', () => {
    beforeEach(async () => {
      const services = await startIdleServices(device);
      server.loseNextResponse('saveProfile', { becomesUnreachable: true });
      await Promise.allSettled([
        services.session.updateProfile({ hidePublic: false }),
      ]);
      await services.dispose();
    });

    it('stays unconfirmed after a restart', async () => {
      const { sessionStore } = await startIdleServices(device);

      expect(sessionStore.getState().isVisibilityUnconfirmed).toBe(true);
    });

    it('is confirmed on reconnect', async () => {
      const { sessionStore } = await startIdleServices(device);
      server.isUnreachable = false;
      device.networkStatus.setOnline(true);
      await flushWork();

      expect(sessionStore.getState()).toMatchObject({
        account: { profile: { hidePublic: false } },
        isVisibilityUnconfirmed: false,
      });
    });
  });
});
