import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';
import type { Coordinate } from '../../../../common/geo';
import { createFrameStore, MAP_UPDATE_INTERVAL_MS } from '../utils/frameStore';

/** Returns a map's frame store and its throttled setters, which always deliver the last value. */
export function useFrameStore(progressIntervalMs = MAP_UPDATE_INTERVAL_MS) {
  const [frameStore] = useState(createFrameStore);
  const [{ setProgress, setMarker }] = useState(() => ({
    setProgress: throttle(
      (progress: number) => frameStore.setState({ progress }),
      progressIntervalMs,
    ),
    setMarker: throttle(
      (marker: Coordinate | null) => frameStore.setState({ marker }),
      MAP_UPDATE_INTERVAL_MS,
    ),
  }));

  useEffect(
    () => () => {
      setProgress.cancel();
      setMarker.cancel();
    },
    [setProgress, setMarker],
  );

  return { frameStore, setProgress, setMarker };
}
