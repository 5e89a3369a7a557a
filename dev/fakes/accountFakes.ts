import type {
  AppleCredential,
  AppleSignIn,
  AppLinks,
  TokenStore,
} from '../../src/shared/types/account';
import type { Unsubscribe } from '../../src/shared/types/subscription';
import { ListenerSet } from './ListenerSet';

export class InMemoryTokenStore implements TokenStore {
  /** If set, every read rejects with this error, as the keychain does before the first unlock. */
  readError: Error | null = null;
  revocationQueue: string[] = [];

  constructor(public sessionToken: string | null = null) {}

  async readToken(): Promise<string | null> {
    this.assertReadable();
    return this.sessionToken;
  }

  async writeToken(sessionToken: string): Promise<void> {
    this.sessionToken = sessionToken;
  }

  async deleteToken(): Promise<void> {
    this.sessionToken = null;
  }

  async readRevocationQueue(): Promise<string[]> {
    this.assertReadable();
    return this.revocationQueue;
  }

  async writeRevocationQueue(sessionTokens: string[]): Promise<void> {
    this.revocationQueue = sessionTokens;
  }

  private assertReadable(): void {
    if (this.readError) {
      throw this.readError;
    }
  }
}

export class FakeAppleSignIn implements AppleSignIn {
  isSupported = false;
  /** Null means that the user cancels. */
  credential: AppleCredential | null = null;

  async requestCredential(): Promise<AppleCredential | null> {
    return this.credential;
  }
}

export class FakeAppLinks implements AppLinks {
  initialUrl: Promise<string | null> = Promise.resolve(null);
  private readonly listeners = new ListenerSet<string>();

  getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  openUrl(url: string): void {
    this.listeners.emit(url);
  }
}
