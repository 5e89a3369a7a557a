import { screen } from '@testing-library/react-native';
import type { AppServices } from '../../../src/services/appServices';
import { requestSignInLink } from '../../../src/services/session/signIn';
import { openSignInLink } from '../../support/accountActions';
import { runInAsyncAct } from '../../support/actScope';
import {
  createTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { recordTestDrive } from '../../support/recordTestDrive';
import { closeApp, pressControl, renderApp } from '../../support/renderApp';

let server: InMemoryApiServer;
let driver: TestDriver;
let platform: TestPlatform;
let services: AppServices;

async function openLink(email = driver.email) {
  await runInAsyncAct(() => requestSignInLink(services, email));
  await openSignInLink({ server, platform }, email);
}

async function openLastStep() {
  for (const heading of [
    /Just drive/,
    /Eyes on the road/,
    /Your routes stay/,
  ]) {
    await screen.findByRole('heading', { name: heading });
    await pressControl('Continue');
  }
}

async function countUploadsOfNextDrive() {
  await recordTestDrive(platform);
  await closeApp();
  return server.listRequests('uploadDrive').length;
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  driver = await createTestDriver(server, 'Ana');
  // The permissions stay granted, so onboarding skips their steps.
  platform = await createTestPlatform(server);
  await platform.keyValueStore.removeItem('onboarding');
  services = await renderApp(platform);
});

describe('the last step after a sign-in', () => {
  beforeEach(async () => {
    await openLink();
    await openLastStep();
  });

  it("names the account's address", () => {
    expect(
      screen.getByText(`You’re signed in as ${driver.email}`, { exact: false }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Continue signed in', 1],
    ['Sign out and continue', 0],
  ])('leads from "%s" to %i uploads', async (label, expectedCount) => {
    await pressControl(label);

    expect(await countUploadsOfNextDrive()).toBe(expectedCount);
  });
});

it('opens the profile form if the new account has no profile yet', async () => {
  await openLink('new@example.com');
  await screen.findByText('Create your profile');
  await pressControl('Back');
  await openLastStep();

  await pressControl('Continue signed in');

  expect(await screen.findByText('Create your profile')).toBeOnTheScreen();
});

it('stays signed out if the session arrives after "Continue on this device"', async () => {
  await runInAsyncAct(() => requestSignInLink(services, driver.email));
  const resumeRequests = server.pauseRequests();
  await openSignInLink({ server, platform }, driver.email);
  await screen.findByText('Signing you in…');
  await pressControl('Back');
  await openLastStep();
  await pressControl('Continue on this device');

  await runInAsyncAct(async () => resumeRequests());

  expect(await countUploadsOfNextDrive()).toBe(0);
});
