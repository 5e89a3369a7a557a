import { computeDistanceM } from '../../../../common/geo';
import { SECOND_MS } from '../../../../common/units';
import { measureSegments } from '../../../domain/geometry/measureSegments';
import { getEstimatedStartPoint } from '../../../domain/geometry/routePath';
import {
  splitTrack,
  type RouteTrack,
} from '../../../domain/geometry/splitTrack';
import type { TrackPoint } from '../../../shared/types/drive';

/** Slower movement is paced like this speed, so that a traffic jam does not fill the replay. */
const MIN_PACING_SPEED_MPS = 4;
/** A stopped second gets this fraction of the replay time of an average moving second. */
const STOP_TIME_RATIO = 0.1;
/** All stops together get at most this fraction of the replay time of the movement. */
const MAX_TOTAL_STOP_RATIO = 0.04;

/** The car jumps a shorter distance between the end of one leg and the start of the next. */
const MIN_TRANSFER_DISTANCE_M = 150;
const TRANSFER_PACING_SPEED_MPS = 25;

/**
 * The movement between two track points, a whole stop, or a line without fixes: a gap within a leg,
 * or a transfer between two legs, which takes no time.
 */
export interface TimelineStep {
  type: 'movement' | 'stop' | 'gap' | 'transfer';
  from: TrackPoint;
  to: TrackPoint;
  /** Distances from the start of the first leg, which exclude GPS gaps and drift. */
  fromDistanceM: number;
  toDistanceM: number;
  /** The total duration of the breaks between earlier legs. */
  breakMs: number;
}

/** The steps of a route, with the sums that determine its pacing. */
export interface Timeline {
  steps: TimelineStep[];
  /** One per step. That of a stop is 0. */
  travelWeights: number[];
  totalTravelWeight: number;
  travelS: number;
  stoppedS: number;
}

function appendLine(
  steps: TimelineStep[],
  line: Pick<TimelineStep, 'type' | 'from' | 'to' | 'breakMs'>,
  countedDistanceM = 0,
): void {
  const fromDistanceM = steps.at(-1)?.toDistanceM ?? 0;
  steps.push({
    ...line,
    fromDistanceM,
    toDistanceM: fromDistanceM + countedDistanceM,
  });
}

function appendTrack(
  steps: TimelineStep[],
  { trackPoints, gapThresholdMs }: RouteTrack,
  breakMs: number,
): void {
  const { segments, gaps } = splitTrack(trackPoints, gapThresholdMs);
  const offsetM = steps.at(-1)?.toDistanceM ?? 0;
  measureSegments(segments).forEach(({ points, distancesM }, segmentIndex) => {
    for (let index = 1; index < points.length; index++) {
      const from = points[index - 1]!;
      const to = points[index]!;
      const fromDistanceM = offsetM + distancesM[index - 1]!;
      const toDistanceM = offsetM + distancesM[index]!;
      const type = toDistanceM > fromDistanceM ? 'movement' : 'stop';
      const lastStep = steps[steps.length - 1];
      if (
        type === 'stop' &&
        lastStep?.type === 'stop' &&
        lastStep.to === from
      ) {
        lastStep.to = to;
      } else {
        steps.push({ type, from, to, fromDistanceM, toDistanceM, breakMs });
      }
    }
    const gap = gaps[segmentIndex];
    if (gap) {
      appendLine(steps, { type: 'gap', ...gap, breakMs });
    }
  });
}

function appendLegSteps(steps: TimelineStep[], leg: RouteTrack): void {
  const firstPoint = leg.trackPoints[0]!;
  const start = getEstimatedStartPoint(leg) ?? firstPoint;
  const previous = steps.at(-1) ?? { to: start, breakMs: 0 };
  const breakMs =
    previous.breakMs + start.timestampMs - previous.to.timestampMs;
  if (computeDistanceM(previous.to, start) >= MIN_TRANSFER_DISTANCE_M) {
    const from = { ...previous.to, timestampMs: start.timestampMs };
    appendLine(steps, { type: 'transfer', from, to: start, breakMs });
  }
  if (leg.estimatedStart) {
    appendLine(
      steps,
      { type: 'gap', from: start, to: firstPoint, breakMs },
      leg.estimatedStart.distanceM,
    );
  }
  appendTrack(steps, leg, breakMs);
}

export function isMeasuredStep({ type }: TimelineStep): boolean {
  return type === 'movement' || type === 'stop';
}

function getDurationS({ from, to }: TimelineStep): number {
  return (to.timestampMs - from.timestampMs) / SECOND_MS;
}

/** Makes the replayed speed proportional to the square root of the real speed. */
function computeTravelWeight(step: TimelineStep): number {
  const lengthM = isMeasuredStep(step)
    ? step.toDistanceM - step.fromDistanceM
    : computeDistanceM(step.from, step.to);
  const speedMps =
    step.type === 'transfer'
      ? TRANSFER_PACING_SPEED_MPS
      : Math.max(MIN_PACING_SPEED_MPS, lengthM / getDurationS(step));
  return lengthM / Math.sqrt(speedMps);
}

export function createTimeline(): Timeline {
  return {
    steps: [],
    travelWeights: [],
    totalTravelWeight: 0,
    travelS: 0,
    stoppedS: 0,
  };
}

/** `leg` has at least 2 track points, and follows the legs that `timeline` holds. */
export function appendLeg(timeline: Timeline, leg: RouteTrack): void {
  const { steps, travelWeights } = timeline;
  appendLegSteps(steps, leg);
  for (const step of steps.slice(travelWeights.length)) {
    const travelWeight = computeTravelWeight(step);
    travelWeights.push(travelWeight);
    if (step.type === 'stop') {
      timeline.stoppedS += getDurationS(step);
    } else {
      timeline.travelS += getDurationS(step);
      timeline.totalTravelWeight += travelWeight;
    }
  }
}

/** Returns a weight per step, in proportion to the replay time that the step takes. */
export function computeStepWeights(timeline: Timeline): number[] {
  const { steps, travelWeights, totalTravelWeight, travelS, stoppedS } =
    timeline;
  if (totalTravelWeight === 0) {
    return steps.map(getDurationS);
  }
  const weightPerStoppedSecond =
    totalTravelWeight *
    Math.min(STOP_TIME_RATIO / travelS, MAX_TOTAL_STOP_RATIO / stoppedS);
  return steps.map((step, index) =>
    step.type === 'stop'
      ? getDurationS(step) * weightPerStoppedSecond
      : travelWeights[index]!,
  );
}
