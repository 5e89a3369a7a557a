import { LEADERBOARD_PAGE_SIZE } from '../../../common/api';

/** Sorts the items with a value above 0 by descending value. Ties share a rank. */
export function rankItems<Item>(
  items: Item[],
  getValue: (item: Item) => number,
) {
  return items
    .map(item => ({ ...item, value: getValue(item) }))
    .filter(row => row.value > 0)
    .sort((first, second) => second.value - first.value)
    .map((row, _index, rows) => ({
      ...row,
      rank: rows.findIndex(other => other.value === row.value) + 1,
    }));
}

export function selectPage<Row>(rows: Row[], offset: number) {
  const endOffset = offset + LEADERBOARD_PAGE_SIZE;
  return {
    rows: rows.slice(offset, endOffset),
    nextOffset: endOffset < rows.length ? endOffset : null,
  };
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
