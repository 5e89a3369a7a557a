import { z } from 'zod';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export type OnboardingStore = PersistedStore<{ isComplete: boolean }>;

export function createOnboardingStore(
  keyValueStore: KeyValueStore,
): OnboardingStore {
  return createPersistedStore<{ isComplete: boolean }>({
    keyValueStore,
    storageKey: 'onboarding',
    initialState: { isComplete: false },
    schema: z.object({ isComplete: z.boolean().catch(false) }),
  });
}
