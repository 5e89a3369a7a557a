import { Mutex } from 'async-mutex';
import { skipPendingDrives } from '../../../database/driveRepository';
import type { AccountServices } from '../../../shared/types/accountServices';
import type { ServiceLifecycle } from '../../../shared/types/services';
import type { Unsubscribe } from '../../../shared/types/subscription';
import { logError } from '../../../shared/utils/logError';
import { invalidateLocalQueries } from '../../../shared/utils/queryClient';
import {
  createSessionStore,
  getSessionStatus,
  hasValidSession,
  type SessionState,
} from '../../../store/sessionStore';
import type { Settings } from '../../../store/settingsStore';
import { createSyncQueue } from '../../sync/services/createSyncQueue';
import { restoreCellHistory } from '../../sync/services/restoreCellHistory';
import { createApiClient } from '../api/createApiClient';
import { invalidateServerQueries } from '../api/serverQueries';
import { logUnexpectedError } from '../utils/apiErrors';
import { createServerCache } from './createServerCache';
import { createSession } from './createSession';
import type { AccountDependencies } from './accountDependencies';

/** Creates the services that use the server, and connects them to the events that trigger them. */
export function createAccountServices(
  core: AccountDependencies,
): AccountServices & ServiceLifecycle {
  const { appLifecycle, database, networkStatus, queryClient, settingsStore } =
    core;
  const sessionStore = createSessionStore(core.keyValueStore);
  const apiClient = createApiClient(core, sessionStore);
  const session = createSession(core, sessionStore, apiClient);
  const serverCache = createServerCache(core, sessionStore);
  const syncQueue = createSyncQueue(
    { ...core, apiClient, session, sessionStore },
    refreshServerData,
  );
  const downloadMutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  async function downloadAccountData() {
    await session.refreshAccount();
    if (!sessionStore.getState().isCellHistoryRestored) {
      const accountId = session.getAccountId();
      await restoreCellHistory(database, apiClient);
      await sessionStore.saveState({
        isCellHistoryRestored: accountId === session.getAccountId(),
      });
      await invalidateLocalQueries(queryClient);
    }
  }

  /** Does nothing in the background, where only uploads matter. */
  function refreshServerData() {
    if (
      appLifecycle.isForeground() &&
      hasValidSession(sessionStore.getState())
    ) {
      invalidateServerQueries(queryClient);
      downloadMutex
        .runExclusive(downloadAccountData)
        .catch(error => logUnexpectedError('Downloading the account', error));
    }
  }

  function synchronizeWithServer() {
    syncQueue.retryPendingDrives();
    refreshServerData();
  }

  async function discardQueuedUploads() {
    await skipPendingDrives(database).catch(error =>
      logError('Skipping the pending drives', error),
    );
    await invalidateLocalQueries(queryClient);
  }

  function handleSettingsChange(settings: Settings, previous: Settings) {
    if (settings.deviceOnly && !previous.deviceOnly) {
      serverCache.clearQueries();
      discardQueuedUploads();
    } else if (!settings.deviceOnly && previous.deviceOnly) {
      synchronizeWithServer();
    }
  }

  function handleSessionChange(state: SessionState, previous: SessionState) {
    if (state.account?.id !== previous.account?.id) {
      serverCache.clearQueries();
    }
    if (getSessionStatus(state) !== getSessionStatus(previous)) {
      synchronizeWithServer();
    }
  }

  function removeSubscriptions() {
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    apiClient,
    session,
    sessionStore,
    syncQueue,

    // It reads only the phone's storage, so it works offline and while the keychain is locked.
    async start() {
      removeSubscriptions();
      await Promise.all([sessionStore.loadState(), syncQueue.start()]);
      await (settingsStore.getState().deviceOnly
        ? discardQueuedUploads()
        : serverCache.restoreQueries());
      subscriptions = [
        serverCache.saveOnChange(),
        settingsStore.subscribe(handleSettingsChange),
        sessionStore.subscribe(handleSessionChange),
        networkStatus.onChange(isOnline => isOnline && synchronizeWithServer()),
        appLifecycle.onChange(
          isForeground => isForeground && synchronizeWithServer(),
        ),
      ];
      syncQueue.uploadPendingDrives();
      refreshServerData();
    },

    async dispose() {
      removeSubscriptions();
      await syncQueue.dispose();
      await downloadMutex.waitForUnlock();
    },
  };
}
