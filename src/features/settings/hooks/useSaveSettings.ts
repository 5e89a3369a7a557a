import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import type { Settings } from '../../../shared/types/settings';

/** Returns a function that saves settings. A failed write shows a toast and changes nothing. */
export function useSaveSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  return useAsyncAction(useServices().settingsStore.saveState).run;
}
