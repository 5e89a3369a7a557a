import type { DetectionState } from '../../domain/detection/detectionState';
import { reduceSamples } from '../../domain/detection/reduceSamples';
import type { SensorSample } from '../../shared/types/sensorSample';
import { commitCheckpoint, getCheckpoint } from './checkpoint';
import { resolveCursor } from './journalCursor';
import type { JournalCursor, RecorderContext } from './recorderContext';
import { storeDetectionEvent } from './storeDetectionEvent';

/** Bounds the time for which a backlog blocks the JavaScript thread. */
const MAX_BATCH_RECORD_COUNT = 1000;

async function commitSamples(
  context: RecorderContext,
  samples: SensorSample[],
  cursor: JournalCursor,
): Promise<DetectionState> {
  const { state, events } = reduceSamples(
    (await getCheckpoint(context)).state,
    samples,
    context.settingsStore.getState().autoDetect,
    context.hasDetectionPermissions(),
  );
  await commitCheckpoint(context, { ...cursor, state }, async transaction => {
    for (const event of events) {
      await storeDetectionEvent(context, transaction, event);
    }
  });
  context.hasDriveStatusChanged ||= events.some(
    ({ type }) => type === 'drive_started' || type === 'drive_ended',
  );
  return state;
}

/** Commits and acknowledges the records after `afterSequence`. Returns the last sequence. */
async function commitJournal(
  context: RecorderContext,
  journalId: string,
  afterSequence: number,
): Promise<number> {
  const { driveSensor } = context;
  let sequence = afterSequence;
  let hasMoreRecords = true;
  while (hasMoreRecords) {
    const records = await driveSensor.readSamples(
      sequence,
      MAX_BATCH_RECORD_COUNT,
    );
    const lastRecord = records.at(-1);
    if (lastRecord) {
      sequence = lastRecord.sequence;
      const samples = records
        .map(record => record.sample)
        .filter(sample => sample !== null);
      await commitSamples(context, samples, { journalId, sequence });
      await driveSensor.acknowledgeSamples(sequence);
    }
    hasMoreRecords = records.length === MAX_BATCH_RECORD_COUNT;
  }
  return sequence;
}

/**
 * Processes the journal up to its end, and resolves to the detection state. After a rejection, the
 * next call resumes from the last commit.
 */
export async function processJournal(
  context: RecorderContext,
): Promise<DetectionState> {
  const { driveSensor } = context;
  // The status is read first, so every record that precedes its timestamp is processed before it.
  const { journalId, mode, timestampMs } = await driveSensor.getStatus();
  const cursor = await resolveCursor(
    driveSensor,
    await getCheckpoint(context),
    journalId,
  );
  const lastSequence = await commitJournal(context, journalId, cursor.sequence);

  const { state } = await getCheckpoint(context);
  if (state.drive && mode !== 'capturing' && lastSequence === cursor.sequence) {
    // No capture journals heartbeats, so the open drive would never reach a timeout.
    const sample: SensorSample = state.isCapturing
      ? { type: 'capture_stopped', timestampMs, reason: 'interrupted' }
      : { type: 'heartbeat', timestampMs };
    return commitSamples(context, [sample], cursor);
  }
  return state;
}
