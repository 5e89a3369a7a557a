import { screen, waitFor } from '@testing-library/react-native';
import { getDrive } from '../../src/database/driveQueries';
import { createSettingsStore } from '../../src/store/settingsStore';
import {
  createCellIds,
  createTestDriver,
  MONTEVIDEO_CITY_ID,
} from '../support/apiTestDrivers';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import { storeTestDrive } from '../support/createTestDrive';
import { pressControl, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';
import { typeText } from '../support/typeText';

const getServer = setUpBackend();

async function openDeletionScreen() {
  await pressControl('Settings');
  await pressControl('Delete account');
}

async function submitConfirmation(text: string) {
  await typeText('Type DELETE to confirm', text);
  await pressControl('Delete my account');
}

it('deletes the profile, claims and club membership, and keeps the local drives', async () => {
  const { server, driver, platform } = await signInOnPlatform(getServer());
  const clubOwner = await createTestDriver(server, 'Bruno');
  const club = await clubOwner.sendRequest('createClub', {
    body: { name: 'Rambla Riders', cityId: MONTEVIDEO_CITY_ID },
  });
  const params = { clubId: club.id };
  await driver.sendRequest('joinClub', { params });
  const cellIds = createCellIds(5);
  const drive = await storeTestDrive(
    platform.database,
    { name: 'Coast road', syncState: 'pending', syncAccountId: driver.id },
    { cellIds },
  );

  async function countServerRecords() {
    const { drivers } = await clubOwner.sendRequest('searchDrivers', {
      query: { query: 'Ana' },
    });
    const { cells } = await clubOwner.sendRequest('getCellHolders', {
      query: { ids: cellIds.join() },
    });
    const { memberCount } = await clubOwner.sendRequest('getClub', { params });
    return {
      profileCount: drivers.length,
      claimCount: cells.length,
      memberCount,
    };
  }

  await renderApp(platform);
  await openDeletionScreen();
  await waitFor(async () =>
    expect(await countServerRecords()).toEqual({
      profileCount: 1,
      claimCount: 5,
      memberCount: 2,
    }),
  );

  await submitConfirmation('DELETE');

  expect(await screen.findByText('Coast road')).toBeOnTheScreen();
  expect(server.listRequests('deleteAccount')).toMatchObject([
    { method: 'DELETE', url: '/account' },
  ]);
  expect(await countServerRecords()).toEqual({
    profileCount: 0,
    claimCount: 0,
    memberCount: 1,
  });
  expect(platform.tokenStore.sessionToken).toBeNull();
  expect(await getDrive(platform.database, drive.id)).toEqual({
    ...drive,
    syncState: 'skipped',
    syncAccountId: null,
  });
});

it('sends no request unless DELETE was typed', async () => {
  const { server, platform } = await signInOnPlatform(getServer());
  await renderApp(platform);
  await openDeletionScreen();
  await submitConfirmation('DELET');

  expect(server.listRequests('deleteAccount')).toEqual([]);
});

it('stays signed in and says why if the server is unreachable', async () => {
  const { server, driver, platform } = await signInOnPlatform(getServer());
  server.isUnreachable = true;
  const { session } = await renderApp(platform);
  await openDeletionScreen();
  await submitConfirmation('DELETE');

  expect(await screen.findByText(/^Couldn’t reach Hexmile/)).toBeOnTheScreen();
  expect(session.getAccountId()).toBe(driver.id);
});

it('asks to turn off device-only mode first', async () => {
  const { platform } = await signInOnPlatform(getServer());
  await createSettingsStore(platform.keyValueStore, 'IE').saveState({
    deviceOnly: true,
  });
  await renderApp(platform);
  await openDeletionScreen();
  await pressControl('Turn off device-only');
  await submitConfirmation('Delete ');

  expect(await screen.findByText(/^Account deleted/)).toBeOnTheScreen();
});
