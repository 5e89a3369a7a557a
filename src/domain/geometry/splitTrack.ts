import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import { splitRuns } from '../statistics/splitRuns';

/** Consecutive track points that are further apart in time than this enclose a gap. */
const GAP_THRESHOLD_MS = 60 * SECOND_MS;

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

export function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return to.timestampMs - from.timestampMs > GAP_THRESHOLD_MS;
}

export function splitTrack(trackPoints: readonly TrackPoint[]): SplitTrack {
  const segments = splitRuns(trackPoints, isGap);
  const gaps = segments.slice(1).map((segment, index) => {
    const previousSegment = segments[index]!;
    return {
      from: previousSegment[previousSegment.length - 1]!,
      to: segment[0]!,
    };
  });
  return { segments, gaps };
}
