import { createDatabase } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import { initializeI18n, resolveLocale } from '../i18n';
import type { AppServices, CoreServices } from '../services/appServices';
import { canMonitor } from '../services/permissions/canMonitor';
import { createPermissionServices } from '../services/permissions/createPermissionServices';
import { createIndexBackfill } from '../services/history/createIndexBackfill';
import { createPositionTracker } from '../services/recorder/createPositionTracker';
import { createRecorder } from '../services/recorder/createRecorder';
import type { PlatformServices } from '../shared/types/platformServices';
import {
  createQueryClient,
  invalidateLocalQueries,
} from '../shared/utils/queryClient';
import { createCellHistoryStore } from '../store/cellHistoryStore';
import { createInvitationStore } from '../store/invitationStore';
import { createRecordingStore } from '../store/recordingStore';
import { createSettingsStore } from '../store/settingsStore';
import { createToastStore } from '../store/toastStore';
import { createAccountServices } from './createAccountServices';

function createCoreServices(platform: PlatformServices): CoreServices {
  const recordingStore = createRecordingStore();
  return {
    ...platform,
    database: createDatabase(platform.sqlExecutor, () =>
      recordingStore.setState({ isDatabaseCorrupt: true }),
    ),
    queryClient: createQueryClient(),
    recordingStore,
    settingsStore: createSettingsStore(
      platform.keyValueStore,
      platform.deviceLocale.countryCode,
    ),
    toastStore: createToastStore(),
  };
}

/** Builds the app's services on `platform`. They run whether or not a component is mounted. */
export function createAppServices(platform: PlatformServices): AppServices {
  initializeI18n(resolveLocale(platform.deviceLocale));
  const core = createCoreServices(platform);
  const accountServices = createAccountServices(core);
  const invitationStore = createInvitationStore(core.keyValueStore);
  const permissionServices = createPermissionServices(core);
  const indexBackfill = createIndexBackfill(core);
  const recorder = createRecorder({
    ...core,
    hasDetectionPermissions: () =>
      canMonitor(permissionServices.permissionStore.getState()),
    getAccountId: () => accountServices.session.getAccountId(),
    onDrivesChanged() {
      invalidateLocalQueries(core.queryClient);
      accountServices.syncQueue.uploadPendingDrives();
    },
  });
  const positionTracker = createPositionTracker(
    core,
    permissionServices.permissionStore,
    recorder,
  );

  async function startServices() {
    await Promise.all([
      migrateDatabase(core.database),
      core.settingsStore.loadState(),
      invitationStore.loadState(),
    ]);
    await Promise.all([accountServices.start(), permissionServices.start()]);
    // The recorder reads the settings and the account ID, so it starts after them.
    await recorder.start();
    await positionTracker.start();
    await indexBackfill.start();
  }

  let startPromise: Promise<void> | null = null;
  function ensureStarted(): Promise<void> {
    startPromise ??= startServices().catch(error => {
      startPromise = null;
      throw error;
    });
    return startPromise;
  }

  return {
    ...core,
    ...accountServices,
    ...permissionServices,
    invitationStore,
    recorder,
    start: ensureStarted,
    async resetDatabase() {
      // The account's cells are in the database too, so they must be downloaded again.
      await createCellHistoryStore(core.keyValueStore).saveState({
        version: null,
        partialDownload: null,
      });
      await core.database.archiveDatabase();
      startPromise = null;
      await ensureStarted();
      core.recordingStore.setState({ isDatabaseCorrupt: false });
      await invalidateLocalQueries(core.queryClient);
    },
    async dispose() {
      await positionTracker.dispose();
      await recorder.dispose();
      await Promise.all([
        accountServices.dispose(),
        permissionServices.dispose(),
        indexBackfill.dispose(),
      ]);
      core.queryClient.clear();
    },
  };
}
