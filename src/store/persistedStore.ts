import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { z } from 'zod';
import type { KeyValueStore } from '../shared/types/storage';
import { logError } from '../shared/utils/logError';

export interface PersistedStore<State> extends Omit<
  StoreApi<State>,
  'setState'
> {
  /** Rejects if the storage is unreadable, so that defaults never replace stored values. */
  loadState(): Promise<void>;
  /** Writes `changes` before applying them. A rejection leaves the state unchanged. */
  saveState(changes: Partial<State>): Promise<void>;
}

interface PersistedStoreOptions<State> {
  keyValueStore: KeyValueStore;
  storageKey: string;
  /** The state of a fresh install. */
  initialState: State;
  /** Must accept `{}`: each field's `catch` value replaces a missing or corrupt stored value. */
  schema: z.ZodType<State>;
}

/**
 * Creates a zustand store backed by one storage key. zustand's `persist` middleware applies a
 * change before writing it, which would show an unsaved privacy setting as active.
 */
export function createPersistedStore<State extends object>({
  keyValueStore,
  storageKey,
  initialState,
  schema,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);
  const writeMutex = new Mutex();

  function parseState(json: string): State {
    try {
      return schema.parse(JSON.parse(json));
    } catch (error) {
      logError(`Parsing the value of storage key "${storageKey}"`, error);
      return schema.parse({});
    }
  }

  return {
    ...store,
    async loadState() {
      const json = await keyValueStore.getItem(storageKey);
      setState(json === null ? initialState : parseState(json));
    },
    saveState: changes =>
      writeMutex.runExclusive(async () => {
        const state = { ...store.getState(), ...changes };
        await keyValueStore.setItem(storageKey, JSON.stringify(state));
        setState(state);
      }),
  };
}
