import { DAY_MS } from '../../../common/units';
import { getDrive } from '../../../src/database/driveQueries';
import { deleteDrive } from '../../../src/database/driveRepository';
import { MAX_RETRY_DELAY_MS } from '../../../src/services/sync/retryBackoff';
import type { Drive } from '../../../src/shared/types/drive';
import {
  createCellIds,
  createTestDriver,
  signInTestDriver,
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
let drive: Drive;

const countUploads = () => server.listRequests('uploadDrive').length;
const storeLaterDrive = () =>
  device.storePendingDrive({ startedAtMs: drive.endedAtMs });

async function startWithFailedUpload() {
  server.isUnreachable = true;
  const services = await startIdleServices(device);
  server.isUnreachable = false;
  return services;
}

async function getServerDistanceM(): Promise<number> {
  const { ownRow } = await driver.sendRequest('getLeaderboard', {
    query: { metric: 'distance', scope: 'world', period: 'season' },
  });
  return ownRow.value;
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  device = await createSignedInDevice(server, driver);
  drive = await device.storePendingDrive({}, { cellIds: createCellIds(5) });
});

describe('results', () => {
  it('stores the number of cells taken from others', async () => {
    const rival = await createTestDriver(server, 'Bruno');
    await rival.uploadDrive({
      cellIds: createCellIds(2),
      claimedAt: '2027-01-08T07:00:00Z',
    });
    await startIdleServices(device);

    expect(await getDrive(device.database, drive.id)).toMatchObject({
      syncState: 'sent',
      takenOverCellCount: 2,
    });
  });

  it.each([
    'rate_limited',
    'internal_error',
    'service_unavailable',
    'unauthorized',
    'profile_required',
  ] as const)('leaves the drive pending after %s', async code => {
    server.refusal = { code, routeName: 'uploadDrive' };
    await startIdleServices(device);

    expect(countUploads()).toBe(1);
    expect(await device.getSyncState(drive)).toBe('pending');
  });

  it.each(['season_ended', 'invalid_request'] as const)(
    'fails the drive after %s, without a retry',
    async code => {
      server.refusal = { code, routeName: 'uploadDrive' };
      const { syncQueue } = await startIdleServices(device);
      await syncQueue.retryPendingDrives();

      expect(countUploads()).toBe(1);
      expect(await getDrive(device.database, drive.id)).toMatchObject({
        syncState: 'failed',
        syncError: { code },
      });
    },
  );

  it('attempts later drives after an internal error', async () => {
    await storeLaterDrive();
    server.refusal = { code: 'internal_error' };
    await startIdleServices(device);

    expect(countUploads()).toBe(2);
  });

  it('attempts no later drive after a network error', async () => {
    await storeLaterDrive();
    await startWithFailedUpload();

    expect(countUploads()).toBe(1);
  });

  it('does not upload a drive that was deleted during an earlier upload', async () => {
    const laterDrive = await storeLaterDrive();
    const resumeRequests = server.pauseRequests();
    await startIdleServices(device);
    await deleteDrive(device.database, laterDrive.id);
    resumeRequests();
    await flushWork();

    expect(server.listRequests('uploadDrive')).toMatchObject([
      { body: { id: drive.id } },
    ]);
  });

  it('does not upload a drive that device-only mode skipped during an earlier upload', async () => {
    const laterDrive = await storeLaterDrive();
    const resumeRequests = server.pauseRequests();
    const { settingsStore } = await startIdleServices(device);
    await settingsStore.saveState({ deviceOnly: true });
    await settingsStore.saveState({ deviceOnly: false });
    resumeRequests();
    await flushWork();

    expect(countUploads()).toBe(1);
    expect(await device.getSyncState(laterDrive)).toBe('skipped');
  });

  it('refuses to send an imported drive', async () => {
    const importedDrive = await device.storePendingDrive({
      isImported: true,
      syncState: 'skipped',
    });
    const { syncQueue } = await startIdleServices(device);

    await expect(syncQueue.sendDrive(importedDrive.id)).rejects.toThrow(
      'recorded drive',
    );
  });
});

describe('retries', () => {
  it.each([
    ['after the backoff', () => jest.advanceTimersByTime(MAX_RETRY_DELAY_MS)],
    ['on reconnect', () => device.networkStatus.setOnline(true)],
    [
      'on return to the foreground',
      () => device.appLifecycle.setForeground(true),
    ],
  ])('retries %s', async (_trigger, triggerRetry) => {
    await startWithFailedUpload();
    triggerRetry();
    await flushWork();

    expect(await device.getSyncState(drive)).toBe('sent');
  });

  it('continues the backoff after a restart', async () => {
    await (await startWithFailedUpload()).dispose();
    await startIdleServices(device);
    expect(countUploads()).toBe(1);

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(await device.getSyncState(drive)).toBe('sent');
  });

  it('uploads a new drive during the backoff', async () => {
    const { syncQueue } = await startWithFailedUpload();
    const laterDrive = await storeLaterDrive();
    await syncQueue.uploadPendingDrives();

    expect(await device.getSyncState(laterDrive)).toBe('sent');
  });

  it('counts a drive once if its response is lost', async () => {
    server.isDroppingResponses = true;
    const { syncQueue } = await startIdleServices(device);
    server.isDroppingResponses = false;
    await syncQueue.retryPendingDrives();

    expect(countUploads()).toBe(2);
    expect(await device.getSyncState(drive)).toBe('sent');
    expect(await getServerDistanceM()).toBe(drive.distanceM);
  });

  it('counts a drive once if the process ends before the result is stored', async () => {
    const logSpy = jest.spyOn(console, 'error').mockImplementation();
    const resumeRequests = server.pauseRequests();
    const services = await startIdleServices(device);
    device.database.executor.writeError = new Error('The process has ended');
    device.keyValueStore.writeError = new Error('The process has ended');
    resumeRequests();
    await services.dispose();
    device.database.executor.writeError = null;
    device.keyValueStore.writeError = null;
    logSpy.mockRestore();
    await startIdleServices(device);

    expect(countUploads()).toBe(2);
    expect(await device.getSyncState(drive)).toBe('sent');
    expect(await getServerDistanceM()).toBe(drive.distanceM);
  });

  it('marks a drive as sent if only its response missed the end of the season', async () => {
    server.isDroppingResponses = true;
    const { syncQueue } = await startIdleServices(device);
    server.isDroppingResponses = false;
    server.clock.advanceBy(30 * DAY_MS);
    await syncQueue.retryPendingDrives();

    expect(await device.getSyncState(drive)).toBe('sent');
  });
});

describe('accounts', () => {
  it('uploads the queue of an expired session after the next sign-in', async () => {
    await driver.sendRequest('signOut', {});
    const { session } = await startIdleServices(device);
    expect(await device.getSyncState(drive)).toBe('pending');

    await session.storeSignIn(await signInTestDriver(server, driver.email));
    await flushWork();
    expect(await device.getSyncState(drive)).toBe('sent');
  });

  it('does not upload a pending drive to another account', async () => {
    const { session, syncQueue } = await startWithFailedUpload();
    await session.signOut();
    await session.storeSignIn(await createTestDriver(server, 'Bruno'));
    await syncQueue.retryPendingDrives();

    expect(countUploads()).toBe(1);
    expect(await device.getSyncState(drive)).toBe('pending');
  });

  it('sends only uploads in a background launch', async () => {
    device.appLifecycle.setForeground(false);
    server.requests.length = 0;
    await startIdleServices(device);

    expect(server.requests).toMatchObject([{ name: 'uploadDrive' }]);
  });
});
