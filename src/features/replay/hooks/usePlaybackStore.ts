import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsRecording } from '../../../shared/hooks/useIsRecording';
import { useServices } from '../../../shared/hooks/useServices';
import { startFrameLoop } from '../../../shared/map/utils/frameLoop';
import {
  createPlaybackStore,
  selectIsAdvancing,
  type PlaybackStore,
} from '../utils/playbackStore';

/**
 * Creates a playback store and advances it on each frame once the map has loaded. Playback starts
 * by itself unless motion is reduced. It pauses in the background and when a recording starts.
 */
export function usePlaybackStore(isMapLoading: boolean): PlaybackStore {
  const { animationSupport, appLifecycle } = useServices();
  const [playbackStore] = useState(() =>
    createPlaybackStore({ isPlaying: !animationSupport.isMotionReduced() }),
  );
  const isAdvancing = useStore(playbackStore, selectIsAdvancing);
  const isRecording = useIsRecording();
  const { pause, advanceBy } = playbackStore.getState();

  useEffect(
    () =>
      appLifecycle.onChange(isForeground => {
        if (!isForeground) {
          pause();
        }
      }),
    [appLifecycle, pause],
  );

  useEffect(() => {
    if (isRecording) {
      pause();
    } else if (isAdvancing && !isMapLoading) {
      return startFrameLoop(advanceBy);
    }
  }, [isAdvancing, isMapLoading, isRecording, advanceBy, pause]);

  return playbackStore;
}
