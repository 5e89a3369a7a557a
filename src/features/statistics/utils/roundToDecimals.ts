export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 converts -0, which JSON cannot represent, to 0.
  return Math.round(value * factor) / factor + 0;
}
