import { updateDrive } from '../../database/driveRepository';
import { loadActiveDrive, setActiveDrive } from './activeDrive';
import type { RecorderContext } from './recorderContext';
import { runRecordingCycle, tryRunRecordingCycle } from './runRecordingCycle';

export async function isSensorCapturing({
  driveSensor,
}: RecorderContext): Promise<boolean> {
  return (await driveSensor.getStatus()).mode === 'capturing';
}

/** Restores the active drive without reading the journal, whose backlog can take minutes. */
export async function resumeRecording(context: RecorderContext): Promise<void> {
  context.cachedCheckpoint = null;
  if (await isSensorCapturing(context)) {
    await loadActiveDrive(context);
  }
}

export async function startManualDrive(
  context: RecorderContext,
): Promise<void> {
  const { driveSensor, recordingStore } = context;
  await tryRunRecordingCycle(context);
  if (recordingStore.getState().activeDrive) {
    return;
  }
  await driveSensor.startCapture();
  await tryRunRecordingCycle(context);
  if (!recordingStore.getState().activeDrive) {
    // Without an active drive, no Stop button could end the capture.
    await driveSensor.stopCapture('user');
    throw new Error('The manual drive could not be written to the database');
  }
}

export async function stopDrive(context: RecorderContext): Promise<void> {
  await context.driveSensor.stopCapture('user');
  // The stop is journaled, so the screens unlock even if the database is unwritable.
  await setActiveDrive(context, null);
  await tryRunRecordingCycle(context);
}

export async function retryFinalization(
  context: RecorderContext,
  driveId: string,
): Promise<void> {
  await updateDrive(context.database, driveId, { finalizationAttemptCount: 0 });
  context.hasDriveStatusChanged = true;
  await runRecordingCycle(context);
}
