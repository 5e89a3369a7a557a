import { SECOND_MS } from '../../../common/units';
import type { Queryable } from '../../database/createDatabase';
import { completeDrive } from '../../database/driveCompletion';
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
import type { Drive, DriveResult } from '../../shared/types/drive';
import type { RecorderDependencies } from './recorderDependencies';
import {
  notifyDriveSummary,
  notifyInterruption,
} from './recordingNotifications';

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

interface FinalizationOptions {
  includeMotion: boolean;
}

async function analyzeStoredSamples(
  database: Queryable,
  drive: Drive,
  { includeMotion }: FinalizationOptions,
): Promise<DriveResult> {
  const samples = trimSamples(await getDriveSamples(database, drive.id), drive);
  const motionAnalyzer = new MotionAnalyzer(samples.trackPoints);
  if (includeMotion) {
    await readMotionSamples(database, drive.id, page =>
      motionAnalyzer.addSamples(page),
    );
  }
  const motion = motionAnalyzer.finishAnalysis();
  const result = await computeDriveResult(
    { ...samples, motion },
    drive.startMode,
    {
      parkingPosition: await getParkingPosition(database, drive.startedAtMs),
      estimatedStart: drive.estimatedStart,
    },
  );
  return addEstimatedStart(result, drive);
}

/** Completes or discards `drive`, and shows at most one notification about it. */
export async function finalizeDrive(
  dependencies: RecorderDependencies,
  drive: Drive,
  options: FinalizationOptions,
): Promise<void> {
  const { database, notifications, recordingStore, onDrivesChanged } =
    dependencies;
  const result = await analyzeStoredSamples(database, drive, options);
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
      discardReason ? undefined : drive.id,
    );
  } else if (!discardReason) {
    await notifyDriveSummary(dependencies, drive.id);
  }
}
