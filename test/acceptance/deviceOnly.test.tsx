import { screen } from '@testing-library/react-native';
import { FakeMapView } from '../../dev/fakes/map/FakeMapView';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { createSettingsStore } from '../../src/store/settingsStore';
import { runInAsyncAct } from '../support/actScope';
import { createSignedInPlatform } from '../support/createSignedInPlatform';
import { storeTestDrive } from '../support/createTestDrive';
import type { TestPlatform } from '../support/createTestPlatform';
import { recordTestDrive } from '../support/recordTestDrive';
import { closeApp, pressControl, renderApp } from '../support/renderApp';

async function createDeviceOnlyPlatform() {
  const { server, platform } = await createSignedInPlatform();
  await createSettingsStore(platform.keyValueStore, 'IE').saveState({
    deviceOnly: true,
  });
  server.requests.length = 0;
  return { server, platform };
}

function listDoneDrives({ database }: TestPlatform) {
  return listDrivesByStatus(database, 'done');
}

it('makes no request for a drive, and shows only its all-time cells', async () => {
  const { server, platform } = await createDeviceOnlyPlatform();
  await renderApp(platform);

  await recordTestDrive(platform);
  await runInAsyncAct(async () => {
    platform.networkStatus.setOnline(true);
    platform.appLifecycle.setForeground(true);
  });
  await pressControl('Territory');

  const [drive] = await listDoneDrives(platform);
  expect(
    await screen.findByLabelText(`Cells, ${drive?.cellCount}`),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Current season' })).toBeNull();
  expect(screen.UNSAFE_queryAllByType(FakeMapView)).toHaveLength(0);
  expect(drive?.syncState).toBe('skipped');
  expect(server.requests).toEqual([]);
});

it('makes no request from the game screens or on sign-out', async () => {
  const { server, platform } = await createDeviceOnlyPlatform();
  await renderApp(platform);

  for (const screenName of ['Leaderboards', 'Friends', 'Clubs']) {
    await pressControl(screenName);
    await pressControl('Back');
  }
  await pressControl('Settings');
  await pressControl(/^Sign out/);
  await pressControl('Sign out of Hexmile');
  await screen.findByText(/^Signed out/);

  expect(server.requests).toEqual([]);
});

it('never uploads a drive that was pending when the switch was turned on', async () => {
  const { server, driver, platform } = await createSignedInPlatform();
  await storeTestDrive(platform.database, {
    syncState: 'pending',
    syncAccountId: driver.id,
  });
  platform.networkStatus.setOnline(false);
  await renderApp(platform);

  await pressControl('Settings');
  await pressControl('Device-only', 'switch');
  await pressControl('Turn on device-only');
  await runInAsyncAct(async () => platform.networkStatus.setOnline(true));
  await pressControl('Device-only', 'switch');
  await pressControl('Back');

  expect(await screen.findByText('Only on this phone')).toBeOnTheScreen();
  await closeApp();
  expect(server.listRequests('uploadDrive')).toEqual([]);
});

describe('the opt-in for one drive', () => {
  async function sendDrive(platform: TestPlatform) {
    const drive = await storeTestDrive(platform.database, {
      name: 'Coast road',
    });
    await renderApp(platform);
    await pressControl(/Coast road/);
    await pressControl('Send this drive');
    await pressControl('Send and claim cells');
    return drive;
  }

  it('sends that drive and nothing else', async () => {
    const { server, platform } = await createDeviceOnlyPlatform();
    await storeTestDrive(platform.database);
    const drive = await sendDrive(platform);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(server.requests).toMatchObject([
      { name: 'uploadDrive', body: { id: drive.id } },
    ]);
  });

  it('shows a failure and queues nothing', async () => {
    const { server, platform } = await createDeviceOnlyPlatform();
    server.isUnreachable = true;
    await sendDrive(platform);

    expect(
      await screen.findByText(/^Couldn’t reach Hexmile/),
    ).toBeOnTheScreen();
    expect(await listDoneDrives(platform)).toMatchObject([
      { syncState: 'skipped' },
    ]);
  });
});
