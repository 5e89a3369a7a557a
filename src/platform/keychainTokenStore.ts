import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../shared/types/account';

const SERVICE = 'app.hexmile.session';
const USERNAME = 'session';

export function createKeychainTokenStore(): TokenStore {
  return {
    async readToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async writeToken(sessionToken) {
      const result = await setGenericPassword(USERNAME, sessionToken, {
        service: SERVICE,
        // Both options keep the token readable while the phone is locked, when most drives end.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(
          `setGenericPassword returned false for service "${SERVICE}"`,
        );
      }
    },

    async deleteToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
