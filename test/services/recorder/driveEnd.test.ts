import { getSeasonBounds } from '../../../common/seasons';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../common/units';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import { getClaimTimeMs } from '../../../src/domain/drives/driveEnd';
import { initializeI18n } from '../../../src/i18n';
import {
  buildSamples,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';
import {
  processSamples,
  startTestRecorder,
  type RecorderHarness,
} from '../../support/startTestRecorder';

beforeAll(() => initializeI18n('en'));

async function disableLocationUntil(harness: RecorderHarness, untilS: number) {
  harness.driveSensor.setDeviceState({ isLocationEnabled: false });
  harness.driveSensor.emitHeartbeatsUntil(getTimestampMs(untilS));
  await harness.recorder.processPendingSamples();
}

it('stops the capture of a manual drive 10 minutes after it parked without fixes', async () => {
  const harness = await startTestRecorder();
  await harness.recorder.startManualDrive();
  await processSamples(
    harness,
    buildSamples([holdSpeed(50, 200), holdSpeed(0, 20)]),
  );

  harness.driveSensor.emitHeartbeatsUntil(getTimestampMs(810));
  await harness.recorder.processPendingSamples();

  expect(harness.driveSensor.mode).toBe('monitoring');
});

it('posts no notification if location is disabled after parking', async () => {
  const harness = await startTestRecorder();
  await processSamples(
    harness,
    buildSamples([holdSpeed(50, 200), holdSpeed(0, 20)]),
  );

  await disableLocationUntil(harness, 400);

  expect(await listDrivesByStatus(harness.database, 'done')).toHaveLength(1);
  expect(harness.notifications.interruptionNotifications).toEqual([]);
});

it('notifies that a drive which was cut short after 100 s was not saved', async () => {
  const harness = await startTestRecorder();
  await processSamples(harness, buildSamples([holdSpeed(50, 100)]));

  await disableLocationUntil(harness, 170);

  expect(harness.notifications.interruptionNotifications).toMatchObject([
    {
      title: 'Your drive wasn’t saved',
      body: expect.stringContaining('Location was turned off'),
    },
  ]);
});

describe('the claim time', () => {
  const ROLLOVER_MS = getSeasonBounds('2027-01').endsAtMs;

  async function recordUntilParked(parkedAtMs: number, parkedS: number) {
    const harness = await startTestRecorder();
    const { samples } = buildDrive(
      [holdSpeed(50, 200), holdSpeed(0, parkedS)],
      {
        startMs: parkedAtMs - 200 * SECOND_MS,
      },
    );
    await processSamples(harness, samples);
    return harness;
  }

  async function listClaimTimesMs({ database }: RecorderHarness) {
    return (await listDrivesByStatus(database, 'done')).map(getClaimTimeMs);
  }

  it('is the start of the season that began before the end was detected', async () => {
    const harness = await recordUntilParked(ROLLOVER_MS - 2 * MINUTE_MS, 190);

    expect(await listClaimTimesMs(harness)).toEqual([ROLLOVER_MS]);
  });

  it('is the end of the drive if that was detected in the same season', async () => {
    const parkedAtMs = ROLLOVER_MS - 4 * MINUTE_MS;

    const harness = await recordUntilParked(parkedAtMs, 190);

    expect(await listClaimTimesMs(harness)).toEqual([parkedAtMs]);
  });

  it('is the end of the drive if the phone was then off for days', async () => {
    const parkedAtMs = ROLLOVER_MS - 2 * DAY_MS;
    const harness = await recordUntilParked(parkedAtMs, 30);

    harness.clock.advanceTo(ROLLOVER_MS + DAY_MS);
    await harness.driveSensor.startCapture('recovery');
    await harness.recorder.processPendingSamples();

    expect(await listClaimTimesMs(harness)).toEqual([parkedAtMs]);
  });
});
