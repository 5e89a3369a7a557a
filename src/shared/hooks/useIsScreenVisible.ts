import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsRecording } from './useIsRecording';
import { useServices } from './useServices';

/** Returns false in the background, under another screen and under the recording banner. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.onChange(listener),
    [appLifecycle],
  );
  const isForeground = useSyncExternalStore(subscribe, () =>
    appLifecycle.isForeground(),
  );
  const isFocused = useIsFocused();
  const isRecording = useIsRecording();
  return isForeground && isFocused && !isRecording;
}
