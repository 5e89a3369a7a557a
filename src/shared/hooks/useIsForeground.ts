import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.onChange(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => appLifecycle.isForeground());
}
