import { Mutex } from 'async-mutex';
import type { ProfileInput } from '../../../common/api';
import { resetAccountDriveSync } from '../../database/driveRepository';
import type { ApiClient, Session } from '../../shared/types/accountServices';
import { logError } from '../../shared/utils/logError';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import {
  SIGNED_OUT_STATE,
  type SessionState,
  type SessionStore,
} from '../../store/sessionStore';
import { logUnexpectedError } from '../api/ApiError';
import { invalidateServerQueries } from '../api/serverQueries';
import type { AccountDependencies } from '../appServices';

const EMPTY_PROFILE: ProfileInput = {
  displayName: '',
  cityId: null,
  carModelId: null,
  hidePublic: false,
};

export function createSession(
  { database, queryClient, settingsStore, tokenStore }: AccountDependencies,
  sessionStore: SessionStore,
  apiClient: ApiClient,
): Session {
  // Keeps a slow refresh from overwriting the result of a later update.
  const accountMutex = new Mutex();
  // Incremented when a sign-in or sign-out begins, so that an earlier response is not stored.
  let sessionVersion = 0;

  const getAccountId = () => sessionStore.getState().account?.id ?? null;

  async function saveSessionState(changes: Partial<SessionState>) {
    await sessionStore.saveState(changes);
    const hidePublic =
      sessionStore.getState().account?.profile?.hidePublic ?? false;
    if (hidePublic !== settingsStore.getState().hidePublic) {
      await settingsStore.saveState({ hidePublic });
    }
  }

  /** Fetches the account, applies `changes` to its profile if given, and stores the result. */
  function synchronizeAccount(changes?: Partial<ProfileInput>) {
    return accountMutex.runExclusive(async () => {
      const requestedVersion = sessionVersion;
      // PUT /profile replaces every field, and another phone may have changed some of them.
      const account = await apiClient.sendRequest('getAccount', {});
      if (changes) {
        const { displayName, cityId, carModelId, hidePublic } =
          account.profile ?? EMPTY_PROFILE;
        account.profile = await apiClient.sendRequest('saveProfile', {
          body: { displayName, cityId, carModelId, hidePublic, ...changes },
        });
      }
      if (
        requestedVersion === sessionVersion &&
        account.id === getAccountId()
      ) {
        await saveSessionState({ account });
      }
    });
  }

  async function clearSession() {
    sessionVersion++;
    await saveSessionState(SIGNED_OUT_STATE);
    await tokenStore.deleteToken();
  }

  return {
    getAccountId,
    refreshAccount: () => synchronizeAccount(),

    async updateProfile(changes) {
      await synchronizeAccount(changes);
      invalidateServerQueries(queryClient);
    },

    async storeSignIn({ sessionToken, account }) {
      sessionVersion++;
      await tokenStore.writeToken(sessionToken);
      await saveSessionState({ ...SIGNED_OUT_STATE, account });
    },

    async signOut() {
      // Signing out is the user's remedy for a keychain entry that has become unreadable.
      const sessionToken = await tokenStore
        .readToken()
        .catch(error => logError('Reading the session token', error));
      await clearSession();
      if (sessionToken) {
        apiClient
          .sendRequest('signOut', {}, { sessionToken })
          .catch(error => logUnexpectedError('Revoking the session', error));
      }
    },

    async deleteAccount() {
      const accountId = getAccountId();
      await apiClient.sendRequest('deleteAccount', {});
      await clearSession();
      if (accountId !== null) {
        await resetAccountDriveSync(database, accountId);
        await invalidateLocalQueries(queryClient);
      }
    },
  };
}
