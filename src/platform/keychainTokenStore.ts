import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../shared/types/account';

const SESSION_SERVICE = 'app.hexmile.session';
const REVOCATION_SERVICE = 'app.hexmile.revocationQueue';
const USERNAME = 'session';

async function readSecret(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  const result = await setGenericPassword(USERNAME, secret, {
    service,
    // Both options keep the secret readable while the phone is locked, when most drives end.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(
      `setGenericPassword returned false for service "${service}"`,
    );
  }
}

export function createKeychainTokenStore(): TokenStore {
  return {
    readToken: () => readSecret(SESSION_SERVICE),
    writeToken: sessionToken => writeSecret(SESSION_SERVICE, sessionToken),
    async deleteToken() {
      await resetGenericPassword({ service: SESSION_SERVICE });
    },
    readRevocationQueue: async () =>
      JSON.parse((await readSecret(REVOCATION_SERVICE)) ?? '[]'),
    writeRevocationQueue: sessionTokens =>
      writeSecret(REVOCATION_SERVICE, JSON.stringify(sessionTokens)),
  };
}
