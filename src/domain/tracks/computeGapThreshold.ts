import { computeDistanceM } from '../../../common/geo';
import type { TrackPoint } from '../../shared/types/drive';
import { DEFAULT_GAP_THRESHOLD_MS } from '../geometry/splitTrack';
import { sumDistancesM } from './speedWindows';

const GAP_INTERVAL_FACTOR = 4;
/** Fewer long steps than this are losses of signal, unless they are half of all steps. */
const MIN_USUAL_STEP_COUNT = 10;

/**
 * Returns GAP_INTERVAL_FACTOR times the track's usual interval, and at least the default. The usual
 * interval is the median by distance: many apps write fewer points on a fast, straight road.
 */
export function computeGapThresholdMs(
  trackPoints: readonly TrackPoint[],
): number {
  const steps = trackPoints.slice(1).map((to, index) => ({
    thresholdMs:
      GAP_INTERVAL_FACTOR * (to.timestampMs - trackPoints[index]!.timestampMs),
    distanceM: computeDistanceM(trackPoints[index]!, to),
  }));
  const minStepCount = Math.min(MIN_USUAL_STEP_COUNT, steps.length / 2);
  const longSteps = steps
    .filter(step => step.thresholdMs > DEFAULT_GAP_THRESHOLD_MS)
    .sort((a, b) => b.thresholdMs - a.thresholdMs);
  let remainingM = sumDistancesM(steps) / 2;
  for (const [index, step] of longSteps.entries()) {
    remainingM -= step.distanceM;
    if (remainingM <= 0 && index + 1 >= minStepCount) {
      return step.thresholdMs;
    }
  }
  return DEFAULT_GAP_THRESHOLD_MS;
}
