import { screen } from '@testing-library/react-native';
import { buildDrive } from '../../dev/simulation/buildDrive';
import {
  driveCurve,
  driveStraight,
  standStill,
} from '../../dev/simulation/legs';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressControl, recordSamples, renderApp } from '../support/renderApp';

it('shows 4 right turns and 2 left turns on the detail of such a recorded drive', async () => {
  const platform = await createTestPlatform();
  await renderApp(platform);
  const straight = driveStraight({ distanceM: 300, speedKmh: 30 });
  const turns = [90, 90, -90, 90, -90, 90].flatMap(angleDeg => [
    driveCurve({ angleDeg }),
    straight,
  ]);
  const { samples } = buildDrive(
    [straight, ...turns, standStill({ durationS: 240 })],
    { startMs: platform.clock.timeMs },
  );

  await recordSamples(samples);
  await pressControl(/Afternoon drive/);

  expect(await screen.findByLabelText('Right turns, 4')).toHaveTextContent(
    /4.*Right turns/,
  );
  expect(screen.getByLabelText('Left turns, 2')).toHaveTextContent(
    /2.*Left turns/,
  );
});
