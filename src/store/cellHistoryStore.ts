import { z } from 'zod';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

/** Which account's history is on the all-time map, and how much of it. */
export interface CellHistoryState {
  /** False until the first start. Release 1.0.1 downloaded cells without recording their account. */
  isAccountKnown: boolean;
  /** Null if the map has no downloaded cells. */
  accountId: string | null;
  /** The server's version of the last complete download. */
  version: string | null;
  /** Where an interrupted download continues, and the version of its first page. */
  partialDownload: { cursor: string; version: string } | null;
}

export function createCellHistoryStore(
  keyValueStore: KeyValueStore,
): PersistedStore<CellHistoryState> {
  const schema = z.object({
    isAccountKnown: z.boolean().catch(false),
    accountId: z.string().nullable().catch(null),
    version: z.string().nullable().catch(null),
    partialDownload: z
      .object({ cursor: z.string(), version: z.string() })
      .nullable()
      .catch(null),
  });
  return createPersistedStore<CellHistoryState>({
    keyValueStore,
    storageKey: 'cellHistory',
    initialState: schema.parse({}),
    schema,
  });
}
