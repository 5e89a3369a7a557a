import { createDatabase } from '../../../src/database/createDatabase';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import {
  hasFinalizationFailed,
  MAX_ATTEMPT_COUNT,
} from '../../../src/domain/drives/finalizationAttempts';
import { createRecorder } from '../../../src/services/recorder/createRecorder';
import { failDriveCompletion } from '../../support/failStatement';
import { splitSamples } from '../../support/recordingScenarios';
import {
  processSamples,
  restartRecorder,
  startTestRecorder,
  type RecorderHarness,
} from '../../support/startTestRecorder';
import { SAMPLES } from '../../support/twoDriveRecording';

/** The first drive has motion samples that show one lane change. */
const [FIRST_DRIVE_SAMPLES, SECOND_DRIVE_SAMPLES] = splitSamples(SAMPLES, 320);

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

/** Runs a recorder that never continues after the `finalizing` drive's first read of its samples. */
function crashDuringFinalization(harness: RecorderHarness): Promise<void> {
  const { executor } = harness.database;
  return new Promise(resolve => {
    const database = createDatabase({
      archiveDatabase: () => executor.archiveDatabase(),
      executeSql(sql, parameters) {
        if (/^select .*"sample_chunks"."drive_id" = /.test(sql)) {
          resolve();
          return new Promise(() => {});
        }
        return executor.executeSql(sql, parameters);
      },
    });
    createRecorder({ ...harness, database }).processPendingSamples();
  });
}

async function recordWithCrashes(crashCount: number) {
  const harness = await startTestRecorder();
  await harness.recorder.dispose();
  harness.driveSensor.emitSamples(FIRST_DRIVE_SAMPLES);
  for (let index = 0; index < crashCount; index++) {
    await crashDuringFinalization(harness);
  }
  await restartRecorder(harness);
  return harness;
}

it.each([
  { crashCount: 1, laneChanges: 1 },
  { crashCount: 2, laneChanges: null },
])(
  'stores laneChanges $laneChanges after $crashCount crash(es)',
  async ({ crashCount, laneChanges }) => {
    const { database } = await recordWithCrashes(crashCount);

    expect(await listDrivesByStatus(database, 'done')).toMatchObject([
      { laneChanges },
    ]);
  },
);

it('makes no further attempt after 4 crashes', async () => {
  const { database } = await recordWithCrashes(4);

  const drives = await listDrivesByStatus(database, 'finalizing');
  expect(drives.map(hasFinalizationFailed)).toEqual([true]);
});

it('finalizes the drives that follow a failed one', async () => {
  const harness = await recordWithCrashes(MAX_ATTEMPT_COUNT);

  await processSamples(harness, SECOND_DRIVE_SAMPLES);

  expect(await listDrivesByStatus(harness.database, 'done')).toHaveLength(1);
});

it('uses no attempt while the disk is full', async () => {
  const harness = await startTestRecorder();
  const cancelFailure = await failDriveCompletion(
    harness.database.executor,
    'database or disk is full',
  );
  harness.driveSensor.emitSamples(FIRST_DRIVE_SAMPLES);
  for (let index = 0; index <= MAX_ATTEMPT_COUNT; index++) {
    await expect(harness.recorder.processPendingSamples()).rejects.toThrow(
      'disk is full',
    );
  }

  await cancelFailure();
  await restartRecorder(harness);

  expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
    { laneChanges: 1 },
  ]);
});
