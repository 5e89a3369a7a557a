import { useEffect, useEffectEvent } from 'react';
import { logRejection } from '../utils/logError';
import { useServices } from './useServices';

/** Calls `onUrl` for each link that opens the app, including the one that launched it. */
export function useAppLinks(onUrl: (url: string) => void): void {
  const { appLinks } = useServices();
  const handleUrl = useEffectEvent((url: string | null) => url && onUrl(url));

  useEffect(() => {
    // iOS delivers buffered URLs after the first `getInitialUrl`, so the subscription comes first.
    const unsubscribe = appLinks.onUrl(url => handleUrl(url));
    logRejection(
      'Reading the launch URL',
      appLinks.getInitialUrl().then(url => handleUrl(url)),
    );
    return unsubscribe;
  }, [appLinks]);
}
