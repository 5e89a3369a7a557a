import { screen, within } from '@testing-library/react-native';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { createTestPlatform } from '../support/createTestPlatform';
import { recordSamples, renderApp } from '../support/renderApp';

it('lists one done drive of 5 km after 5 km at 50 km/h and 4 minutes stationary', async () => {
  const platform = await createTestPlatform();
  await renderApp(platform);
  const { samples } = buildDrive(
    [
      driveStraight({ distanceM: 5000, speedKmh: 50 }),
      standStill({ durationS: 240 }),
    ],
    { startMs: platform.clock.timeMs },
  );

  await recordSamples(samples);

  const row = await screen.findByTestId('drive-row');
  expect(await within(row).findByText('5.0 km')).toBeOnTheScreen();
  expect(await listDrivesByStatus(platform.database, 'done')).toMatchObject([
    { startMode: 'auto', distanceM: expect.closeTo(5000, -2) },
  ]);
});
