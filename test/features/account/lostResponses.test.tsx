import { screen } from '@testing-library/react-native';
import { runInAsyncAct } from '../../support/actScope';
import { createTestDriver } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import type { TestPlatform } from '../../support/createTestPlatform';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { pressControl, renderApp } from '../../support/renderApp';
import { typeText } from '../../support/typeText';

const HIDE_PUBLIC = 'Hide from public leaderboards';

let server: InMemoryApiServer;
let platform: TestPlatform;

beforeEach(async () => {
  server = new InMemoryApiServer();
  const driver = await createTestDriver(server, 'Ana', { hidePublic: true });
  ({ platform } = await createSignedInPlatform({ server, driver }));
  await renderApp(platform);
  await pressControl('Settings');
});

describe('un-hiding', () => {
  beforeEach(async () => {
    server.loseNextResponse('saveProfile', { becomesUnreachable: true });
    await pressControl(HIDE_PUBLIC, 'switch');
  });

  it('says that the driver may be visible, in place of the switch', async () => {
    expect(await screen.findByText(/you may be visible/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: HIDE_PUBLIC })).toBeNull();
  });

  it('does not call the driver hidden on the profile', async () => {
    await pressControl(/^Ana,/);
    await screen.findByRole('button', { name: 'Edit profile' });

    expect(screen.queryByText(/^You’re hidden/)).toBeNull();
  });

  it("shows the server's value after a check", async () => {
    server.isUnreachable = false;
    await pressControl(/Tap to check/);

    expect(
      await screen.findByRole('switch', { name: HIDE_PUBLIC }),
    ).not.toBeChecked();
  });
});

describe('deleting the account', () => {
  beforeEach(async () => {
    server.loseNextResponse('deleteAccount', { becomesUnreachable: true });
    await pressControl('Delete account');
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete my account');
  });

  function reconnect() {
    server.isUnreachable = false;
    return runInAsyncAct(async () => platform.networkStatus.setOnline(true));
  }

  it('says that it may have succeeded', async () => {
    expect(await screen.findByText(/may have gone through/)).toBeOnTheScreen();
  });

  it('shows a notice on the home screen after a reconnect', async () => {
    await reconnect();

    expect(
      await screen.findByText('Your account was deleted'),
    ).toBeOnTheScreen();
  });

  it('removes the notice when it is dismissed', async () => {
    await reconnect();
    await pressControl('Got it');

    expect(screen.queryByText('Your account was deleted')).toBeNull();
  });
});
