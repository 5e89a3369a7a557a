import type { DetectionState } from '../../domain/detection/detectionState';
import type { RecorderDependencies } from './recorderDependencies';

export interface JournalCursor {
  /** Null until this release has processed a record. */
  journalId: string | null;
  /** The last processed record. */
  sequence: number;
}

export interface Checkpoint extends JournalCursor {
  state: DetectionState;
}

/** The recorder's dependencies, and the state that it keeps in memory between cycles. */
export interface RecorderContext extends RecorderDependencies {
  /** Null before the first cycle and after a failed commit. */
  cachedCheckpoint: Checkpoint | null;
  /** True from a drive's start or end until the store is updated and the drive is finalized. */
  hasDriveStatusChanged: boolean;
}

export function createRecorderContext(
  dependencies: RecorderDependencies,
): RecorderContext {
  return {
    ...dependencies,
    cachedCheckpoint: null,
    hasDriveStatusChanged: true,
  };
}
