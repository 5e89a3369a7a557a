import { computeDistanceM, type Coordinate } from '../../../../common/geo';
import { SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import {
  getTotalDistanceM,
  measureSegments,
} from '../../geometry/measureSegments';
import {
  findStationStops,
  isTrafficQueue,
  type StationProfile,
} from './findStationStops';

const BUS_PROFILE: StationProfile = {
  minDwellMs: 10 * SECOND_MS,
  maxAccelerationMps2: 1.5,
};
const MIN_STOP_COUNT = 3;
/** Every long drive has a few stops that match BUS_PROFILE. */
const MAX_MEAN_STOP_SPACING_M = 3000;
const MAX_PARKING_DISTANCE_M = 300;

export interface DriveOrigin {
  /** Where the last counted drive ended, or null if there is none. */
  parkingPosition: Coordinate | null;
  estimatedStart: Coordinate | null;
}

function hasStartedAwayFromCar(
  firstPoint: Coordinate,
  { parkingPosition, estimatedStart }: DriveOrigin,
): boolean {
  return (
    parkingPosition !== null &&
    [firstPoint, estimatedStart ?? firstPoint].every(
      start =>
        computeDistanceM(parkingPosition, start) > MAX_PARKING_DISTANCE_M,
    )
  );
}

/** A bus turns and stops like a car, but does not start where the car was parked. */
export function isProbablyBus(
  segments: readonly TrackPoint[][],
  topSpeedMps: number,
  origin: DriveOrigin,
): boolean {
  if (!hasStartedAwayFromCar(segments[0]![0]!, origin)) {
    return false;
  }
  const stops = findStationStops(segments, topSpeedMps, BUS_PROFILE);
  return (
    stops.length >= MIN_STOP_COUNT &&
    !isTrafficQueue(stops, { runsInStreet: true }) &&
    getTotalDistanceM(measureSegments(segments)) <=
      stops.length * MAX_MEAN_STOP_SPACING_M
  );
}
