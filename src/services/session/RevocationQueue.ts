import { Mutex } from 'async-mutex';
import type { TokenStore } from '../../shared/types/account';
import type { ApiClient } from '../../shared/types/accountServices';
import { logError } from '../../shared/utils/logError';
import { hasErrorCode, logUnexpectedError } from '../api/ApiError';

/** Keeps the tokens of ended sessions in the keychain until the server has revoked them. */
export class RevocationQueue {
  private readonly writeMutex = new Mutex();
  private readonly requestMutex = new Mutex();

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly apiClient: ApiClient,
  ) {}

  /** It never rejects, because signing out is the user's remedy for an unreadable keychain entry. */
  async enqueueStoredToken(): Promise<void> {
    try {
      const sessionToken = await this.tokenStore.readToken();
      if (sessionToken !== null) {
        await this.updateQueue(tokens => [...tokens, sessionToken]);
      }
    } catch (error) {
      logError('Queueing the session token for revocation', error);
    }
  }

  /** A token stays queued if its request fails. It never rejects. */
  revokeTokens(): Promise<void> {
    return this.requestMutex
      .runExclusive(async () => {
        for (const token of await this.tokenStore.readRevocationQueue()) {
          await this.revokeToken(token);
        }
      })
      .catch(error => logUnexpectedError('Revoking the ended sessions', error));
  }

  private async revokeToken(sessionToken: string): Promise<void> {
    try {
      await this.apiClient.sendRequest('signOut', {}, { sessionToken });
    } catch (error) {
      // The token has expired, or the response to an earlier attempt was lost.
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    await this.updateQueue(tokens =>
      tokens.filter(token => token !== sessionToken),
    );
  }

  private updateQueue(update: (tokens: string[]) => string[]): Promise<void> {
    return this.writeMutex.runExclusive(async () =>
      this.tokenStore.writeRevocationQueue(
        update(await this.tokenStore.readRevocationQueue()),
      ),
    );
  }
}
