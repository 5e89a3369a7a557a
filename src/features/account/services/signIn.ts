import type { AppServices } from '../../../shared/types/services';
import { getApiLanguage } from '../utils/getApiLanguage';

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

export async function verifySignInLink(
  { apiClient, session }: AppServices,
  email: string,
  token: string,
): Promise<void> {
  await session.storeSignIn(
    await apiClient.sendRequest('verifySignInLink', { body: { email, token } }),
  );
}

/** Resolves without a session if the user cancels. */
export async function signInWithApple({
  apiClient,
  appleSignIn,
  session,
}: AppServices): Promise<void> {
  const { nonce } = await apiClient.sendRequest('createAppleNonce', {});
  const credential = await appleSignIn.requestCredential(nonce);
  if (credential) {
    await session.storeSignIn(
      await apiClient.sendRequest('signInWithApple', {
        body: { ...credential, nonce },
      }),
    );
  }
}
