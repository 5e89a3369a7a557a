import { computeDistanceM } from '../../../../common/geo';
import {
  convertKmhToMps,
  MINUTE_MS,
  SECOND_MS,
} from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import { computeImpliedSpeedMps } from '../../detection/fixGeometry';
import type { SplitTrack, TrackGap } from '../../geometry/splitTrack';
import { selectRuns } from '../splitRuns';
import {
  getDurationMs,
  getTimeInterval,
  sumDurationsMs,
} from '../timeInterval';
import { splitWindows } from './splitWindows';

const MAX_CAR_SPEED_MPS = convertKmhToMps(270);

// No road allows this mean speed along a straight line of this length.
const MIN_FLIGHT_GAP_SPEED_MPS = convertKmhToMps(160);
const MIN_FLIGHT_GAP_DISTANCE_M = 50_000;
/** The ratio of a gap's mean speed to the top speed outside it. */
const MIN_FLIGHT_GAP_SPEED_RATIO = 1.2;

// An aircraft is between these two speeds only on the runway, and a car for much of a drive.
const MAX_TAXI_SPEED_MPS = convertKmhToMps(45);
const MIN_AIRBORNE_SPEED_MPS = convertKmhToMps(100);
const MAX_RUNWAY_DURATION_MS = 2 * MINUTE_MS;
const MIN_TAXI_SPEED_MPS = convertKmhToMps(8);
const MIN_TAXI_DURATION_MS = MINUTE_MS;
const MIN_CRUISE_SPEED_MPS = convertKmhToMps(140);
const MIN_AIRLINER_RUNWAY_SPEED_MPS = convertKmhToMps(160);

interface ClimbProfile {
  minRateMps: number;
  minHeightM: number;
}

/** The rate must hold in each window, so a step in the altitudes is not a climb. */
const CLIMB_WINDOW_MS = 20 * SECOND_MS;
const MIN_CLIMB_WINDOW_COUNT = 3;
/** A grade of 8% at 135 km/h, for 6 km. */
const UNDRIVABLE_CLIMB: ClimbProfile = { minRateMps: 3, minHeightM: 480 };
const CLIMB_AFTER_TAXIING: ClimbProfile = { minRateMps: 1.8, minHeightM: 200 };

function isFlightGap({ from, to }: TrackGap, topSpeedMps: number): boolean {
  return (
    computeDistanceM(from, to) >= MIN_FLIGHT_GAP_DISTANCE_M &&
    computeImpliedSpeedMps(from, to) >=
      Math.max(
        MIN_FLIGHT_GAP_SPEED_MPS,
        MIN_FLIGHT_GAP_SPEED_RATIO * topSpeedMps,
      )
  );
}

function selectSpeedRuns(
  segments: readonly TrackPoint[][],
  minSpeedMps: number,
  maxSpeedMps: number,
): TrackPoint[][] {
  return segments.flatMap(points =>
    selectRuns(
      points,
      ({ speedMps }) => speedMps >= minSpeedMps && speedMps < maxSpeedMps,
    ),
  );
}

/** Returns true if the vehicle taxis, and spends almost no time at the speeds of ordinary roads. */
function hasAirfieldSpeeds(segments: readonly TrackPoint[][]): boolean {
  const measureDurationMs = (minSpeedMps: number, maxSpeedMps: number) =>
    sumDurationsMs(
      selectSpeedRuns(segments, minSpeedMps, maxSpeedMps).map(getTimeInterval),
    );
  return (
    measureDurationMs(MAX_TAXI_SPEED_MPS, MIN_AIRBORNE_SPEED_MPS) <=
      MAX_RUNWAY_DURATION_MS &&
    measureDurationMs(MIN_TAXI_SPEED_MPS, MAX_TAXI_SPEED_MPS) >=
      MIN_TAXI_DURATION_MS
  );
}

/** Returns 0 if the altitude of either end was not measured. */
function computeAltitudeChangeM(points: readonly TrackPoint[]): number {
  const startAltitudeM = points[0]!.altitudeM;
  const endAltitudeM = points[points.length - 1]!.altitudeM;
  return startAltitudeM && endAltitudeM ? endAltitudeM - startAltitudeM : 0;
}

function hasClimbOrDescent(
  segments: readonly TrackPoint[][],
  { minRateMps, minHeightM }: ClimbProfile,
): boolean {
  const selectSlopes = (windows: TrackPoint[][], direction: 1 | -1) =>
    selectRuns(
      windows,
      window =>
        direction * computeAltitudeChangeM(window) >=
        (minRateMps * getDurationMs(getTimeInterval(window))) / SECOND_MS,
    );
  return selectSpeedRuns(segments, MIN_AIRBORNE_SPEED_MPS, Infinity)
    .map(points => splitWindows(points, CLIMB_WINDOW_MS))
    .flatMap(windows => [
      ...selectSlopes(windows, 1),
      ...selectSlopes(windows, -1),
    ])
    .some(
      windows =>
        windows.length >= MIN_CLIMB_WINDOW_COUNT &&
        Math.abs(computeAltitudeChangeM(windows.flat())) >= minHeightM,
    );
}

/** An airliner's track ends at take-off and starts at landing: its fixes in flight are unusable. */
function startsOrEndsAtRunwaySpeed(segments: readonly TrackPoint[][]): boolean {
  return [segments[0]![0]!, segments.at(-1)!.at(-1)!].some(
    point => point.speedMps >= MIN_AIRLINER_RUNWAY_SPEED_MPS,
  );
}

/** Returns true if any part of the track is a flight, a take-off or a landing. */
export function isProbablyAircraft(
  { segments, gaps }: SplitTrack,
  topSpeedMps: number,
): boolean {
  return (
    topSpeedMps > MAX_CAR_SPEED_MPS ||
    gaps.some(gap => isFlightGap(gap, topSpeedMps)) ||
    hasClimbOrDescent(segments, UNDRIVABLE_CLIMB) ||
    (topSpeedMps >= MIN_CRUISE_SPEED_MPS &&
      hasAirfieldSpeeds(segments) &&
      (startsOrEndsAtRunwaySpeed(segments) ||
        hasClimbOrDescent(segments, CLIMB_AFTER_TAXIING)))
  );
}
