import type { Coordinate } from '../../../common/geo';
import type { DriveRoute } from '../../shared/types/drive';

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
