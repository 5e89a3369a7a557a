import type { Leg } from '../../../dev/simulation/legs';
import type {
  ActivitySample,
  SensorSample,
} from '../../../src/shared/types/sensorSample';
import {
  buildSamples,
  createActivitySample,
  createMonitoringSensor,
  detectJournalDrives,
  getTimestampMs,
  holdSpeed,
  splitSamples,
} from '../../support/recordingScenarios';

describe('a manual drive', () => {
  const OPEN_DRIVE = { startMode: 'manual', startS: 0 };

  async function captureManually(samples: SensorSample[]) {
    const sensor = createMonitoringSensor();
    await sensor.startCapture();
    sensor.emitSamples(samples);
    return sensor;
  }

  it('needs no activity sample, and ends at its last point on Stop', async () => {
    const sensor = await captureManually(buildSamples([holdSpeed(6, 100)], []));

    await sensor.stopCapture('user');

    expect(detectJournalDrives(sensor)).toEqual([
      { ...OPEN_DRIVE, endS: 100, endReason: 'user_stopped' },
    ]);
  });

  it('excludes the wait between parking and Stop', async () => {
    const sensor = await captureManually(
      buildSamples([holdSpeed(12, 100), holdSpeed(0, 90)]),
    );

    await sensor.stopCapture('user');

    expect(detectJournalDrives(sensor)).toMatchObject([{ endS: 100 }]);
  });

  it.each([
    { stoppedS: 590, isAutoDetectEnabled: true, expectedEndS: undefined },
    { stoppedS: 610, isAutoDetectEnabled: true, expectedEndS: 100 },
    { stoppedS: 610, isAutoDetectEnabled: false, expectedEndS: undefined },
  ])(
    'has endS $expectedEndS after a stop of $stoppedS s with auto-detect $isAutoDetectEnabled',
    async ({ stoppedS, isAutoDetectEnabled, expectedEndS }) => {
      const sensor = await captureManually(
        buildSamples([holdSpeed(12, 100), holdSpeed(0, stoppedS)]),
      );

      const drives = detectJournalDrives(sensor, isAutoDetectEnabled);

      expect(drives.map(drive => drive.endS)).toEqual([expectedEndS]);
    },
  );

  it('does not end on walking', async () => {
    const sensor = await captureManually(
      buildSamples(
        [holdSpeed(50, 100), holdSpeed(5, 200)],
        [createActivitySample(110, 'walking')],
      ),
    );

    expect(detectJournalDrives(sensor)).toEqual([OPEN_DRIVE]);
  });

  it('does not end after 45 minutes without fixes', async () => {
    const sensor = await captureManually(buildSamples([holdSpeed(50, 100)]));

    sensor.emitHeartbeatsUntil(getTimestampMs(2800));

    expect(detectJournalDrives(sensor)).toEqual([OPEN_DRIVE]);
  });
});

describe('Stop during an automatic drive', () => {
  const STOPPED_DRIVE = { startS: 0, endS: 100, endReason: 'user_stopped' };

  /** Stops at 100 s. The next capture starts after `resumeS`. */
  async function detectAfterStop(
    legs: Leg[],
    activitySamples: ActivitySample[] = [],
    resumeS = 100,
  ) {
    const samples = buildSamples(
      [holdSpeed(50, 110), ...legs],
      [createActivitySample(0, 'in_vehicle'), ...activitySamples],
    );
    const sensor = createMonitoringSensor();
    sensor.emitSamples(splitSamples(samples, 100)[0]);
    await sensor.stopCapture('user');
    sensor.emitSamples(splitSamples(samples, resumeS)[1]);
    return detectJournalDrives(sensor);
  }

  it('starts no drive while the trip continues', async () => {
    const drives = await detectAfterStop([
      holdSpeed(0, 90),
      holdSpeed(50, 300),
    ]);

    expect(drives).toMatchObject([STOPPED_DRIVE]);
  });

  it('starts no drive if the next capture shows that the car kept moving', async () => {
    expect(await detectAfterStop([holdSpeed(50, 400)], [], 400)).toMatchObject([
      STOPPED_DRIVE,
    ]);
  });

  it('starts a drive after parking', async () => {
    const drives = await detectAfterStop([
      holdSpeed(0, 190),
      holdSpeed(50, 60),
    ]);

    expect(drives).toMatchObject([STOPPED_DRIVE, { startS: 300 }]);
  });

  it('starts a drive 2.5 minutes later if the car had stopped before Stop', async () => {
    const samples = buildSamples([
      holdSpeed(50, 100),
      holdSpeed(0, 150),
      holdSpeed(50, 120),
    ]);
    const sensor = createMonitoringSensor();
    sensor.emitSamples(splitSamples(samples, 130)[0]);

    await sensor.stopCapture('user');
    sensor.emitSamples(splitSamples(samples, 249)[1]);

    expect(detectJournalDrives(sensor)).toMatchObject([
      STOPPED_DRIVE,
      { startS: 250 },
    ]);
  });

  it('starts a drive after walking', async () => {
    const drives = await detectAfterStop(
      [holdSpeed(5, 80), holdSpeed(0, 10), holdSpeed(50, 60)],
      [
        createActivitySample(120, 'walking'),
        createActivitySample(240, 'in_vehicle'),
      ],
    );

    expect(drives).toMatchObject([STOPPED_DRIVE, { startS: 200 }]);
  });

  it.each([
    { walkS: 110, vehicleS: 200, expectedCount: 2 },
    { walkS: -200, vehicleS: 0, expectedCount: 1 },
  ])(
    'detects $expectedCount drive(s) if the activity history has a walk at $walkS s',
    async ({ walkS, vehicleS, expectedCount }) => {
      const samples = buildSamples([holdSpeed(50, 400)]);
      const sensor = createMonitoringSensor();
      sensor.emitSamples(splitSamples(samples, 100)[0]);
      await sensor.stopCapture('user');

      await sensor.startCapture('automatic');
      sensor.emitSamples([
        createActivitySample(walkS, 'walking'),
        createActivitySample(vehicleS, 'in_vehicle'),
        ...splitSamples(samples, 220)[1],
      ]);

      expect(detectJournalDrives(sensor)).toHaveLength(expectedCount);
    },
  );

  it('starts a drive, with an estimated start, after parking that no capture observed', async () => {
    const drives = await detectAfterStop(
      [holdSpeed(0, 590), holdSpeed(50, 90)],
      [],
      729,
    );

    expect(drives).toMatchObject([STOPPED_DRIVE, { startS: 664 }]);
  });
});
