import { apiRoutes, CELL_HISTORY_PAGE_SIZE } from '../../../common/api';
import { HOUR_MS } from '../../../common/units';
import { countLocalCells } from '../../../src/database/cellQueries';
import {
  createCellIds,
  createTestDriver,
  signInTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeRestoredCells } from '../../support/testCells';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import {
  createSignedInDevice,
  flushWork,
  startAccountServices,
  startIdleServices,
  type SignedInDevice,
} from '../../support/startAccountServices';

jest.useFakeTimers();

let server: InMemoryApiServer;
let driver: TestDriver;
let device: SignedInDevice;

const countCells = () => countLocalCells(device.database);
const listHistoryQueries = () =>
  server.listRequests('listCellHistory').map(request => request.query);

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  device = await createSignedInDevice(server, driver);
  await driver.uploadDrive({ cellIds: createCellIds(3) });
  server.clock.advanceBy(HOUR_MS);
});

describe('a history of two pages', () => {
  const cellIds = createCellIds(CELL_HISTORY_PAGE_SIZE + 2).sort();
  const [firstCellId, ...otherCellIds] = cellIds;

  beforeEach(() => driver.uploadDrive({ cellIds: otherCellIds }));

  async function downloadFirstPageOnly() {
    const services = await startIdleServices({
      ...device,
      httpAdapter: config => {
        server.isUnreachable = config.params?.cursor !== undefined;
        return server.httpAdapter(config);
      },
    });
    await services.dispose();
    server.isUnreachable = false;
    server.requests.length = 0;
  }

  it('is downloaded whole', async () => {
    await startIdleServices(device);

    expect(await countCells()).toBe(otherCellIds.length);
  });

  it('continues at the second page after an interruption', async () => {
    await downloadFirstPageOnly();
    await startIdleServices(device);

    expect(listHistoryQueries()).toEqual([{ cursor: cellIds.at(-2) }]);
    expect(await countCells()).toBe(otherCellIds.length);
  });

  it('gains a cell that was added to the first page during the download', async () => {
    await downloadFirstPageOnly();
    await driver.uploadDrive({ cellIds: [firstCellId!] });
    await startIdleServices(device);
    await startIdleServices(device);

    expect(await countCells()).toBe(cellIds.length);
  });
});

describe("another phone's drive", () => {
  it.each([
    ['a restart', () => startIdleServices(device)],
    [
      'a return to the foreground',
      () => device.appLifecycle.setForeground(true),
    ],
    ['a reconnect', () => device.networkStatus.setOnline(true)],
  ])('is on the map after %s', async (_trigger, triggerRefresh) => {
    await startIdleServices(device);
    await driver.uploadDrive({ cellIds: createCellIds(4, 3) });

    await triggerRefresh();
    await flushWork();

    expect(await countCells()).toBe(7);
  });

  it('is requested as a change since the stored version', async () => {
    const { version } = await driver.sendRequest('listCellHistory', {
      query: {},
    });
    await startIdleServices(device);
    server.requests.length = 0;

    await startIdleServices(device);

    expect(listHistoryQueries()).toEqual([{ sinceVersion: version }]);
  });
});

describe('the downloaded cells', () => {
  it('are downloaded again into a new database', async () => {
    await startIdleServices(device);
    device.database = await createTestDatabase();

    await startIdleServices(device);

    expect(await countCells()).toBe(3);
  });

  it('are removed by a sign-out while offline', async () => {
    const { session } = await startIdleServices(device);
    server.isUnreachable = true;

    await session.signOut();
    await flushWork();

    expect(await countCells()).toBe(0);
  });

  it('are removed at the next start if the removal failed', async () => {
    const logSpy = jest.spyOn(console, 'error').mockImplementation();
    const { session } = await startIdleServices(device);
    device.database.executor.writeError = new Error('The process has ended');
    await session.signOut();
    await flushWork();
    device.database.executor.writeError = null;
    logSpy.mockRestore();
    expect(await countCells()).toBe(3);

    await startIdleServices(device);

    expect(await countCells()).toBe(0);
  });

  it('are discarded if their response arrives after the sign-out', async () => {
    const { session } = await startAccountServices({
      ...device,
      async httpAdapter(config) {
        const response = await server.httpAdapter(config);
        if (config.url === apiRoutes.listCellHistory.path) {
          await session.signOut();
        }
        return response;
      },
    });
    await flushWork();

    expect(listHistoryQueries()).toHaveLength(1);
    expect(await countCells()).toBe(0);
  });

  describe('after the session has expired', () => {
    async function startWithExpiredSession() {
      await startIdleServices(device);
      await driver.sendRequest('signOut', {});
      return startIdleServices(device);
    }

    it('stay on the map', async () => {
      await startWithExpiredSession();

      expect(await countCells()).toBe(3);
    });

    it('are removed when another account signs in', async () => {
      const { session } = await startWithExpiredSession();
      const otherDriver = await signInTestDriver(server);
      server.isUnreachable = true;

      await session.storeSignIn(otherDriver);
      await flushWork();

      expect(await countCells()).toBe(0);
    });
  });
});

describe('cells that release 1.0.1 downloaded for an unknown account', () => {
  beforeEach(() => storeRestoredCells(device.database, createCellIds(10)));

  it('are removed if the phone is signed out', async () => {
    await device.keyValueStore.removeItem('session');
    await startIdleServices(device);

    expect(await countCells()).toBe(0);
  });

  it('stay while the signed-in driver is offline', async () => {
    server.isUnreachable = true;
    await startIdleServices(device);

    expect(await countCells()).toBe(10);
  });

  it("are replaced by the signed-in driver's history", async () => {
    await startIdleServices(device);

    expect(await countCells()).toBe(3);
  });
});
