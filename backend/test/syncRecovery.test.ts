import type { IncomingMessage } from 'node:http';
import { MINUTE_MS } from '../../common/units';
import {
  createCellIds,
  createTestDriver,
} from '../../test/support/apiTestDrivers';
import {
  createSignedInDevice,
  startAccountServices,
} from '../../test/support/startAccountServices';
import { setUpHttpServer } from './support/setUpHttpServer';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpHttpServer(setUpTestServer());

/** Starts the app's sync queue with four drives, and calls `interrupt` during the third upload. */
async function uploadWithInterruption(interrupt: () => Promise<void>) {
  const driver = await createTestDriver(server, 'Ana');
  const device = await createSignedInDevice(server, driver);
  device.appLifecycle.setForeground(false);
  const drives = await Promise.all(
    [0, 1, 2, 3].map(index =>
      device.storePendingDrive(
        {
          distanceM: 1000,
          startedAtMs: Date.UTC(2027, 0, 8) + index * 10 * MINUTE_MS,
        },
        { cellIds: createCellIds(10, index * 10) },
      ),
    ),
  );

  let uploadCount = 0;
  let interruption: Promise<void> | undefined;
  server.app.server.on('request', (request: IncomingMessage) => {
    if (++uploadCount === 3) {
      request.on('end', () => (interruption = interrupt()));
    }
  });
  const { syncQueue } = await startAccountServices(device);
  await syncQueue.uploadPendingDrives();
  await interruption;

  return {
    syncQueue,
    listSyncStates: () => Promise.all(drives.map(device.getSyncState)),
    async getServerTotals() {
      const { ownRow } = await driver.sendRequest('getLeaderboard', {
        query: { metric: 'distance', scope: 'world', period: 'season' },
      });
      const { cellCount } = await driver.sendRequest('getSeason', {});
      return { distanceM: ownRow.value, cellCount };
    },
  };
}

it.each([
  {
    component: 'server',
    interrupt() {
      server.app.server.closeAllConnections();
      return server.app.close();
    },
    restart: () => server.restartInstance(),
  },
  {
    component: 'database',
    interrupt: () => server.databaseProxy.stop(),
    restart: () => server.databaseProxy.restart(),
  },
])(
  'counts each drive once if the $component restarts during an upload',
  async ({ interrupt, restart }) => {
    const { syncQueue, listSyncStates, getServerTotals } =
      await uploadWithInterruption(interrupt);
    await restart();
    expect(await listSyncStates()).toEqual([
      'sent',
      'sent',
      'pending',
      'pending',
    ]);

    await syncQueue.retryPendingDrives();

    expect(await listSyncStates()).toEqual(['sent', 'sent', 'sent', 'sent']);
    expect(await getServerTotals()).toEqual({ distanceM: 4000, cellCount: 40 });
  },
);
