import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { HOUR_MS, SECOND_MS } from '../../../../common/units';
import { buildDrive } from '../../../../dev/simulation/buildDrive';
import {
  changeLane,
  createLeg,
  driveCurve,
  omitFixes,
} from '../../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../../dev/simulation/phonePose';
import {
  getDriveRoute,
  listDrivesByStatus,
} from '../../../../src/database/driveQueries';
import { localCells, sampleChunks } from '../../../../src/database/schema';
import { getLifetimeTotals } from '../../../../src/database/totalsRepository';
import { failStatement } from '../../../support/failStatement';
import {
  getTimestampMs,
  holdSpeed,
  splitSamples,
} from '../../../support/recordingScenarios';
import {
  processSamples,
  restartRecorder,
  startTestRecorder,
  type RecorderHarness,
} from '../../../support/startTestRecorder';

const TRIP_LEGS = [
  createLeg(10, 0, 22),
  holdSpeed(80, 20),
  changeLane({ speedKmh: 80 }),
  omitFixes(holdSpeed(80, 70)),
  createLeg(4, 22, 6),
  driveCurve({ angleDeg: 90 }),
  createLeg(15, 6, 0),
  holdSpeed(0, 195),
];
/** Two drives. Only the first has motion samples, and only the second lacks reported speeds. */
const SAMPLES = buildDrive([...TRIP_LEGS, ...TRIP_LEGS], {
  startMs: getTimestampMs(0),
  phoneOrientation: PHONE_ORIENTATIONS.upright,
})
  .samples.filter(
    sample =>
      sample.type !== 'motion' || sample.timestampMs < getTimestampMs(125),
  )
  .map(sample =>
    sample.type === 'location' &&
    sample.timestampMs > getTimestampMs(330) &&
    sample.timestampMs < getTimestampMs(435)
      ? { ...sample, speedMps: null }
      : sample,
  );
const [EARLY_SAMPLES, LATE_SAMPLES] = splitSamples(SAMPLES, 125);
const DISK_FULL_ERROR = new Error('database or disk is full');

/** Returns everything that recording stores, without the random drive IDs. */
async function readStoredData({ database }: RecorderHarness) {
  const drives = await listDrivesByStatus(database, 'done');
  return {
    drives: await Promise.all(
      drives.map(async ({ id, ...drive }) => ({
        drive,
        route: await getDriveRoute(database, id),
      })),
    ),
    cells: await database.select().from(localCells),
    totals: await getLifetimeTotals(database),
  };
}

async function beginDrive(): Promise<RecorderHarness> {
  const harness = await startTestRecorder();
  await processSamples(harness, EARLY_SAMPLES);
  return harness;
}

let expectedData: Awaited<ReturnType<typeof readStoredData>>;

beforeAll(async () => {
  const harness = await startTestRecorder();
  await processSamples(harness, SAMPLES);
  expectedData = await readStoredData(harness);
});

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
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

describe('a full disk', () => {
  it('sets hasStorageError, and loses nothing once the timer retries', async () => {
    const harness = await startTestRecorder();
    jest.useFakeTimers();
    await harness.database.run(sql`PRAGMA max_page_count = 1`);
    await expect(processSamples(harness, SAMPLES)).rejects.toThrow();
    expect(harness.recordingStore.getState().hasStorageError).toBe(true);

    await harness.database.run(sql`PRAGMA max_page_count = 100000`);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    await harness.recorder.dispose();

    expect(harness.recordingStore.getState().hasStorageError).toBe(false);
    expect(await readStoredData(harness)).toEqual(expectedData);
  });

  it('logs no sample data', async () => {
    const harness = await startTestRecorder();
    harness.database.executor.writeError = DISK_FULL_ERROR;

    await expect(processSamples(harness, SAMPLES)).rejects.toThrow();

    expect(console.error).toHaveBeenCalledWith(
      expect.any(String),
      DISK_FULL_ERROR,
    );
  });

  it('clears the active drive on Stop, and stores the drive later', async () => {
    const harness = await beginDrive();
    harness.database.executor.writeError = DISK_FULL_ERROR;

    await harness.recorder.stopDrive();
    expect(harness.recordingStore.getState().activeDrive).toBeNull();

    harness.database.executor.writeError = null;
    await harness.recorder.processPendingSamples();
    expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
      { endReason: 'user_stopped' },
    ]);
  });

  it('restores the active drive after a restart', async () => {
    const harness = await beginDrive();
    harness.database.executor.writeError = DISK_FULL_ERROR;
    harness.driveSensor.emitHeartbeatsUntil(getTimestampMs(150));

    await restartRecorder(harness);

    expect(harness.recordingStore.getState()).toMatchObject({
      hasStorageError: true,
      activeDrive: { startMode: 'auto' },
    });
  });

  it('rejects startManualDrive and leaves no capture running', async () => {
    const harness = await startTestRecorder();
    harness.database.executor.writeError = DISK_FULL_ERROR;

    await expect(harness.recorder.startManualDrive()).rejects.toThrow(
      'could not be written',
    );

    expect(harness.driveSensor.mode).toBe('monitoring');
  });
});

it('finalizes later drives when the samples of one are corrupt', async () => {
  const harness = await beginDrive();
  await harness.database.update(sampleChunks).set({ trackPoints: '[' });

  await expect(processSamples(harness, LATE_SAMPLES)).rejects.toThrow();
  await expect(harness.recorder.processPendingSamples()).rejects.toThrow();

  expect(await listDrivesByStatus(harness.database, 'done')).toHaveLength(1);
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
