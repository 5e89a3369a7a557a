import { computeDistanceM } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import type {
  DriveEvent,
  DriveEventType,
  DriveStatistics,
  ElevationPoint,
} from '../../shared/types/driveStatistics';
import { findPointIndex } from '../geometry/findPointIndex';
import {
  getTotalDistanceM,
  measureSegments,
} from '../geometry/measureSegments';
import { DEFAULT_GAP_THRESHOLD_MS, splitTrack } from '../geometry/splitTrack';
import { detectDriveEvents, type EventIntervals } from './detectDriveEvents';
import { analyzeElevation } from './elevation/analyzeElevation';
import { isSparseTrack } from './isSparseTrack';
import {
  EMPTY_MOTION_ANALYSIS,
  type MotionAnalysis,
} from './motion/analyzeMotionWindow';
import { computeTopSpeedMps } from './speed/computeTopSpeed';
import { getTimeInterval, sumDurationsMs } from './timeInterval';

const EVENT_TYPES: readonly DriveEventType[] = [
  'left_turn',
  'right_turn',
  'brake',
  'lane_change',
  'stop',
];

const SPARSE_TRACK_STATISTICS = {
  stops: null,
  stoppedS: null,
  topSpeedMps: null,
  maxClimbPct: null,
  maxDescentPct: null,
};

interface DriveAnalysis {
  statistics: DriveStatistics;
  /** In chronological order. */
  events: DriveEvent[];
  /** Empty if altitude was not measured. */
  elevationProfile: ElevationPoint[];
}

function convertToWholeSeconds(durationMs: number): number {
  return Math.round(durationMs / SECOND_MS);
}

/** Positions each event at the track point in the middle of its interval. */
function locateEvents(
  trackPoints: readonly TrackPoint[],
  intervals: EventIntervals,
): DriveEvent[] {
  return EVENT_TYPES.flatMap(type =>
    (intervals[type] ?? []).map(({ startMs, endMs }) => {
      const index = findPointIndex(trackPoints, (startMs + endMs) / 2);
      const { timestampMs, latitude, longitude } = trackPoints[index]!;
      return { type, timestampMs, latitude, longitude };
    }),
  ).sort((a, b) => a.timestampMs - b.timestampMs);
}

/** `trackPoints` may be empty, and their timestamps must increase. */
export function analyzeDrive(
  trackPoints: readonly TrackPoint[],
  motion: MotionAnalysis = EMPTY_MOTION_ANALYSIS,
  gapThresholdMs = DEFAULT_GAP_THRESHOLD_MS,
): DriveAnalysis {
  const { segments, gaps } = splitTrack(trackPoints, gapThresholdMs);
  const measuredSegments = measureSegments(segments);
  const intervals = detectDriveEvents(trackPoints, measuredSegments, motion);
  const elevation = analyzeElevation(measuredSegments);

  const distanceM = getTotalDistanceM(measuredSegments);
  const measuredMs = sumDurationsMs(segments.map(getTimeInterval));
  const gapMs = sumDurationsMs(
    gaps.map(({ from, to }) => getTimeInterval([from, to])),
  );
  const durationS = convertToWholeSeconds(measuredMs + gapMs);
  const measuredS = convertToWholeSeconds(measuredMs);
  const stoppedS = convertToWholeSeconds(sumDurationsMs(intervals.stop));
  const movingS = measuredS - stoppedS;
  const isSparse = isSparseTrack(measuredSegments);

  return {
    statistics: {
      distanceM,
      durationS,
      movingS,
      stoppedS,
      stops: intervals.stop.length,
      topSpeedMps: computeTopSpeedMps(segments),
      avgSpeedMps: movingS > 0 ? distanceM / movingS : null,
      ...elevation.statistics,
      brakes: intervals.brake?.length ?? null,
      leftTurns: intervals.left_turn?.length ?? null,
      rightTurns: intervals.right_turn?.length ?? null,
      laneChanges: intervals.lane_change?.length ?? null,
      gapDistanceM: gaps.reduce(
        (totalM, { from, to }) => totalM + computeDistanceM(from, to),
        0,
      ),
      gapDurationS: durationS - measuredS,
      ...(isSparse && SPARSE_TRACK_STATISTICS),
    },
    events: locateEvents(
      trackPoints,
      isSparse ? { ...intervals, stop: [] } : intervals,
    ),
    elevationProfile: elevation.profile,
  };
}
