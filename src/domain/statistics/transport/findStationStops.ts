import { computeDistanceM } from '../../../../common/geo';
import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import { findPointIndex } from '../../geometry/findPointIndex';
import { selectRuns } from '../splitRuns';

/** Higher than the speed of a stop, because reception inside a train is poor. */
const MAX_DWELL_SPEED_MPS = 2;
const ACCELERATION_WINDOW_MS = 5 * SECOND_MS;
/** Shortly before or after a stop, a car in congestion is below this fraction of its top speed. */
const CONGESTION_SPEED_FRACTION = 0.2;
const CONGESTION_WINDOW_MS = 15 * SECOND_MS;
const CRUISE_SPEED_FRACTION = 0.9;
/** A stop within this distance of the previous one is at the same station. */
const STATION_LENGTH_M = 50;
const MIN_STATION_SPACING_M = 300;

export interface StationProfile {
  minDwellMs: number;
  /** The limit for approach and departure, which is low because passengers stand. */
  maxAccelerationMps2: number;
}

/** Points that show full speed two steps from a stop are too sparse to show gentle braking. */
function isApproachUnresolved(
  points: readonly TrackPoint[],
  dwellPoints: readonly TrackPoint[],
  topSpeedMps: number,
): boolean {
  const arrivalIndex = findPointIndex(points, dwellPoints[0]!.timestampMs);
  return [arrivalIndex - 2, arrivalIndex + dwellPoints.length + 1].every(
    index =>
      (points[index]?.speedMps ?? 0) >= CRUISE_SPEED_FRACTION * topSpeedMps,
  );
}

function isStationStop(
  points: readonly TrackPoint[],
  dwellPoints: readonly TrackPoint[],
  topSpeedMps: number,
  { minDwellMs, maxAccelerationMps2 }: StationProfile,
): boolean {
  const arrival = dwellPoints[0]!;
  const departure = dwellPoints[dwellPoints.length - 1]!;
  const findPoint = (origin: TrackPoint, offsetMs: number) =>
    points[findPointIndex(points, origin.timestampMs + offsetMs)]!;
  const isWithinAccelerationLimit = (from: TrackPoint, to: TrackPoint) =>
    Math.abs(to.speedMps - from.speedMps) <=
    (maxAccelerationMps2 * (to.timestampMs - from.timestampMs)) / SECOND_MS;
  return (
    departure.timestampMs - arrival.timestampMs >= minDwellMs &&
    !isApproachUnresolved(points, dwellPoints, topSpeedMps) &&
    Math.max(
      findPoint(arrival, -CONGESTION_WINDOW_MS).speedMps,
      findPoint(departure, CONGESTION_WINDOW_MS).speedMps,
    ) >=
      CONGESTION_SPEED_FRACTION * topSpeedMps &&
    isWithinAccelerationLimit(
      findPoint(arrival, -ACCELERATION_WINDOW_MS),
      arrival,
    ) &&
    isWithinAccelerationLimit(
      departure,
      findPoint(departure, ACCELERATION_WINDOW_MS),
    )
  );
}

/** Returns the first point of each stop that matches `profile`. */
export function findStationStops(
  segments: readonly TrackPoint[][],
  topSpeedMps: number,
  profile: StationProfile,
): TrackPoint[] {
  return segments
    .flatMap(points =>
      selectRuns(points, point => point.speedMps < MAX_DWELL_SPEED_MPS)
        .filter(run => isStationStop(points, run, topSpeedMps, profile))
        .map(run => run[0]!),
    )
    .filter(
      (stop, index, stops) =>
        index === 0 ||
        computeDistanceM(stops[index - 1]!, stop) > STATION_LENGTH_M,
    );
}

/** A vehicle that `runsInStreet` also stops at the traffic lights between its stations. */
export function isTrafficQueue(
  stops: readonly TrackPoint[],
  { runsInStreet }: { runsInStreet: boolean },
): boolean {
  const spacingsM = stops
    .slice(1)
    .map((stop, index) => computeDistanceM(stops[index]!, stop));
  const shortSpacingCount = spacingsM.filter(
    spacingM => spacingM < MIN_STATION_SPACING_M,
  ).length;
  return runsInStreet
    ? shortSpacingCount > 0 && shortSpacingCount === spacingsM.length
    : shortSpacingCount > spacingsM.length / 2;
}
