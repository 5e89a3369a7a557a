import { createStore, type StoreApi } from 'zustand/vanilla';
import { clamp } from '../../../shared/utils/numbers';
import { advancePosition, type PlaybackSpeed } from './replayTiming';

export interface PlaybackState {
  /** The played fraction of the replay. It changes on every frame: select a rounded value. */
  position: number;
  speed: PlaybackSpeed;
  isPlaying: boolean;
  /** Holds playback while a finger is on the scrub bar. */
  isScrubbing: boolean;
  /** Restarts a replay that has ended. */
  play(): void;
  pause(): void;
  setSpeed(speed: PlaybackSpeed): void;
  seekTo(position: number): void;
  setScrubbing(isScrubbing: boolean): void;
  advanceBy(durationMs: number): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function selectIsAdvancing(state: PlaybackState): boolean {
  return state.isPlaying && !state.isScrubbing;
}

export function selectHasEnded(state: PlaybackState): boolean {
  return state.position === 1 && !state.isScrubbing;
}

export function createPlaybackStore({
  isPlaying,
}: Pick<PlaybackState, 'isPlaying'>): PlaybackStore {
  return createStore<PlaybackState>((set, get) => ({
    position: 0,
    speed: 1,
    isPlaying,
    isScrubbing: false,
    play: () =>
      set({
        isPlaying: true,
        position: selectHasEnded(get()) ? 0 : get().position,
      }),
    pause: () => set({ isPlaying: false }),
    setSpeed: speed => set({ speed }),
    seekTo: position => set({ position: clamp(position, 0, 1) }),
    setScrubbing: isScrubbing => set({ isScrubbing }),
    advanceBy(durationMs) {
      if (selectIsAdvancing(get())) {
        const position = advancePosition(
          get().position,
          durationMs,
          get().speed,
        );
        set({ position, isPlaying: position < 1 });
      }
    },
  }));
}
