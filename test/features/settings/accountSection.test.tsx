import { screen } from '@testing-library/react-native';
import { storeSession } from '../../../dev/fakes/storeSession';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { storeTestDrive } from '../../support/createTestDrive';
import { pressControl, renderApp } from '../../support/renderApp';

let phone: Awaited<ReturnType<typeof createSignedInPlatform>>;

async function openSettings() {
  await renderApp(phone.platform);
  await pressControl('Settings');
}

beforeEach(async () => {
  phone = await createSignedInPlatform();
  phone.platform.networkStatus.setOnline(false);
});

it("shows the account's address", async () => {
  await openSettings();

  expect(screen.getByText(phone.driver.email)).toBeOnTheScreen();
});

it('names Apple for an account without an address', async () => {
  const { platform, driver } = phone;
  await storeSession(platform, {
    ...driver,
    account: { ...driver.account, email: null },
  });
  await openSettings();

  expect(screen.getByText('Signed in with Apple')).toBeOnTheScreen();
});

it("counts only the account's own pending drives on the sign-out sheet", async () => {
  const { platform, driver } = phone;
  for (const syncAccountId of [driver.id, driver.id, 'other-account']) {
    await storeTestDrive(platform.database, {
      syncState: 'pending',
      syncAccountId,
    });
  }
  await openSettings();

  await pressControl('Sign out');

  expect(
    await screen.findByText('2 drives are waiting to sync'),
  ).toBeOnTheScreen();
});
