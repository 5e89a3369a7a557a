export function interpolateNumber(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}
