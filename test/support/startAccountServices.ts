import type { SignInResult } from '../../common/api';
import { InMemoryTokenStore } from '../../dev/fakes/accountFakes';
import {
  FakeAppLifecycle,
  FakeNetworkStatus,
} from '../../dev/fakes/deviceFakes';
import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { storeSession } from '../../dev/fakes/storeSession';
import { createAccountServices } from '../../src/app/createAccountServices';
import { getDrive } from '../../src/database/driveQueries';
import type { ServiceLifecycle } from '../../src/services/appServices';
import type { Drive, DriveRoute } from '../../src/shared/types/drive';
import { createQueryClient } from '../../src/shared/utils/queryClient';
import { createSettingsStore } from '../../src/store/settingsStore';
import type { TestApiServer } from './apiTestDrivers';
import { createTestDatabase } from './createTestDatabase';
import { storeTestDrive } from './createTestDrive';

export type SignedInDevice = Awaited<ReturnType<typeof createSignedInDevice>>;

const runningServices: ServiceLifecycle[] = [];

afterEach(() =>
  Promise.all(runningServices.splice(0).map(services => services.dispose())),
);

/** Returns the fakes that the account services need. Unlike a test platform, it runs on plain Node.js. */
export async function createSignedInDevice(
  server: TestApiServer,
  signInResult: SignInResult,
) {
  const database = await createTestDatabase();
  const device = {
    appLifecycle: new FakeAppLifecycle(),
    clock: server.clock,
    configuration: { apiBaseUrl: server.baseUrl, mapboxAccessToken: null },
    database,
    httpAdapter: server.httpAdapter,
    keyValueStore: new InMemoryKeyValueStore(),
    networkStatus: new FakeNetworkStatus(),
    tokenStore: new InMemoryTokenStore(),
    storePendingDrive: (
      overrides?: Partial<Drive>,
      routeOverrides?: Partial<DriveRoute>,
    ) =>
      storeTestDrive(
        database,
        {
          syncState: 'pending',
          syncAccountId: signInResult.account.id,
          ...overrides,
        },
        routeOverrides,
      ),
    getSyncState: async ({ id }: Drive) =>
      (await getDrive(database, id))?.syncState,
  };
  await storeSession(device, signInResult);
  return device;
}

/** Starts the account services as a new process would. */
export async function startAccountServices(device: SignedInDevice) {
  const queryClient = createQueryClient();
  const settingsStore = createSettingsStore(device.keyValueStore, 'IE');
  await settingsStore.loadState();
  const services = createAccountServices({
    ...device,
    queryClient,
    settingsStore,
  });
  runningServices.push(services);
  await services.start();
  return { ...services, queryClient, settingsStore };
}

/** Runs all work that does not wait for a timer or a paused request. It requires fake timers. */
export function flushWork(): Promise<void> {
  return jest.advanceTimersByTimeAsync(1);
}

/** Like `startAccountServices`, followed by `flushWork`. */
export async function startIdleServices(device: SignedInDevice) {
  const services = await startAccountServices(device);
  await flushWork();
  return services;
}
