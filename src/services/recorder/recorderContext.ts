import type { DetectionState } from '../../domain/detection/detectionState';
import type { RecorderDependencies } from './recorderDependencies';

/** The last processed journal sequence, and the detection state after it. */
export interface Checkpoint {
  sequence: number;
  state: DetectionState;
}

/** The recorder's dependencies, and the state that it keeps in memory between cycles. */
export interface RecorderContext extends RecorderDependencies {
  /** Null before the first cycle and after a failed one. */
  cachedCheckpoint: Checkpoint | null;
  /** True from a drive's start or end until the store is updated and the drive is finalized. */
  hasDriveStatusChanged: boolean;
  /** The drives whose finalization has failed in this process. */
  readonly failedDriveIds: Set<string>;
}

export function createRecorderContext(
  dependencies: RecorderDependencies,
): RecorderContext {
  return {
    ...dependencies,
    cachedCheckpoint: null,
    hasDriveStatusChanged: true,
    failedDriveIds: new Set(),
  };
}
