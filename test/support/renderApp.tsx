import { notifyManager } from '@tanstack/react-query';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  configure,
} from '@testing-library/react-native';
import { App } from '../../App';
import { createAppServices } from '../../src/app/createAppServices';
import type { SensorSample } from '../../src/shared/types/sensorSample';
import type { AppServices } from '../../src/shared/types/services';
import type { TestPlatform } from './createTestPlatform';

let runningApp: { platform: TestPlatform; services: AppServices } | null = null;

// The first render loads modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Query results and FlashList's layout arrive on timers, outside the act() scope of any event.
notifyManager.setNotifyFunction(notify => act(notify));
globalThis.requestAnimationFrame = callback =>
  Number(setTimeout(() => act(() => callback(performance.now()))));

/** Unmounts the app and stops its services. The platform's stored data remains. */
export async function closeApp(): Promise<void> {
  cleanup();
  await runningApp?.services.dispose();
  runningApp = null;
}

afterEach(closeApp);

/** Runs the promise callbacks and effects that are already queued. */
export async function flushUpdates(): Promise<void> {
  await act(async () => {});
}

/** Launches the whole app on `platform`, after closing any running instance. */
export async function renderApp(platform: TestPlatform): Promise<AppServices> {
  await closeApp();
  const services = createAppServices(platform);
  runningApp = { platform, services };
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return services;
}

/** Waits for the control named `name` on the top screen, and presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Feeds `samples` to the running app's sensor, advances its clock and waits for the recorder. */
export async function recordSamples(
  samples: readonly SensorSample[],
): Promise<void> {
  const { platform, services } = runningApp!;
  await act(async () => {
    platform.driveSensor.emitSamples(samples);
    platform.clock.advanceTo(platform.driveSensor.getTimeMs());
    await services.recorder.processPendingSamples();
  });
}
