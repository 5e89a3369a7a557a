import type { Drive } from '../../shared/types/drive';

/** The system may end the process during one attempt for an unrelated reason, so two use motion. */
export const MOTION_ATTEMPT_COUNT = 2;
export const MAX_ATTEMPT_COUNT = 4;
/** The `finalizationAttemptCount` of a drive once its last attempt has failed. */
export const FAILED_ATTEMPT_COUNT = MAX_ATTEMPT_COUNT + 1;

export function hasFinalizationFailed(drive: Drive): boolean {
  return (
    drive.status === 'finalizing' &&
    drive.finalizationAttemptCount >= FAILED_ATTEMPT_COUNT
  );
}
