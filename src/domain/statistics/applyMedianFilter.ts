import { clamp } from '../../shared/utils/numbers';

const WINDOW_SIZE = 5;
const WINDOW_RADIUS = 2;

/**
 * Applies a 5-point median, which removes spikes of up to 2 values and preserves steps and ramps.
 * The 2 values at each end take the nearest full window. Fewer than 5 values are not filtered.
 */
export function applyMedianFilter(values: readonly number[]): number[] {
  const lastStartIndex = values.length - WINDOW_SIZE;
  if (lastStartIndex < 0) {
    return [...values];
  }
  // A typed array sorts numerically.
  const series = new Float64Array(values);
  return values.map((_, index) => {
    const startIndex = clamp(index - WINDOW_RADIUS, 0, lastStartIndex);
    const window = series.slice(startIndex, startIndex + WINDOW_SIZE);
    return window.sort()[WINDOW_RADIUS]!;
  });
}
