import { listDrivesByStatus } from '../../../src/database/driveQueries';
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
import {
  createLandingLegs,
  createTakeoffLegs,
} from '../../support/transportLegs';

const FIVE_KM = holdSpeed(50, 360);
const PARKING = holdSpeed(0, 240);

let harness: RecorderHarness;

async function recordDrive(legs = [FIVE_KM]) {
  await processSamples(harness, buildSamples([...legs, PARKING]));
  return (await listDrivesByStatus(harness.database, 'done'))[0];
}

beforeAll(() => initializeI18n('en'));

beforeEach(async () => {
  harness = await startTestRecorder();
  harness.appLifecycle.setForeground(false);
});

afterEach(() => jest.restoreAllMocks());

it('gives the distance and the new cells of a drive that ends in the background', async () => {
  const drive = (await recordDrive())!;

  expect(harness.notifications.summaryNotification).toEqual({
    channelName: 'Drive summaries',
    title: 'You drove 5.0\u00A0km',
    body: `${drive.cellCount} cells, all new`,
    driveId: drive.id,
  });
});

it('uses the selected units', async () => {
  await harness.settingsStore.saveState({ units: 'mi' });

  await recordDrive();

  expect(harness.notifications.summaryNotification?.title).toBe(
    'You drove 3.1\u00A0mi',
  );
});

it('asks about a drive that needs confirmation', async () => {
  await recordDrive([
    ...createTakeoffLegs(250),
    holdSpeed(500, 900),
    ...createLandingLegs(240),
  ]);

  expect(harness.notifications.summaryNotification).toMatchObject({
    title: 'Were you driving?',
    body: expect.stringMatching(
      /^This ride of [\d.]+\skm won’t count until you say so/,
    ),
  });
});

it('shows only the interruption notice for a drive that was cut short', async () => {
  await processSamples(harness, buildSamples([FIVE_KM]));

  harness.driveSensor.setDeviceState({ isLocationEnabled: false });
  harness.driveSensor.emitHeartbeatsUntil(getTimestampMs(500));
  await harness.recorder.processPendingSamples();

  const [drive] = await listDrivesByStatus(harness.database, 'done');
  expect(harness.notifications).toMatchObject({
    interruptionNotifications: [{ driveId: drive!.id }],
    summaryNotification: null,
  });
});

it('shows nothing for a discarded drive', async () => {
  await recordDrive([holdSpeed(50, 60)]);

  expect(await listDrivesByStatus(harness.database, 'discarded')).toHaveLength(
    1,
  );
  expect(harness.notifications.summaryNotification).toBeNull();
});

it('shows nothing in the foreground', async () => {
  harness.appLifecycle.setForeground(true);

  expect(await recordDrive()).toBeDefined();
  expect(harness.notifications.summaryNotification).toBeNull();
});

it('finalizes the drive in one attempt if the notification fails', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(harness.notifications, 'showSummaryNotification')
    .mockRejectedValue(new Error('Not authorized'));

  expect((await recordDrive())!.finalizationAttemptCount).toBeLessThan(2);
});
