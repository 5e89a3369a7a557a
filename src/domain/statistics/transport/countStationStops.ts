import { computeDistanceM } from '../../../../common/geo';
import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import { findPointIndex } from '../../geometry/findPointIndex';
import type { SplitTrack, TrackGap } from '../../geometry/splitTrack';
import { selectRuns } from '../splitRuns';

/** Higher than the speed of a stop, because reception inside a train is poor. */
const MAX_DWELL_SPEED_MPS = 2;
const MIN_DWELL_DURATION_MS = 15 * SECOND_MS;
/** Rail vehicles carry standing passengers and stay below this. */
const MAX_RAIL_ACCELERATION_MPS2 = 1.4;
const ACCELERATION_WINDOW_MS = 5 * SECOND_MS;
/** Shortly before or after a stop, a car in congestion is below this fraction of its top speed. */
const CONGESTION_SPEED_FRACTION = 0.2;
const CONGESTION_WINDOW_MS = 15 * SECOND_MS;

/** The time that braking, dwelling and accelerating add to a journey. */
const DELAY_PER_STATION_S = 40;
const MIN_STATION_SPACING_M = 500;
const TYPICAL_STATION_SPACING_M = 3000;
/** Few road tunnels are longer. */
const MAX_ROAD_TUNNEL_LENGTH_M = 10_000;
/** Less than the count that indicates rail, because the delay can be congestion in a road tunnel. */
const MAX_STATIONS_PER_SHORT_GAP = 2;
const CONSTANT_SPEED_TOLERANCE = 0.15;

function isRailAcceleration(from: TrackPoint, to: TrackPoint): boolean {
  const durationS = (to.timestampMs - from.timestampMs) / SECOND_MS;
  return (
    Math.abs(to.speedMps - from.speedMps) <=
    MAX_RAIL_ACCELERATION_MPS2 * durationS
  );
}

function countMeasuredStops(
  points: readonly TrackPoint[],
  topSpeedMps: number,
): number {
  const findPoint = (timestampMs: number) =>
    points[findPointIndex(points, timestampMs)]!;
  return selectRuns(
    points,
    point => point.speedMps < MAX_DWELL_SPEED_MPS,
  ).filter(run => {
    const arrival = run[0]!;
    const departure = run[run.length - 1]!;
    return (
      departure.timestampMs - arrival.timestampMs >= MIN_DWELL_DURATION_MS &&
      Math.max(
        findPoint(arrival.timestampMs - CONGESTION_WINDOW_MS).speedMps,
        findPoint(departure.timestampMs + CONGESTION_WINDOW_MS).speedMps,
      ) >=
        CONGESTION_SPEED_FRACTION * topSpeedMps &&
      isRailAcceleration(
        findPoint(arrival.timestampMs - ACCELERATION_WINDOW_MS),
        arrival,
      ) &&
      isRailAcceleration(
        departure,
        findPoint(departure.timestampMs + ACCELERATION_WINDOW_MS),
      )
    );
  }).length;
}

/** Infers unmeasured stations from the length of `gap`, or from its delay relative to `topSpeedMps`. */
function countInferredStops(
  { from, to }: TrackGap,
  topSpeedMps: number,
): number {
  const distanceM = computeDistanceM(from, to);
  const durationS = (to.timestampMs - from.timestampMs) / SECOND_MS;
  const meanSpeedMps = distanceM / durationS;
  const isConstantSpeed = [from, to].every(
    point =>
      Math.abs(point.speedMps - meanSpeedMps) <=
      CONSTANT_SPEED_TOLERANCE * meanSpeedMps,
  );
  if (isConstantSpeed) {
    return 0;
  }
  if (distanceM > MAX_ROAD_TUNNEL_LENGTH_M) {
    return Math.floor(distanceM / TYPICAL_STATION_SPACING_M);
  }
  const delayS =
    meanSpeedMps < topSpeedMps ? durationS - distanceM / topSpeedMps : 0;
  return Math.min(
    Math.ceil(delayS / DELAY_PER_STATION_S),
    Math.floor(distanceM / MIN_STATION_SPACING_M),
    MAX_STATIONS_PER_SHORT_GAP,
  );
}

/** Counts the stops with a station's dwell time and a train's gentle approach and departure. */
export function countStationStops(
  { segments, gaps }: SplitTrack,
  topSpeedMps: number,
): number {
  return [
    ...segments.map(points => countMeasuredStops(points, topSpeedMps)),
    ...gaps.map(gap => countInferredStops(gap, topSpeedMps)),
  ].reduce((sum, count) => sum + count, 0);
}
