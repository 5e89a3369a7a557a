import { screen } from '@testing-library/react-native';
import type { TestPlatform } from './createTestPlatform';
import { pressControl, renderApp } from './renderApp';

/** Launches the app under fake timers and opens the replay of its stored morning drive. */
export async function openReplay(platform: TestPlatform) {
  jest.useFakeTimers();
  const services = await renderApp(platform);
  await pressControl(/Morning drive/);
  await pressControl('Replay');
  await screen.findByLabelText('Moment in the drive');
  return services;
}
