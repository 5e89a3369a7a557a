import type {
  ProfileInput,
  RouteName,
  RouteRequest,
  RouteResponse,
  SignInResult,
} from '../../../common/api';
import type { SeasonSnapshot } from './seasonSnapshot';

export interface RequestOptions {
  signal?: AbortSignal;
  /** Refuses the request if this account is no longer signed in. */
  accountId?: string;
  /** Replaces the stored session token. */
  sessionToken?: string;
  /** Permits the request in device-only mode. Only the user's opt-in for one drive sets it. */
  isDeviceOnlyOptIn?: boolean;
}

export interface ApiClient {
  /** Rejects with an ApiError if the request is not permitted, not answered or refused. */
  sendRequest<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options?: RequestOptions,
  ): Promise<RouteResponse<Name>>;
}

export interface Session {
  /** Returns null while signed out. An expired session keeps its account. */
  getAccountId(): string | null;
  storeSignIn(result: SignInResult): Promise<void>;
  refreshAccount(): Promise<void>;
  /** Stores the result only after the server has accepted `changes`. */
  updateProfile(changes: Partial<ProfileInput>): Promise<void>;
  /** Does nothing unless `accountId` is still signed in. */
  storeSeenSeason(accountId: string, seenSeason: SeasonSnapshot): Promise<void>;
  /** Also succeeds offline and in device-only mode. Pending drives keep their account. */
  signOut(): Promise<void>;
  /** Revokes the tokens that could not be revoked at their sign-out. It never rejects. */
  revokeEndedSessions(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Ends the session and releases the drives of each account that was deleted elsewhere. */
  removeDeletedAccounts(): Promise<void>;
}

export interface SyncQueue {
  /** Resolves once every due upload has been attempted. It never rejects. */
  uploadPendingDrives(): Promise<void>;
  /** Like `uploadPendingDrives`, but ignores the backoff. */
  retryPendingDrives(): Promise<void>;
  /**
   * Queues a skipped or failed drive for the current account. Device-only mode has no queue: the
   * upload is attempted once, and a transient error rejects.
   */
  sendDrive(driveId: string): Promise<void>;
}
