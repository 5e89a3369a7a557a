import { screen } from '@testing-library/react-native';
import { createPermissionStatuses } from '../../../dev/fakes/FakePermissions';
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

describe('the home banner', () => {
  it.each([
    ['locationWhenInUse', 'Hexmile can’t use your location', 'Allow location'],
    [
      'preciseLocation',
      'Your location is only approximate',
      'Use precise location',
    ],
    [
      'locationAlways',
      'Drives won’t start by themselves',
      'Allow in the background',
    ],
    ['motion', 'Hexmile can’t tell when you’re driving', 'Allow motion'],
  ] as const)('requests %s when it is denied', async (name, title, button) => {
    platform.permissions.statuses[name] = 'denied';
    await renderApp(platform);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('Manual only')).toBeOnTheScreen();

    await pressControl(button);

    expect(platform.permissions.requestedNames).toEqual([name]);
    expect(screen.queryByText(title)).toBeNull();
    expect(screen.getByText('Auto-detect on')).toBeOnTheScreen();
    expect(platform.driveSensor.mode).toBe('monitoring');
  });

  it.each([
    [
      'locationWhenInUse',
      'android',
      /Permissions, then Location, and allow it/,
    ],
    ['preciseLocation', 'ios', /turn on Precise Location/],
    ['locationAlways', 'android', /choose Allow all the time/],
    ['locationAlways', 'ios', /choose Always/],
    ['motion', 'ios', /Motion & Fitness/],
  ] as const)(
    'opens the app settings when %s is blocked on %s',
    async (name, operatingSystem, instructions) => {
      platform.permissions.operatingSystem = operatingSystem;
      platform.permissions.statuses[name] = 'blocked';
      await renderApp(platform);

      await pressControl('Open Settings');

      expect(screen.getByText(instructions)).toBeOnTheScreen();
      expect(platform.permissions.openedSettingsPages).toEqual(['app']);
    },
  );

  it.each([
    [
      { isLocationEnabled: false },
      'locationServices',
      'Your phone’s location is off',
      'Manual only',
    ],
    [
      { isBackgroundRestricted: true },
      'app',
      'Hexmile can’t run in the background',
      'May miss drives',
    ],
    [
      { wasCaptureRefused: true },
      'app',
      'Your phone blocked a recording',
      'May miss drives',
    ],
    [
      { isBatterySaverOn: true },
      'battery',
      'Battery saver is on',
      'May miss drives',
    ],
  ])(
    'for %j opens the %s settings',
    async (deviceState, page, title, statusLabel) => {
      platform.driveSensor.setDeviceState(deviceState);
      await renderApp(platform);

      await pressControl('Open Settings');

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(statusLabel)).toBeOnTheScreen();
      expect(platform.permissions.openedSettingsPages).toEqual([page]);
    },
  );

  it('offers the system settings once a prompt is declined permanently', async () => {
    platform.permissions.statuses.motion = 'denied';
    platform.permissions.answers.motion = 'blocked';
    await renderApp(platform);

    await pressControl('Allow motion');

    expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  });

  it('offers to switch auto-detect off when motion is unavailable', async () => {
    platform.permissions.statuses.motion = 'unavailable';
    await renderApp(platform);

    await pressControl('Turn off auto-detect');

    expect(screen.getByText('Auto-detect off')).toBeOnTheScreen();
    expect(screen.queryByText('This phone can’t detect drives')).toBeNull();
  });

  it('appears on return to the foreground after a permission was revoked', async () => {
    await renderApp(platform);
    platform.permissions.statuses.locationAlways = 'blocked';

    await runInAsyncAct(async () => platform.appLifecycle.setForeground(true));

    expect(
      screen.getByText('Drives won’t start by themselves'),
    ).toBeOnTheScreen();
  });

  it('offers a retry when the sensor cannot be configured', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(platform.driveSensor, 'configureSensor')
      .mockRejectedValueOnce(new Error('Native module error'));
    await renderApp(platform);
    consoleError.mockRestore();
    expect(screen.getByText('Couldn’t check auto-detect')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByText('Auto-detect on')).toBeOnTheScreen();
    expect(platform.driveSensor.mode).toBe('monitoring');
  });
});

describe('Start recording', () => {
  beforeEach(() => {
    platform.permissions.statuses = createPermissionStatuses('denied');
  });

  /** With autoDetect off there is no banner, so each text and button belongs to the sheet. */
  async function renderAppWithoutBanner(): Promise<void> {
    const { settingsStore } = await renderApp(platform);
    await runInAsyncAct(() => settingsStore.saveState({ autoDetect: false }));
  }

  it('requests only locationWhenInUse, then records', async () => {
    await renderAppWithoutBanner();

    await pressControl('Start recording');

    expect(platform.permissions.requestedNames).toEqual(['locationWhenInUse']);
    expect(await screen.findByText('Stop')).toBeOnTheScreen();
  });

  it('explains a declined prompt, and records after a second one is accepted', async () => {
    platform.permissions.answers.locationWhenInUse = 'denied';
    await renderAppWithoutBanner();
    await pressControl('Start recording');
    expect(
      screen.getByText('Hexmile can’t use your location'),
    ).toBeOnTheScreen();
    expect(platform.driveSensor.mode).toBe('off');

    platform.permissions.answers.locationWhenInUse = 'granted';
    await pressControl('Allow location');

    expect(await screen.findByText('Stop')).toBeOnTheScreen();
  });

  it('does not record with approximate location', async () => {
    platform.permissions.answers.preciseLocation = 'denied';
    await renderAppWithoutBanner();

    await pressControl('Start recording');

    expect(
      screen.getByText('Your location is only approximate'),
    ).toBeOnTheScreen();
    expect(platform.driveSensor.mode).toBe('off');
  });

  it('opens the app settings when location is blocked', async () => {
    platform.permissions.statuses.locationWhenInUse = 'blocked';
    await renderAppWithoutBanner();

    await pressControl('Start recording');
    await pressControl('Open Settings');

    expect(platform.permissions.openedSettingsPages).toEqual(['app']);
    expect(platform.driveSensor.mode).toBe('off');
  });

  it('detects location services that were switched off without a lifecycle event', async () => {
    await renderAppWithoutBanner();
    platform.driveSensor.setDeviceState({ isLocationEnabled: false });

    await pressControl('Start recording');
    await pressControl('Open Settings');

    expect(platform.permissions.openedSettingsPages).toEqual([
      'locationServices',
    ]);
  });
});
