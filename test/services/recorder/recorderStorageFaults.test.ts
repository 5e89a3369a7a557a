import { sql } from 'drizzle-orm';
import { SECOND_MS } from '../../../common/units';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import { getTimestampMs } from '../../support/recordingScenarios';
import {
  processSamples,
  restartRecorder,
  startTestRecorder,
} from '../../support/startTestRecorder';
import {
  beginDrive,
  readStoredData,
  recordWithoutFaults,
  SAMPLES,
  type StoredData,
} from '../../support/twoDriveRecording';

const DISK_FULL_ERROR = new Error('database or disk is full');

let expectedData: StoredData;

beforeAll(async () => {
  expectedData = await recordWithoutFaults();
});

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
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
    // The capture's hint has queued a cycle, which fails and logs too.
    await harness.recorder.waitUntilIdle();

    expect(harness.driveSensor.mode).toBe('monitoring');
  });
});
