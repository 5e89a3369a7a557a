import { screen } from '@testing-library/react-native';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { storeTestDrive } from '../../support/createTestDrive';
import { pressControl, renderApp } from '../../support/renderApp';

let phone: Awaited<ReturnType<typeof createSignedInPlatform>>;

beforeEach(async () => {
  phone = await createSignedInPlatform();
  const { database, keyValueStore } = phone.platform;
  await createSettingsStore(keyValueStore, 'IE').saveState({
    deviceOnly: true,
  });
  await storeTestDrive(database, { name: 'Coast road' });
  await renderApp(phone.platform);
  await pressControl(/Coast road/);
  await pressControl('Send this drive');
});

describe('with an expired session', () => {
  beforeEach(async () => {
    await phone.driver.sendRequest('signOut', {});
    await pressControl('Send and claim cells');
  });

  it('stays open and asks for a sign-in', async () => {
    expect(
      await screen.findByText('Sign in to send this drive'),
    ).toBeOnTheScreen();
  });

  it('opens the sign-in, which asks to turn off device-only', async () => {
    await pressControl('Sign in again');

    expect(
      await screen.findByRole('button', { name: 'Turn off device-only' }),
    ).toBeOnTheScreen();
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    phone.server.loseNextResponse('uploadDrive');
    await pressControl('Send and claim cells');
    await screen.findByText(/may have gone through/);
  });

  it('shows the drive as not confirmed', async () => {
    await pressControl('Cancel');

    expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
  });

  it('shows the drive as synced after a second attempt', async () => {
    await pressControl('Send and claim cells');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});
