import type { InMemoryTokenStore } from '../fakes/accountFakes';
import type {
  FakePermissions,
  PermissionStatuses,
} from '../fakes/FakePermissions';
import type { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';

/** The fakes that hold an installation's stored state, besides its SQLite file. */
export interface InstallationStores {
  keyValueStore: InMemoryKeyValueStore;
  permissions: FakePermissions;
  tokenStore: InMemoryTokenStore;
}

export interface StoresSnapshot {
  keyValueEntries: [key: string, value: string][];
  permissionStatuses: PermissionStatuses;
  sessionToken: string | null;
  revocationQueue?: string[];
}

/** The JSON that the preview downloads on its first visit. */
export interface InstallationSnapshot {
  databaseBase64: string;
  stores: StoresSnapshot;
}

export function captureStores({
  keyValueStore,
  permissions,
  tokenStore,
}: InstallationStores): StoresSnapshot {
  return {
    keyValueEntries: [...keyValueStore.entries],
    permissionStatuses: { ...permissions.statuses },
    sessionToken: tokenStore.sessionToken,
    revocationQueue: tokenStore.revocationQueue,
  };
}

export function restoreStores(
  { keyValueStore, permissions, tokenStore }: InstallationStores,
  snapshot: StoresSnapshot,
): void {
  for (const [key, value] of snapshot.keyValueEntries) {
    keyValueStore.entries.set(key, value);
  }
  permissions.statuses = { ...snapshot.permissionStatuses };
  tokenStore.sessionToken = snapshot.sessionToken;
  tokenStore.revocationQueue = snapshot.revocationQueue ?? [];
}
