export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the largest number up to `value` (> 0) that is 1, 2 or 5 times a power of ten. */
export function floorToTickStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= value) ?? 1);
}

export function interpolateNumber(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 converts -0, which JSON cannot represent, to 0.
  return Math.round(value * factor) / factor + 0;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
