import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/advanceTime';
import { storeTestDrive } from '../support/createTestDrive';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

const TOLERANCE_MS = 200;

it.each([
  ['1×', 30_000],
  ['0.5×', 60_000],
])(
  'replays a saved drive at %s in %d ms',
  async (speed, expectedDurationMs) => {
    const platform = await createTestPlatform();
    await storeTestDrive(platform.database);
    jest.useFakeTimers();
    await renderApp(platform);
    await pressControl(/Morning drive/);
    await pressControl('Replay');

    await pressControl(speed, 'tab');
    await pressControl('Play');

    await advanceTime(expectedDurationMs - TOLERANCE_MS);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
    await advanceTime(2 * TOLERANCE_MS);
    expect(screen.getByRole('button', { name: 'Replay again' })).toBeVisible();
  },
);
