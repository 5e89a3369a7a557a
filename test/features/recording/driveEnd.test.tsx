import { screen, waitFor } from '@testing-library/react-native';
import { getSeasonBounds } from '../../../common/seasons';
import { MINUTE_MS } from '../../../common/units';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { driveStraight, type Leg } from '../../../dev/simulation/legs';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { holdSpeed } from '../../support/recordingScenarios';
import {
  pressControl,
  recordSamples,
  renderApp,
} from '../../support/renderApp';

function recordLegs({ clock }: TestPlatform, legs: Leg[]): Promise<void> {
  return recordSamples(buildDrive(legs, { startMs: clock.timeMs }).samples);
}

function recordOutage(
  { clock }: TestPlatform,
  durationMs: number,
): Promise<void> {
  return recordSamples([
    { type: 'heartbeat', timestampMs: clock.timeMs + durationMs },
  ]);
}

it('keeps a manual drive open through an 11-minute stop if background location is denied', async () => {
  const platform = await createTestPlatform();
  platform.permissions.statuses.locationAlways = 'denied';
  await renderApp(platform);

  await pressControl('Start recording');
  await recordLegs(platform, [
    driveStraight({ distanceM: 3000, speedKmh: 50 }),
    holdSpeed(0, 660),
    driveStraight({ distanceM: 30_000, speedKmh: 90 }),
  ]);
  await pressControl('Stop');

  expect(await listDrivesByStatus(platform.database, 'done')).toMatchObject([
    { distanceM: expect.closeTo(33_000, -2) },
  ]);
});

it('names battery saver if it left too little of a manual drive to save', async () => {
  const platform = await createTestPlatform();
  platform.driveSensor.setDeviceState({
    isBatterySaverOn: true,
    doesBatterySaverStopFixes: false,
  });
  await renderApp(platform);

  await pressControl('Start recording');
  await recordLegs(platform, [holdSpeed(50, 30)]);
  await recordOutage(platform, 17 * MINUTE_MS);
  await pressControl('Stop');

  expect(
    await screen.findByText(/^Not saved: battery saver/),
  ).toBeOnTheScreen();
});

it('shows a lost signal and its remedy on the row and on the detail', async () => {
  const platform = await createTestPlatform();
  await renderApp(platform);

  await recordLegs(platform, [
    driveStraight({ distanceM: 5000, speedKmh: 50 }),
  ]);
  await recordOutage(platform, 31 * MINUTE_MS);
  expect(
    await screen.findByText('Cut short: the GPS signal was lost'),
  ).toBeOnTheScreen();

  await pressControl(/^\d+ cells/);
  await screen.findByText('Pace');
  expect(screen.getByText(/^Keep your phone near a window/)).toBeOnTheScreen();
});

it('sends a drive that parked at 23:58 UTC on the last day of a season', async () => {
  const { platform } = await createSignedInPlatform();
  platform.clock.advanceTo(getSeasonBounds('2027-01').endsAtMs - 7 * MINUTE_MS);
  await renderApp(platform);

  await recordLegs(platform, [holdSpeed(50, 300), holdSpeed(0, 190)]);

  await waitFor(async () =>
    expect(await listDrivesByStatus(platform.database, 'done')).toMatchObject([
      { syncState: 'sent' },
    ]),
  );
});
