import {
  getRecorderCheckpoint,
  saveRecorderCheckpoint,
} from '../../database/sampleRepository';
import {
  createDetectionState,
  type DetectionState,
} from '../../domain/detection/detectionState';
import { reduceSamples } from '../../domain/detection/reduceSamples';
import type { SensorSample } from '../../shared/types/sensorSample';
import type { RecorderDependencies } from './recorderDependencies';
import { storeDetectionEvent } from './storeDetectionEvent';

/** Bounds the time for which a backlog blocks the JavaScript thread. */
const MAX_BATCH_RECORD_COUNT = 1000;

interface Checkpoint {
  sequence: number;
  state: DetectionState;
}

/**
 * Returns a function that processes the journal up to its end and resolves to the detection state.
 * Calls must not overlap. After a rejection, the next call resumes from the last commit.
 */
export function createJournalProcessor(
  dependencies: RecorderDependencies,
  onDriveStatusChanged: () => void,
): () => Promise<DetectionState> {
  const { database, driveSensor, settingsStore } = dependencies;
  let cachedCheckpoint: Checkpoint | null = null;

  async function loadCheckpoint(): Promise<Checkpoint> {
    const { sequence, detectionState } = await getRecorderCheckpoint(database);
    // The last commit may not have been acknowledged.
    await driveSensor.acknowledgeSamples(sequence);
    return {
      sequence,
      state:
        detectionState === null
          ? createDetectionState()
          : JSON.parse(detectionState),
    };
  }

  async function commitSamples(
    previous: Checkpoint,
    samples: SensorSample[],
    sequence: number,
  ): Promise<Checkpoint> {
    const { state, events } = reduceSamples(
      previous.state,
      samples,
      settingsStore.getState().autoDetect,
    );
    await database.runTransaction(async transaction => {
      for (const event of events) {
        await storeDetectionEvent(dependencies, transaction, event);
      }
      await saveRecorderCheckpoint(transaction, {
        sequence,
        detectionState: JSON.stringify(state),
      });
    });
    if (
      events.some(
        ({ type }) => type === 'drive_started' || type === 'drive_ended',
      )
    ) {
      onDriveStatusChanged();
    }
    return { sequence, state };
  }

  async function commitJournal(start: Checkpoint): Promise<Checkpoint> {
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

  return async function processJournal() {
    let checkpoint = cachedCheckpoint ?? (await loadCheckpoint());
    cachedCheckpoint = null;
    // The status is read first, so every record that precedes its timestamp is processed before it.
    const status = await driveSensor.getStatus();
    const startSequence = checkpoint.sequence;
    checkpoint = await commitJournal(checkpoint);

    const { sequence, state } = checkpoint;
    if (
      state.drive &&
      status.mode !== 'capturing' &&
      sequence === startSequence
    ) {
      // No capture journals heartbeats, so the open drive would never reach a timeout.
      const { timestampMs } = status;
      const sample: SensorSample = state.isCapturing
        ? { type: 'capture_stopped', timestampMs, reason: 'interrupted' }
        : { type: 'heartbeat', timestampMs };
      checkpoint = await commitSamples(checkpoint, [sample], sequence);
    }
    cachedCheckpoint = checkpoint;
    return checkpoint.state;
  };
}
