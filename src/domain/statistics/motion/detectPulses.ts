import type { TimeInterval } from '../timeInterval';

/** A pulse extends while the value exceeds this fraction of the threshold, so noise cannot split it. */
const RELEASE_FRACTION = 0.4;

export interface Pulse extends TimeInterval {
  startIndex: number;
  endIndex: number;
  sign: number;
  /** The longest continuous time above the threshold. */
  sustainedMs: number;
}

/** Finds the excursions of `values` whose magnitude exceeds `threshold`. */
export function detectPulses(
  timestampsMs: readonly number[],
  values: readonly number[],
  threshold: number,
): Pulse[] {
  const releaseLevel = threshold * RELEASE_FRACTION;
  const pulses: Pulse[] = [];
  let index = 0;
  while (index < values.length) {
    const sign = values[index]! < 0 ? -1 : 1;
    const startIndex = index;
    let crossingIndex = index;
    let sustainedMs = 0;
    for (
      ;
      index < values.length && values[index]! * sign > releaseLevel;
      index++
    ) {
      if (values[index]! * sign > threshold) {
        const nextMs = timestampsMs[index + 1] ?? timestampsMs[index]!;
        sustainedMs = Math.max(
          sustainedMs,
          nextMs - timestampsMs[crossingIndex]!,
        );
      } else {
        crossingIndex = index + 1;
      }
    }
    if (index === startIndex) {
      index++;
    } else if (sustainedMs > 0) {
      const endIndex = index - 1;
      pulses.push({
        startIndex,
        endIndex,
        startMs: timestampsMs[startIndex]!,
        endMs: timestampsMs[endIndex]!,
        sign,
        sustainedMs,
      });
    }
  }
  return pulses;
}
