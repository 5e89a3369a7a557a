import type { InterruptionReason } from '../../shared/types/drive';
import type { DeviceStateSample } from '../../shared/types/sensorSample';
import type { Detection, DetectionState } from './detectionState';
import { BATTERY_SAVER_ONSET_MS } from './thresholds';

export function applyDeviceState(
  detection: Detection,
  sample: DeviceStateSample,
): void {
  if (!sample.isBatterySaverOn) {
    detection.batterySaverEnabledAtMs = null;
  } else if (detection.deviceState?.isBatterySaverOn === false) {
    detection.batterySaverEnabledAtMs = sample.timestampMs;
  }
  detection.deviceState = sample;
}

/** Returns the part of the device state that explains why fixes have stopped, if any. */
export function findInterruptionReason({
  deviceState,
  batterySaverEnabledAtMs,
  movement: { lastPoint },
}: DetectionState): InterruptionReason | null {
  if (deviceState?.isLocationEnabled === false) {
    return 'location_disabled';
  }
  if (deviceState?.hasLocationPermission === false) {
    return 'permission_revoked';
  }
  const hasBatterySaverStoppedFixes =
    batterySaverEnabledAtMs !== null &&
    lastPoint !== null &&
    Math.abs(batterySaverEnabledAtMs - lastPoint.timestampMs) <=
      BATTERY_SAVER_ONSET_MS;
  return hasBatterySaverStoppedFixes ? 'battery_saver' : null;
}
