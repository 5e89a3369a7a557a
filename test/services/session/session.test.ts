import { markRecapSeen } from '../../../src/services/session/seenRecaps';
import { getSessionStatus } from '../../../src/store/sessionStore';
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

async function getStatusAfterStart() {
  const { sessionStore } = await startIdleServices(device);
  return getSessionStatus(sessionStore.getState());
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  device = await createSignedInDevice(server, driver);
  server.requests.length = 0;
});

afterEach(() => jest.restoreAllMocks());

describe('startup', () => {
  it('restores the session while offline', async () => {
    server.isUnreachable = true;
    expect(await getStatusAfterStart()).toBe('ready');
  });

  it('keeps the session while the keychain is unreadable', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    device.tokenStore.readError = new Error('The keychain is locked');
    expect(await getStatusAfterStart()).toBe('ready');
  });

  it('expires a session whose token is missing', async () => {
    await device.tokenStore.deleteToken();
    expect(await getStatusAfterStart()).toBe('expired');
  });

  it('ignores the token of an earlier installation', async () => {
    device.keyValueStore.entries.clear();
    expect(await getStatusAfterStart()).toBe('signedOut');
    expect(server.requests).toEqual([]);
  });
});

describe('sign-out', () => {
  it("leaves none of the account's data in the key-value store", async () => {
    await markRecapSeen(device.keyValueStore, driver.id, '2026-12');
    await (await startIdleServices(device)).session.signOut();
    await flushWork();

    expect([...device.keyValueStore.entries].join()).not.toMatch(
      new RegExp(`${driver.id}|${driver.email}|Ana`),
    );
  });

  it('succeeds while offline', async () => {
    server.isUnreachable = true;
    await (await startIdleServices(device)).session.signOut();

    expect(await getStatusAfterStart()).toBe('signedOut');
  });

  it('succeeds while the keychain is unreadable', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    device.tokenStore.readError = new Error('The key was invalidated');
    await (await startIdleServices(device)).session.signOut();

    expect(await getStatusAfterStart()).toBe('signedOut');
  });

  it('is not undone by a slow account response', async () => {
    const resumeRequests = server.pauseRequests();
    const { session } = await startIdleServices(device);
    await session.signOut();
    resumeRequests();
    await flushWork();

    expect(session.getAccountId()).toBeNull();
  });

  it("does not expire the next session when the previous one's token is rejected", async () => {
    const nextDriver = await createTestDriver(server, 'Bruno');
    await driver.sendRequest('signOut', {});
    const resumeRequests = server.pauseRequests();
    const { session, sessionStore } = await startIdleServices(device);
    await session.signOut();
    await session.storeSignIn(nextDriver);
    resumeRequests();
    await flushWork();

    expect(sessionStore.getState()).toMatchObject({
      account: { id: nextDriver.id },
      isExpired: false,
    });
  });
});
