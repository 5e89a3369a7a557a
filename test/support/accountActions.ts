import { screen } from '@testing-library/react-native';
import { SIGN_IN_APP_URL } from '../../common/api';
import { runInAsyncAct } from './actScope';
import type { TestApiServer } from './apiTestDrivers';
import type { TestPlatform } from './createTestPlatform';
import { pressControl } from './renderApp';
import { typeText } from './typeText';

interface TestPhone {
  server: TestApiServer;
  platform: TestPlatform;
}

export function openSignInLink(
  { server, platform }: TestPhone,
  email: string,
): Promise<void> {
  const url = `${SIGN_IN_APP_URL}#token=${server.getSignInToken(email)}`;
  return runInAsyncAct(async () => platform.appLinks.openUrl(url));
}

/** Starts and ends on the home screen. A new account needs `newDisplayName`. */
export async function signInByEmail(
  phone: TestPhone,
  email: string,
  newDisplayName?: string,
): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Sign in/);
  await typeText('Email', email);
  await pressControl('Email me a link');
  await screen.findByText('Check your inbox');
  await openSignInLink(phone, email);
  if (newDisplayName) {
    await typeText('Display name', newDisplayName);
    await pressControl('Join the game');
  }
  await screen.findByRole('button', { name: 'Sign out' });
  await pressControl('Back');
}

/** Starts and ends on the home screen. */
export async function signOut(): Promise<void> {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Sign out of Hexmile');
  await screen.findByText(/^Signed out/);
  await pressControl('Back');
}
