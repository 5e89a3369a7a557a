import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => networkStatus.onChange(listener),
    [networkStatus],
  );
  return useSyncExternalStore(subscribe, () => networkStatus.isOnline());
}
