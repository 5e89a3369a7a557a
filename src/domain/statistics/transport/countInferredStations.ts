import { computeDistanceM } from '../../../../common/geo';
import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import {
  getTotalDistanceM,
  measureSegments,
} from '../../geometry/measureSegments';
import type { SplitTrack, TrackGap } from '../../geometry/splitTrack';

/** A car loses the signal on less of its route than this. */
const MIN_GAP_SHARE = 0.15;
/** The time that braking, dwelling and accelerating add to a journey. */
const DELAY_PER_STATION_S = 40;
const MIN_STATION_SPACING_M = 500;
const TYPICAL_STATION_SPACING_M = 3000;
/** Less than the count that indicates rail, because the delay can be congestion in a road tunnel. */
const MAX_STATIONS_PER_TUNNEL = 2;
const CONSTANT_SPEED_TOLERANCE = 0.15;
/** A train's body and coated windows make most fixes less accurate than this, also in the open. */
const POOR_RECEPTION_ACCURACY_M = 20;

export function hasPoorReception(points: readonly TrackPoint[]): boolean {
  const inaccuratePoints = points.filter(
    point => (point.accuracyM ?? 0) > POOR_RECEPTION_ACCURACY_M,
  );
  return inaccuratePoints.length > points.length / 2;
}

function countGapStations(
  { from, to }: TrackGap,
  topSpeedMps: number,
  isReceptionPoor: boolean,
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
  const delayS =
    meanSpeedMps < topSpeedMps ? durationS - distanceM / topSpeedMps : 0;
  const stationCount = Math.min(
    Math.ceil(delayS / DELAY_PER_STATION_S),
    Math.floor(distanceM / MIN_STATION_SPACING_M),
  );
  return isReceptionPoor
    ? Math.max(stationCount, Math.floor(distanceM / TYPICAL_STATION_SPACING_M))
    : Math.min(stationCount, MAX_STATIONS_PER_TUNNEL);
}

/** Infers the stations within gaps from the delay relative to `topSpeedMps`, or from the length. */
export function countInferredStations(
  { segments, gaps }: SplitTrack,
  topSpeedMps: number,
): number {
  if (gaps.length === 0) {
    return 0;
  }
  const gapDistanceM = gaps.reduce(
    (totalM, { from, to }) => totalM + computeDistanceM(from, to),
    0,
  );
  const routeDistanceM =
    gapDistanceM + getTotalDistanceM(measureSegments(segments));
  if (gapDistanceM < MIN_GAP_SHARE * routeDistanceM) {
    return 0;
  }
  const isReceptionPoor = hasPoorReception(segments.flat());
  return gaps.reduce(
    (total, gap) => total + countGapStations(gap, topSpeedMps, isReceptionPoor),
    0,
  );
}
