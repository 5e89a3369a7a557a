import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { Invitation } from '../../../common/invitations';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { runInAsyncAct } from '../../support/actScope';
import { createTestDriver } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import {
  createInvitationUrl,
  openInvitation,
  openUrl,
} from '../../support/invitationActions';
import { flushUpdates, pressControl, renderApp } from '../../support/renderApp';

const INVITATION: Invitation = { kind: 'driver', id: randomUUID() };
const GATE_TITLE = 'A driver has invited you';
const HEADLINE = 'Bruno invited you';

async function restartApp(platform: TestPlatform) {
  await renderApp(platform);
  await flushUpdates();
}

describe('for a signed-in driver', () => {
  it('opens from the launch URL', async () => {
    const { platform } = await createSignedInPlatform();
    platform.appLinks.initialUrl = Promise.resolve(
      createInvitationUrl(INVITATION),
    );

    await renderApp(platform);

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });

  it('does not open again after a restart', async () => {
    const { platform } = await createSignedInPlatform();
    await renderApp(platform);
    await openInvitation(platform, INVITATION);
    await screen.findByText(HEADLINE);

    await restartApp(platform);

    expect(screen.queryByText('Invitation')).toBeNull();
  });

  it('waits for the end of a recording', async () => {
    const { server, platform } = await createSignedInPlatform();
    await renderApp(platform);
    await pressControl('Start recording');
    await screen.findByRole('button', { name: 'Stop' });

    await openInvitation(platform, INVITATION);
    await flushUpdates();

    expect(server.listRequests('getDriver')).toEqual([]);
    await pressControl('Stop');
    await screen.findByText(HEADLINE);
  });

  it('names the cause for a link that is cut off', async () => {
    const { platform } = await createSignedInPlatform();
    await renderApp(platform);

    await openUrl(platform, createInvitationUrl(INVITATION).slice(0, -5));

    expect(await screen.findByText(/link is incomplete/)).toBeOnTheScreen();
  });
});

describe('after a signed-out driver has closed it', () => {
  async function closeInvitation() {
    const server = new InMemoryApiServer();
    const platform = await createTestPlatform(server);
    const services = await renderApp(platform);
    await openInvitation(platform, INVITATION);
    await screen.findByText(GATE_TITLE);
    await pressControl('Back');
    return { server, platform, services };
  }

  it('stays closed after a restart', async () => {
    const { platform } = await closeInvitation();

    await restartApp(platform);

    expect(screen.queryByText(GATE_TITLE)).toBeNull();
  });

  it('opens when the link is opened again', async () => {
    const { platform } = await closeInvitation();

    await openInvitation(platform, INVITATION);

    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
  });

  it('opens after a later sign-in', async () => {
    const { server, services } = await closeInvitation();
    const ana = await createTestDriver(server, 'Ana');

    await runInAsyncAct(() => services.session.storeSignIn(ana));

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });
});

describe('in device-only mode', () => {
  async function openInDeviceOnlyMode() {
    const { server, platform } = await createSignedInPlatform();
    await createSettingsStore(platform.keyValueStore, 'UY').saveState({
      deviceOnly: true,
    });
    server.requests.length = 0;
    const services = await renderApp(platform);
    await openInvitation(platform, INVITATION);
    await screen.findByText(/turn off device-only in Settings/);
    return { server, services };
  }

  it('sends no request', async () => {
    const { server } = await openInDeviceOnlyMode();

    expect(server.requests).toEqual([]);
  });

  it('returns from Settings once the mode is off', async () => {
    const { services } = await openInDeviceOnlyMode();
    await pressControl('Go to Settings');

    await runInAsyncAct(() =>
      services.settingsStore.saveState({ deviceOnly: false }),
    );

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });
});
