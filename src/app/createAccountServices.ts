import { createApiClient } from '../services/api/createApiClient';
import { createServerCache } from '../services/api/createServerCache';
import type {
  AccountDependencies,
  AccountServices,
  ServiceLifecycle,
} from '../services/appServices';
import { createSession } from '../services/session/createSession';
import { createServerSynchronizer } from '../services/sync/createServerSynchronizer';
import { createSyncQueue } from '../services/sync/createSyncQueue';
import { createSessionStore } from '../store/sessionStore';

/** Builds the services that use the server. */
export function createAccountServices(
  core: AccountDependencies,
): AccountServices & ServiceLifecycle {
  const sessionStore = createSessionStore(core.keyValueStore);
  const apiClient = createApiClient(core, sessionStore);
  const session = createSession(core, sessionStore, apiClient);
  const syncQueue = createSyncQueue(
    { ...core, apiClient, session, sessionStore },
    () => synchronizer.refreshServerData(),
  );
  const services = { apiClient, session, sessionStore, syncQueue };
  const synchronizer = createServerSynchronizer(
    { ...core, ...services },
    createServerCache(core, sessionStore),
  );

  return {
    ...services,
    async start() {
      await Promise.all([sessionStore.loadState(), syncQueue.start()]);
      await synchronizer.start();
    },
    async dispose() {
      await syncQueue.dispose();
      await synchronizer.dispose();
    },
  };
}
