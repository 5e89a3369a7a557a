import type { Queryable } from '../../database/createDatabase';
import {
  getLastRecordedPoint,
  listDrivesByStatus,
} from '../../database/driveQueries';
import {
  getBufferedSamples,
  getRecorderCheckpoint,
  saveRecorderCheckpoint,
} from '../../database/sampleRepository';
import type {
  DetectionState,
  OpenDrive,
} from '../../domain/detection/detectionState';
import { parseDetectionState } from '../../domain/detection/parseDetectionState';
import { restoreDetectionState } from '../../domain/detection/restoreDetectionState';
import { logError } from '../../shared/utils/logError';
import type { Checkpoint, RecorderContext } from './recorderContext';

/** Returns null, and logs why, if `json` is invalid or contradicts `openDrive`. */
function validateState(
  json: string,
  openDrive: OpenDrive | null,
): DetectionState | null {
  try {
    const state = parseDetectionState(json);
    if (state.drive?.startedAtMs !== openDrive?.startedAtMs) {
      throw new Error(
        `drive.startedAtMs is ${state.drive?.startedAtMs}; the recording drive has ${openDrive?.startedAtMs}`,
      );
    }
    return state;
  } catch (error) {
    logError('Reading the detection state', error);
    return null;
  }
}

async function loadCheckpoint({
  database,
  driveSensor,
}: RecorderContext): Promise<Checkpoint> {
  const { detectionState, ...cursor } = await getRecorderCheckpoint(database);
  const [drive] = await listDrivesByStatus(database, 'recording');
  const openDrive = drive
    ? { startMode: drive.startMode, startedAtMs: drive.startedAtMs }
    : null;
  const storedState =
    detectionState === null ? null : validateState(detectionState, openDrive);
  const state =
    storedState ??
    restoreDetectionState(
      openDrive,
      await getBufferedSamples(database),
      await driveSensor.getStatus(),
    );
  // Release 1.0.1 stored neither a journal ID nor a position.
  if (cursor.journalId === null) {
    state.lastPosition ??= await getLastRecordedPoint(database);
  }
  return { ...cursor, state };
}

export async function getCheckpoint(
  context: RecorderContext,
): Promise<Checkpoint> {
  context.cachedCheckpoint ??= await loadCheckpoint(context);
  return context.cachedCheckpoint;
}

/** Stores `checkpoint` in one transaction with the changes that `storeChanges` makes. */
export async function commitCheckpoint(
  context: RecorderContext,
  checkpoint: Checkpoint,
  storeChanges?: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  const { state, ...cursor } = checkpoint;
  context.cachedCheckpoint = null;
  await context.database.runTransaction(async transaction => {
    await storeChanges?.(transaction);
    await saveRecorderCheckpoint(transaction, {
      ...cursor,
      detectionState: JSON.stringify(state),
    });
  });
  context.cachedCheckpoint = checkpoint;
}
