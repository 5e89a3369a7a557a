import { screen } from '@testing-library/react-native';
import type { TestPlatform } from './createTestPlatform';
import { pressControl, renderApp } from './renderApp';

/** Launches the app, opens the detail of its stored morning drive and waits for the route. */
export async function openDriveDetail(platform: TestPlatform) {
  const services = await renderApp(platform);
  await pressControl(/Morning drive/);
  await screen.findByLabelText('Map of the route');
  await screen.findByRole('button', { name: 'Replay' });
  return services;
}
