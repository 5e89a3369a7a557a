import { getDrive } from '../../../src/database/driveQueries';
import { getSyncStatus } from '../../../src/features/sync/utils/getSyncStatus';
import type { Drive } from '../../../src/shared/types/drive';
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
let services: Awaited<ReturnType<typeof startIdleServices>>;

async function getStatus({ id }: Drive) {
  const drive = await getDrive(device.database, id);
  return getSyncStatus(
    drive!,
    services.sessionStore.getState(),
    server.clock.getTimeMs(),
  );
}

async function setDeviceOnly(deviceOnly: boolean) {
  await services.settingsStore.saveState({ deviceOnly });
  await flushWork();
}

async function switchAccount() {
  await services.session.signOut();
  await services.session.storeSignIn(await createTestDriver(server, 'Bruno'));
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  device = await createSignedInDevice(server, driver);
  services = await startIdleServices(device);
});

describe('the drive of another account', () => {
  it.each(['pending', 'sent', 'failed', 'skipped'] as const)(
    'cannot be sent while it is %s',
    async syncState => {
      await switchAccount();
      const drive = await device.storePendingDrive({ syncState });

      await expect(services.syncQueue.sendDrive(drive.id)).rejects.toThrow(
        `belongs to account ${driver.id}`,
      );
    },
  );

  it('stays pending if device-only is turned on while signed out', async () => {
    await services.session.signOut();
    const drive = await device.storePendingDrive();

    await setDeviceOnly(true);

    expect(await device.getSyncState(drive)).toBe('pending');
  });

  it('stays pending after a restart in device-only mode', async () => {
    await switchAccount();
    const drive = await device.storePendingDrive();
    await setDeviceOnly(true);

    await startIdleServices(device);

    expect(await device.getSyncState(drive)).toBe('pending');
  });

  it('keeps its account after that account has skipped it', async () => {
    const drive = await device.storePendingDrive();
    await setDeviceOnly(true);
    await setDeviceOnly(false);

    await switchAccount();

    expect(await getStatus(drive)).toBe('unsentForOtherAccount');
  });

  it('is stored for that account if the response arrives after the switch', async () => {
    const nextDriver = await createTestDriver(server, 'Bruno');
    const drive = await device.storePendingDrive();
    const resumeRequests = server.pauseRequests();
    services.syncQueue.uploadPendingDrives();
    await flushWork();

    await services.session.storeSignIn(nextDriver);
    resumeRequests();
    await flushWork();

    expect(await getStatus(drive)).toBe('sentForOtherAccount');
  });

  it("is not sent with the next account's token after a slow keychain read", async () => {
    await device.storePendingDrive();
    jest
      .spyOn(device.tokenStore, 'readToken')
      .mockImplementationOnce(async () => {
        await switchAccount();
        return device.tokenStore.sessionToken;
      });

    await services.syncQueue.uploadPendingDrives();

    expect(server.listRequests('uploadDrive')).toEqual([]);
  });
});

describe('a pending drive that device-only mode skips', () => {
  async function failUploadAndSkip(drive: Drive) {
    await services.syncQueue.retryPendingDrives();
    await setDeviceOnly(true);
    return getStatus(drive);
  }

  it('is unconfirmed if the response to its upload was lost', async () => {
    server.loseNextResponse('uploadDrive');

    expect(await failUploadAndSkip(await device.storePendingDrive())).toBe(
      'unconfirmed',
    );
  });

  it('is skipped if the server refused its upload', async () => {
    server.refusal = { code: 'rate_limited' };

    expect(await failUploadAndSkip(await device.storePendingDrive())).toBe(
      'skipped',
    );
  });

  it('is unconfirmed if a refusal followed a lost response', async () => {
    const drive = await device.storePendingDrive();
    server.loseNextResponse('uploadDrive');
    await services.syncQueue.retryPendingDrives();
    server.refusal = { code: 'rate_limited' };

    expect(await failUploadAndSkip(drive)).toBe('unconfirmed');
  });
});

it('stores an upload as unconfirmed before its response, in case the process ends', async () => {
  await setDeviceOnly(true);
  const drive = await device.storePendingDrive({
    syncState: 'skipped',
    syncAccountId: null,
  });
  const resumeRequests = server.pauseRequests();
  const upload = services.syncQueue.sendDrive(drive.id);
  await flushWork();

  const statusDuringRequest = await getStatus(drive);
  resumeRequests();
  await upload;

  expect(statusDuringRequest).toBe('unconfirmed');
});
