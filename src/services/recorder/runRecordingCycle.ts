import { logError } from '../../shared/utils/logError';
import { loadActiveDrive } from './activeDrive';
import { controlCapture } from './controlCapture';
import { finalizeDrives } from './finalizeDrives';
import { processJournal } from './processJournal';
import type { RecorderContext } from './recorderContext';

function setStorageError(
  { recordingStore }: RecorderContext,
  hasStorageError: boolean,
): void {
  if (hasStorageError !== recordingStore.getState().hasStorageError) {
    recordingStore.setState({ hasStorageError });
  }
}

/**
 * Brings the database, the sensor and the store up to date with the journal. Calls must not
 * overlap. After a rejection, the next call repeats the unfinished steps.
 */
export async function runRecordingCycle(
  context: RecorderContext,
): Promise<void> {
  try {
    const state = await processJournal(context);
    if (await controlCapture(context.driveSensor, state)) {
      await processJournal(context);
    }
    if (context.hasDriveStatusChanged) {
      await loadActiveDrive(context);
      await finalizeDrives(context);
      context.hasDriveStatusChanged = false;
    }
  } catch (error) {
    setStorageError(context, true);
    throw error;
  }
  setStorageError(context, false);
}

/** Logs a failure. The journal keeps the samples until a retry succeeds. */
export function tryRunRecordingCycle(context: RecorderContext): Promise<void> {
  return runRecordingCycle(context).catch(error =>
    logError('Processing sensor samples', error),
  );
}
