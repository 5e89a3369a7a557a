import { z } from 'zod';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export type OnboardingStore = PersistedStore<{ isComplete: boolean }>;

export const ONBOARDING_STORAGE_KEY = 'onboarding';

export function createOnboardingStore(
  keyValueStore: KeyValueStore,
): OnboardingStore {
  return createPersistedStore<{ isComplete: boolean }>({
    keyValueStore,
    storageKey: ONBOARDING_STORAGE_KEY,
    initialState: { isComplete: false },
    schema: z.object({ isComplete: z.boolean().catch(false) }),
  });
}
