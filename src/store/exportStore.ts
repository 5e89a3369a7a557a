import { z } from 'zod';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore } from './persistedStore';

const schema = z.object({
  /** When the last complete export started. */
  exportedAtMs: z.number().nullable().catch(null),
  /** When the user last dismissed or followed the reminder. */
  remindedAtMs: z.number().nullable().catch(null),
});

export function createExportStore(keyValueStore: KeyValueStore) {
  return createPersistedStore({
    keyValueStore,
    storageKey: 'export',
    initialState: schema.parse({}),
    schema,
  });
}
