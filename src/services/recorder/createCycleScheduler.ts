import type { Mutex } from 'async-mutex';
import { SECOND_MS } from '../../../common/units';
import type { Unsubscribe } from '../../shared/types/subscription';
import { logError } from '../../shared/utils/logError';
import { createRecordingCycle } from './createRecordingCycle';
import type { RecorderDependencies } from './recorderDependencies';

/** The delay before a retry, and before reading a journal that sent no hint. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

interface CycleScheduler {
  start(): void;
  stop(): void;
  isRunning(): boolean;
  /** The caller must hold the mutex. */
  runCycle(): Promise<void>;
  /** Like `runCycle`, but logs a failure. The journal keeps the samples until a retry succeeds. */
  tryRunCycle(): Promise<void>;
  /** Resolves after the next cycle, or when the scheduler stops. */
  waitForCycle(): Promise<void>;
}

/** Runs the recording cycle on each sensor hint, and on a timer while it has unfinished work. */
export function createCycleScheduler(
  dependencies: RecorderDependencies,
  mutex: Mutex,
): CycleScheduler {
  const { driveSensor, recordingStore } = dependencies;
  const runRecordingCycle = createRecordingCycle(dependencies);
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

  function tryRunCycle(): Promise<void> {
    return runCycle().catch(error =>
      logError('Processing sensor samples', error),
    );
  }

  function queueCycle(): void {
    if (!isCycleQueued) {
      isCycleQueued = true;
      mutex.runExclusive(() => {
        isCycleQueued = false;
        return tryRunCycle();
      });
    }
  }

  return {
    start() {
      unsubscribe ??= driveSensor.onSamplesAvailable(() => {
        // After a failure, only the timer retries.
        if (!recordingStore.getState().hasStorageError) {
          queueCycle();
        }
      });
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(pollTimer);
      notifyCycleListeners();
    },
    isRunning: () => unsubscribe !== null,
    runCycle,
    tryRunCycle,
    waitForCycle: () =>
      new Promise(resolve => {
        cycleListeners.push(resolve);
        restartPollTimer();
      }),
  };
}
