import { Mutex } from 'async-mutex';
import { skipPendingDrives } from '../../database/driveOwnership';
import type { Settings } from '../../shared/types/settings';
import type { Unsubscribe } from '../../shared/types/subscription';
import { logError, logRejection } from '../../shared/utils/logError';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import {
  getSessionStatus,
  hasValidSession,
  type SessionState,
} from '../../store/sessionStore';
import { logUnexpectedError } from '../api/ApiError';
import type { ServerCache } from '../api/createServerCache';
import { invalidateOnContradiction } from '../api/invalidateOnContradiction';
import { invalidateServerQueries } from '../api/serverQueries';
import type {
  AccountDependencies,
  AccountServices,
  ServiceLifecycle,
} from '../appServices';
import { CellHistoryMirror } from './CellHistoryMirror';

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
    appLifecycle,
    database,
    networkStatus,
    queryClient,
    session,
    sessionStore,
    settingsStore,
    syncQueue,
  } = dependencies;
  const cellHistory = new CellHistoryMirror(dependencies);
  const downloadMutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  function enqueueDownload(operation: string, download: () => Promise<void>) {
    downloadMutex
      .runExclusive(download)
      .catch(error => logUnexpectedError(operation, error));
  }

  function refreshServerData() {
    if (!appLifecycle.isForeground()) {
      return;
    }
    enqueueDownload('Removing deleted accounts', session.removeDeletedAccounts);
    if (hasValidSession(sessionStore.getState())) {
      invalidateServerQueries(queryClient);
      enqueueDownload('Downloading the account', async () => {
        await session.refreshAccount();
        await cellHistory.downloadCells();
      });
    }
  }

  function synchronizeWithServer() {
    session.revokeEndedSessions();
    syncQueue.retryPendingDrives();
    refreshServerData();
  }

  function removeOtherAccountCells() {
    logRejection(
      'Removing the downloaded cells',
      cellHistory.removeOtherAccountCells(),
    );
  }

  /** The drives of other accounts stay pending for them. */
  async function discardQueuedUploads() {
    const accountId = session.getAccountId();
    if (accountId !== null) {
      await skipPendingDrives(database, accountId).catch(error =>
        logError('Skipping the pending drives', error),
      );
      await invalidateLocalQueries(queryClient);
    }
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
      removeOtherAccountCells();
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
      await cellHistory.loadState();
      logRejection(
        'Checking the cell history version',
        cellHistory.resetVersionIfMapIsEmpty(),
      );
      removeOtherAccountCells();
      await (settingsStore.getState().deviceOnly
        ? discardQueuedUploads()
        : serverCache.restoreQueries());
      subscriptions = [
        serverCache.saveOnChange(),
        invalidateOnContradiction(queryClient),
        settingsStore.subscribe(handleSettingsChange),
        sessionStore.subscribe(handleSessionChange),
        networkStatus.onChange(isOnline => isOnline && synchronizeWithServer()),
        appLifecycle.onChange(
          isForeground => isForeground && synchronizeWithServer(),
        ),
      ];
      session.revokeEndedSessions();
      syncQueue.uploadPendingDrives();
      refreshServerData();
    },

    async dispose() {
      removeSubscriptions();
      await downloadMutex.waitForUnlock();
      await cellHistory.waitUntilIdle();
    },
  };
}
