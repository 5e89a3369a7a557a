import { useEffect, useRef } from 'react';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import type { Replay } from '../utils/buildReplay';
import { connectCar, connectChaseCamera } from '../utils/mapConnections';
import type { PlaybackStore } from '../utils/playbackStore';

/** Returns a ref for the map that plays `replay`. The flat map shows the whole route throughout. */
export function useReplayMap(
  replay: Replay,
  playbackStore: PlaybackStore,
  isFlat: boolean,
) {
  const mapRef = useRef<AppMapHandle>(null);

  useEffect(
    () => connectCar({ replay, playbackStore, getMap: () => mapRef.current }),
    [replay, playbackStore],
  );

  useEffect(() => {
    if (isFlat) {
      mapRef.current?.showTarget({ bounds: replay.bounds }, 0);
    } else {
      return connectChaseCamera({
        replay,
        playbackStore,
        getMap: () => mapRef.current,
      });
    }
  }, [replay, playbackStore, isFlat]);

  return mapRef;
}
