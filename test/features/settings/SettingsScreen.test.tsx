import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { DeleteAccountScreen } from '../../../src/features/account/screens/DeleteAccountScreen';
import { ProfileScreen } from '../../../src/features/account/screens/ProfileScreen';
import { TransferScreen } from '../../../src/features/transfer/screens/TransferScreen';
import { runInAsyncAct } from '../../support/actScope';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { storeTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { pressControl, renderApp } from '../../support/renderApp';

const HIDE_PUBLIC = 'Hide from public leaderboards';

async function openSettings(platform: TestPlatform): Promise<void> {
  await renderApp(platform);
  await pressControl('Settings');
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

describe('Auto-detect', () => {
  it('stops and restarts monitoring', async () => {
    const platform = await createTestPlatform();
    await renderApp(platform);
    await pressControl('Auto-detect on');

    await pressControl('Auto-detect', 'switch');
    expect(getSwitch('Auto-detect')).not.toBeChecked();
    expect(platform.driveSensor.mode).toBe('off');

    await pressControl('Auto-detect', 'switch');
    expect(platform.driveSensor.mode).toBe('monitoring');
  });

  it('lists the status of each permission and requests a missing one', async () => {
    const platform = await createTestPlatform();
    platform.permissions.statuses.notifications = 'denied';
    await openSettings(platform);
    await pressControl('Permissions, Notifications are off');
    expect(
      screen.getByLabelText('Background location, Ready'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Notifications, Needs attention'),
    ).toBeOnTheScreen();

    await pressControl('Allow notifications');

    expect(screen.getByLabelText('Notifications, Ready')).toBeOnTheScreen();
  });
});

describe('Device-only', () => {
  it('is still on after a restart', async () => {
    const platform = await createTestPlatform();
    await openSettings(platform);

    await pressControl('Device-only', 'switch');
    await openSettings(platform);

    expect(getSwitch('Device-only')).toBeChecked();
  });

  it('stays off and shows an error if it cannot be stored', async () => {
    const platform = await createTestPlatform();
    await openSettings(platform);
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    platform.keyValueStore.writeError = new Error('Disk full');

    await pressControl('Device-only', 'switch');

    platform.keyValueStore.writeError = null;
    consoleError.mockRestore();
    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expect(getSwitch('Device-only')).not.toBeChecked();
  });

  it('turns on for a signed-in user only after confirmation', async () => {
    const { platform } = await createSignedInPlatform();
    await openSettings(platform);

    await pressControl('Device-only', 'switch');
    await pressControl('Cancel');
    expect(getSwitch('Device-only')).not.toBeChecked();

    await pressControl('Device-only', 'switch');
    await pressControl('Turn on device-only');
    expect(getSwitch('Device-only')).toBeChecked();
    expect(getSwitch(HIDE_PUBLIC)).toBeDisabled();
  });
});

describe(HIDE_PUBLIC, () => {
  it('shows as on only after the server has stored it', async () => {
    const { platform, server, driver } = await createSignedInPlatform();
    await openSettings(platform);
    const resumeRequests = server.pauseRequests();

    await pressControl(HIDE_PUBLIC, 'switch');
    expect(getSwitch(HIDE_PUBLIC)).toBeBusy();
    expect(getSwitch(HIDE_PUBLIC)).not.toBeChecked();

    await runInAsyncAct(async () => resumeRequests());
    await waitFor(() => expect(getSwitch(HIDE_PUBLIC)).toBeChecked());
    expect(await driver.sendRequest('getAccount', {})).toMatchObject({
      profile: { hidePublic: true },
    });
  });

  it('stays off and shows an error if the server is unreachable', async () => {
    const { platform, server } = await createSignedInPlatform();
    await openSettings(platform);
    server.isUnreachable = true;

    await pressControl(HIDE_PUBLIC, 'switch');

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
    expect(getSwitch(HIDE_PUBLIC)).not.toBeChecked();
  });

  it('is disabled while signed out', async () => {
    await openSettings(await createTestPlatform());

    expect(getSwitch(HIDE_PUBLIC)).toBeDisabled();
    expect(screen.getByText('Sign in to change this.')).toBeOnTheScreen();
  });
});

describe('units', () => {
  it('default to miles in the United States', async () => {
    const platform = await createTestPlatform();
    platform.deviceLocale.countryCode = 'US';

    await openSettings(platform);

    expect(screen.getByRole('tab', { name: 'mi' })).toBeSelected();
  });

  it('apply to the drive list', async () => {
    const platform = await createTestPlatform();
    await storeTestDrive(platform.database, { distanceM: 5000 });
    await openSettings(platform);

    await pressControl('mi', 'tab');
    await pressControl('Back');

    expect(await screen.findByTestId('drive-row')).toHaveTextContent(
      /3\.1\smi/,
    );
  });
});

describe('the account', () => {
  it('signs out after confirmation', async () => {
    const { platform } = await createSignedInPlatform();
    await openSettings(platform);

    await pressControl('Sign out');
    await pressControl('Sign out of Hexmile');

    expect(
      await screen.findByRole('button', { name: /^Sign in,/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Delete account')).toBeNull();
    expect(platform.tokenStore.sessionToken).toBeNull();
  });

  it('offers sign-in again after the session has expired', async () => {
    const { platform, server } = await createSignedInPlatform();
    await openSettings(platform);
    server.refusal = { code: 'unauthorized' };
    await pressControl(HIDE_PUBLIC, 'switch');

    await pressControl(/^Sign in again/);

    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it.each([
  { button: /^Ana,/, ExpectedScreen: ProfileScreen },
  { button: 'Export drives', ExpectedScreen: TransferScreen },
  { button: 'Import drives', ExpectedScreen: TransferScreen },
  { button: 'Delete account', ExpectedScreen: DeleteAccountScreen },
])(
  'opens $ExpectedScreen.name from $button',
  async ({ button, ExpectedScreen }) => {
    await openSettings((await createSignedInPlatform()).platform);

    await pressControl(button);

    await waitFor(() =>
      expect(screen.UNSAFE_queryAllByType(ExpectedScreen)).toHaveLength(1),
    );
  },
);

it('names what Mapbox receives on the privacy screen', async () => {
  await openSettings(await createTestPlatform());

  await pressControl('What leaves your phone');

  expect(screen.getByText(/Mapbox receives/)).toBeOnTheScreen();
});

describe('About', () => {
  let platform: TestPlatform;

  beforeEach(async () => {
    platform = await createTestPlatform();
    await openSettings(platform);
    await pressControl('About Hexmile');
  });

  it('shows the version', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('opens the source of a data credit in the browser', async () => {
    await pressControl(/^OpenStreetMap/);

    expect(platform.webBrowser.openedUrls).toEqual([
      'https://www.openstreetmap.org/copyright',
    ]);
  });

  it('shows the licence text of a package', async () => {
    await pressControl('Open-source licences');

    await pressControl('@babel/runtime, MIT');

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
