import type { Coordinate } from '../../../common/geo';
import type { Drive } from '../../shared/types/drive';

export type DriveEndpoints = [start: Coordinate, end: Coordinate];

/** Returns where the car was parked before and after `drive`. */
export function getDriveEndpoints(
  drive: Pick<Drive, 'id' | 'estimatedStart'>,
  trackPoints: readonly Coordinate[],
): DriveEndpoints {
  const [firstPoint] = trackPoints;
  if (!firstPoint) {
    throw new Error(`trackPoints of drive ${drive.id} is empty`);
  }
  return [drive.estimatedStart ?? firstPoint, trackPoints.at(-1)!];
}
