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
