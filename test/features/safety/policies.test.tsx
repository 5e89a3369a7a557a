import { screen } from '@testing-library/react-native';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { signInTestDriver } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { createTestPlatform } from '../../support/createTestPlatform';
import { openHomeLink } from '../../support/gameScreens';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { pressControl, renderApp } from '../../support/renderApp';
import { typeText } from '../../support/typeText';

const PAGE_URLS = ['/api/privacy?language=en', '/api/terms?language=en'];

async function pressPageLinks(): Promise<void> {
  await pressControl('Privacy policy');
  await pressControl('Terms of use');
}

describe('About, while signed out', () => {
  async function openAbout({ deviceOnly = false } = {}) {
    const server = new InMemoryApiServer();
    const platform = await createTestPlatform(server);
    await createSettingsStore(platform.keyValueStore, 'IE').saveState({
      deviceOnly,
    });
    await renderApp(platform);
    await pressControl('Settings');
    await pressControl('About Hexmile');
    return { server, openedUrls: platform.webBrowser.openedUrls };
  }

  it('links to the privacy policy and the terms', async () => {
    const { openedUrls } = await openAbout();

    await pressPageLinks();

    expect(openedUrls).toEqual(PAGE_URLS);
  });

  it("starts a mail to the server's contact address", async () => {
    const { openedUrls } = await openAbout();

    await pressControl('Contact us, support@hexmile.test');

    expect(openedUrls).toEqual(['mailto:support@hexmile.test']);
  });

  it('links to the address instead of requesting it in device-only mode', async () => {
    const { server, openedUrls } = await openAbout({ deviceOnly: true });

    await pressControl(/^Contact us/);

    expect(openedUrls).toEqual(['/api/privacy?language=en#contact']);
    expect(server.requests).toEqual([]);
  });
});

describe('profile setup', () => {
  async function openProfileSetup() {
    const server = new InMemoryApiServer();
    const driver = await signInTestDriver(server);
    const { platform } = await createSignedInPlatform({ server, driver });
    await openHomeLink(platform, 'Friends');
    await pressControl('Set up profile');
    return { server, openedUrls: platform.webBrowser.openedUrls };
  }

  it('links to the privacy policy and the terms', async () => {
    const { openedUrls } = await openProfileSetup();

    await pressPageLinks();

    expect(openedUrls).toEqual(PAGE_URLS);
  });

  it('explains a refused name', async () => {
    const { server } = await openProfileSetup();
    server.refusal = { code: 'name_not_allowed', routeName: 'saveProfile' };

    await typeText('Display name', 'Ana puta');
    await pressControl('Join the game');

    expect(
      await screen.findByText(/^That name isn’t allowed/),
    ).toBeOnTheScreen();
  });
});

it('leads a suspended driver to the contact address', async () => {
  const { server, platform } = await createSignedInPlatform();
  server.refusal = { code: 'account_suspended', routeName: 'getLeaderboard' };

  await openHomeLink(platform, 'Leaderboards');

  await screen.findByText('Your account is suspended');
  await pressControl('Contact us');

  expect(await screen.findByText('support@hexmile.test')).toBeOnTheScreen();
});
