import { useStore } from 'zustand';
import type { PlaybackStore } from '../utils/playbackStore';
import { LAST_KEYFRAME_INDEX } from '../utils/replayTiming';

/** Returns the current keyframe's index, rounded to a multiple of `interval` to limit renders. */
export function useKeyframeIndex(
  playbackStore: PlaybackStore,
  interval: number,
): number {
  return useStore(
    playbackStore,
    state =>
      Math.round((state.position * LAST_KEYFRAME_INDEX) / interval) * interval,
  );
}
