import { notifyManager } from '@tanstack/react-query';
import {
  cleanupAsync,
  fireEvent,
  render,
  screen,
  configure,
} from '@testing-library/react-native';
import { App } from '../../App';
import { createAppServices } from '../../src/app/createAppServices';
import type { AppServices } from '../../src/services/appServices';
import type { SensorSample } from '../../src/shared/types/sensorSample';
import { runInAct, runInAsyncAct } from './actScope';
import type { TestPlatform } from './createTestPlatform';

let runningApp: { platform: TestPlatform; services: AppServices } | null = null;

// The first render loads modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Query results and FlashList's layout arrive on timers, outside the act() scope of any event.
notifyManager.setNotifyFunction(runInAct);
globalThis.requestAnimationFrame = callback =>
  Number(setTimeout(() => runInAct(() => callback(performance.now()))));

/** Unmounts the app and stops its services. The platform's stored data remains. */
export async function closeApp(): Promise<void> {
  await runInAsyncAct(cleanupAsync);
  await runningApp?.services.dispose();
  runningApp = null;
}

afterEach(closeApp);

/** Runs the promise callbacks and effects that are already queued. */
export async function flushUpdates(): Promise<void> {
  await runInAsyncAct(async () => {});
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
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await runInAsyncAct(async () => {
    fireEvent.press(control);
  });
}

/** Feeds `samples` to the running app's sensor, advances its clock and waits for the recorder. */
export async function recordSamples(
  samples: readonly SensorSample[],
): Promise<void> {
  const { platform, services } = runningApp!;
  await runInAsyncAct(async () => {
    platform.driveSensor.emitSamples(samples);
    platform.clock.advanceTo(platform.driveSensor.getTimeMs());
    await services.recorder.processPendingSamples();
  });
}
