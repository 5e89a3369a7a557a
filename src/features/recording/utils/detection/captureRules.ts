import type { InterruptionReason } from '../../../../shared/types/drive';
import type {
  CaptureStartedSample,
  CaptureStoppedSample,
  DeviceStateSample,
} from '../../../../shared/types/sensorSample';
import { createFixFilter } from '../fixFilter';
import {
  IDLE_CAPTURE_TIMEOUT_MS,
  MAX_FIX_AGE_MS,
  NO_FIX_TIMEOUT_MS,
} from '../thresholds';
import type { Detection } from './detectionState';
import { endMovement, startDrive } from './driveTransitions';
import { applyPendingFix } from './pointRules';
import { advanceTime } from './timeoutRules';

/** Applies the last fix of a capture that ended at `timeMs`, and empties the filter. */
function resetFixFilter(detection: Detection, timeMs: number): void {
  applyPendingFix(detection, timeMs + MAX_FIX_AGE_MS);
  detection.fixFilter = createFixFilter();
}

/** Each capture reads the wall clock anew, so its timestamps can precede the previous capture's. */
function restartAfterClockChange(
  detection: Detection,
  sample: CaptureStartedSample,
): void {
  const { drive } = detection;
  endMovement(detection, 'process_death');
  detection.timeMs = sample.timestampMs;
  if (drive && sample.trigger === 'recovery') {
    startDrive(detection, { ...drive, startedAtMs: sample.timestampMs });
  }
}

export function applyCaptureStart(
  detection: Detection,
  sample: CaptureStartedSample,
): void {
  const elapsedMs = sample.timestampMs - detection.timeMs;
  resetFixFilter(detection, detection.timeMs);
  if (elapsedMs < -MAX_FIX_AGE_MS) {
    restartAfterClockChange(detection, sample);
  } else if (detection.isCapturing && elapsedMs >= NO_FIX_TIMEOUT_MS) {
    endMovement(detection, 'process_death');
  }
  advanceTime(detection, sample.timestampMs);
  if (sample.trigger === 'manual' && !detection.drive) {
    endMovement(detection, 'user_stopped');
    startDrive(detection, {
      startMode: 'manual',
      startedAtMs: sample.timestampMs,
    });
  }
  detection.isCapturing = true;
  detection.captureDeadlineMs = sample.timestampMs + IDLE_CAPTURE_TIMEOUT_MS;
}

export function applyCaptureStop(
  detection: Detection,
  sample: CaptureStoppedSample,
): void {
  resetFixFilter(detection, sample.timestampMs);
  const { drive, deviceRestriction, isStartSuppressed, movement } = detection;
  if (sample.reason === 'interrupted') {
    endMovement(
      detection,
      findRecoveryFailureReason(deviceRestriction?.reason),
    );
  } else if (sample.reason === 'user') {
    endMovement(detection, 'user_stopped');
  } else if (drive?.startMode !== 'auto') {
    endMovement(detection, 'signal_lost');
  }
  if (isStartSuppressed || (drive && sample.reason === 'user')) {
    detection.isStartSuppressed = movement.lastPoint !== null;
    // The next capture compares its first fix with these points to tell whether the car parked.
    detection.movement.lastPoint = movement.lastPoint;
    detection.movement.stopPoint = movement.stopPoint;
  }
  detection.isCapturing = false;
  detection.deviceRestriction = null;
}

/** Revoking the permission terminates the process. Battery saver does not. */
function findRecoveryFailureReason(
  restriction: InterruptionReason | undefined,
): InterruptionReason {
  return restriction && restriction !== 'battery_saver'
    ? restriction
    : 'process_death';
}

function findRestrictionReason(
  sample: DeviceStateSample,
): InterruptionReason | null {
  if (!sample.isLocationEnabled) {
    return 'location_disabled';
  }
  if (!sample.hasLocationPermission) {
    return 'permission_revoked';
  }
  return sample.isBatterySaverOn ? 'battery_saver' : null;
}

export function applyDeviceState(
  detection: Detection,
  sample: DeviceStateSample,
): void {
  const reason = findRestrictionReason(sample);
  if (reason !== detection.deviceRestriction?.reason) {
    detection.deviceRestriction = reason && {
      reason,
      sinceMs: sample.timestampMs,
    };
  }
}
