import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinate } from '../../../../common/geo';

interface FrameState {
  progress: number;
  marker: Coordinate | null;
}

/** Holds the values that change on every frame, so that only the layers that use them re-render. */
export type FrameStore = StoreApi<FrameState>;

export function createFrameStore(): FrameStore {
  return createStore<FrameState>(() => ({ progress: 0, marker: null }));
}
