import { SECOND_MS } from '../../../common/units';
import { completeDrive } from '../../database/driveCompletion';
import { listDrivesByStatus } from '../../database/driveQueries';
import { discardDrive } from '../../database/driveRepository';
import { getParkingPosition } from '../../database/getParkingPosition';
import {
  getDriveSamples,
  readMotionSamples,
  type TrackSamples,
} from '../../database/sampleRepository';
import { findDiscardReason } from '../../domain/detection/discardRules';
import { removeFalseRuns } from '../../domain/detection/removeFalseRuns';
import { addEstimatedStart } from '../../domain/drives/addEstimatedStart';
import { isInterruption } from '../../domain/drives/driveEnd';
import { computeDriveResult } from '../../domain/statistics/computeDriveResult';
import { MotionAnalyzer } from '../../domain/statistics/motion/MotionAnalyzer';
import type { Drive } from '../../shared/types/drive';
import type { RecorderDependencies } from './recorderDependencies';
import { notifyInterruption } from './recordingNotifications';

/** The buffer also holds false fixes, and the walking and waiting before and after the drive. */
function trimSamples(samples: TrackSamples, drive: Drive): TrackSamples {
  const trackStartMs =
    drive.startedAtMs + (drive.estimatedStart?.durationS ?? 0) * SECOND_MS;
  const isInDrive = ({ timestampMs }: { timestampMs: number }) =>
    timestampMs >= trackStartMs && timestampMs <= drive.endedAtMs;
  return {
    trackPoints: removeFalseRuns(samples.trackPoints.filter(isInDrive)),
    activitySamples: samples.activitySamples.filter(isInDrive),
  };
}

async function finalizeDrive(
  {
    database,
    notifications,
    recordingStore,
    onDrivesChanged,
  }: RecorderDependencies,
  drive: Drive,
): Promise<void> {
  const samples = trimSamples(await getDriveSamples(database, drive.id), drive);
  const motionAnalyzer = new MotionAnalyzer(samples.trackPoints);
  await readMotionSamples(database, drive.id, page =>
    motionAnalyzer.addSamples(page),
  );
  const motion = motionAnalyzer.finishAnalysis();
  const result = await addEstimatedStart(
    await computeDriveResult({ ...samples, motion }, drive.startMode, {
      parkingPosition: await getParkingPosition(database, drive.startedAtMs),
      estimatedStart: drive.estimatedStart,
    }),
    drive,
  );
  const discardReason = findDiscardReason(result.summary);
  if (discardReason) {
    await discardDrive(database, drive.id);
  } else {
    await completeDrive(database, drive.id, result);
  }
  const interruptionReason = isInterruption(drive.endReason)
    ? drive.endReason
    : null;
  if (discardReason && (interruptionReason || drive.startMode === 'manual')) {
    recordingStore.setState({
      discardReason: interruptionReason ?? discardReason,
    });
  }
  onDrivesChanged();
  if (interruptionReason) {
    await notifyInterruption(
      notifications,
      interruptionReason,
      discardReason ? 'discarded' : 'done',
    );
  }
}

/**
 * Finalizes the ended drives oldest first, so that the first drive through a cell gets it as new.
 * A failure adds the drive to `failedDriveIds`. Only its first failure blocks the later drives.
 */
export async function finalizeDrives(
  dependencies: RecorderDependencies,
  failedDriveIds: Set<string>,
): Promise<void> {
  const drives = await listDrivesByStatus(dependencies.database, 'finalizing');
  if (drives.length > 0) {
    dependencies.onDrivesChanged();
  }
  const repeatedErrors: unknown[] = [];
  for (const drive of drives) {
    try {
      await finalizeDrive(dependencies, drive);
    } catch (error) {
      if (!failedDriveIds.has(drive.id)) {
        failedDriveIds.add(drive.id);
        throw error;
      }
      repeatedErrors.push(error);
    }
  }
  if (repeatedErrors.length > 0) {
    throw repeatedErrors[0];
  }
}
