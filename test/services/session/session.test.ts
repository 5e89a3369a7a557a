import { CELL_HISTORY_PAGE_SIZE } from '../../../common/api';
import { countLocalCells } from '../../../src/database/cellQueries';
import { getSessionStatus } from '../../../src/store/sessionStore';
import {
  createCellIds,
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
  driver = await createTestDriver(server, 'Ana', { cityId: null });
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

describe('cell history', () => {
  it('restores every page once', async () => {
    await driver.uploadDrive({
      cellIds: createCellIds(CELL_HISTORY_PAGE_SIZE + 1),
    });
    await startIdleServices(device);
    await startIdleServices(device);

    expect(await countLocalCells(device.database)).toBe(
      CELL_HISTORY_PAGE_SIZE + 1,
    );
    expect(server.listRequests('listCellHistory')).toHaveLength(2);
  });

  it('repeats a failed restore on reconnect', async () => {
    await driver.uploadDrive({ cellIds: createCellIds(3) });
    server.refusal = {
      code: 'service_unavailable',
      routeName: 'listCellHistory',
    };
    await startIdleServices(device);
    server.refusal = null;
    device.networkStatus.setOnline(true);
    await flushWork();

    expect(await countLocalCells(device.database)).toBe(3);
  });
});

describe('profile', () => {
  it('receives the city of the first synced drive', async () => {
    await device.storePendingDrive();
    const { sessionStore } = await startIdleServices(device);

    expect(sessionStore.getState().account?.profile?.city?.name).toBe(
      'Montevideo',
    );
  });

  it('changes hidePublic only after the server has stored it', async () => {
    const { session, settingsStore } = await startIdleServices(device);
    server.refusal = { code: 'internal_error', routeName: 'saveProfile' };
    await expect(
      session.updateProfile({ hidePublic: true }),
    ).rejects.toMatchObject({ code: 'internal_error' });
    expect(settingsStore.getState().hidePublic).toBe(false);

    server.refusal = null;
    await session.updateProfile({ hidePublic: true });
    expect(settingsStore.getState().hidePublic).toBe(true);
  });

  it('keeps a field that another phone has changed', async () => {
    const { session } = await startIdleServices(device);
    await driver.sendRequest('saveProfile', {
      body: { ...driver.account.profile!, hidePublic: true },
    });
    await session.updateProfile({ carModelId: 4 });

    expect((await driver.sendRequest('getAccount', {})).profile).toMatchObject({
      hidePublic: true,
      carModelId: 4,
    });
  });
});

describe('sign-out', () => {
  it('deletes the token and revokes it on the server', async () => {
    await (await startIdleServices(device)).session.signOut();
    await flushWork();

    expect(device.tokenStore.sessionToken).toBeNull();
    await expect(driver.sendRequest('getAccount', {})).rejects.toMatchObject({
      code: 'unauthorized',
    });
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
