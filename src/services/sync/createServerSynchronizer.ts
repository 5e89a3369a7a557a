import { Mutex } from 'async-mutex';
import { skipPendingDrives } from '../../database/driveRepository';
import type { Settings } from '../../shared/types/settings';
import type { Unsubscribe } from '../../shared/types/subscription';
import { logError } from '../../shared/utils/logError';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import {
  getSessionStatus,
  hasValidSession,
  type SessionState,
} from '../../store/sessionStore';
import { logUnexpectedError } from '../api/ApiError';
import type { ServerCache } from '../api/createServerCache';
import { invalidateServerQueries } from '../api/serverQueries';
import type {
  AccountDependencies,
  AccountServices,
  ServiceLifecycle,
} from '../appServices';
import { restoreCellHistory } from './restoreCellHistory';

interface ServerSynchronizer extends ServiceLifecycle {
  /** Does nothing in the background, where only uploads matter. */
  refreshServerData(): void;
}

/** Uploads and downloads when the settings, the session, the network or the app's state change. */
export function createServerSynchronizer(
  dependencies: AccountDependencies & AccountServices,
  serverCache: ServerCache,
): ServerSynchronizer {
  const {
    apiClient,
    appLifecycle,
    database,
    networkStatus,
    queryClient,
    session,
    sessionStore,
    settingsStore,
    syncQueue,
  } = dependencies;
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
    refreshServerData,

    // It reads only the phone's storage, so it works offline and while the keychain is locked.
    async start() {
      removeSubscriptions();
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
      await downloadMutex.waitForUnlock();
    },
  };
}
