import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns the time, updated every `intervalMs` in the foreground and on return to it. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { appLifecycle, clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    function updateTime() {
      if (appLifecycle.isForeground()) {
        setTimeMs(clock.getTimeMs());
      }
    }
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = appLifecycle.onChange(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, intervalMs]);

  return timeMs;
}
