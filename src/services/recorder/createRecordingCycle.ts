import {
  isCaptureNeeded,
  type DetectionState,
} from '../../domain/detection/detectionState';
import type { DriveSensor } from '../../shared/types/driveSensor';
import { loadActiveDrive } from './activeDrive';
import { createJournalProcessor } from './createJournalProcessor';
import { finalizeDrives } from './finalizeDrives';
import type { RecorderDependencies } from './recorderDependencies';

/** Returns true if it stopped the capture. */
async function updateCapture(
  driveSensor: DriveSensor,
  state: DetectionState,
): Promise<boolean> {
  if (state.isCapturing && state.drive) {
    await driveSensor.extendCapture();
  }
  const shouldStop = state.isCapturing && !isCaptureNeeded(state);
  if (shouldStop) {
    await driveSensor.stopCapture('recorder');
  }
  return shouldStop;
}

/**
 * Returns a function that brings the database, the sensor and the store up to date with the
 * journal. Calls must not overlap. After a rejection, the next call repeats the unfinished steps.
 */
export function createRecordingCycle(
  dependencies: RecorderDependencies,
): () => Promise<void> {
  const failedDriveIds = new Set<string>();
  let hasDriveStatusChanged = true;
  const processJournal = createJournalProcessor(dependencies, () => {
    hasDriveStatusChanged = true;
  });

  return async function runRecordingCycle() {
    if (await updateCapture(dependencies.driveSensor, await processJournal())) {
      await processJournal();
    }
    if (hasDriveStatusChanged) {
      await loadActiveDrive(dependencies);
      await finalizeDrives(dependencies, failedDriveIds);
      hasDriveStatusChanged = false;
    }
  };
}
