import fc from 'fast-check';
import { HOUR_MS } from '../../../common/units';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import { failStatement } from '../../support/failStatement';
import { getTimestampMs } from '../../support/recordingScenarios';
import {
  processSamples,
  restartRecorder,
  startTestRecorder,
} from '../../support/startTestRecorder';
import {
  beginDrive,
  EARLY_SAMPLES,
  LATE_SAMPLES,
  readStoredData,
  recordWithoutFaults,
  SAMPLES,
  type StoredData,
} from '../../support/twoDriveRecording';

let expectedData: StoredData;

beforeAll(async () => {
  expectedData = await recordWithoutFaults();
});

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('process death', () => {
  it('stores the same drives for any batch sizes, restarts and failed statements', async () => {
    const step = fc.record({
      batchSize: fc.oneof(
        fc.integer({ min: 1, max: 20 }),
        fc.integer({ min: 1, max: 400 }),
      ),
      failingStatementIndex: fc.nat(30),
      shouldRestart: fc.boolean(),
    });
    expect(expectedData.drives.map(({ drive }) => drive.laneChanges)).toEqual([
      1,
      null,
    ]);

    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 15, maxLength: 25 }),
        async steps => {
          const harness = await startTestRecorder();
          // One continuous capture gives every run the same journal.
          jest.spyOn(harness.driveSensor, 'stopCapture').mockResolvedValue();
          const remainingSamples = [...SAMPLES];
          for (const {
            batchSize,
            failingStatementIndex,
            shouldRestart,
          } of steps) {
            const cancelFailure = failStatement(
              harness.database.executor,
              failingStatementIndex,
            );
            await Promise.allSettled([
              processSamples(harness, remainingSamples.splice(0, batchSize)),
            ]);
            cancelFailure();
            if (shouldRestart) {
              await restartRecorder(harness);
            }
          }
          await processSamples(harness, remainingSamples);

          expect(await readStoredData(harness)).toEqual(expectedData);
        },
      ),
      { seed: 1, numRuns: 20, endOnFailure: true },
    );
  });

  it('stores the same drives after a failure at each statement of finalization', async () => {
    let hasFailed = true;
    for (let statementIndex = 0; hasFailed; statementIndex++) {
      const harness = await beginDrive();
      await harness.recorder.dispose();
      const cancelFailure = failStatement(
        harness.database.executor,
        statementIndex,
      );
      const [result] = await Promise.allSettled([
        processSamples(harness, LATE_SAMPLES),
      ]);
      hasFailed = result.status === 'rejected';
      cancelFailure();

      await restartRecorder(harness);

      expect(await readStoredData(harness)).toEqual(expectedData);
    }
  });

  it('does not repeat samples that were committed but not acknowledged', async () => {
    const harness = await startTestRecorder();
    jest.spyOn(harness.driveSensor, 'acknowledgeSamples').mockResolvedValue();
    await processSamples(harness, SAMPLES);

    await restartRecorder(harness);

    expect(await readStoredData(harness)).toEqual(expectedData);
  });

  it('ends a drive whose capture stopped without a journal record', async () => {
    const harness = await beginDrive();
    harness.driveSensor.state.isCapturing = false;

    await restartRecorder(harness);

    expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
      { endReason: 'process_death' },
    ]);
  });

  it('ends a drive 30 minutes after its capture timed out', async () => {
    const harness = await beginDrive();
    await harness.driveSensor.stopCapture('timeout');
    await harness.recorder.processPendingSamples();

    harness.clock.advanceTo(getTimestampMs(2000));
    await harness.recorder.processPendingSamples();

    expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
      { endReason: 'signal_lost' },
    ]);
  });
});

it('records when notifications fail', async () => {
  const harness = await startTestRecorder();
  jest
    .spyOn(harness.notifications, 'showRecordingNotification')
    .mockRejectedValue(new Error('Channel not found'));

  await processSamples(harness, EARLY_SAMPLES);
  await processSamples(harness, LATE_SAMPLES);

  expect(await readStoredData(harness)).toEqual(expectedData);
});

it.each([-5, 5])(
  'keeps the times and the day when the clock and time zone shift by %i hours mid-drive',
  async shiftHours => {
    const harness = await beginDrive();

    harness.clock.advanceBy(shiftHours * HOUR_MS);
    harness.clock.utcOffsetMinutes = shiftHours * 60;
    await restartRecorder(harness);
    await processSamples(harness, LATE_SAMPLES);

    expect((await readStoredData(harness)).drives[0]).toEqual(
      expectedData.drives[0],
    );
  },
);
