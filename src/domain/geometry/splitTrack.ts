import type { Coordinate } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { DriveRoute, TrackPoint } from '../../shared/types/drive';
import { splitRuns } from '../statistics/splitRuns';
import { listEstimatedLines } from './routePath';

/** The `gapThresholdMs` of every recorded drive. That of an imported track can be longer. */
export const DEFAULT_GAP_THRESHOLD_MS = 60 * SECOND_MS;

/** Determines which parts of a route were measured. */
export type RouteTrack = Pick<
  DriveRoute,
  'estimatedStart' | 'gapThresholdMs' | 'trackPoints'
>;

export interface TrackGap {
  from: TrackPoint;
  to: TrackPoint;
}

export interface SplitTrack {
  /** The measured parts of the track. Each has at least one point. */
  segments: TrackPoint[][];
  /** `gaps[i]` joins `segments[i]` to `segments[i + 1]`. */
  gaps: TrackGap[];
}

export function isGap(
  from: TrackPoint,
  to: TrackPoint,
  gapThresholdMs = DEFAULT_GAP_THRESHOLD_MS,
): boolean {
  return to.timestampMs - from.timestampMs > gapThresholdMs;
}

export function splitTrack(
  trackPoints: readonly TrackPoint[],
  gapThresholdMs: number,
): SplitTrack {
  const segments = splitRuns(trackPoints, (from, to) =>
    isGap(from, to, gapThresholdMs),
  );
  const gaps = segments.slice(1).map((segment, index) => {
    const previousSegment = segments[index]!;
    return {
      from: previousSegment[previousSegment.length - 1]!,
      to: segment[0]!,
    };
  });
  return { segments, gaps };
}

/** Returns the measured segments of `route`, and the straight lines of its estimated start and gaps. */
export function splitRoute(route: RouteTrack) {
  const { segments, gaps } = splitTrack(
    route.trackPoints,
    route.gapThresholdMs,
  );
  const unmeasuredLines: Coordinate[][] = [
    ...listEstimatedLines(route),
    ...gaps.map(gap => [gap.from, gap.to]),
  ];
  return { segments, unmeasuredLines };
}
