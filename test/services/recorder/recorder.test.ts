import { buildDrive } from '../../../dev/simulation/buildDrive';
import { changeLane, createLeg } from '../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../dev/simulation/phonePose';
import { countLocalCells } from '../../../src/database/cellQueries';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import { getRecorderCheckpoint } from '../../../src/database/sampleRepository';
import { sampleChunks } from '../../../src/database/schema';
import { initializeI18n } from '../../../src/i18n';
import {
  buildSamples,
  createActivitySample,
  getTimestampMs,
  holdSpeed,
  splitSamples,
} from '../../support/recordingScenarios';
import {
  processSamples,
  restartRecorder,
  startTestRecorder,
} from '../../support/startTestRecorder';

/** 2.8 km in 202 s, then 190 s parked. */
const PARKING_LEGS = [createLeg(2, 4, 0), holdSpeed(0, 190)];
const SAMPLES = buildSamples([holdSpeed(50, 200), ...PARKING_LEGS]);
const [DRIVING_SAMPLES, PARKING_SAMPLES] = splitSamples(SAMPLES, 150);

beforeAll(() => initializeI18n('en'));

describe('finalization', () => {
  it('stores the statistics, cells and start place of a parked drive', async () => {
    const harness = await startTestRecorder();

    await processSamples(harness, SAMPLES);

    const cellCount = await countLocalCells(harness.database);
    expect(cellCount).toBeGreaterThan(5);
    expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
      {
        startMode: 'auto',
        startedAtMs: getTimestampMs(0),
        endedAtMs: getTimestampMs(202),
        endReason: 'parked',
        distanceM: expect.closeTo(2780, -1),
        durationS: 202,
        stoppedS: 0,
        startPlace: 'Montevideo',
        needsConfirmation: false,
        cellCount,
        newCellCount: cellCount,
      },
    ]);
  });

  it('passes the stored motion samples to the statistics', async () => {
    const harness = await startTestRecorder();
    const legs = [
      holdSpeed(0, 5),
      createLeg(15, 0, 22.2),
      holdSpeed(80, 70),
      changeLane({ speedKmh: 80 }),
      holdSpeed(80, 70),
      createLeg(12, 22.2, 4),
      ...PARKING_LEGS,
    ];

    await processSamples(
      harness,
      buildDrive(legs, {
        startMs: getTimestampMs(0),
        phoneOrientation: PHONE_ORIENTATIONS.upright,
      }).samples,
    );

    expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
      { laneChanges: 1 },
    ]);
  });

  it('reports the drive as finalizing and then as done', async () => {
    const statuses: unknown[] = [];
    const harness = await startTestRecorder({
      onDrivesChanged() {
        const [result] = harness.database.executor.sqlJsDatabase.exec(
          'SELECT status FROM drives',
        );
        statuses.push(...result!.values.flat());
      },
    });

    await processSamples(harness, SAMPLES);

    expect(statuses).toEqual(['finalizing', 'done']);
  });

  it('skips malformed records', async () => {
    const harness = await startTestRecorder();

    await processSamples(
      harness,
      SAMPLES.flatMap(sample => [sample, null]),
    );

    expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
      { durationS: 202 },
    ]);
  });

  it('discards a short automatic drive without a message', async () => {
    const harness = await startTestRecorder();

    await processSamples(
      harness,
      buildSamples([holdSpeed(20, 54), ...PARKING_LEGS]),
    );

    expect(
      await listDrivesByStatus(harness.database, 'discarded'),
    ).toHaveLength(1);
    expect(await countLocalCells(harness.database)).toBe(0);
    expect(harness.recordingStore.getState().discardReason).toBeNull();
  });

  it.each([
    ['distance_too_short', []],
    ['duration_too_short', buildSamples([holdSpeed(50, 100)])],
  ])(
    'reports %s for a discarded manual drive',
    async (expectedReason, samples) => {
      const harness = await startTestRecorder();

      await harness.recorder.startManualDrive();
      harness.driveSensor.emitSamples(samples);
      await harness.recorder.stopDrive();

      expect(harness.recordingStore.getState().discardReason).toBe(
        expectedReason,
      );
    },
  );

  it.each([
    ['a drive', SAMPLES],
    [
      'a walk',
      buildSamples([holdSpeed(5, 200)], [createActivitySample(0, 'walking')]),
    ],
  ])(
    'keeps no raw sample and only the last position after %s',
    async (_, samples) => {
      const harness = await startTestRecorder();

      await processSamples(harness, samples);

      expect(await harness.database.select().from(sampleChunks)).toEqual([]);
      const { detectionState } = await getRecorderCheckpoint(harness.database);
      expect(new Set(detectionState!.match(/"latitude":[^,]+/g)).size).toBe(1);
      expect(harness.driveSensor.state.journal).toEqual([]);
    },
  );
});

