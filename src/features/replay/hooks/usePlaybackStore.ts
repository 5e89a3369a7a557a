import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsRecording } from '../../../shared/hooks/useIsRecording';
import { useServices } from '../../../shared/hooks/useServices';
import { startFrameLoop } from '../../maps/utils/frameLoop';
import {
  createPlaybackStore,
  selectIsAdvancing,
  type PlaybackStore,
} from '../utils/playbackStore';

/**
 * Creates a playback store and advances it on each frame. Playback starts when `isMapLoaded`
 * becomes true, unless motion is reduced. It pauses in the background and when a recording starts.
 */
export function usePlaybackStore(isMapLoaded: boolean): PlaybackStore {
  const { animationSupport, appLifecycle } = useServices();
  const [playbackStore] = useState(createPlaybackStore);
  const isAdvancing = useStore(playbackStore, selectIsAdvancing);
  const isRecording = useIsRecording();
  const { play, pause, advanceBy } = playbackStore.getState();

  useEffect(() => {
    if (
      isMapLoaded &&
      appLifecycle.isForeground() &&
      !animationSupport.isMotionReduced()
    ) {
      play();
    }
  }, [isMapLoaded, animationSupport, appLifecycle, play]);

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
    } else if (isAdvancing) {
      return startFrameLoop(advanceBy);
    }
  }, [isAdvancing, isRecording, advanceBy, pause]);

  return playbackStore;
}
