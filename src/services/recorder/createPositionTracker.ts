import { PARKING_RADIUS_M } from '../../domain/detection/thresholds';
import type { Recorder } from '../../shared/types/recorder';
import type { Unsubscribe } from '../../shared/types/subscription';
import { logRejection } from '../../shared/utils/logError';
import type { PermissionStore } from '../../store/permissionStore';
import type { CoreServices, ServiceLifecycle } from '../appServices';
import { canMonitor } from '../permissions/canMonitor';

/**
 * Gives the recorder a last known position before its first capture. Removes that position while
 * monitoring is off, because the phone then moves unobserved.
 */
export function createPositionTracker(
  { appLifecycle, foregroundLocation, settingsStore }: CoreServices,
  permissionStore: PermissionStore,
  recorder: Recorder,
): ServiceLifecycle {
  let unsubscribe: Unsubscribe | null = null;

  async function updatePosition(): Promise<void> {
    const permissions = permissionStore.getState();
    if (permissions.hasRefreshError) {
      return;
    }
    if (!settingsStore.getState().autoDetect || !canMonitor(permissions)) {
      return recorder.clearLastPosition();
    }
    const canLocate =
      permissions.isLocationEnabled && appLifecycle.isForeground();
    if (canLocate && !(await recorder.hasLastPosition())) {
      const fix = await foregroundLocation.getCurrentCoordinate();
      if (unsubscribe && fix.accuracyM <= PARKING_RADIUS_M) {
        await recorder.setInitialPosition(fix);
      }
    }
  }

  function queueUpdate(): void {
    logRejection('Updating the last known position', updatePosition());
  }

  return {
    async start() {
      // The store is updated on each return to the app and each change of `autoDetect`.
      unsubscribe ??= permissionStore.subscribe(queueUpdate);
      queueUpdate();
    },
    async dispose() {
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
