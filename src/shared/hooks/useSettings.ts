import { useStore } from 'zustand';
import type { Settings } from '../../store/settingsStore';
import { useServices } from './useServices';

export function useSettings<Value>(
  selector: (settings: Settings) => Value,
): Value {
  return useStore(useServices().settingsStore, selector);
}
