import { z } from 'zod';
import { accountSchema, type Account } from '../../common/api';
import {
  seasonSnapshotSchema,
  type SeasonSnapshot,
} from '../shared/types/seasonSnapshot';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

/** Everything about the session except its token, which is in the keychain. */
export interface SessionState {
  /** The account as the server last returned it. Null while signed out. */
  account: Account | null;
  isExpired: boolean;
  /** True while it is unknown whether the server saved a change of `hidePublic`. */
  isVisibilityUnconfirmed: boolean;
  /** True from the discovery that the account was deleted until the user has seen that. */
  isDeletionUnacknowledged: boolean;
  /** The recipient of the last sign-in link. The link itself carries only a token. */
  signInEmail: string | null;
  /** The account's season as the driver last saw it. */
  seenSeason: SeasonSnapshot | null;
}

export type SessionStore = PersistedStore<SessionState>;

export type SessionStatus =
  'signedOut' | 'expired' | 'profileMissing' | 'ready';

export const SIGNED_OUT_STATE: SessionState = {
  account: null,
  isExpired: false,
  isVisibilityUnconfirmed: false,
  isDeletionUnacknowledged: false,
  signInEmail: null,
  seenSeason: null,
};

export function getSessionStatus({
  account,
  isExpired,
}: SessionState): SessionStatus {
  if (!account) {
    return 'signedOut';
  }
  if (isExpired) {
    return 'expired';
  }
  return account.profile ? 'ready' : 'profileMissing';
}

export function hasValidSession({ account, isExpired }: SessionState): boolean {
  return account !== null && !isExpired;
}

export function createSessionStore(keyValueStore: KeyValueStore): SessionStore {
  return createPersistedStore<SessionState>({
    keyValueStore,
    storageKey: 'session',
    initialState: SIGNED_OUT_STATE,
    schema: z.object({
      account: accountSchema.nullable().catch(null),
      isExpired: z.boolean().catch(false),
      isVisibilityUnconfirmed: z.boolean().catch(false),
      isDeletionUnacknowledged: z.boolean().catch(false),
      signInEmail: z.string().nullable().catch(null),
      seenSeason: seasonSnapshotSchema.nullable().catch(null),
    }),
  });
}
