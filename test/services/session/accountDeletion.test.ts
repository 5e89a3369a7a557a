import { getDrive } from '../../../src/database/driveQueries';
import type { Drive } from '../../../src/shared/types/drive';
import {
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
let sentDrive: Drive;
let services: Awaited<ReturnType<typeof startIdleServices>>;

const RELEASED_DRIVE = {
  syncState: 'skipped',
  syncAccountId: null,
  takenOverCellCount: null,
};

const readDrive = ({ id }: Drive) => getDrive(device.database, id);

async function returnToForeground() {
  device.appLifecycle.setForeground(true);
  await flushWork();
}

async function signInAsNewDriver() {
  const newDriver = await createTestDriver(server, 'Bruno');
  await services.session.storeSignIn(newDriver);
  await flushWork();
  return newDriver;
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  device = await createSignedInDevice(server, driver);
  sentDrive = await device.storePendingDrive();
  services = await startIdleServices(device);
});

describe('a deletion on another phone', () => {
  it('signs this phone out with a notice', async () => {
    await driver.sendRequest('deleteAccount', {});
    await returnToForeground();

    expect(services.sessionStore.getState()).toMatchObject({
      account: null,
      isDeletionUnacknowledged: true,
    });
  });

  it('releases the sent and the pending drives', async () => {
    const pendingDrive = await device.storePendingDrive();
    await driver.sendRequest('deleteAccount', {});
    await returnToForeground();

    expect([
      await readDrive(sentDrive),
      await readDrive(pendingDrive),
    ]).toMatchObject([RELEASED_DRIVE, RELEASED_DRIVE]);
  });

  it('lets the next account send the drives if this phone had already signed out', async () => {
    const otherPhone = await signInTestDriver(server, driver.email);
    await services.session.signOut();
    await otherPhone.sendRequest('deleteAccount', {});
    const newDriver = await signInAsNewDriver();

    await services.syncQueue.sendDrive(sentDrive.id);

    expect(await readDrive(sentDrive)).toMatchObject({
      syncState: 'sent',
      syncAccountId: newDriver.id,
    });
  });
});

describe('an account that still exists', () => {
  it('keeps its drives while another account is signed in', async () => {
    await signInAsNewDriver();

    expect(await readDrive(sentDrive)).toMatchObject({
      syncState: 'sent',
      syncAccountId: driver.id,
    });
  });

  it('is not reported as deleted when its session has expired', async () => {
    await driver.sendRequest('signOut', {});

    await expect(services.session.deleteAccount()).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(services.session.getAccountId()).toBe(driver.id);
  });

  it('is not checked while the phone is signed out', async () => {
    await services.session.signOut();
    await returnToForeground();

    expect(server.listRequests('getAccountExistence')).toEqual([]);
  });
});

describe('a deletion whose response is lost', () => {
  async function deleteAndDisconnect() {
    server.loseNextResponse('deleteAccount', { becomesUnreachable: true });
    const error = await services.session
      .deleteAccount()
      .catch(reason => reason);
    server.isUnreachable = false;
    return error;
  }

  it('succeeds if the server answers the next request', async () => {
    server.loseNextResponse('deleteAccount');

    await services.session.deleteAccount();

    expect(services.session.getAccountId()).toBeNull();
    expect(await readDrive(sentDrive)).toMatchObject(RELEASED_DRIVE);
  });

  it('rejects with response_lost if the server stays unreachable', async () => {
    expect(await deleteAndDisconnect()).toMatchObject({
      code: 'response_lost',
    });
  });

  it('succeeds when it is repeated', async () => {
    await deleteAndDisconnect();

    await services.session.deleteAccount();

    expect(services.session.getAccountId()).toBeNull();
  });

  it('is discovered after a restart', async () => {
    await deleteAndDisconnect();

    const { session } = await startIdleServices(device);

    expect(session.getAccountId()).toBeNull();
  });
});
