import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SIGN_IN_APP_URL } from '../../../common/api';
import { HOUR_MS, MINUTE_MS } from '../../../common/units';
import { storeSession } from '../../../dev/fakes/storeSession';
import { getDrive } from '../../../src/database/driveQueries';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { runInAsyncAct } from '../../support/actScope';
import {
  createTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { storeTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { closeApp, pressControl, renderApp } from '../../support/renderApp';
import { typeText } from '../../support/typeText';

let server: InMemoryApiServer;
let driver: TestDriver;
let platform: TestPlatform;

const getLink = (email = driver.email) =>
  `${SIGN_IN_APP_URL}#token=${server.getSignInToken(email)}`;
const openLink = (link = getLink()) =>
  act(async () => platform.appLinks.openUrl(link));

async function openSignIn() {
  await renderApp(platform);
  await pressControl('Settings');
  await pressControl(/^Sign in,/);
}

async function submitEmail(email = driver.email) {
  await typeText('Email', email);
  await pressControl('Email me a link');
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  platform = await createTestPlatform(server);
  server.requests.length = 0;
});

it('unmounts an open sheet when a sign-in link opens', async () => {
  await renderApp(platform);
  await pressControl('Settings');
  await pressControl(/^Permissions,/);
  expect(screen.getByText('Location services')).toBeOnTheScreen();

  await openLink();

  expect(
    screen.queryByText('Location services', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('requesting a link', () => {
  beforeEach(openSignIn);

  it('rejects a malformed address without a request', async () => {
    await submitEmail('ana.example.com');

    expect(
      await screen.findByText(/^Enter an email address/),
    ).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('announces a field error to the screen reader', async () => {
    await submitEmail('ana.example.com');
    await screen.findByRole('alert');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Enter an email address/),
    );
  });

  it('announces a request error to the screen reader', async () => {
    server.refusal = { code: 'rate_limited' };
    await submitEmail();
    await screen.findByText(/^Too many/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Too many/),
    );
  });

  it('shows a refusal and keeps the address', async () => {
    server.refusal = { code: 'rate_limited' };
    await submitEmail();

    expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(driver.email);
  });

  it('asks to check an address that the mail server refused, until it is edited', async () => {
    server.refusal = { code: 'email_refused' };
    await submitEmail();
    await screen.findByText(/^Check the address/);

    await typeText('Email', 'ana@example.org');

    expect(screen.queryByText(/^Check the address/)).toBeNull();
  });

  it('resends the link only after a delay', async () => {
    await submitEmail();
    expect(
      await screen.findByRole('button', { name: 'Resend in 30 s' }),
    ).toBeDisabled();

    platform.clock.advanceBy(MINUTE_MS);
    await runInAsyncAct(async () => platform.appLifecycle.setForeground(true));
    await pressControl('Resend link');
    expect(server.listRequests('requestSignInLink')).toHaveLength(2);
  });

  it('leads a corrected, new address to profile setup', async () => {
    await submitEmail('lucia@exmaple.com');
    await pressControl('Use another address');
    await submitEmail(' Lucia@Example.com ');
    await openLink(getLink('lucia@example.com'));

    expect(await screen.findByText('Create your profile')).toBeOnTheScreen();
  });
});

describe('opening a link', () => {
  beforeEach(async () => {
    await openSignIn();
    await submitEmail();
  });

  it('signs in once and returns to the previous screen, although the link arrives twice', async () => {
    const resumeRequests = server.pauseRequests();
    await openLink();
    await openLink();
    await runInAsyncAct(async () => resumeRequests());

    expect(
      await screen.findByRole('button', { name: /^Ana,/ }),
    ).toBeOnTheScreen();
    expect(server.listRequests('verifySignInLink')).toHaveLength(1);
    expect([...platform.keyValueStore.entries.values()].join()).not.toContain(
      platform.tokenStore.sessionToken,
    );
  });

  it('signs in from a cold start', async () => {
    let resolveInitialUrl: (url: string) => void;
    platform.appLinks.initialUrl = new Promise(resolve => {
      resolveInitialUrl = resolve;
    });
    await renderApp(platform);
    await runInAsyncAct(async () => resolveInitialUrl(getLink()));

    expect(await screen.findByText('Signed in as Ana')).toBeOnTheScreen();
  });

  it('offers a new link for an expired one', async () => {
    server.clock.advanceBy(HOUR_MS);
    await openLink();
    await pressControl('Send a new link');
    await screen.findByText('Check your inbox');
    await openLink();

    expect(await screen.findByText('Signed in as Ana')).toBeOnTheScreen();
  });

  it('retries the same link after a network error', async () => {
    server.isUnreachable = true;
    await openLink();
    server.isUnreachable = false;
    await pressControl('Try again');

    expect(await screen.findByText('Signed in as Ana')).toBeOnTheScreen();
  });

  it('waits until device-only mode is off', async () => {
    await createSettingsStore(platform.keyValueStore, 'IE').saveState({
      deviceOnly: true,
    });
    await renderApp(platform);
    await openLink();
    expect(server.listRequests('verifySignInLink')).toEqual([]);

    await pressControl('Turn off device-only');
    expect(await screen.findByText('Signed in as Ana')).toBeOnTheScreen();
  });
});

it('asks for the address of a link that another device requested', async () => {
  await driver.sendRequest('requestSignInLink', {
    body: { email: driver.email },
  });
  await renderApp(platform);
  await openLink();
  await typeText('Email', driver.email);
  await pressControl('Confirm and sign in');

  expect(await screen.findByText('Signed in as Ana')).toBeOnTheScreen();
});

it('ignores a link while signed in', async () => {
  await storeSession(platform, driver);
  await renderApp(platform);
  await openLink();

  expect(
    await screen.findByText('You’re already signed in.'),
  ).toBeOnTheScreen();
  expect(server.listRequests('verifySignInLink')).toEqual([]);
});

it('asks to sign in again after the session expired, and then uploads the queue', async () => {
  await storeSession(platform, { ...driver, sessionToken: 'expired' });
  const drive = await storeTestDrive(platform.database, {
    syncState: 'pending',
    syncAccountId: driver.id,
  });
  await renderApp(platform);
  await screen.findByText('Sign in to sync');

  await pressControl('Sign in again');
  await pressControl('Email me a link');
  await openLink();
  await screen.findByText('Signed in as Ana');
  await closeApp();

  expect(await getDrive(platform.database, drive.id)).toMatchObject({
    syncState: 'sent',
  });
});

describe('Apple', () => {
  it('is not offered where it is unsupported', async () => {
    await openSignIn();
    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  it('sends no credential if the user cancels', async () => {
    platform.appleSignIn.isSupported = true;
    await openSignIn();
    await pressControl('Continue with Apple');

    expect(server.requests).toMatchObject([{ name: 'createAppleNonce' }]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('exchanges the credential for a session', async () => {
    const credential = { identityToken: 'token', authorizationCode: 'code' };
    Object.assign(platform.appleSignIn, { isSupported: true, credential });
    await openSignIn();
    await pressControl('Continue with Apple');

    expect(await screen.findByText('Create your profile')).toBeOnTheScreen();
    expect(server.listRequests('signInWithApple')).toMatchObject([
      { body: { ...credential, nonce: expect.any(String) } },
    ]);
  });
});
