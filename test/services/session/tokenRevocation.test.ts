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

function isTokenValid(tokenOwner = driver): Promise<boolean> {
  return tokenOwner.sendRequest('getAccount', {}).then(
    () => true,
    error => (error.code === 'unauthorized' ? false : Promise.reject(error)),
  );
}

async function signOutWhileUnreachable() {
  const services = await startIdleServices(device);
  server.isUnreachable = true;
  await services.session.signOut();
  await flushWork();
  server.isUnreachable = false;
  return services;
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  device = await createSignedInDevice(server, driver);
});

it('revokes the token at the sign-out', async () => {
  await (await startIdleServices(device)).session.signOut();
  await flushWork();

  expect(await isTokenValid()).toBe(false);
  expect(device.tokenStore).toMatchObject({
    sessionToken: null,
    revocationQueue: [],
  });
});

it('keeps an unrevoked token only in the keychain', async () => {
  await signOutWhileUnreachable();

  expect(device.tokenStore.revocationQueue).toEqual([driver.sessionToken]);
  expect([...device.keyValueStore.entries].join()).not.toContain(
    driver.sessionToken,
  );
});

it.each([
  ['on reconnect', () => device.networkStatus.setOnline(true)],
  [
    'on return to the foreground',
    () => device.appLifecycle.setForeground(true),
  ],
  ['after a restart', () => startIdleServices(device)],
])(
  'revokes the token of an offline sign-out %s',
  async (_trigger, triggerRetry) => {
    await signOutWhileUnreachable();

    await triggerRetry();
    await flushWork();

    expect(await isTokenValid()).toBe(false);
  },
);

it("revokes the earlier token, and not the next account's, at the next sign-in", async () => {
  const { session } = await signOutWhileUnreachable();
  const nextDriver = await createTestDriver(server, 'Bruno');

  await session.storeSignIn(nextDriver);
  await flushWork();

  expect([await isTokenValid(), await isTokenValid(nextDriver)]).toEqual([
    false,
    true,
  ]);
});

it('revokes the token of a device-only sign-out only after the mode is turned off', async () => {
  const firstLaunch = await startIdleServices(device);
  await firstLaunch.settingsStore.saveState({ deviceOnly: true });
  server.requests.length = 0;
  await firstLaunch.session.signOut();
  const { settingsStore } = await startIdleServices(device);
  expect(server.requests).toEqual([]);

  await settingsStore.saveState({ deviceOnly: false });
  await flushWork();

  expect(await isTokenValid()).toBe(false);
});

it('dequeues a token whose revocation response was lost', async () => {
  const { session } = await startIdleServices(device);
  server.loseNextResponse('signOut');
  await session.signOut();
  await flushWork();

  await session.revokeEndedSessions();

  expect(device.tokenStore.revocationQueue).toEqual([]);
});
