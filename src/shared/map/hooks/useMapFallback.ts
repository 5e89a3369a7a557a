import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

export type MapFallbackReason =
  'device_only' | 'no_token' | 'offline' | 'load_timeout';

export interface MapStatus {
  /** Null while the injected map is mounted. */
  fallbackReason: MapFallbackReason | null;
  isLoading: boolean;
}

export const MAP_LOAD_TIMEOUT_MS = 10_000;

type LoadState = 'loading' | 'loaded' | 'timed_out';

function useUnavailableReason(): MapFallbackReason | null {
  const { configuration } = useServices();
  const isDeviceOnly = useSettings(settings => settings.deviceOnly);
  const isOnline = useIsOnline();
  if (isDeviceOnly) {
    return 'device_only';
  }
  if (!configuration.mapboxAccessToken) {
    return 'no_token';
  }
  return isOnline ? null : 'offline';
}

/**
 * A timeout is the only portable sign of a failed load: Mapbox reports no load error on Android.
 * It runs only while the screen is visible, because a hidden map does not load.
 */
export function useMapFallback() {
  const unavailableReason = useUnavailableReason();
  const isVisible = useIsScreenVisible();
  const [loadState, setLoadState] = useState<LoadState>('loading');

  useEffect(() => {
    if (unavailableReason) {
      setLoadState('loading');
    } else if (loadState === 'loading' && isVisible) {
      const timer = setTimeout(
        () => setLoadState('timed_out'),
        MAP_LOAD_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [unavailableReason, loadState, isVisible]);

  const markLoaded = useCallback(() => setLoadState('loaded'), []);
  const retryLoad = useCallback(() => setLoadState('loading'), []);
  const fallbackReason: MapFallbackReason | null =
    unavailableReason ?? (loadState === 'timed_out' ? 'load_timeout' : null);
  const isLoading = !fallbackReason && loadState === 'loading';
  return { fallbackReason, isLoading, markLoaded, retryLoad };
}
