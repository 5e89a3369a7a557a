import type { DriveSamples, EndReason } from '../../shared/types/drive';
import {
  createMovement,
  type Detection,
  type Movement,
  type OpenDrive,
} from './detectionState';
import { MAX_UNLABELED_WALK_MS } from './thresholds';

/** Returns the arrays that collect the current movement's samples. After Stop, none are stored. */
export function getSampleBuffer({
  events,
  isStartSuppressed,
}: Detection): DriveSamples {
  const lastEvent = events[events.length - 1];
  if (lastEvent?.type === 'samples_buffered') {
    return lastEvent.samples;
  }
  const samples = { trackPoints: [], motionSamples: [], activitySamples: [] };
  if (!isStartSuppressed) {
    events.push({ type: 'samples_buffered', samples });
  }
  return samples;
}

export function startDrive(detection: Detection, drive: OpenDrive): void {
  detection.drive = drive;
  detection.events.push({ type: 'drive_started', drive });
}

/** Returns when the car stopped, without the waiting and walking that followed. */
function findStopTimeMs(
  movement: Movement,
  endReason: EndReason,
): number | null {
  const { walkingSinceMs } = movement;
  const finalPoint = movement.stopPoint ?? movement.lastPoint;
  if (!finalPoint) {
    return null;
  }
  const movementEndMs = Math.min(
    finalPoint.timestampMs,
    walkingSinceMs ?? Infinity,
  );
  const vehicleEndMs =
    movement.vehicleStoppedAtMs ?? movement.vehicleMovedAtMs ?? movementEndMs;
  const mayHaveWalked =
    walkingSinceMs !== null ||
    endReason === 'parked' ||
    endReason === 'signal_lost';
  return mayHaveWalked && movementEndMs - vehicleEndMs <= MAX_UNLABELED_WALK_MS
    ? vehicleEndMs
    : movementEndMs;
}

/** Starts a new movement, and deletes the buffered samples that no drive took. */
export function resetMovement(detection: Detection): void {
  detection.events.push({ type: 'buffer_cleared' });
  detection.isStartSuppressed = false;
  detection.movement = createMovement(detection.inVehicleSinceMs !== null);
}

/** Ends the open drive, if there is one, and starts a new movement. */
export function endMovement(detection: Detection, endReason: EndReason): void {
  const { drive, movement } = detection;
  if (drive) {
    const endedAtMs = Math.max(
      drive.startedAtMs,
      findStopTimeMs(movement, endReason) ?? 0,
    );
    detection.events.push({ type: 'drive_ended', endedAtMs, endReason });
    detection.drive = null;
    detection.captureDeadlineMs = 0;
  }
  resetMovement(detection);
}
