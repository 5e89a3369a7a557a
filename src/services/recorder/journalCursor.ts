import type { DriveSensor } from '../../shared/types/driveSensor';
import type { Checkpoint, JournalCursor } from './recorderContext';

/** Spans a heartbeat at the highest sample rate. */
const PROBE_RECORD_COUNT = 200;

/** Returns true if a record at or before the cursor is newer than all that were processed. */
async function isCursorAhead(
  driveSensor: DriveSensor,
  { sequence, state }: Checkpoint,
): Promise<boolean> {
  const records = await driveSensor.readSamples(0, PROBE_RECORD_COUNT);
  return records
    .filter(record => record.sequence <= sequence)
    .some(
      ({ sample }) =>
        (sample?.type === 'capture_started' || sample?.type === 'heartbeat') &&
        sample.timestampMs > state.timeMs,
    );
}

/** Returns the cursor of `checkpoint` in the journal `journalId`, or its start if it was recreated. */
export async function resolveCursor(
  driveSensor: DriveSensor,
  checkpoint: Checkpoint,
  journalId: string,
): Promise<JournalCursor> {
  const isRecreated =
    checkpoint.journalId === null
      ? await isCursorAhead(driveSensor, checkpoint)
      : checkpoint.journalId !== journalId;
  return isRecreated
    ? { journalId, sequence: 0 }
    : { journalId: checkpoint.journalId, sequence: checkpoint.sequence };
}
