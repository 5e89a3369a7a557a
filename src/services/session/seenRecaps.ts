import type { KeyValueStore } from '../../shared/types/storage';

function getStorageKey(accountId: string): string {
  return `lastSeenRecap:${accountId}`;
}

/** Returns null if the account has seen no recap on this phone. */
export function readLastSeenSeasonId(
  keyValueStore: KeyValueStore,
  accountId: string,
): Promise<string | null> {
  return keyValueStore.getItem(getStorageKey(accountId));
}

export function markRecapSeen(
  keyValueStore: KeyValueStore,
  accountId: string,
  seasonId: string,
): Promise<void> {
  return keyValueStore.setItem(getStorageKey(accountId), seasonId);
}

export function deleteSeenRecaps(
  keyValueStore: KeyValueStore,
  accountId: string,
): Promise<void> {
  return keyValueStore.removeItem(getStorageKey(accountId));
}
