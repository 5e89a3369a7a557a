import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinate } from '../../../../common/geo';

/** Limits a map to 30 updates a second. Animation frames and gestures arrive at up to 120. */
export const MAP_UPDATE_INTERVAL_MS = 33;

interface FrameState {
  progress: number;
  marker: Coordinate | null;
}

/** Holds the values that change on every frame, so that only the layers that use them re-render. */
export type FrameStore = StoreApi<FrameState>;

export function createFrameStore(): FrameStore {
  return createStore<FrameState>(() => ({ progress: 0, marker: null }));
}
