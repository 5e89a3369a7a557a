import { storeSession } from '../../dev/fakes/storeSession';
import {
  createTestDriver,
  type TestApiServer,
  type TestDriver,
} from './apiTestDrivers';
import { createTestPlatform } from './createTestPlatform';
import { InMemoryApiServer } from './InMemoryApiServer';

/**
 * Returns an onboarded phone that shares the clock of `server`, and on which `existingDriver` or a
 * new driver named Ana is signed in.
 */
export async function signInOnPlatform<Server extends TestApiServer>(
  server: Server,
  existingDriver?: TestDriver,
) {
  const driver = existingDriver ?? (await createTestDriver(server, 'Ana'));
  const platform = await createTestPlatform(server);
  await storeSession(platform, driver);
  return { server, driver, platform };
}

/** Like `signInOnPlatform`, on an InMemoryApiServer. */
export function createSignedInPlatform({
  server = new InMemoryApiServer(),
  driver,
}: { server?: InMemoryApiServer; driver?: TestDriver } = {}) {
  return signInOnPlatform(server, driver);
}
