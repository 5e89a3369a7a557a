import { SIGN_IN_PATH, type SignInResult } from '../../../common/api';
import { getApiLanguage } from '../api/apiMessages';
import type { AppServices } from '../appServices';

/** Matches the web link and the app link. Mail providers may add a query string. */
const SIGN_IN_URL_PATTERN = new RegExp(
  `${SIGN_IN_PATH}/?(?:\\?[^#]*)?#token=([\\w-]+)`,
);

/** Returns null unless `url` is a sign-in link. */
export function parseSignInToken(url: string): string | null {
  return SIGN_IN_URL_PATTERN.exec(url)?.[1] ?? null;
}

export async function requestSignInLink(
  { apiClient, sessionStore }: AppServices,
  email: string,
): Promise<void> {
  // Stored first: the mail can arrive although the response does not.
  await sessionStore.saveState({ signInEmail: email });
  await apiClient.sendRequest('requestSignInLink', {
    body: { email, language: getApiLanguage() },
  });
}

/** Returns null if the user cancels. */
export async function requestAppleSession({
  apiClient,
  appleSignIn,
}: AppServices): Promise<SignInResult | null> {
  const { nonce } = await apiClient.sendRequest('createAppleNonce', {});
  const credential = await appleSignIn.requestCredential(nonce);
  return (
    credential &&
    apiClient.sendRequest('signInWithApple', { body: { ...credential, nonce } })
  );
}
