/** Returns the largest number up to `value` (> 0) that is 1, 2 or 5 times a power of ten. */
export function floorToTickStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= value) ?? 1);
}
