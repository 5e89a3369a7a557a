import { screen } from '@testing-library/react-native';
import { SIGN_IN_APP_URL } from '../../common/api';
import { createTestDriver } from '../support/apiTestDrivers';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { createClub, openHomeLink } from '../support/gameScreens';
import { getSharedUrl, openUrl } from '../support/invitationActions';
import { pressControl, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';
import { typeText } from '../support/typeText';

const BRUNO_EMAIL = 'bruno@example.com';

const getServer = setUpBackend();

/** Ana shares her link from the Friends screen. */
async function shareDriverLink() {
  const { driver: ana, platform } = await signInOnPlatform(getServer());
  await openHomeLink(platform, 'Friends');
  await pressControl('Invite a friend');
  return { ana, url: getSharedUrl(platform) };
}

/** Ana shares the link of her club from its page. */
async function shareClubLink() {
  const { driver: ana, platform } = await signInOnPlatform(getServer());
  const params = await createClub(ana, 'Night Shift');
  await openHomeLink(platform, 'Clubs');
  await pressControl(/Night Shift/);
  await pressControl('Invite to the club');
  return { ana, params, url: getSharedUrl(platform) };
}

function launchByUrl(platform: TestPlatform, url: string) {
  platform.appLinks.initialUrl = Promise.resolve(url);
  return renderApp(platform);
}

/** Bruno onboards and signs up. The app is closed while he waits for the sign-in mail. */
async function signUpThroughLink(url: string) {
  const server = getServer();
  // The permissions stay granted, so onboarding skips their steps.
  const platform = await createTestPlatform(server);
  await platform.keyValueStore.removeItem('onboarding');
  await launchByUrl(platform, url);
  await screen.findByText(/^Invitation saved/);
  while (screen.queryByRole('button', { name: 'Continue' })) {
    await pressControl('Continue');
  }
  await pressControl(/^Sign in/);
  await typeText('Email', BRUNO_EMAIL);
  await pressControl('Email me a link');
  await screen.findByText('Check your inbox');

  await launchByUrl(
    platform,
    `${SIGN_IN_APP_URL}#token=${server.getSignInToken(BRUNO_EMAIL)}`,
  );
  await typeText('Display name', 'Bruno');
  await pressControl('Join the game');
}

async function launchAsBruno() {
  const bruno = await createTestDriver(getServer(), 'Bruno');
  const { platform } = await signInOnPlatform(getServer(), bruno);
  await renderApp(platform);
  return { bruno, platform };
}

it('leads a new driver to the inviter through onboarding, sign-in, a restart and profile setup', async () => {
  const { ana, url } = await shareDriverLink();

  await signUpThroughLink(url);
  await screen.findByText('Ana invited you');
  await pressControl('Add friend');

  await screen.findByText('Waiting for Ana');
  expect(await ana.sendRequest('listFriends', {})).toMatchObject({
    incomingRequests: [{ displayName: 'Bruno' }],
  });
});

it('leads a new driver to the club in the same way', async () => {
  const { ana, params, url } = await shareClubLink();

  await signUpThroughLink(url);
  await pressControl('Join club');

  await screen.findByText('Welcome to Night Shift');
  expect(await ana.sendRequest('getClub', { params })).toMatchObject({
    members: expect.arrayContaining([
      expect.objectContaining({ displayName: 'Bruno' }),
    ]),
  });
});

it.each([
  ['driver', shareDriverLink, 'Add friend'],
  ['club', shareClubLink, 'Join club'],
])(
  "changes nothing on the server when a %s's link is opened",
  async (_kind, shareLink, buttonName) => {
    const { url } = await shareLink();
    const { platform } = await launchAsBruno();
    getServer().requests.length = 0;

    await openUrl(platform, url);

    await screen.findByRole('button', { name: buttonName });
    expect(
      getServer().requests.filter(({ method }) => method !== 'GET'),
    ).toEqual([]);
  },
);

it('shows nothing of the inviter to a driver whom they have blocked', async () => {
  const { ana, url } = await shareDriverLink();
  const { bruno, platform } = await launchAsBruno();
  await ana.sendRequest('blockDriver', { params: { userId: bruno.id } });

  await openUrl(platform, url);

  await screen.findByText('This invitation is no longer available');
  expect(screen.queryByText(/Ana|block|Add friend/)).toBeNull();
});
