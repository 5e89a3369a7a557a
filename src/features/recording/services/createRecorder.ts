import { Mutex } from 'async-mutex';
import { SECOND_MS } from '../../../../common/units';
import type { Recorder } from '../../../shared/types/recorder';
import type { Unsubscribe } from '../../../shared/types/subscription';
import { logError } from '../../../shared/utils/logError';
import {
  createRecordingCycle,
  loadActiveDrive,
  setActiveDrive,
} from './createRecordingCycle';
import type { RecorderDependencies } from './recorderDependencies';

/** The delay before a retry, and before reading a journal that sent no hint. */
export const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Schedules the recording cycle and serializes it with the user's commands. */
export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { driveSensor, recordingStore } = dependencies;
  const runRecordingCycle = createRecordingCycle(dependencies);
  const mutex = new Mutex();
  const cycleListeners: (() => void)[] = [];
  let unsubscribe: Unsubscribe | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isCycleQueued = false;

  function notifyCycleListeners(): void {
    cycleListeners.splice(0).forEach(listener => listener());
  }

  function restartPollTimer(): void {
    clearTimeout(pollTimer);
    const { activeDrive, hasStorageError } = recordingStore.getState();
    if (
      unsubscribe &&
      (activeDrive || hasStorageError || cycleListeners.length > 0)
    ) {
      pollTimer = setTimeout(queueCycle, POLL_INTERVAL_MS);
    }
  }

  async function runCycle(): Promise<void> {
    let hasStorageError = true;
    try {
      await runRecordingCycle();
      hasStorageError = false;
    } finally {
      if (hasStorageError !== recordingStore.getState().hasStorageError) {
        recordingStore.setState({ hasStorageError });
      }
      notifyCycleListeners();
      restartPollTimer();
    }
  }

  /** The journal keeps the samples of a failed cycle, and the poll timer retries it. */
  function tryCycle(): Promise<void> {
    return runCycle().catch(error =>
      logError('Processing sensor samples', error),
    );
  }

  function queueCycle(): void {
    if (!isCycleQueued) {
      isCycleQueued = true;
      mutex.runExclusive(() => {
        isCycleQueued = false;
        return tryCycle();
      });
    }
  }

  function handleSamplesAvailable(): void {
    if (!recordingStore.getState().hasStorageError) {
      queueCycle();
    }
  }

  async function isCapturing(): Promise<boolean> {
    return (await driveSensor.getStatus()).mode === 'capturing';
  }

  return {
    start: () =>
      mutex.runExclusive(async () => {
        unsubscribe ??= driveSensor.onSamplesAvailable(handleSamplesAvailable);
        await tryCycle();
        if (
          recordingStore.getState().hasStorageError &&
          (await isCapturing())
        ) {
          await loadActiveDrive(dependencies);
        }
      }),

    async dispose() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(pollTimer);
      await mutex.runExclusive(notifyCycleListeners);
    },

    startManualDrive: () =>
      mutex.runExclusive(async () => {
        await tryCycle();
        if (recordingStore.getState().activeDrive) {
          return;
        }
        await driveSensor.startCapture();
        await tryCycle();
        if (!recordingStore.getState().activeDrive) {
          // Without an active drive, no Stop button could end the capture.
          await driveSensor.stopCapture('user');
          throw new Error(
            'The manual drive could not be written to the database',
          );
        }
      }),

    stopDrive: () =>
      mutex.runExclusive(async () => {
        await driveSensor.stopCapture('user');
        // The stop is journaled, so the screens unlock even if the database is unwritable.
        await setActiveDrive(dependencies, null);
        await tryCycle();
      }),

    processPendingSamples: () => mutex.runExclusive(runCycle),

    async waitUntilIdle() {
      while ((await isCapturing()) && unsubscribe) {
        await new Promise<void>(resolve => {
          cycleListeners.push(resolve);
          restartPollTimer();
        });
      }
      await mutex.runExclusive(tryCycle);
    },
  };
}
