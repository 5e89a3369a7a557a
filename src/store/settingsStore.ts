import { z } from 'zod';
import type { Settings } from '../shared/types/settings';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export type SettingsStore = PersistedStore<Settings>;

export const SETTINGS_STORAGE_KEY = 'settings';

/** Countries whose road signs use miles. */
const MILE_COUNTRY_CODES = ['US', 'GB', 'LR', 'MM'];

export function createSettingsStore(
  keyValueStore: KeyValueStore,
  countryCode: string,
): SettingsStore {
  const units = MILE_COUNTRY_CODES.includes(countryCode) ? 'mi' : 'km';
  return createPersistedStore<Settings>({
    keyValueStore,
    storageKey: SETTINGS_STORAGE_KEY,
    initialState: {
      deviceOnly: false,
      hidePublic: false,
      hideParking: true,
      autoDetect: true,
      notifyAfterDrive: true,
      units,
    },
    schema: z.object({
      // A corrupt value must not enable uploads that the user may have disabled.
      deviceOnly: z.boolean().catch(true),
      hidePublic: z.boolean().catch(false),
      hideParking: z.boolean().catch(true),
      autoDetect: z.boolean().catch(true),
      notifyAfterDrive: z.boolean().catch(true),
      units: z.enum(['km', 'mi']).catch(units),
    }),
  });
}
