function findMedianOfThree(a: number, b: number, c: number): number {
  if (a < b) {
    return b < c ? b : a < c ? c : a;
  }
  return a < c ? a : b < c ? c : b;
}

/** Neither the lowest nor the highest of the first four values can be the median of all five. */
function findMedianOfFive(
  a: number,
  b: number,
  c: number,
  d: number,
  e: number,
): number {
  const firstLow = a < b ? a : b;
  const firstHigh = a < b ? b : a;
  const secondLow = c < d ? c : d;
  const secondHigh = c < d ? d : c;
  return findMedianOfThree(
    firstLow > secondLow ? firstLow : secondLow,
    firstHigh < secondHigh ? firstHigh : secondHigh,
    e,
  );
}

/**
 * Applies a 5-point median, which removes spikes of up to 2 values and preserves steps and ramps.
 * The 2 values at each end take the nearest full window. Fewer than 5 values are not filtered.
 */
export function applyMedianFilter(values: readonly number[]): number[] {
  const lastCenterIndex = values.length - 3;
  if (lastCenterIndex < 2) {
    return [...values];
  }
  return values.map((_, index) => {
    const centerIndex =
      index < 2 ? 2 : index > lastCenterIndex ? lastCenterIndex : index;
    return findMedianOfFive(
      values[centerIndex - 2]!,
      values[centerIndex - 1]!,
      values[centerIndex]!,
      values[centerIndex + 1]!,
      values[centerIndex + 2]!,
    );
  });
}
