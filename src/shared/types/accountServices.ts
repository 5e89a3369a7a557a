export interface Session {
  /** Returns null while signed out. */
  getAccountId(): string | null;
}

export interface SyncQueue {
  /** Resolves once every due upload has been attempted. It never rejects. */
  uploadPendingDrives(): Promise<void>;
}

export interface AccountServices {
  session: Session;
  syncQueue: SyncQueue;
}
