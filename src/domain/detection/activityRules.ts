import type { ActivitySample } from '../../shared/types/sensorSample';
import type { Detection } from './detectionState';
import { bufferSample, endMovement } from './driveTransitions';
import { startDriveIfDetected } from './pointRules';
import {
  IDLE_CAPTURE_TIMEOUT_MS,
  START_SPEED_DURATION_MS,
  WALKING_CONFIRMATION_MS,
} from './thresholds';

function applyVehicleActivity(detection: Detection, timestampMs: number): void {
  const { movement } = detection;
  detection.lastVehicleActivityAtMs = timestampMs;
  movement.rideEndedAtMs = null;
  if (!movement.hasVehicleActivity) {
    movement.hasVehicleActivity = true;
    detection.captureDeadlineMs = detection.timeMs + IDLE_CAPTURE_TIMEOUT_MS;
  }
  // In a tunnel, no speed can contradict a false walking sample.
  const { lastPoint, walkingSinceMs } = movement;
  if (
    walkingSinceMs !== null &&
    (lastPoint?.timestampMs ?? 0) < walkingSinceMs &&
    timestampMs - walkingSinceMs < WALKING_CONFIRMATION_MS
  ) {
    movement.walkingSinceMs = null;
  }
  startDriveIfDetected(detection);
}

function applyWalkingActivity(detection: Detection, timestampMs: number): void {
  const { movement } = detection;
  const isVehicleMovement =
    detection.drive !== null ||
    detection.isStartSuppressed ||
    movement.drivingSinceMs !== null ||
    movement.drivingDurationMs >= START_SPEED_DURATION_MS;
  if (isVehicleMovement) {
    movement.walkingSinceMs = Math.min(
      movement.walkingSinceMs ?? Infinity,
      timestampMs,
    );
  } else {
    endMovement(detection, 'walking');
  }
}

export function applyActivity(
  detection: Detection,
  sample: ActivitySample,
): void {
  const activity = sample.confidence === 'high' ? sample.activity : 'unknown';
  detection.lastActivityAtMs = sample.timestampMs;
  detection.inVehicleSinceMs =
    activity === 'in_vehicle'
      ? (detection.inVehicleSinceMs ?? sample.timestampMs)
      : null;
  // iOS delivers its activity history late, possibly after the car has driven off.
  const isOutdated =
    sample.timestampMs < (detection.movement.vehicleMovedAtMs ?? 0);
  if (activity === 'in_vehicle') {
    applyVehicleActivity(detection, sample.timestampMs);
  } else if (activity !== 'unknown' && !isOutdated) {
    detection.movement.rideEndedAtMs ??= sample.timestampMs;
    if (activity === 'walking' || activity === 'running') {
      applyWalkingActivity(detection, sample.timestampMs);
    }
  }
  if (detection.isCapturing) {
    bufferSample(detection, 'activitySamples', sample);
  }
}
