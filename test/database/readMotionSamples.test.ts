import {
  appendToSampleBuffer,
  assignSampleBuffer,
  readMotionSamples,
} from '../../src/database/sampleRepository';
import type { MotionSample } from '../../src/shared/types/sensorSample';
import { createTestDatabase } from '../support/createTestDatabase';

const SAMPLES = Array.from({ length: 25 }, (_, index): MotionSample => ({
  type: 'motion',
  timestampMs: 100 * index,
  accelerationMps2: [index, 0, 0],
  gravityMps2: [0, 0, 9.81],
  rotationRateRadS: [0, 0, 0],
}));

/** Stores SAMPLES for three drives, one sample a chunk, and reads those of the second drive. */
async function readPages(): Promise<MotionSample[][]> {
  const database = await createTestDatabase();
  for (const driveId of ['first', 'second', 'third']) {
    for (const sample of SAMPLES) {
      await appendToSampleBuffer(database, {
        trackPoints: [],
        motionSamples: [sample],
        activitySamples: [],
      });
    }
    await assignSampleBuffer(database, driveId);
  }
  const pages: MotionSample[][] = [];
  await readMotionSamples(database, 'second', page => pages.push(page));
  return pages;
}

describe('readMotionSamples', () => {
  it('reads each sample of the drive once, in order', async () => {
    expect((await readPages()).flat()).toEqual(SAMPLES);
  });

  it('decodes at most 10 chunks at a time', async () => {
    expect((await readPages()).map(page => page.length)).toEqual([10, 10, 5]);
  });
});
