import type { DriveEntry, HistoryEntry } from '../../shared/types/history';
import { splitRuns } from '../statistics/splitRuns';
import { getBreakMs, isCountedEntry, listEntryDrives } from './historyEntries';
import { isValidTripSize, MAX_SUGGESTED_BREAK_MS } from './tripLimits';

function isRunBoundary(later: HistoryEntry, earlier: HistoryEntry): boolean {
  return (
    getBreakMs(earlier, later) > MAX_SUGGESTED_BREAK_MS ||
    listEntryDrives(later)[0]!.isTripSuggestionDismissed
  );
}

/**
 * Returns the drives of each suggested trip, oldest first, by the ID of its newest entry. `entries`
 * are newest first. If `hasOlderEntries`, their last run may be incomplete and is left out.
 */
export function findTripSuggestions(
  entries: readonly HistoryEntry[],
  hasOlderEntries: boolean,
): Map<string, DriveEntry[]> {
  const runs = splitRuns(entries.filter(isCountedEntry), isRunBoundary);
  const suggestions = new Map<string, DriveEntry[]>();
  for (const run of hasOlderEntries ? runs.slice(0, -1) : runs) {
    const drives = [...run].reverse().flatMap(listEntryDrives);
    if (run.length > 1 && isValidTripSize(drives.length)) {
      suggestions.set(run[0]!.id, drives);
    }
  }
  return suggestions;
}
