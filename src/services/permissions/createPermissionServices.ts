import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../../shared/types/subscription';
import { logError } from '../../shared/utils/logError';
import { createOnboardingStore } from '../../store/onboardingStore';
import { createPermissionStore } from '../../store/permissionStore';
import type {
  CoreServices,
  PermissionServices,
  ServiceLifecycle,
} from '../appServices';
import { canMonitor } from './canMonitor';
import { createMonitoringController } from './createMonitoringController';
import { readPermissionState } from './readPermissionState';

/** Keeps the sensor's monitoring in step with onboarding, `autoDetect` and the permissions. */
export function createPermissionServices(
  core: CoreServices,
): PermissionServices & ServiceLifecycle {
  const { appLifecycle, keyValueStore, settingsStore } = core;
  const onboardingStore = createOnboardingStore(keyValueStore);
  const permissionStore = createPermissionStore();
  const monitoringController = createMonitoringController(core);
  const refreshMutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  function refreshPermissions(): Promise<void> {
    return refreshMutex.runExclusive(async () => {
      try {
        const permissionState = await readPermissionState(core);
        permissionStore.setState(permissionState);
        await monitoringController.setMonitoringEnabled(
          onboardingStore.getState().isComplete &&
            settingsStore.getState().autoDetect &&
            canMonitor(permissionState),
        );
      } catch (error) {
        logError('Refreshing the permissions', error);
        permissionStore.setState({ hasRefreshError: true });
      }
    });
  }

  function removeSubscriptions(): void {
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  }

  return {
    onboardingStore,
    permissionStore,
    refreshPermissions,

    async start() {
      removeSubscriptions();
      await onboardingStore.loadState();
      subscriptions = [
        onboardingStore.subscribe(refreshPermissions),
        settingsStore.subscribe((settings, previousSettings) => {
          if (settings.autoDetect !== previousSettings.autoDetect) {
            refreshPermissions();
          }
        }),
        appLifecycle.onChange(isForeground => {
          if (isForeground) {
            refreshPermissions();
          }
        }),
      ];
      await refreshPermissions();
    },

    async dispose() {
      removeSubscriptions();
      await refreshMutex.waitForUnlock();
      monitoringController.cancelLocationRequest();
    },
  };
}
