import { sql } from 'drizzle-orm';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import { recorderCheckpoint, sampleChunks } from '../../../src/database/schema';
import { buildLateDrive, startParkedRecorder } from '../../support/lateTrigger';
import {
  buildSamples,
  holdSpeed,
  splitSamples,
} from '../../support/recordingScenarios';
import {
  processSamples,
  restartRecorder,
  startTestRecorder,
  type RecorderHarness,
} from '../../support/startTestRecorder';

/** 5 km in 300 s. */
const SAMPLES = buildSamples([holdSpeed(60, 300), holdSpeed(0, 190)]);
const WHOLE_DRIVE = {
  distanceM: expect.closeTo(5000, -1),
  durationS: 300,
  endReason: 'parked',
};

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

function listDoneDrives({ database }: RecorderHarness) {
  return listDrivesByStatus(database, 'done');
}

async function restartWithCheckpoint(
  harness: RecorderHarness,
  changes: Partial<typeof recorderCheckpoint.$inferInsert>,
): Promise<void> {
  await harness.recorder.dispose();
  await harness.database.update(recorderCheckpoint).set(changes);
  await restartRecorder(harness);
}

describe('an invalid detection state', () => {
  it.each([
    { detectionState: '{"timeMs":', elapsedS: 20 },
    { detectionState: '{"timeMs":', elapsedS: 150 },
    { detectionState: '{"movement":7}', elapsedS: 150 },
    { detectionState: '{}', elapsedS: 150 },
    { detectionState: null, elapsedS: 400 },
  ])(
    'loses no part of a drive if it is $detectionState at $elapsedS s',
    async ({ detectionState, elapsedS }) => {
      const [earlySamples, lateSamples] = splitSamples(SAMPLES, elapsedS);
      const harness = await startTestRecorder();
      await processSamples(harness, earlySamples);

      await restartWithCheckpoint(harness, { detectionState });
      await processSamples(harness, lateSamples);

      expect(await listDoneDrives(harness)).toMatchObject([WHOLE_DRIVE]);
    },
  );

  it('ends the open drive at its last point if no capture is running', async () => {
    const harness = await startTestRecorder();
    await processSamples(harness, splitSamples(SAMPLES, 151)[0]);
    await harness.recorder.dispose();
    harness.driveSensor.state.isCapturing = false;

    await restartWithCheckpoint(harness, { detectionState: '[' });

    expect(await listDoneDrives(harness)).toMatchObject([
      { durationS: 150, endReason: 'process_death' },
    ]);
  });
});

describe('a recreated journal', () => {
  it('is read from its start', async () => {
    const harness = await startParkedRecorder();

    harness.driveSensor.recreateJournal();
    await processSamples(harness, buildLateDrive().samples);

    expect(await listDoneDrives(harness)).toHaveLength(2);
  });

  it('is read from its start if the checkpoint has no journalId', async () => {
    const harness = await startParkedRecorder();
    harness.driveSensor.recreateJournal();
    await restartWithCheckpoint(harness, { journalId: null });

    await processSamples(harness, buildLateDrive().samples);

    expect(await listDoneDrives(harness)).toHaveLength(2);
  });

  it('continues the open drive', async () => {
    const [earlySamples, lateSamples] = splitSamples(SAMPLES, 150);
    const harness = await startTestRecorder();
    await processSamples(harness, earlySamples);

    harness.driveSensor.recreateJournal();
    await processSamples(harness, lateSamples);

    expect(await listDoneDrives(harness)).toMatchObject([WHOLE_DRIVE]);
  });
});

it('does not repeat unacknowledged records if the checkpoint has no journalId', async () => {
  const harness = await startTestRecorder();
  jest.spyOn(harness.driveSensor, 'acknowledgeSamples').mockResolvedValue();
  await processSamples(harness, SAMPLES);

  await restartWithCheckpoint(harness, { journalId: null });

  expect(await listDoneDrives(harness)).toHaveLength(1);
});

it.each([
  { trackPoints: '[[1' },
  { trackPoints: '[]' },
  { motionSamples: '' },
  { activitySamples: sql`'[{'` },
  { activitySamples: sql`'null'` },
])('skips damaged sample chunk %#', async changes => {
  const [earlySamples, lateSamples] = splitSamples(SAMPLES, 150);
  const harness = await startTestRecorder();
  await processSamples(harness, earlySamples);
  await processSamples(harness, lateSamples.slice(0, 5));

  await harness.database
    .update(sampleChunks)
    .set(changes)
    .where(sql`id = (SELECT max(id) FROM sample_chunks)`);
  await processSamples(harness, lateSamples.slice(5));

  expect(await listDoneDrives(harness)).toMatchObject([WHOLE_DRIVE]);
  expect(console.error).toHaveBeenCalledWith(
    expect.stringContaining('Decoding sample chunk'),
    expect.anything(),
  );
});
