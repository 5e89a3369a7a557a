import { Mutex } from 'async-mutex';
import type { ApiClient, Session } from '../../shared/types/accountServices';
import type { SessionStore } from '../../store/sessionStore';
import { ApiError } from '../api/ApiError';
import { invalidateServerQueries } from '../api/serverQueries';
import type { AccountDependencies } from '../appServices';
import { deleteAccount, removeDeletedAccounts } from './accountDeletion';
import { refreshAccount, updateProfile } from './profileRequests';
import { RevocationQueue } from './RevocationQueue';
import { SessionStorage } from './SessionStorage';

export function createSession(
  dependencies: AccountDependencies,
  sessionStore: SessionStore,
  apiClient: ApiClient,
): Session {
  const revocationQueue = new RevocationQueue(
    dependencies.tokenStore,
    apiClient,
  );
  const sessionStorage = new SessionStorage(
    dependencies,
    sessionStore,
    revocationQueue,
  );
  const context = { ...dependencies, apiClient, sessionStorage, sessionStore };
  // Keeps a slow refresh from overwriting the result of a later update.
  const profileMutex = new Mutex();

  function requireAccountId(): string {
    const accountId = sessionStorage.getAccountId();
    if (accountId === null) {
      throw new ApiError('unauthorized', 'No account is signed in');
    }
    return accountId;
  }

  return {
    getAccountId: () => sessionStorage.getAccountId(),
    storeSignIn: result => sessionStorage.storeSignIn(result),
    storeSeenSeason: (accountId, seenSeason) =>
      sessionStorage.storeChanges(accountId, { seenSeason }),
    revokeEndedSessions: () => revocationQueue.revokeTokens(),
    removeDeletedAccounts: () => removeDeletedAccounts(context),

    async signOut() {
      await sessionStorage.storeSignOut();
      revocationQueue.revokeTokens();
    },

    async refreshAccount() {
      const accountId = requireAccountId();
      await profileMutex.runExclusive(() => refreshAccount(context, accountId));
    },

    async updateProfile(changes) {
      const accountId = requireAccountId();
      await profileMutex.runExclusive(() =>
        updateProfile(context, accountId, changes),
      );
      invalidateServerQueries(dependencies.queryClient);
    },

    deleteAccount: async () => deleteAccount(context, requireAccountId()),
  };
}
