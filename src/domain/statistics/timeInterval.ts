import { splitRuns } from './splitRuns';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the interval from the first to the last of `samples`, which must not be empty. */
export function getTimeInterval(
  samples: readonly { timestampMs: number }[],
): TimeInterval {
  return {
    startMs: samples[0]!.timestampMs,
    endMs: samples[samples.length - 1]!.timestampMs,
  };
}

/** `intervals` must be in chronological order and not empty. */
export function getEnclosingInterval(
  intervals: readonly TimeInterval[],
): TimeInterval {
  return { startMs: intervals[0]!.startMs, endMs: intervals.at(-1)!.endMs };
}

export function getDurationMs(interval: TimeInterval): number {
  return interval.endMs - interval.startMs;
}

export function sumDurationsMs(intervals: readonly TimeInterval[]): number {
  return intervals.reduce(
    (totalMs, interval) => totalMs + getDurationMs(interval),
    0,
  );
}

export function hasOverlap(a: TimeInterval, b: TimeInterval): boolean {
  return a.startMs <= b.endMs && b.startMs <= a.endMs;
}

/** Returns the parts of `intervals` that lie within `bounds`. */
export function clipIntervals(
  intervals: readonly TimeInterval[],
  bounds: TimeInterval,
): TimeInterval[] {
  return intervals
    .filter(interval => hasOverlap(interval, bounds))
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }));
}

/** Joins each interval to the next one if it ends where that starts. */
export function joinAdjacentIntervals(
  intervals: readonly TimeInterval[],
): TimeInterval[] {
  return splitRuns(
    intervals,
    (previous, next) => previous.endMs !== next.startMs,
  ).map(getEnclosingInterval);
}
