import type { Coordinate } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { DriveRoute, TrackPoint } from '../../shared/types/drive';

export type RouteLine = Pick<DriveRoute, 'estimatedStart' | 'trackPoints'>;

/** Returns every vertex of the route, from its estimated start if it has one. */
export function getRoutePath({
  estimatedStart,
  trackPoints,
}: RouteLine): Coordinate[] {
  return estimatedStart ? [estimatedStart, ...trackPoints] : trackPoints;
}

/** Returns the line from the estimated start to the track, or no line without an estimated start. */
export function listEstimatedLines({
  estimatedStart,
  trackPoints: [firstPoint],
}: RouteLine): Coordinate[][] {
  return estimatedStart && firstPoint ? [[estimatedStart, firstPoint]] : [];
}

/** Returns the first track point, moved to the position and the time of the estimated start. */
export function getEstimatedStartPoint({
  estimatedStart,
  trackPoints: [firstPoint],
}: RouteLine): TrackPoint | null {
  if (!estimatedStart || !firstPoint) {
    return null;
  }
  const { latitude, longitude, durationS } = estimatedStart;
  const timestampMs = firstPoint.timestampMs - durationS * SECOND_MS;
  return { ...firstPoint, latitude, longitude, timestampMs };
}
