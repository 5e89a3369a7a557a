import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiscardReason, StartMode } from '../shared/types/drive';

export interface ActiveDrive {
  id: string;
  startedAtMs: number;
  startMode: StartMode;
}

export interface RecordingState {
  activeDrive: ActiveDrive | null;
  /** Why the last manual drive was discarded. The screen that shows the message resets it. */
  discardReason: DiscardReason | null;
  /** True while database writes fail. The samples stay in the journal until a retry succeeds. */
  hasStorageError: boolean;
}

/** The recorder's in-memory state for the screens. The database is the source of truth. */
export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingState>(() => ({
    activeDrive: null,
    discardReason: null,
    hasStorageError: false,
  }));
}
