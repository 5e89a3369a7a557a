import { interpolateCoordinate, type Coordinate } from '../../../../common/geo';
import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import { interpolateNumber } from '../../../shared/utils/numbers';
import { LAST_KEYFRAME_INDEX } from './replayTiming';
import {
  computeStepWeights,
  isMeasuredStep,
  type Timeline,
  type TimelineStep,
} from './timeline';

/** The state of the car at one moment of the replay. */
export interface Keyframe {
  coordinate: Coordinate;
  /** The last track point that the car has passed. Null inside a GPS gap, like `speedMps`. */
  trackPoint: TrackPoint | null;
  speedMps: number | null;
  distanceM: number;
  elapsedS: number;
}

function sampleStep(
  step: TimelineStep,
  fraction: number,
  startMs: number,
): Keyframe {
  const { from, to } = step;
  const isMeasured = isMeasuredStep(step);
  const timestampMs = interpolateNumber(
    from.timestampMs,
    to.timestampMs,
    fraction,
  );
  return {
    coordinate: interpolateCoordinate(from, to, fraction),
    trackPoint: isMeasured ? from : null,
    speedMps: isMeasured
      ? interpolateNumber(from.speedMps, to.speedMps, fraction)
      : null,
    distanceM: interpolateNumber(
      step.fromDistanceM,
      step.toDistanceM,
      fraction,
    ),
    elapsedS: Math.round((timestampMs - startMs - step.breakMs) / SECOND_MS),
  };
}

/**
 * Samples at least 1 step at equal intervals of replay time. Every route gets the same
 * number of keyframes, so the cost of playing one does not depend on its length.
 */
export function buildKeyframes(timeline: Timeline): Keyframe[] {
  const { steps } = timeline;
  const weights = computeStepWeights(timeline);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const startMs = steps[0]!.from.timestampMs;
  const keyframes = [sampleStep(steps[0]!, 0, startMs)];
  let stepIndex = 0;
  let precedingWeight = 0;
  for (let index = 1; index < LAST_KEYFRAME_INDEX; index++) {
    const targetWeight = (totalWeight * index) / LAST_KEYFRAME_INDEX;
    while (precedingWeight + weights[stepIndex]! < targetWeight) {
      precedingWeight += weights[stepIndex++]!;
    }
    const fraction = (targetWeight - precedingWeight) / weights[stepIndex]!;
    keyframes.push(sampleStep(steps[stepIndex]!, fraction, startMs));
  }
  keyframes.push(sampleStep(steps[steps.length - 1]!, 1, startMs));
  return keyframes;
}
