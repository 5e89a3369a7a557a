import { FakeClock } from '../../../dev/fakes/FakeClock';
import type { FakeDeviceState } from '../../../dev/fakes/FakeDriveSensor';
import type { CaptureStartedSample } from '../../../src/shared/types/sensorSample';
import {
  buildFixes,
  buildSamples,
  createActivitySample,
  createMonitoringSensor,
  detectJournalDrives,
  getTimestampMs,
  holdSpeed,
  splitSamples,
} from '../../support/recordingScenarios';

const SAMPLES = buildSamples([holdSpeed(50, 900)]);
const OPEN_DRIVE = { startMode: 'auto', startS: 0 };

/** Captures the first 100 s of SAMPLES. */
async function beginDrive(
  trigger: CaptureStartedSample['trigger'] = 'automatic',
  device: Partial<FakeDeviceState> = {},
) {
  const clock = new FakeClock(getTimestampMs(0));
  const sensor = createMonitoringSensor(clock);
  sensor.setDeviceState(device);
  await sensor.startCapture(trigger);
  sensor.emitSamples(splitSamples(SAMPLES, 100)[0]);
  return { clock, sensor };
}

describe.each(['automatic', 'manual'] as const)(
  'an interrupted %s drive',
  trigger => {
    it.each([
      ['battery_saver', { isBatterySaverOn: true }],
      ['location_disabled', { isLocationEnabled: false }],
      ['permission_revoked', { hasLocationPermission: false }],
    ])('ends at its last point with %s', async (endReason, changes) => {
      const { sensor } = await beginDrive(trigger);

      sensor.setDeviceState(changes);
      sensor.emitHeartbeatsUntil(getTimestampMs(160));

      expect(detectJournalDrives(sensor)).toMatchObject([
        { endS: 100, endReason },
      ]);
    });

    it('ends with process_death if the capture cannot resume', async () => {
      const { clock, sensor } = await beginDrive(trigger);

      clock.advanceTo(getTimestampMs(500));
      await sensor.stopCapture('interrupted');

      expect(detectJournalDrives(sensor)).toMatchObject([
        { endS: 100, endReason: 'process_death' },
      ]);
    });

    it('ends with process_death if the capture resumes after 30 minutes', async () => {
      const { clock, sensor } = await beginDrive(trigger);

      clock.advanceTo(getTimestampMs(1900));
      await sensor.startCapture('recovery');

      expect(detectJournalDrives(sensor)).toMatchObject([
        { endS: 100, endReason: 'process_death' },
      ]);
    });

    it('continues as a second drive if the clock was set back before the capture resumed', async () => {
      const { sensor } = await beginDrive(trigger);

      sensor.emitSamples([
        {
          type: 'capture_started',
          timestampMs: getTimestampMs(-3500),
          trigger: 'recovery',
        },
        ...buildFixes([holdSpeed(50, 200)], -3500),
      ]);
      await sensor.stopCapture('user');

      expect(detectJournalDrives(sensor)).toMatchObject([
        { startS: 0, endS: 100 },
        { startS: -3500, endS: -3300 },
      ]);
    });
  },
);

it('names the revoked permission that terminated the process', async () => {
  const { sensor } = await beginDrive();

  sensor.setDeviceState({ hasLocationPermission: false });
  await sensor.stopCapture('interrupted');

  expect(detectJournalDrives(sensor)).toMatchObject([
    { endReason: 'permission_revoked' },
  ]);
});

it('continues if location is disabled for under a minute', async () => {
  const { sensor } = await beginDrive();

  sensor.setDeviceState({ isLocationEnabled: false });
  sensor.emitHeartbeatsUntil(getTimestampMs(150));
  sensor.setDeviceState({ isLocationEnabled: true });
  sensor.emitSamples(splitSamples(SAMPLES, 170)[1]);

  expect(detectJournalDrives(sensor)).toEqual([OPEN_DRIVE]);
});

it('continues if the capture resumes 5 minutes after process death', async () => {
  const { clock, sensor } = await beginDrive();

  clock.advanceTo(getTimestampMs(400));
  await sensor.startCapture('recovery');
  sensor.emitSamples(splitSamples(SAMPLES, 400)[1]);

  expect(detectJournalDrives(sensor)).toEqual([OPEN_DRIVE]);
});

it('continues if the capture times out in a tunnel and restarts after it', async () => {
  const { sensor } = await beginDrive();

  sensor.emitHeartbeatsUntil(getTimestampMs(700));
  await sensor.stopCapture('timeout');
  sensor.emitSamples(splitSamples(SAMPLES, 800)[1]);

  expect(detectJournalDrives(sensor)).toEqual([OPEN_DRIVE]);
});

describe('battery saver that does not stop fixes', () => {
  const LOW_POWER_MODE = {
    isBatterySaverOn: true,
    doesBatterySaverStopFixes: false,
  };

  it('does not end a drive in a tunnel', async () => {
    const { sensor } = await beginDrive('automatic', LOW_POWER_MODE);

    sensor.emitSamples(splitSamples(SAMPLES, 700)[1]);

    expect(detectJournalDrives(sensor)).toEqual([OPEN_DRIVE]);
  });

  it('does not end a manual drive that waits for its first fix', async () => {
    const sensor = createMonitoringSensor();
    sensor.setDeviceState(LOW_POWER_MODE);

    await sensor.startCapture();
    sensor.emitHeartbeatsUntil(getTimestampMs(300));

    expect(detectJournalDrives(sensor)).toEqual([
      { startMode: 'manual', startS: 0 },
    ]);
  });

  it('is the end reason if fixes stop at driving speed and the user then walks', async () => {
    const { sensor } = await beginDrive('automatic', LOW_POWER_MODE);

    sensor.emitSamples([createActivitySample(600, 'walking')]);
    sensor.emitHeartbeatsUntil(getTimestampMs(660));

    expect(detectJournalDrives(sensor)).toMatchObject([
      { endS: 100, endReason: 'battery_saver' },
    ]);
  });
});
