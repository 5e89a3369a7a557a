import type { Coordinate } from '../../../common/geo';

/** Turns journaled samples into drives. It runs without any mounted component. */
export interface Recorder {
  /** Restores the active drive. It resolves before the journal is processed or a drive finalized. */
  start(): Promise<void>;
  /** Removes subscriptions and timers, and waits for pending work. An open drive stays open. */
  dispose(): Promise<void>;
  startManualDrive(): Promise<void>;
  stopDrive(): Promise<void>;
  /** Gives a drive whose finalization has failed a new set of attempts. */
  retryFinalization(driveId: string): Promise<void>;
  /** The last known position is where an estimated start begins. Each accepted fix updates it. */
  hasLastPosition(): Promise<boolean>;
  /** Does nothing if there is a last known position. */
  setInitialPosition(coordinate: Coordinate): Promise<void>;
  clearLastPosition(): Promise<void>;
  /** Resolves once every journaled sample is processed and every ended drive is finalized. */
  processPendingSamples(): Promise<void>;
  /** Resolves once no capture is running and `processPendingSamples` has no work left. */
  waitUntilIdle(): Promise<void>;
}
