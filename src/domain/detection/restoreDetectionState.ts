import type { DriveSamples } from '../../shared/types/drive';
import type { SensorStatus } from '../../shared/types/driveSensor';
import {
  createDetectionState,
  type DetectionState,
  type OpenDrive,
} from './detectionState';
import { addPointToMovement } from './movementTracking';
import { IDLE_CAPTURE_TIMEOUT_MS } from './thresholds';

/** Rebuilds a lost state from the open drive, the sample buffer and the sensor's status. */
export function restoreDetectionState(
  drive: OpenDrive | null,
  { trackPoints, activitySamples }: Omit<DriveSamples, 'motionSamples'>,
  { mode, timestampMs }: SensorStatus,
): DetectionState {
  const state = createDetectionState();
  const { movement } = state;
  movement.hasVehicleActivity = activitySamples.some(
    ({ activity, confidence }) =>
      activity === 'in_vehicle' && confidence === 'high',
  );
  for (const point of trackPoints) {
    addPointToMovement(movement, point, movement.hasVehicleActivity);
  }
  return {
    ...state,
    drive,
    timeMs: movement.lastPoint?.timestampMs ?? drive?.startedAtMs ?? 0,
    lastPosition: movement.lastPoint,
    // The capture continues until the next batch of samples applies the real setting.
    isAutoDetectEnabled: true,
    isCapturing: drive !== null || mode === 'capturing',
    captureStartedAtMs: drive?.startedAtMs ?? 0,
    captureDeadlineMs: timestampMs + IDLE_CAPTURE_TIMEOUT_MS,
  };
}
