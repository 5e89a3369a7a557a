/** Concatenates `pages`. A row that moved to a later page between two requests is kept once. */
export function mergePageRows<Row>(
  pages: readonly { rows: Row[] }[],
  getKey: (row: Row) => string,
): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (const row of pages.flatMap(page => page.rows)) {
    if (!rowsByKey.has(getKey(row))) {
      rowsByKey.set(getKey(row), row);
    }
  }
  return [...rowsByKey.values()];
}
