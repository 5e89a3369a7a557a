import { isDiskError, unwrapQueryError } from '../../database/databaseErrors';
import { listDrivesByStatus } from '../../database/driveQueries';
import { updateDrive } from '../../database/driveRepository';
import {
  FAILED_ATTEMPT_COUNT,
  hasFinalizationFailed,
  MAX_ATTEMPT_COUNT,
  MOTION_ATTEMPT_COUNT,
} from '../../domain/drives/finalizationAttempts';
import type { Drive } from '../../shared/types/drive';
import { logError } from '../../shared/utils/logError';
import { finalizeDrive } from './finalizeDrive';
import type { RecorderDependencies } from './recorderDependencies';

/** Each attempt is stored before it runs, so one that kills the process counts too. */
async function runRemainingAttempts(
  dependencies: RecorderDependencies,
  drive: Drive,
): Promise<void> {
  const saveAttemptCount = (finalizationAttemptCount: number) =>
    updateDrive(dependencies.database, drive.id, { finalizationAttemptCount });

  let attemptCount = drive.finalizationAttemptCount;
  while (attemptCount < MAX_ATTEMPT_COUNT) {
    attemptCount++;
    await saveAttemptCount(attemptCount);
    try {
      return await finalizeDrive(dependencies, drive, {
        includeMotion: attemptCount <= MOTION_ATTEMPT_COUNT,
      });
    } catch (error) {
      if (isDiskError(error)) {
        await saveAttemptCount(attemptCount - 1);
        throw error;
      }
      logError(
        `Attempt ${attemptCount} to finalize drive ${drive.id}`,
        unwrapQueryError(error),
      );
    }
  }
  await saveAttemptCount(FAILED_ATTEMPT_COUNT);
  dependencies.onDrivesChanged();
}

/**
 * Finalizes the ended drives oldest first, so that the first drive through a cell gets it as new.
 * Rejects on a disk error, which uses no attempt.
 */
export async function finalizeDrives(
  dependencies: RecorderDependencies,
): Promise<void> {
  const endedDrives = await listDrivesByStatus(
    dependencies.database,
    'finalizing',
  );
  const drives = endedDrives.filter(drive => !hasFinalizationFailed(drive));
  if (drives.length > 0) {
    dependencies.onDrivesChanged();
  }
  for (const drive of drives) {
    await runRemainingAttempts(dependencies, drive);
  }
}
