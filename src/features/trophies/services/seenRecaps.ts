import type { KeyValueStore } from '../../../shared/types/storage';

function getStorageKey(accountId: string): string {
  return `lastSeenRecap:${accountId}`;
}

export async function isRecapSeen(
  keyValueStore: KeyValueStore,
  accountId: string,
  seasonId: string,
): Promise<boolean> {
  return (await keyValueStore.getItem(getStorageKey(accountId))) === seasonId;
}

export function markRecapSeen(
  keyValueStore: KeyValueStore,
  accountId: string,
  seasonId: string,
): Promise<void> {
  return keyValueStore.setItem(getStorageKey(accountId), seasonId);
}
