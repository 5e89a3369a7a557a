import type { Unsubscribe } from './subscription';

export interface TokenStore {
  /** Returns null if no token is stored. A rejection does not mean that the user signed out. */
  readToken(): Promise<string | null>;
  writeToken(sessionToken: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** Returns the tokens of ended sessions that the server has not yet revoked. */
  readRevocationQueue(): Promise<string[]>;
  writeRevocationQueue(sessionTokens: string[]): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleSignIn {
  isSupported: boolean;
  /** Returns null if the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}

export interface AppleSignInButtonProps {
  onPress(): void;
}

/** URLs that open the app. */
export interface AppLinks {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}
