import { useStore } from 'zustand';
import type { Settings } from '../types/settings';
import { useServices } from './useServices';

export function useSettings<Value>(
  selector: (settings: Settings) => Value,
): Value {
  return useStore(useServices().settingsStore, selector);
}
