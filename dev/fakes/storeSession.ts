import type { SignInResult } from '../../common/api';
import type { TokenStore } from '../../src/shared/types/account';
import type { KeyValueStore } from '../../src/shared/types/storage';
import { createSessionStore } from '../../src/store/sessionStore';

/** Writes the state of a phone that has just signed in. Call it before the app starts. */
export async function storeSession(
  platform: { keyValueStore: KeyValueStore; tokenStore: TokenStore },
  { sessionToken, account }: SignInResult,
): Promise<void> {
  await platform.tokenStore.writeToken(sessionToken);
  await createSessionStore(platform.keyValueStore).saveState({ account });
}
