/** Turns journaled samples into drives. It runs without any mounted component. */
export interface Recorder {
  /** Resumes from the stored cursor and subscribes to the sensor. */
  start(): Promise<void>;
  /** Removes subscriptions and timers, and waits for pending work. An open drive stays open. */
  dispose(): Promise<void>;
  startManualDrive(): Promise<void>;
  stopDrive(): Promise<void>;
  /** Resolves once every journaled sample is processed and every ended drive is finalized. */
  processPendingSamples(): Promise<void>;
  /** Resolves once no capture is running and `processPendingSamples` has no work left. */
  waitUntilIdle(): Promise<void>;
}