describe('the sync state', () => {
  it.each([
    {
      accountId: 'account-2',
      deviceOnly: false,
      syncState: 'pending',
      syncAccountId: 'account-2',
    },
    {
      accountId: 'account-2',
      deviceOnly: true,
      syncState: 'skipped',
      syncAccountId: null,
    },
    {
      accountId: null,
      deviceOnly: false,
      syncState: 'skipped',
      syncAccountId: null,
    },
  ])(
    'is $syncState if the drive ends with accountId $accountId and deviceOnly $deviceOnly',
    async ({ accountId, deviceOnly, ...expected }) => {
      const getAccountId = jest.fn((): string | null => 'account-1');
      const harness = await startTestRecorder({ getAccountId });
      await processSamples(harness, DRIVING_SAMPLES);

      getAccountId.mockReturnValue(accountId);
      await harness.settingsStore.saveState({ deviceOnly });
      await processSamples(harness, PARKING_SAMPLES);

      expect(await listDrivesByStatus(harness.database, 'done')).toMatchObject([
        expected,
      ]);
    },
  );
});

describe('the active drive', () => {
  it('is in the store and the notification until the car has parked', async () => {
    const harness = await startTestRecorder();

    await processSamples(harness, DRIVING_SAMPLES);
    expect(harness.recordingStore.getState().activeDrive).toMatchObject({
      startedAtMs: getTimestampMs(0),
    });
    expect(harness.notifications.recordingNotification?.title).toBe(
      'Recording your drive',
    );

    await processSamples(harness, PARKING_SAMPLES);
    expect(harness.recordingStore.getState().activeDrive).toBeNull();
    expect(harness.notifications.recordingNotification).toBeNull();
  });

  it('is restored after a restart', async () => {
    const harness = await startTestRecorder();
    await harness.recorder.startManualDrive();
    const { activeDrive } = harness.recordingStore.getState();

    await restartRecorder(harness);

    expect(harness.recordingStore.getState().activeDrive).toEqual({
      ...activeDrive,
      startMode: 'manual',
    });
  });

  it('is started once by concurrent startManualDrive calls', async () => {
    const { recorder, database } = await startTestRecorder();

    await Promise.all([
      recorder.startManualDrive(),
      recorder.startManualDrive(),
    ]);

    expect(await listDrivesByStatus(database, 'recording')).toHaveLength(1);
  });

  it('posts one notification when it is interrupted', async () => {
    const harness = await startTestRecorder();
    await processSamples(harness, DRIVING_SAMPLES);

    harness.driveSensor.setDeviceState({ isBatterySaverOn: true });
    await processSamples(harness, PARKING_SAMPLES);
    await restartRecorder(harness);

    expect(harness.notifications.interruptionNotifications).toMatchObject([
      { body: expect.stringContaining('Battery saver') },
    ]);
  });
});

describe('the capture', () => {
  it('is extended in a tunnel', async () => {
    const harness = await startTestRecorder();
    await processSamples(harness, DRIVING_SAMPLES);
    const extendCapture = jest.spyOn(harness.driveSensor, 'extendCapture');

    harness.driveSensor.emitHeartbeatsUntil(getTimestampMs(600));
    await harness.recorder.processPendingSamples();

    expect(extendCapture).toHaveBeenCalled();
    expect(harness.driveSensor.mode).toBe('capturing');
  });

  it.each([
    { speedKmh: 5, durationS: 170, expectedMode: 'capturing' },
    { speedKmh: 5, durationS: 190, expectedMode: 'monitoring' },
    { speedKmh: 50, durationS: 400, expectedMode: 'capturing' },
  ])(
    'leaves the sensor $expectedMode after $durationS s at $speedKmh km/h without an activity sample',
    async ({ speedKmh, durationS, expectedMode }) => {
      const harness = await startTestRecorder();

      await processSamples(
        harness,
        buildSamples([holdSpeed(speedKmh, durationS)], []),
      );

      expect(harness.driveSensor.mode).toBe(expectedMode);
    },
  );

  it('keeps waitUntilIdle pending until the drive is finalized', async () => {
    const harness = await startTestRecorder();
    await processSamples(harness, DRIVING_SAMPLES);
    const doneDrives = harness.recorder
      .waitUntilIdle()
      .then(() => listDrivesByStatus(harness.database, 'done'));
    await harness.recorder.processPendingSamples();

    harness.driveSensor.emitSamples(PARKING_SAMPLES);

    expect(await doneDrives).toHaveLength(1);
  });
});
