import type {
  DriveSamples,
  EndReason,
  EstimatedStart,
} from '../../shared/types/drive';
import {
  createMovement,
  type Detection,
  type Movement,
  type OpenDrive,
} from './detectionState';
import { resolveEndReason } from './interruptionRules';
import { resetRunEvidence } from './runTracker';
import { MAX_UNREPORTED_WALK_MS } from './thresholds';

type SampleSeries = {
  [Name in keyof DriveSamples]: DriveSamples[Name][number][];
};

/** Appends `sample` to the current movement's samples. After Stop, none are stored. */
export function bufferSample<Name extends keyof DriveSamples>(
  { events, isStartSuppressed }: Detection,
  seriesName: Name,
  sample: DriveSamples[Name][number],
): void {
  if (isStartSuppressed) {
    return;
  }
  let event = events[events.length - 1];
  if (event?.type !== 'samples_buffered') {
    event = {
      type: 'samples_buffered',
      samples: { trackPoints: [], motionSamples: [], activitySamples: [] },
    };
    events.push(event);
  }
  const series: SampleSeries = event.samples;
  series[seriesName].push(sample);
}

export function startDrive(
  detection: Detection,
  drive: OpenDrive,
  estimatedStart: EstimatedStart | null = null,
): void {
  detection.drive = drive;
  detection.events.push({ type: 'drive_started', drive, estimatedStart });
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
  return mayHaveWalked && movementEndMs - vehicleEndMs <= MAX_UNREPORTED_WALK_MS
    ? vehicleEndMs
    : movementEndMs;
}

/** Starts a new movement, and deletes the buffered samples that no drive took. */
export function resetMovement(detection: Detection): void {
  detection.events.push({ type: 'buffer_cleared' });
  detection.isStartSuppressed = false;
  detection.runTracker = resetRunEvidence(detection.runTracker);
  detection.movement = createMovement(detection.inVehicleSinceMs !== null);
}

/** Ends the open drive, if there is one, and starts a new movement. */
export function endMovement(detection: Detection, trigger: EndReason): void {
  const { drive, movement, timeMs } = detection;
  if (drive) {
    const endReason = resolveEndReason(detection, trigger);
    const endedAtMs = Math.max(
      drive.startedAtMs,
      findStopTimeMs(movement, endReason) ?? 0,
    );
    detection.events.push({
      type: 'drive_ended',
      endedAtMs,
      endReason,
      detectedAtMs: timeMs,
    });
    detection.drive = null;
    detection.captureDeadlineMs = 0;
  }
  resetMovement(detection);
}
