/**
 * Replaces each value with the mean of those within `maxRadius` indexes of it. The window narrows
 * symmetrically at both ends, which preserves the end values and a constant slope.
 */
export function applyMovingAverage(
  values: readonly number[],
  maxRadius: number,
): number[] {
  const prefixSums = [0];
  values.forEach((value, index) => prefixSums.push(prefixSums[index]! + value));
  return values.map((_, index) => {
    const radius = Math.min(maxRadius, index, values.length - 1 - index);
    return (
      (prefixSums[index + radius + 1]! - prefixSums[index - radius]!) /
      (2 * radius + 1)
    );
  });
}
