import { screen, within } from '@testing-library/react-native';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight } from '../../dev/simulation/legs';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressControl, recordSamples, renderApp } from '../support/renderApp';

it('saves one manual drive of 2 km when background location is denied', async () => {
  const platform = await createTestPlatform();
  platform.permissions.statuses.locationAlways = 'denied';
  await renderApp(platform);
  const { samples } = buildDrive(
    [driveStraight({ distanceM: 2000, speedKmh: 50 })],
    { startMs: platform.clock.timeMs },
  );

  await pressControl('Start recording');
  await recordSamples(samples);
  await pressControl('Stop');

  const row = await screen.findByTestId('drive-row');
  expect(await within(row).findByText('2.0 km')).toBeOnTheScreen();
  expect(await listDrivesByStatus(platform.database, 'done')).toMatchObject([
    { startMode: 'manual', distanceM: expect.closeTo(2000, -2) },
  ]);
  expect(platform.permissions.requestedNames).toEqual([]);
});
