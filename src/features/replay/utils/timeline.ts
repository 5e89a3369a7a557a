import { computeDistanceM } from '../../../../common/geo';
import { SECOND_MS } from '../../../../common/units';
import { measureSegments } from '../../../domain/geometry/measureSegments';
import {
  splitTrack,
  type RouteTrack,
} from '../../../domain/geometry/splitTrack';
import type { EstimatedStart, TrackPoint } from '../../../shared/types/drive';

/** Slower movement is paced like this speed, so that a traffic jam does not fill the replay. */
const MIN_PACING_SPEED_MPS = 4;
/** A stopped second gets this fraction of the replay time of an average moving second. */
const STOP_TIME_RATIO = 0.1;
/** All stops together get at most this fraction of the replay time of the movement. */
const MAX_TOTAL_STOP_RATIO = 0.04;

/** The movement between two track points, a whole stop, or a gap: a line without fixes. */
export interface TimelineStep {
  type: 'movement' | 'stop' | 'gap';
  from: TrackPoint;
  to: TrackPoint;
  /** Distances from the start of the drive, which exclude GPS gaps and drift. */
  fromDistanceM: number;
  toDistanceM: number;
}

function buildEstimatedStep(
  { latitude, longitude, distanceM, durationS }: EstimatedStart,
  to: TrackPoint,
): TimelineStep {
  const timestampMs = to.timestampMs - durationS * SECOND_MS;
  const from = { ...to, latitude, longitude, timestampMs };
  return { type: 'gap', from, to, fromDistanceM: 0, toDistanceM: distanceM };
}

export function buildTimelineSteps({
  estimatedStart,
  gapThresholdMs,
  trackPoints,
}: RouteTrack): TimelineStep[] {
  const { segments, gaps } = splitTrack(trackPoints, gapThresholdMs);
  const steps = estimatedStart
    ? [buildEstimatedStep(estimatedStart, trackPoints[0]!)]
    : [];
  const offsetM = estimatedStart?.distanceM ?? 0;
  measureSegments(segments).forEach(({ points, distancesM }, segmentIndex) => {
    for (let index = 1; index < points.length; index++) {
      const to = points[index]!;
      const fromDistanceM = offsetM + distancesM[index - 1]!;
      const toDistanceM = offsetM + distancesM[index]!;
      const type = toDistanceM > fromDistanceM ? 'movement' : 'stop';
      const lastStep = steps[steps.length - 1];
      if (type === 'stop' && lastStep?.type === 'stop') {
        lastStep.to = to;
      } else {
        steps.push({
          type,
          from: points[index - 1]!,
          to,
          fromDistanceM,
          toDistanceM,
        });
      }
    }
    const gap = gaps[segmentIndex];
    if (gap) {
      const distanceM = offsetM + distancesM[distancesM.length - 1]!;
      steps.push({
        type: 'gap',
        ...gap,
        fromDistanceM: distanceM,
        toDistanceM: distanceM,
      });
    }
  });
  return steps;
}

function getDurationS({ from, to }: TimelineStep): number {
  return (to.timestampMs - from.timestampMs) / SECOND_MS;
}

/** Makes the replayed speed proportional to the square root of the real speed. */
function computeTravelWeight(step: TimelineStep): number {
  const lengthM =
    step.type === 'gap'
      ? computeDistanceM(step.from, step.to)
      : step.toDistanceM - step.fromDistanceM;
  const speedMps = Math.max(MIN_PACING_SPEED_MPS, lengthM / getDurationS(step));
  return lengthM / Math.sqrt(speedMps);
}

/** Returns a weight per step, in proportion to the replay time that the step takes. */
export function computeStepWeights(steps: readonly TimelineStep[]): number[] {
  const weights = steps.map(computeTravelWeight);
  let travelWeight = 0;
  let travelS = 0;
  let stoppedS = 0;
  steps.forEach((step, index) => {
    if (step.type === 'stop') {
      stoppedS += getDurationS(step);
    } else {
      travelS += getDurationS(step);
      travelWeight += weights[index]!;
    }
  });
  if (travelWeight === 0) {
    return steps.map(getDurationS);
  }
  const weightPerStoppedSecond =
    travelWeight *
    Math.min(STOP_TIME_RATIO / travelS, MAX_TOTAL_STOP_RATIO / stoppedS);
  return steps.map((step, index) =>
    step.type === 'stop'
      ? getDurationS(step) * weightPerStoppedSecond
      : weights[index]!,
  );
}
