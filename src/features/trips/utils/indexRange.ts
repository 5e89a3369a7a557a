/** Both indexes are inclusive. */
export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

export function isInRange(range: IndexRange | null, index: number): boolean {
  return (
    range !== null && index >= range.firstIndex && index <= range.lastIndex
  );
}

/**
 * Extends `range` to an `index` outside it. Cuts it at an `index` inside it, and keeps the longer
 * part. A null range is empty.
 */
export function toggleIndex(
  range: IndexRange | null,
  index: number,
): IndexRange | null {
  const { firstIndex = index, lastIndex = index } = range ?? {};
  if (!isInRange(range, index)) {
    return {
      firstIndex: Math.min(firstIndex, index),
      lastIndex: Math.max(lastIndex, index),
    };
  }
  if (firstIndex === lastIndex) {
    return null;
  }
  return index - firstIndex >= lastIndex - index
    ? { firstIndex, lastIndex: index - 1 }
    : { firstIndex: index + 1, lastIndex };
}
