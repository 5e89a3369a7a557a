import { Mutex } from 'async-mutex';
import type { SignInResult } from '../../../common/api';
import {
  SIGNED_OUT_STATE,
  type SessionState,
  type SessionStore,
} from '../../store/sessionStore';
import type { AccountDependencies } from '../appServices';
import type { RevocationQueue } from './RevocationQueue';
import { deleteSeenRecaps } from './seenRecaps';

/** A `discovered` deletion happened elsewhere, or its response was lost. */
export type DeletionOrigin = 'requested' | 'discovered';

/** Writes the session's state and token, one change at a time. */
export class SessionStorage {
  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: AccountDependencies,
    private readonly sessionStore: SessionStore,
    private readonly revocationQueue: RevocationQueue,
  ) {}

  getAccountId(): string | null {
    return this.sessionStore.getState().account?.id ?? null;
  }

  storeSignIn({ sessionToken, account }: SignInResult): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // No request of another account may read the new token.
      if (account.id !== this.getAccountId()) {
        await this.clearAccount();
      }
      await this.revocationQueue.enqueueStoredToken();
      await this.dependencies.tokenStore.writeToken(sessionToken);
      await this.saveState({ ...SIGNED_OUT_STATE, account });
    });
  }

  storeSignOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.clearAccount({ signInEmail: null });
      await this.revocationQueue.enqueueStoredToken();
      await this.dependencies.tokenStore.deleteToken();
    });
  }

  /** Does nothing unless `accountId` is signed in. */
  storeDeletion(accountId: string, origin: DeletionOrigin): Promise<void> {
    return this.runForAccount(accountId, async () => {
      await this.clearAccount({
        isDeletionUnacknowledged: origin === 'discovered',
      });
      await this.dependencies.tokenStore.deleteToken();
    });
  }

  /** Does nothing unless `accountId` is signed in, so a slow response cannot undo a sign-out. */
  storeChanges(
    accountId: string,
    changes: Partial<SessionState>,
  ): Promise<void> {
    return this.runForAccount(accountId, () => this.saveState(changes));
  }

  private runForAccount(accountId: string, operation: () => Promise<void>) {
    return this.mutex.runExclusive(async () => {
      if (accountId === this.getAccountId()) {
        await operation();
      }
    });
  }

  /** By default it keeps `signInEmail`, which a sign-in in progress needs. */
  private async clearAccount(changes?: Partial<SessionState>) {
    const { account, signInEmail } = this.sessionStore.getState();
    if (account) {
      await deleteSeenRecaps(this.dependencies.keyValueStore, account.id);
    }
    await this.saveState({ ...SIGNED_OUT_STATE, signInEmail, ...changes });
  }

  private async saveState(changes: Partial<SessionState>) {
    const { settingsStore } = this.dependencies;
    await this.sessionStore.saveState(changes);
    const hidePublic =
      this.sessionStore.getState().account?.profile?.hidePublic ?? false;
    if (hidePublic !== settingsStore.getState().hidePublic) {
      await settingsStore.saveState({ hidePublic });
    }
  }
}
