import { saveRecorderCheckpoint } from '../../database/sampleRepository';
import type { DetectionState } from '../../domain/detection/detectionState';
import { reduceSamples } from '../../domain/detection/reduceSamples';
import type { SensorSample } from '../../shared/types/sensorSample';
import { loadCheckpoint } from './loadCheckpoint';
import type { Checkpoint, RecorderContext } from './recorderContext';
import { storeDetectionEvent } from './storeDetectionEvent';

/** Bounds the time for which a backlog blocks the JavaScript thread. */
const MAX_BATCH_RECORD_COUNT = 1000;

async function commitSamples(
  context: RecorderContext,
  previous: Checkpoint,
  samples: SensorSample[],
  sequence: number,
): Promise<Checkpoint> {
  const { state, events } = reduceSamples(
    previous.state,
    samples,
    context.settingsStore.getState().autoDetect,
    context.hasDetectionPermissions?.(),
  );
  await context.database.runTransaction(async transaction => {
    for (const event of events) {
      await storeDetectionEvent(context, transaction, event);
    }
    await saveRecorderCheckpoint(transaction, {
      sequence,
      detectionState: JSON.stringify(state),
    });
  });
  context.hasDriveStatusChanged ||= events.some(
    ({ type }) => type === 'drive_started' || type === 'drive_ended',
  );
  return { sequence, state };
}

async function commitJournal(
  context: RecorderContext,
  start: Checkpoint,
): Promise<Checkpoint> {
  const { driveSensor } = context;
  let checkpoint = start;
  let hasMoreRecords = true;
  while (hasMoreRecords) {
    const records = await driveSensor.readSamples(
      checkpoint.sequence,
      MAX_BATCH_RECORD_COUNT,
    );
    const lastRecord = records.at(-1);
    if (lastRecord) {
      const samples = records
        .map(record => record.sample)
        .filter(sample => sample !== null);
      checkpoint = await commitSamples(
        context,
        checkpoint,
        samples,
        lastRecord.sequence,
      );
      await driveSensor.acknowledgeSamples(lastRecord.sequence);
    }
    hasMoreRecords = records.length === MAX_BATCH_RECORD_COUNT;
  }
  return checkpoint;
}

/**
 * Processes the journal up to its end, and resolves to the detection state. After a rejection, the
 * next call resumes from the last commit.
 */
export async function processJournal(
  context: RecorderContext,
): Promise<DetectionState> {
  const start = context.cachedCheckpoint ?? (await loadCheckpoint(context));
  context.cachedCheckpoint = null;
  // The status is read first, so every record that precedes its timestamp is processed before it.
  const status = await context.driveSensor.getStatus();
  let checkpoint = await commitJournal(context, start);

  const { sequence, state } = checkpoint;
  if (
    state.drive &&
    status.mode !== 'capturing' &&
    sequence === start.sequence
  ) {
    // No capture journals heartbeats, so the open drive would never reach a timeout.
    const { timestampMs } = status;
    const sample: SensorSample = state.isCapturing
      ? { type: 'capture_stopped', timestampMs, reason: 'interrupted' }
      : { type: 'heartbeat', timestampMs };
    checkpoint = await commitSamples(context, checkpoint, [sample], sequence);
  }
  context.cachedCheckpoint = checkpoint;
  return checkpoint.state;
}
