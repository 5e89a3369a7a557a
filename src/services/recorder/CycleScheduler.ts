import { Mutex } from 'async-mutex';
import { SECOND_MS } from '../../../common/units';
import type { Unsubscribe } from '../../shared/types/subscription';
import type { RecorderContext } from './recorderContext';
import { tryRunRecordingCycle } from './runRecordingCycle';

/** The delay before a retry, and before reading a journal that sent no hint. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Runs the recording cycle on each sensor hint, and on a timer while it has unfinished work. */
export class CycleScheduler {
  private readonly mutex = new Mutex();
  private readonly taskListeners: (() => void)[] = [];
  private unsubscribe: Unsubscribe | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private isCycleQueued = false;

  constructor(private readonly context: RecorderContext) {}

  get isRunning(): boolean {
    return this.unsubscribe !== null;
  }

  start(): void {
    const { driveSensor, recordingStore } = this.context;
    this.unsubscribe ??= driveSensor.onSamplesAvailable(() => {
      // After a failure, only the timer retries.
      if (!recordingStore.getState().hasStorageError) {
        this.queueCycle();
      }
    });
    this.queueCycle();
  }

  /** Resolves once the queued tasks have finished. */
  async stop(): Promise<void> {
    await this.runTask(async () => {
      this.unsubscribe?.();
      this.unsubscribe = null;
    });
    await this.mutex.waitForUnlock();
  }

  /** Tasks never overlap, so a cycle cannot stop a capture that the user just started. */
  runTask<Result>(
    task: (context: RecorderContext) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        return await task(this.context);
      } finally {
        this.taskListeners.splice(0).forEach(listener => listener());
        this.restartPollTimer();
      }
    });
  }

  /** Resolves after the next task, which the timer runs if no hint arrives. */
  waitForTask(): Promise<void> {
    return new Promise(resolve => {
      this.taskListeners.push(resolve);
      this.restartPollTimer();
    });
  }

  private queueCycle(): void {
    if (!this.isCycleQueued) {
      this.isCycleQueued = true;
      this.runTask(context => {
        this.isCycleQueued = false;
        return tryRunRecordingCycle(context);
      });
    }
  }

  private restartPollTimer(): void {
    clearTimeout(this.pollTimer);
    const { activeDrive, hasStorageError } =
      this.context.recordingStore.getState();
    if (
      this.isRunning &&
      (activeDrive || hasStorageError || this.taskListeners.length > 0)
    ) {
      this.pollTimer = setTimeout(() => this.queueCycle(), POLL_INTERVAL_MS);
    }
  }
}
