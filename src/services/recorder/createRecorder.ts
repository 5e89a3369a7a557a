import { Mutex } from 'async-mutex';
import type { Recorder } from '../../shared/types/recorder';
import { loadActiveDrive, setActiveDrive } from './activeDrive';
import { createCycleScheduler } from './createCycleScheduler';
import type { RecorderDependencies } from './recorderDependencies';

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { driveSensor, recordingStore } = dependencies;
  // Commands and cycles never overlap, so a cycle cannot stop a capture that the user just started.
  const mutex = new Mutex();
  const scheduler = createCycleScheduler(dependencies, mutex);

  async function isCapturing(): Promise<boolean> {
    return (await driveSensor.getStatus()).mode === 'capturing';
  }

  async function startRecorder(): Promise<void> {
    scheduler.start();
    await scheduler.tryRunCycle();
    if (recordingStore.getState().hasStorageError && (await isCapturing())) {
      await loadActiveDrive(dependencies);
    }
  }

  async function startManualDrive(): Promise<void> {
    await scheduler.tryRunCycle();
    if (recordingStore.getState().activeDrive) {
      return;
    }
    await driveSensor.startCapture();
    await scheduler.tryRunCycle();
    if (!recordingStore.getState().activeDrive) {
      // Without an active drive, no Stop button could end the capture.
      await driveSensor.stopCapture('user');
      throw new Error('The manual drive could not be written to the database');
    }
  }

  async function stopDrive(): Promise<void> {
    await driveSensor.stopCapture('user');
    // The stop is journaled, so the screens unlock even if the database is unwritable.
    await setActiveDrive(dependencies, null);
    await scheduler.tryRunCycle();
  }

  return {
    start: () => mutex.runExclusive(startRecorder),
    startManualDrive: () => mutex.runExclusive(startManualDrive),
    stopDrive: () => mutex.runExclusive(stopDrive),
    processPendingSamples: () => mutex.runExclusive(scheduler.runCycle),
    async waitUntilIdle() {
      while ((await isCapturing()) && scheduler.isRunning()) {
        await scheduler.waitForCycle();
      }
      await mutex.runExclusive(scheduler.tryRunCycle);
    },
    async dispose() {
      await mutex.runExclusive(scheduler.stop);
      await mutex.waitForUnlock();
    },
  };
}
