import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  DiscardReason,
  InterruptionReason,
  StartMode,
} from '../shared/types/drive';

export interface ActiveDrive {
  id: string;
  startedAtMs: number;
  startMode: StartMode;
}

export interface RecordingState {
  activeDrive: ActiveDrive | null;
  /** Why the last manual or interrupted drive was discarded. Showing the message resets it. */
  discardReason: DiscardReason | InterruptionReason | null;
  /** True while database writes fail. The samples stay in the journal until a retry succeeds. */
  hasStorageError: boolean;
  /** True once any statement has found the database file corrupt. */
  isDatabaseCorrupt: boolean;
}

/** The recorder's in-memory state for the screens. The database is the source of truth. */
export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingState>(() => ({
    activeDrive: null,
    discardReason: null,
    hasStorageError: false,
    isDatabaseCorrupt: false,
  }));
}
