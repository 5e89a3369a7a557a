import { logRejection } from '../../shared/utils/logError';
import type { CoreServices } from '../appServices';

interface MonitoringController {
  /** Does not wait for a location fix. Calls must not overlap. */
  setMonitoringEnabled(isMonitoringEnabled: boolean): Promise<void>;
  /** Discards the fix of a pending location request. */
  cancelLocationRequest(): void;
}

/**
 * The only caller of `configureSensor`. It centres the geofence when monitoring is switched on;
 * from then on, the sensor re-centres it after each capture.
 */
export function createMonitoringController({
  appLifecycle,
  driveSensor,
  foregroundLocation,
}: CoreServices): MonitoringController {
  let needsGeofenceCenter = false;
  let locationRequestId = 0;

  function cancelLocationRequest(): void {
    locationRequestId++;
  }

  async function centerGeofence(): Promise<void> {
    const requestId = locationRequestId;
    const { latitude, longitude } =
      await foregroundLocation.getCurrentCoordinate();
    if (requestId === locationRequestId) {
      needsGeofenceCenter = false;
      await driveSensor.configureSensor({
        isMonitoringEnabled: true,
        geofenceCenter: { latitude, longitude },
      });
    }
  }

  return {
    cancelLocationRequest,

    async setMonitoringEnabled(isMonitoringEnabled) {
      cancelLocationRequest();
      const { mode, isLocationEnabled } = await driveSensor.getStatus();
      needsGeofenceCenter ||= mode === 'off';
      // An unchanged value is sent too: it restores triggers that the system has removed.
      await driveSensor.configureSensor({
        isMonitoringEnabled,
        geofenceCenter: null,
      });
      const canLocate = isLocationEnabled && appLifecycle.isForeground();
      if (isMonitoringEnabled && needsGeofenceCenter && canLocate) {
        logRejection('Centring the geofence', centerGeofence());
      }
    },
  };
}
