import { screen } from '@testing-library/react-native';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { listHistoryPage } from '../../src/database/historyQueries';
import { createTestPlatform } from '../support/createTestPlatform';
import { recordSamples, renderApp } from '../support/renderApp';

it('lists no drive after a detected drive of 300 m', async () => {
  const platform = await createTestPlatform();
  await renderApp(platform);
  const { samples } = buildDrive(
    [
      driveStraight({ distanceM: 300, speedKmh: 20 }),
      standStill({ durationS: 240 }),
    ],
    { startMs: platform.clock.timeMs },
  );

  await recordSamples(samples.slice(0, 50));
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  await recordSamples(samples.slice(50));

  expect(
    await screen.findByText(
      'Your first drive will appear here after you park.',
    ),
  ).toBeOnTheScreen();
  expect((await listHistoryPage(platform.database, null, 1)).entries).toEqual(
    [],
  );
});
