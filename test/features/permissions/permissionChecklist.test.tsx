import { screen } from '@testing-library/react-native';
import { runInAsyncAct } from '../../support/actScope';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { pressControl, renderApp } from '../../support/renderApp';

let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

async function openChecklist(): Promise<void> {
  await renderApp(platform);
  await pressControl('Settings');
  await pressControl(/^Permissions/);
}

describe('with battery optimization on Android', () => {
  beforeEach(async () => {
    platform.driveSensor.setDeviceState({ isBatteryOptimized: true });
    await openChecklist();
  });

  it('opens its page of the system settings', async () => {
    await pressControl('Open Settings');

    expect(platform.permissions.openedSettingsPages).toEqual([
      'batteryOptimization',
    ]);
  });

  it('marks its row as ready on return with the exemption', async () => {
    expect(
      screen.getByLabelText('Battery optimization off, Needs attention'),
    ).toBeOnTheScreen();

    platform.driveSensor.setDeviceState({ isBatteryOptimized: false });
    await runInAsyncAct(async () => platform.appLifecycle.setForeground(true));

    expect(
      screen.getByLabelText('Battery optimization off, Ready'),
    ).toBeOnTheScreen();
  });
});

describe('on iOS', () => {
  beforeEach(async () => {
    platform.permissions.operatingSystem = 'ios';
    await openChecklist();
  });

  it('omits the requirements of Android', () => {
    expect(screen.getByText('Battery saver off')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Battery optimization|Automatic start/),
    ).toBeNull();
  });

  it('warns against a force quit', () => {
    expect(screen.getByText(/^Don’t swipe Hexmile away/)).toBeOnTheScreen();
  });
});
