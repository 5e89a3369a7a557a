import { useState, type PropsWithChildren } from 'react';
import { useIsForeground } from '../shared/hooks/useIsForeground';

/**
 * Renders `children` from the first time that the app is in the foreground. iOS also mounts the
 * root view in a background launch, where a screen could load a map that nobody sees.
 */
export function ForegroundGate({ children }: PropsWithChildren) {
  const isForeground = useIsForeground();
  const [wasForeground, setWasForeground] = useState(isForeground);
  if (isForeground && !wasForeground) {
    setWasForeground(true);
  }
  return wasForeground ? children : null;
}
