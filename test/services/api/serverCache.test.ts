import type { QueryClient } from '@tanstack/react-query';
import { SERVER_QUERY_KEY } from '../../../src/services/api/serverQueries';
import { createTestDriver } from '../../support/apiTestDrivers';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import {
  createSignedInDevice,
  flushWork,
  startIdleServices,
  type SignedInDevice,
} from '../../support/startAccountServices';

jest.useFakeTimers();

let server: InMemoryApiServer;
let device: SignedInDevice;
let services: Awaited<ReturnType<typeof startIdleServices>>;

async function fetchServerQuery(
  name: string,
  queryFn: () => unknown,
  isPersisted = true,
) {
  await services.queryClient.prefetchQuery({
    queryKey: [SERVER_QUERY_KEY, name],
    queryFn,
    staleTime: 0,
    meta: { isPersisted },
  });
  await flushWork();
}

function listQueryNames(queryClient: QueryClient) {
  return queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey[1]);
}

async function listQueryNamesAfterRestart() {
  await flushWork();
  return listQueryNames((await startIdleServices(device)).queryClient);
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  device = await createSignedInDevice(
    server,
    await createTestDriver(server, 'Ana'),
  );
  services = await startIdleServices(device);
  await fetchServerQuery('board', () => 'cached rows');
});

it('restores only persisted queries', async () => {
  await fetchServerQuery('tile', () => 'cells', false);
  expect(await listQueryNamesAfterRestart()).toEqual(['board']);
});

it('keeps the data of a query whose refetch failed', async () => {
  await fetchServerQuery('board', () => Promise.reject(new Error('Offline')));
  await fetchServerQuery('friends', () => 'names');
  expect(await listQueryNamesAfterRestart()).toEqual(['friends', 'board']);
});

it('drops the oldest queries that exceed the size limit', async () => {
  await fetchServerQuery('older', () => 'x'.repeat(250_000));
  await fetchServerQuery('newer', () => 'x'.repeat(250_000));
  expect(await listQueryNamesAfterRestart()).toEqual(['newer', 'board']);
});

it('starts without a corrupt cache', async () => {
  const logSpies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(console, 'warn').mockImplementation(),
  ];
  await device.keyValueStore.setItem('serverCache', '{"clientState');

  expect(await listQueryNamesAfterRestart()).toEqual([]);
  logSpies.forEach(spy => spy.mockRestore());
});

it.each([
  ['on sign-out', () => services.session.signOut()],
  [
    'when another account signs in',
    async () =>
      services.session.storeSignIn(await createTestDriver(server, 'Bruno')),
  ],
  [
    'in device-only mode',
    () => services.settingsStore.saveState({ deviceOnly: true }),
  ],
])('is cleared from memory and storage %s', async (_event, triggerEvent) => {
  await triggerEvent();
  await flushWork();

  expect(listQueryNames(services.queryClient)).toEqual([]);
  expect([...device.keyValueStore.entries.values()].join()).not.toContain(
    'cached rows',
  );
});
