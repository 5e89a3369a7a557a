import { DAY_MS } from '../../../../common/units';
import { listEntryDrives } from '../../../domain/trips/historyEntries';
import type { Formatters } from '../../../shared/hooks/useFormatters';
import type { DriveEntry, HistoryEntry } from '../../../shared/types/history';
import type { DayStyle } from '../../../shared/utils/dateFormatters';

/** Returns the number of dates from the start of the first drive to the start of the last. */
export function countEntryDays(entry: HistoryEntry): number {
  const lastDay = listEntryDrives(entry).at(-1)!.day;
  return 1 + (Date.parse(lastDay) - Date.parse(entry.day)) / DAY_MS;
}

/** Formats the start of the first of `drives` and the end of the last. */
export function formatTimeRange(
  drives: readonly DriveEntry[],
  { formatTime }: Formatters,
): string {
  const first = drives[0]!;
  const last = drives.at(-1)!;
  return (
    [
      formatTime(first.startedAtMs, first.utcOffsetMinutes),
      formatTime(last.endedAtMs, last.utcOffsetMinutes),
    ]
      // The word joiner and the no-break spaces keep the range on one line.
      .join('–\u2060')
      .replace(/\s/g, '\u00A0')
  );
}

/** Formats the day, or the first and the last day of a longer trip. */
export function formatEntryDays(
  entry: HistoryEntry,
  { formatDay, formatDayRange }: Formatters,
  style?: DayStyle,
): string {
  const lastDay = listEntryDrives(entry).at(-1)!.day;
  return countEntryDays(entry) > 1
    ? formatDayRange(
        { firstDay: entry.day, lastDay },
        style === 'long' ? 'shortWithYear' : 'short',
      )
    : formatDay(entry.day, style);
}

/** Adds the times to the day, unless the entry spans several days. */
export function formatEntryPeriod(
  entry: HistoryEntry,
  formatters: Formatters,
): string {
  const days = formatEntryDays(entry, formatters);
  return countEntryDays(entry) > 1
    ? days
    : `${days} · ${formatTimeRange(listEntryDrives(entry), formatters)}`;
}
