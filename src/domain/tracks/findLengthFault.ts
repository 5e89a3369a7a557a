import { computeDistanceM } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import { findDiscardReason } from '../detection/discardRules';
import {
  getTotalDistanceM,
  measureSegments,
} from '../geometry/measureSegments';
import { splitTrack } from '../geometry/splitTrack';
import { getDurationMs, getTimeInterval } from '../statistics/timeInterval';

/** Applies the recorder's discard rule. `sparse` means that only gaps make the drive too short. */
export function findLengthFault(
  trackPoints: readonly TrackPoint[],
  gapThresholdMs: number,
): 'tooShort' | 'sparse' | null {
  const { segments, gaps } = splitTrack(trackPoints, gapThresholdMs);
  const distanceM = getTotalDistanceM(measureSegments(segments));
  const durationS = getDurationMs(getTimeInterval(trackPoints)) / SECOND_MS;
  if (!findDiscardReason({ distanceM, durationS })) {
    return null;
  }
  const distanceWithGapsM = gaps.reduce(
    (totalM, { from, to }) => totalM + computeDistanceM(from, to),
    distanceM,
  );
  return findDiscardReason({ distanceM: distanceWithGapsM, durationS })
    ? 'tooShort'
    : 'sparse';
}
