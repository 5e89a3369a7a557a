import { getRecorderCheckpoint } from '../../database/sampleRepository';
import { createDetectionState } from '../../domain/detection/detectionState';
import { parseDetectionState } from '../../domain/detection/parseDetectionState';
import type { Checkpoint } from './recorderContext';
import type { RecorderDependencies } from './recorderDependencies';

export async function loadCheckpoint({
  database,
  driveSensor,
}: RecorderDependencies): Promise<Checkpoint> {
  const { sequence, detectionState } = await getRecorderCheckpoint(database);
  // The last commit may not have been acknowledged.
  await driveSensor.acknowledgeSamples(sequence);
  return {
    sequence,
    state:
      detectionState === null
        ? createDetectionState()
        : parseDetectionState(detectionState),
  };
}
