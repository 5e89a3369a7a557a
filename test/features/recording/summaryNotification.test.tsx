import { screen } from '@testing-library/react-native';
import { runInAsyncAct } from '../../support/actScope';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { recordTestDrive } from '../../support/recordTestDrive';
import { closeApp, pressControl, renderApp } from '../../support/renderApp';

let platform: TestPlatform;

function setForeground(isForeground: boolean): Promise<void> {
  return runInAsyncAct(async () =>
    platform.appLifecycle.setForeground(isForeground),
  );
}

async function recordInBackground() {
  await setForeground(false);
  await recordTestDrive(platform);
  return platform.notifications.summaryNotification;
}

beforeEach(async () => {
  platform = await createTestPlatform();
  await renderApp(platform);
});

it('opens the drive in the running app', async () => {
  const notification = await recordInBackground();

  await setForeground(true);
  await runInAsyncAct(async () =>
    platform.notifications.pressNotification(notification!),
  );

  expect(await screen.findByRole('button', { name: 'Replay' })).toBeVisible();
});

it('opens the drive above the home screen after a cold start', async () => {
  const notification = await recordInBackground();
  await closeApp();

  platform.notifications.pressNotification(notification!);
  platform.appLifecycle.setForeground(true);
  await renderApp(platform);

  await screen.findByRole('button', { name: 'Replay' });
  await pressControl('Back');
  expect(
    await screen.findByRole('button', { name: 'Start recording' }),
  ).toBeVisible();
});

it('is removed when the app opens', async () => {
  expect(await recordInBackground()).not.toBeNull();

  await setForeground(true);

  expect(platform.notifications.summaryNotification).toBeNull();
});

it('is turned off by its switch in Settings', async () => {
  await pressControl('Settings');
  await pressControl('Drive summary', 'switch');

  expect(await recordInBackground()).toBeNull();
});

it('has a switch that names a refused permission', async () => {
  platform.permissions.statuses.notifications = 'blocked';
  await setForeground(true);

  await pressControl('Settings');

  expect(
    await screen.findByText('Allow notifications in Permissions to get it.'),
  ).toBeVisible();
});
