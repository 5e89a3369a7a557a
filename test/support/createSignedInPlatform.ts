import { storeSession } from '../../dev/fakes/storeSession';
import { createTestDriver, type TestDriver } from './apiTestDrivers';
import { createTestPlatform } from './createTestPlatform';
import { InMemoryApiServer } from './InMemoryApiServer';

interface SignedInPlatformOptions {
  server?: InMemoryApiServer;
  /** Defaults to a new driver named Ana. */
  driver?: TestDriver;
}

/** Returns an onboarded phone on which `driver` is signed in. It shares the server's clock. */
export async function createSignedInPlatform(
  options: SignedInPlatformOptions = {},
) {
  const server = options.server ?? new InMemoryApiServer();
  const driver = options.driver ?? (await createTestDriver(server, 'Ana'));
  const platform = await createTestPlatform(server);
  await storeSession(platform, driver);
  return { server, driver, platform };
}
