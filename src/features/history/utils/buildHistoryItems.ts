import type { PeriodTotal } from '../../../database/totalsRepository';
import type { DriveEntry, HistoryEntry } from '../../../shared/types/history';
import { getMonth } from '../../../shared/utils/localDay';
import type { RowVariant } from '../../drives';

export type HistoryItem = { key: string } & (
  | { type: 'month'; month: string; total?: PeriodTotal }
  | { type: 'day'; day: string; total?: PeriodTotal }
  | { type: 'entry'; entry: HistoryEntry; variant: RowVariant }
  | { type: 'suggestion'; drives: DriveEntry[] }
);

export function buildEntryItem(
  entry: HistoryEntry,
  variant: RowVariant,
): HistoryItem {
  return { type: 'entry', key: entry.id, entry, variant };
}

/** Adds a header where each month and day of `entries` begins, and each suggestion after its entry. */
export function buildHistoryItems(
  entries: readonly HistoryEntry[],
  totals: readonly PeriodTotal[] = [],
  suggestions: ReadonlyMap<string, DriveEntry[]> = new Map(),
): HistoryItem[] {
  const totalsByPeriod = new Map(totals.map(total => [total.period, total]));
  const items: HistoryItem[] = [];
  let previousDay = '';
  for (const entry of entries) {
    const { id, day } = entry;
    const month = getMonth(day);
    // Across time zones a day or a month can occur twice, so it is not a unique key.
    if (month !== getMonth(previousDay)) {
      const total = totalsByPeriod.get(month);
      items.push({ type: 'month', key: `month-${id}`, month, total });
    }
    if (day !== previousDay) {
      const total = totalsByPeriod.get(day);
      items.push({ type: 'day', key: `day-${id}`, day, total });
    }
    items.push(buildEntryItem(entry, 'time'));
    const drives = suggestions.get(id);
    if (drives) {
      items.push({ type: 'suggestion', key: `suggestion-${id}`, drives });
    }
    previousDay = day;
  }
  return items;
}
