import type { Coordinate } from '../../../common/geo';
import { getRoutePath, type RouteLine } from '../geometry/routePath';

export type DriveEndpoints = [start: Coordinate, end: Coordinate];

/** Returns where the car was parked before and after a drive along `route`. */
export function getDriveEndpoints(route: RouteLine): DriveEndpoints {
  const path = getRoutePath(route);
  if (path.length === 0) {
    throw new Error('route.trackPoints is empty; expected at least 1 point');
  }
  return [path[0]!, path.at(-1)!];
}
