import type { Queryable } from '../../database/createDatabase';
import { getLastRecordedPoint } from '../../database/driveQueries';
import {
  getRecorderCheckpoint,
  saveRecorderCheckpoint,
} from '../../database/sampleRepository';
import { createDetectionState } from '../../domain/detection/detectionState';
import { parseDetectionState } from '../../domain/detection/parseDetectionState';
import type { Checkpoint, RecorderContext } from './recorderContext';

async function loadCheckpoint({
  database,
}: RecorderContext): Promise<Checkpoint> {
  const { detectionState, ...cursor } = await getRecorderCheckpoint(database);
  const state =
    detectionState === null
      ? createDetectionState()
      : parseDetectionState(detectionState);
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
