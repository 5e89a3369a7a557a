import type { DriveEntry, HistoryEntry } from '../../shared/types/history';

/** Returns the drives oldest first. */
export function listEntryDrives(entry: HistoryEntry): DriveEntry[] {
  return entry.type === 'trip' ? entry.drives : [entry];
}

export function isFinalizingEntry(
  entry: HistoryEntry,
): entry is DriveEntry & { status: 'finalizing' } {
  return entry.type === 'drive' && entry.status === 'finalizing';
}

/** Returns false for a drive that is finalizing or awaits confirmation. */
export function isCountedEntry(entry: HistoryEntry): boolean {
  return (
    entry.type === 'trip' ||
    (entry.status === 'done' && !entry.needsConfirmation)
  );
}

/** Returns 0 for entries that overlap, as they can if the phone's clock was set back. */
export function getBreakMs(earlier: HistoryEntry, later: HistoryEntry): number {
  return Math.max(0, later.startedAtMs - earlier.endedAtMs);
}
