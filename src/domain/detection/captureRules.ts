import type {
  CaptureStartedSample,
  CaptureStoppedSample,
} from '../../shared/types/sensorSample';
import type { Detection } from './detectionState';
import { findInterruptionReason } from './deviceStateRules';
import { endMovement, resetMovement, startDrive } from './driveTransitions';
import { createFixFilter } from './fixFilter';
import { wasVehicleMoving } from './outages';
import { applyPendingFix } from './runRules';
import {
  IDLE_CAPTURE_TIMEOUT_MS,
  MAX_TIMESTAMP_SKEW_MS,
  NO_FIX_TIMEOUT_MS,
  PARKING_RADIUS_M,
} from './thresholds';
import { advanceTime } from './timeoutRules';

/** Applies the last fix of the capture that has ended, and empties the filter. */
function resetFixFilter(detection: Detection): void {
  applyPendingFix(detection, detection.timeMs + MAX_TIMESTAMP_SKEW_MS);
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

/**
 * The geofence follows the phone during a cooldown, so its centre can be a later position than the
 * last fix.
 */
function applyGeofenceCenter(
  detection: Detection,
  { geofenceCenter }: CaptureStartedSample,
): void {
  const { drive, lastPosition, movement, timeMs } = detection;
  if (!geofenceCenter || !lastPosition || drive) {
    return;
  }
  const { latitude, longitude, timestampMs, accuracyM } = geofenceCenter;
  if (timestampMs > Math.max(timeMs, lastPosition.timestampMs)) {
    const position = { latitude, longitude, timestampMs };
    // An inaccurate centre shows only that the previous position is outdated.
    detection.lastPosition =
      (accuracyM ?? 0) <= PARKING_RADIUS_M ? position : null;
    // After Stop, the next fix is compared with this point to tell whether the car has parked.
    movement.lastPoint &&= { ...movement.lastPoint, ...position };
  }
}

export function applyCaptureStart(
  detection: Detection,
  sample: CaptureStartedSample,
): void {
  detection.movement.hasCaptureRecovered ||= sample.trigger === 'recovery';
  const elapsedMs = sample.timestampMs - detection.timeMs;
  resetFixFilter(detection);
  applyGeofenceCenter(detection, sample);
  if (elapsedMs < -MAX_TIMESTAMP_SKEW_MS) {
    restartAfterClockChange(detection, sample);
  } else if (detection.isCapturing && elapsedMs >= NO_FIX_TIMEOUT_MS) {
    endMovement(detection, 'process_death');
  }
  advanceTime(detection, sample.timestampMs);
  if (sample.trigger === 'manual' && !detection.drive) {
    resetMovement(detection);
    startDrive(detection, {
      startMode: 'manual',
      startedAtMs: sample.timestampMs,
    });
  }
  detection.isCapturing = true;
  detection.captureStartedAtMs = sample.timestampMs;
  detection.captureDeadlineMs = sample.timestampMs + IDLE_CAPTURE_TIMEOUT_MS;
  detection.deviceState = null;
}

/** An automatic drive outlasts a capture that timed out: a trigger after a tunnel continues it. */
export function applyCaptureStop(
  detection: Detection,
  { reason }: CaptureStoppedSample,
): void {
  resetFixFilter(detection);
  const { drive, isStartSuppressed, movement } = detection;
  const isAutomaticDrive = drive?.startMode === 'auto';
  if (reason === 'interrupted') {
    endMovement(
      detection,
      findInterruptionReason(detection) ?? 'process_death',
    );
  } else if (reason === 'user') {
    endMovement(detection, 'user_stopped');
  } else if (!isAutomaticDrive) {
    endMovement(detection, 'signal_lost');
  }
  const shouldSuppressStart =
    isStartSuppressed || (isAutomaticDrive && reason === 'user');
  if (shouldSuppressStart && movement.lastPoint) {
    // The next capture needs these fields to tell whether the user has parked or walked since.
    const { lastPoint, stopPoint, vehicleMovedAtMs, walkingSinceMs } = movement;
    Object.assign(detection.movement, {
      lastPoint,
      stopPoint,
      vehicleMovedAtMs,
      walkingSinceMs,
    });
    detection.isStartSuppressed = true;
  }
  detection.isCapturing = false;
}

/** Stop suppresses the next automatic start only if the car was moving. */
export function applyUserStop(
  detection: Detection,
  sample: CaptureStoppedSample,
): void {
  applyPendingFix(detection, sample.timestampMs);
  detection.timeMs = Math.max(detection.timeMs, sample.timestampMs);
  const hasRideEnded = detection.movement.rideEndedAtMs !== null;
  applyCaptureStop(detection, sample);
  if (hasRideEnded || !wasVehicleMoving(detection)) {
    resetMovement(detection);
  }
}
