import type { DriveSamples } from '../../../../database/sampleRepository';
import type { EndReason } from '../../../../shared/types/drive';
import {
  createMovement,
  type Detection,
  type Movement,
  type OpenDrive,
} from './detectionState';

/** Returns the arrays to which samples of the current movement are appended. */
export function getSampleBuffer({ events }: Detection): DriveSamples {
  const lastEvent = events[events.length - 1];
  if (lastEvent?.type === 'samples_buffered') {
    return lastEvent.samples;
  }
  const samples = { trackPoints: [], motionSamples: [], activitySamples: [] };
  events.push({ type: 'samples_buffered', samples });
  return samples;
}

export function startDrive(detection: Detection, drive: OpenDrive): void {
  detection.drive = drive;
  detection.events.push({ type: 'drive_started', drive });
}

/** Returns when the car stopped, which excludes the waiting and walking that ended the drive. */
function findEndTimeMs(
  movement: Movement,
  drive: OpenDrive,
  endReason: EndReason,
): number {
  const mayHaveWalked =
    drive.startMode === 'auto' ||
    endReason === 'parked' ||
    movement.walkingSinceMs !== null;
  const endedAtMs =
    mayHaveWalked && movement.vehicleMovedAtMs !== null
      ? (movement.vehicleStoppedAtMs ?? movement.vehicleMovedAtMs)
      : (movement.stopPoint ?? movement.lastPoint)?.timestampMs;
  return Math.max(drive.startedAtMs, endedAtMs ?? 0);
}

/** Ends the open drive with `endReason`, or else discards the buffered samples. */
export function endMovement(detection: Detection, endReason: EndReason): void {
  const { drive, movement } = detection;
  if (drive) {
    const endedAtMs = findEndTimeMs(movement, drive, endReason);
    detection.events.push({ type: 'drive_ended', endedAtMs, endReason });
    detection.captureDeadlineMs = 0;
  } else {
    detection.events.push({ type: 'buffer_cleared' });
  }
  detection.drive = null;
  detection.isStartSuppressed = false;
  detection.movement = createMovement(detection.isInVehicle);
}
