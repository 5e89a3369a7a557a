import { z } from 'zod';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

/** The sync queue's backoff. The queue itself is the set of pending drives in the database. */
export interface SyncRetryState {
  /** Consecutive upload passes that left a drive pending. */
  failureCount: number;
  retryAtMs: number;
  /** The drives that wait for `retryAtMs`. Any other pending drive is due immediately. */
  deferredDriveIds: string[];
}

export const INITIAL_RETRY_STATE: SyncRetryState = {
  failureCount: 0,
  retryAtMs: 0,
  deferredDriveIds: [],
};

export function createSyncRetryStore(
  keyValueStore: KeyValueStore,
): PersistedStore<SyncRetryState> {
  return createPersistedStore<SyncRetryState>({
    keyValueStore,
    storageKey: 'syncRetry',
    initialState: INITIAL_RETRY_STATE,
    schema: z.object({
      failureCount: z.int().min(0).catch(0),
      retryAtMs: z.number().catch(0),
      deferredDriveIds: z.array(z.string()).catch([]),
    }),
  });
}
