import type { TrackPoint } from '../../shared/types/drive';
import type { MeasuredSegment } from '../geometry/measureSegments';
import { hasEnoughCoverage } from './hasEnoughCoverage';
import type { MotionAnalysis } from './motion/analyzeMotionWindow';
import { BRAKE_DECELERATION_MPS2 } from './motion/detectMotionBrakes';
import {
  detectSpeedDrops,
  selectReportedSpeedRuns,
  type SpeedDrop,
} from './speed/detectSpeedDrops';
import { detectStops } from './speed/detectStops';
import { splitRuns } from './splitRuns';
import {
  getTimeInterval,
  hasOverlap,
  sumDurationsMs,
  type TimeInterval,
} from './timeInterval';
import { computeHeadingSeries } from './turns/computeHeadingSeries';
import { detectTurns, TURN_WINDOW_MS } from './turns/detectTurns';

/** The events of each DriveEventType. Null means that the type was not measured. */
export interface EventIntervals {
  stop: TimeInterval[];
  left_turn: TimeInterval[] | null;
  right_turn: TimeInterval[] | null;
  brake: TimeInterval[] | null;
  lane_change: TimeInterval[] | null;
}

/**
 * Without motion samples every speed drop is a brake press. While the phone is handled, GPS
 * replaces the accelerometer at the same threshold, so that handling does not change the count.
 */
function isAdditionalBrake(drop: SpeedDrop, motion: MotionAnalysis): boolean {
  const overlapsDrop = (interval: TimeInterval) => hasOverlap(interval, drop);
  const containsDrop = ({ startMs, endMs }: TimeInterval) =>
    startMs <= drop.startMs && drop.endMs <= endMs;
  if (!motion.sampledIntervals.some(overlapsDrop)) {
    return true;
  }
  return (
    drop.peakDecelerationMps2 > BRAKE_DECELERATION_MPS2 &&
    !motion.calibratedIntervals.some(containsDrop) &&
    !motion.brakes.some(overlapsDrop)
  );
}

export function detectDriveEvents(
  trackPoints: readonly TrackPoint[],
  segments: readonly MeasuredSegment[],
  motion: MotionAnalysis,
): EventIntervals {
  const stops = segments.flatMap(({ points }) => detectStops(points));
  const movingMs =
    sumDurationsMs(segments.map(({ points }) => getTimeInterval(points))) -
    sumDurationsMs(stops);
  const coversMovingTime = (intervals: readonly TimeInterval[]) =>
    hasEnoughCoverage(sumDurationsMs(intervals), movingMs);

  const turns = segments.map(computeHeadingSeries).flatMap(detectTurns);
  const hasHeadings = coversMovingTime(
    splitRuns(
      trackPoints,
      (from, to) => to.timestampMs - from.timestampMs > TURN_WINDOW_MS,
    ).map(getTimeInterval),
  );

  const hasMotion = coversMovingTime(motion.steadyIntervals);
  const speedRuns = selectReportedSpeedRuns(trackPoints);
  const hasSpeeds = coversMovingTime(speedRuns.map(getTimeInterval));
  const gpsBrakes = speedRuns
    .flatMap(detectSpeedDrops)
    .filter(drop => isAdditionalBrake(drop, motion));

  return {
    stop: stops,
    left_turn: hasHeadings ? turns.filter(turn => turn.angleDeg < 0) : null,
    right_turn: hasHeadings ? turns.filter(turn => turn.angleDeg > 0) : null,
    brake: hasMotion || hasSpeeds ? [...motion.brakes, ...gpsBrakes] : null,
    lane_change: hasMotion ? motion.laneChanges : null,
  };
}
